import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const TRANSITION_DURATION_MS = 200;
const HAS_NATIVE_DRIVER = Platform.select({ native: true, default: false });

async function startTransition(value: Animated.Value, toValue: number): Promise<void> {
  const isReduceMotionEnabled = await AccessibilityInfo.isReduceMotionEnabled();
  Animated.timing(value, {
    toValue,
    duration: isReduceMotionEnabled ? 0 : TRANSITION_DURATION_MS,
    easing: Easing.bezier(0.2, 0, 0.2, 1),
    useNativeDriver: HAS_NATIVE_DRIVER,
  }).start();
}

/** A value for `opacity` or `transform` that follows `targetValue`, at once under Reduce Motion. */
export function useTransitionValue(targetValue: number, initialValue = targetValue): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  useEffect(() => {
    void startTransition(value, targetValue);
  }, [value, targetValue]);
  return value;
}
