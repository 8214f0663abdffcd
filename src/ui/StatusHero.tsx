import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Headline } from './Headline';
import { spacing } from './theme';

const MIN_FULL_SIZE_WINDOW_HEIGHT = 800;

/** `fullHeight` on a tall window, and less on a short one so that the content below stays in view. */
export function useIllustrationHeight(fullHeight: number): number {
  const { height, fontScale } = useWindowDimensions();
  const windowRatio = Math.min(1, height / fontScale / MIN_FULL_SIZE_WINDOW_HEIGHT);
  return Math.round(fullHeight * Math.max(0.5, windowRatio ** 2));
}

interface StatusHeroProps extends ComponentProps<typeof Headline> {
  illustration: ReactNode;
}

/** An illustration above a `Headline`, at the top of a screen of cards. */
export function StatusHero({ illustration, ...headlineProps }: StatusHeroProps) {
  return (
    <View style={styles.hero}>
      {illustration}
      <View style={styles.headline}>
        <Headline {...headlineProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xl, paddingBottom: spacing.xs },
  headline: { width: '100%', maxWidth: 440, paddingHorizontal: spacing.sm },
});
