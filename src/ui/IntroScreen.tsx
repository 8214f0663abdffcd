import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from './Screen';
import { spacing } from './theme';
import { useLayout } from './useLayout';

const MAX_INTRO_WIDTH = 440;

/** A narrow screen with an illustration and a few lines, centred above its footer. */
export function IntroScreen(
  screenProps: Pick<ComponentProps<typeof Screen>, 'kind' | 'footer' | 'children'>,
) {
  const { isCompact } = useLayout();
  return (
    <Screen
      {...screenProps}
      maxContentWidth={MAX_INTRO_WIDTH}
      contentStyle={[styles.content, isCompact && styles.compactContent]}
    />
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
  compactContent: { gap: spacing.lg },
});
