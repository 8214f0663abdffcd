import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { radii, useColors, type ColorName } from './theme';
import { useTransitionValue } from './useTransitionValue';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers only. */
  label: string;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({ fraction, label, color = 'accentFill', height = 10 }: ProgressBarProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  // The native driver cannot animate `width`, so a full-width fill slides in.
  const translateX = useTransitionValue(fraction).interpolate({
    inputRange: [0, 1],
    outputRange: [-width, 0],
    extrapolate: 'clamp',
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      onLayout={(event) => {
        setWidth(event.nativeEvent.layout.width);
      }}
      style={[styles.track, { height, backgroundColor: colors.separator }]}
    >
      <Animated.View
        style={[styles.fill, { width, backgroundColor: colors[color], transform: [{ translateX }] }]}
      />
    </View>
  );
}

interface UsageBarProps {
  segments: { fraction: number; color: ColorName }[];
  height?: number;
}

/** Static and decorative: the text beside it gives the figures. */
export function UsageBar({ segments, height = 6 }: UsageBarProps) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: colors.separator }]}>
      {segments
        .filter(({ fraction }) => fraction > 0)
        .map(({ fraction, color }) => (
          <View
            key={color}
            style={{ width: `${fraction * 100}%`, minWidth: height, backgroundColor: colors[color] }}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, overflow: 'hidden' },
  fill: { position: 'absolute', top: 0, bottom: 0, borderRadius: radii.pill },
});
