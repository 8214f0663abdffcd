import { Pressable, StyleSheet, View } from 'react-native';
import { Pill } from '../../ui/Pill';
import { Placeholder } from '../../ui/Placeholder';
import { Text } from '../../ui/Text';
import { PRESSED_OPACITY, radii, spacing, useColors } from '../../ui/theme';
import type { PlanOption } from './createPlanOptions';

const RADIO_SIZE = 22;

interface PlanCardProps {
  option: PlanOption;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({ option, isSelected, onSelect }: PlanCardProps) {
  const colors = useColors();
  const cardColors = {
    backgroundColor: colors.surface,
    borderColor: isSelected ? colors.accentFill : colors.surface,
  };
  const radioStyle = isSelected
    ? { borderWidth: 7, borderColor: colors.accentFill, backgroundColor: colors.onFill }
    : { borderWidth: 2, borderColor: colors.secondaryText };
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={({ pressed }) => [styles.card, cardColors, pressed && styles.pressed]}
    >
      <View style={[styles.radio, radioStyle]} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="headline">{option.title}</Text>
            {option.savingLabel !== null && <Pill label={option.savingLabel} tone="success" />}
          </View>
          <Text variant="caption" color="secondaryText">
            {option.subtitle}
          </Text>
        </View>
        <Text variant="headline">{option.displayPrice}</Text>
      </View>
    </Pressable>
  );
}

export function PlanCardPlaceholder() {
  const { surface } = useColors();
  return (
    <View style={[styles.card, { backgroundColor: surface, borderColor: surface }]}>
      <Placeholder width={RADIO_SIZE} height={RADIO_SIZE} radius={radii.pill} />
      <View style={styles.content}>
        <View style={styles.placeholderTexts}>
          <Placeholder width={72} height={14} />
          <Placeholder width={104} height={10} />
        </View>
        <Placeholder width={52} height={14} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 66,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 2,
  },
  pressed: { opacity: PRESSED_OPACITY },
  radio: { width: RADIO_SIZE, height: RADIO_SIZE, borderRadius: radii.pill },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  texts: { flexShrink: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  placeholderTexts: { gap: spacing.sm },
});
