import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { spacing, useColors, type ColorName, type TextVariant } from './theme';

interface ListRowProps {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  titleLineCount?: number;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Further content below the subtitle. */
  children?: ReactNode;
  leading?: ReactNode;
  /** Not interactive. Defaults to a chevron in a row that has `onPress` and no `control`. */
  trailing?: ReactNode;
  /** A switch or buttons. Rendered beside the row's own button, so that controls never nest. */
  control?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleVariant = 'label',
  titleColor,
  titleLineCount,
  subtitle,
  subtitleColor = 'secondaryText',
  children,
  leading,
  control,
  onPress,
  trailing = onPress && !control && <Icon icon={ChevronRight} size={18} />,
}: ListRowProps) {
  const colors = useColors();
  const contentStyle = [styles.content, Boolean(control) && styles.contentBeforeControl];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant={titleVariant} color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => {
            onPress();
          }}
          style={({ pressed }) => [contentStyle, pressed && { backgroundColor: colors.separator }]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  contentBeforeControl: { paddingEnd: spacing.md },
  texts: { flex: 1, gap: 1 },
  control: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.lg },
});
