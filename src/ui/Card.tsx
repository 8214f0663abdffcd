import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing, useColors } from './theme';

interface CardProps extends ViewProps {
  /** No padding or gap, for rows and photos that reach the edges. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...viewProps }: CardProps) {
  const colors = useColors();
  return (
    <View
      style={[styles.card, !isFlush && styles.padded, { backgroundColor: colors.surface }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderCurve: 'continuous', overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
});
