import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { spacing, tones, useColors, type Tone } from './theme';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Pill({ label, tone = 'accent', icon }: PillProps) {
  const colors = useColors();
  const { foreground, tint } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[tint] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} strokeWidth={2.6} />}
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 14,
  },
});
