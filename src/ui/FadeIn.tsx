import { Animated, type ViewProps } from 'react-native';
import { useTransitionValue } from './useTransitionValue';

/** Fades in when it mounts. Change its `key` to fade in new content. */
export function FadeIn({ style, ...viewProps }: ViewProps) {
  const opacity = useTransitionValue(1, 0);
  return <Animated.View style={[style, { opacity }]} {...viewProps} />;
}
