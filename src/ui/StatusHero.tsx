import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './Text';
import { spacing } from './theme';

const MIN_FULL_SIZE_WINDOW_HEIGHT = 800;

/** `fullHeight` on a tall window, and less on a short one so that the content below stays in view. */
export function useIllustrationHeight(fullHeight: number): number {
  const { height, fontScale } = useWindowDimensions();
  const windowRatio = Math.min(1, height / fontScale / MIN_FULL_SIZE_WINDOW_HEIGHT);
  return Math.round(fullHeight * Math.max(0.5, windowRatio ** 2));
}

interface StatusHeroProps {
  illustration: ReactNode;
  title: string;
  message?: string;
  /** Keeps each text on one line, so that nothing below moves when they change. */
  isSingleLine?: boolean;
}

/** An illustration above a centred headline and one sentence. */
export function StatusHero({ illustration, title, message, isSingleLine }: StatusHeroProps) {
  const numberOfLines = isSingleLine ? 1 : undefined;
  return (
    <View style={styles.hero}>
      {illustration}
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center" numberOfLines={numberOfLines}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondaryText" align="center" numberOfLines={numberOfLines}>
            {message}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xl, paddingBottom: spacing.xs },
  texts: { alignSelf: 'center', width: '100%', maxWidth: 440, gap: spacing.xs },
});
