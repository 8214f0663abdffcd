import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { spacing, useColors } from './theme';

/** The padded content of a flush `Card`, as one button. */
export function CardButton({ onPress, children }: { onPress: () => void; children: ReactNode }) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && { backgroundColor: colors.separator }]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { padding: spacing.lg, gap: 10 },
});
