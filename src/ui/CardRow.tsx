import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Separator } from './ListSection';
import { radii, useColors } from './theme';

interface CardRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a card, for a virtualised list whose rows share no parent view. */
export function CardRow({ isFirst, isLast, children }: CardRowProps) {
  const backgroundColor = useColors().surface;
  return (
    <View style={[styles.row, { backgroundColor }, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden', borderCurve: 'continuous' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
