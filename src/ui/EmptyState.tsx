import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './Button';
import { IconTile, type IconComponent } from './Icon';
import { Text } from './Text';
import { spacing, type Tone } from './theme';

interface EmptyStateProps {
  icon: IconComponent;
  /** `warning` or `danger` for an error. */
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

/** Says why there is no content and what to do next, centred in the space that is left. */
export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.texts}>
        <Text role="heading" variant="statistic" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} variant="secondary" size="small" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  texts: { gap: spacing.sm, width: '100%', maxWidth: 340 },
});
