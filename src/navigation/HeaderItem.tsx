import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { spacing } from '../ui/theme';

/** Wraps `headerLeft` and `headerRight` content. Only native headers inset their items themselves. */
export function HeaderItem({ children }: { children: ReactNode }) {
  return <View style={styles.item}>{children}</View>;
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: Platform.select({ ios: spacing.sm, android: 0, default: spacing.lg }),
  },
});
