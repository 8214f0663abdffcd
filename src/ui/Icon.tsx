import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radii, tones, useColors, type ColorName, type Tone } from './theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** Decorative: the text beside it, or its control's label, carries the meaning. */
export function Icon({ icon: Glyph, size = 20, color = 'secondaryText', strokeWidth = 2 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

interface IconBadgeProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted rounded square, at the start of a row. */
export function IconTile({ icon, tone = 'accent', size = 40 }: IconBadgeProps) {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.center, shape, { backgroundColor: colors[tones[tone].tint] }]}>
      <Icon icon={icon} size={size / 2} color={tones[tone].foreground} />
    </View>
  );
}

/** A white icon on an opaque disc with a white ring, legible on any photo. */
export function IconDisc({ icon, tone = 'accent', size = 22 }: IconBadgeProps) {
  const colors = useColors();
  const shape = { width: size, height: size, borderWidth: size / 15, borderColor: colors.onFill };
  return (
    <View style={[styles.center, styles.disc, shape, { backgroundColor: tones[tone].fill }]}>
      <Icon icon={icon} size={size * 0.54} color="onFill" strokeWidth={size > 32 ? 2.4 : 3.2} />
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radii.pill },
});
