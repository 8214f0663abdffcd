import { StyleSheet, View } from 'react-native';
import { IconTile, type IconComponent } from './Icon';
import { Text } from './Text';
import { spacing } from './theme';
import { useLayout } from './useLayout';

export interface Step {
  icon: IconComponent;
  title: string;
  description: string;
}

export function StepList({ steps }: { steps: Step[] }) {
  const { isCompact } = useLayout();
  return (
    <View style={[styles.list, isCompact && styles.compactList]}>
      {steps.map(({ icon, title, description }) => (
        <View key={title} accessible style={styles.step}>
          <IconTile icon={icon} />
          <View style={styles.texts}>
            <Text variant={isCompact ? 'bodyStrong' : 'headline'}>{title}</Text>
            <Text variant={isCompact ? 'caption' : 'body'} color="secondaryText">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, paddingHorizontal: spacing.sm },
  compactList: { gap: spacing.sm, paddingHorizontal: 0 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 1 },
});
