import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Screen } from './Screen';
import { spacing } from './theme';

const MAX_INTRO_WIDTH = 460;
const MIN_TALL_HEIGHT = 700;

/** A narrow screen with an illustration and a few lines, centred above its footer. */
export function IntroScreen(
  screenProps: Pick<ComponentProps<typeof Screen>, 'kind' | 'footer' | 'children'>,
) {
  return <Screen {...screenProps} maxContentWidth={MAX_INTRO_WIDTH} contentStyle={styles.content} />;
}

/** `height`, reduced on a short screen so that the text below the illustration stays in view. */
export function useIllustrationHeight(height: number): number {
  return useWindowDimensions().height < MIN_TALL_HEIGHT ? height * 0.55 : height;
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl, paddingHorizontal: spacing.xl },
});
