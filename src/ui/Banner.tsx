import { StyleSheet, View } from 'react-native';
import { TextButton, type Action } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { radii, spacing, tones, useColors, type Tone } from './theme';

interface BannerProps {
  icon: IconComponent;
  tone?: Tone;
  title?: string;
  message: string;
  action?: Action;
}

/** A notice in the flow of a screen. The `neutral` tone looks like a card. */
export function Banner({ icon, tone = 'neutral', title, message, action }: BannerProps) {
  const colors = useColors();
  const { foreground, tint } = tones[tone];
  const isNeutral = tone === 'neutral';
  return (
    <View style={[styles.banner, { backgroundColor: colors[isNeutral ? 'surface' : tint] }]}>
      <Icon icon={icon} color={foreground} />
      <View style={styles.texts}>
        {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
        <Text variant={title === undefined ? 'body' : 'caption'} color={isNeutral ? 'secondaryText' : 'text'}>
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} variant="bodyStrong" color={isNeutral ? 'accent' : foreground} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
  },
  texts: { flex: 1, gap: 2 },
  // The button's 44 pt target overlaps the banner's padding.
  action: { alignItems: 'flex-start', marginTop: -spacing.sm, marginBottom: -spacing.md },
});
