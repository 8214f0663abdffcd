import { StyleSheet, View } from 'react-native';
import { IconTile, type IconComponent } from './Icon';
import { Text } from './Text';
import { spacing } from './theme';

export interface Step {
  icon: IconComponent;
  title: string;
  description: string;
}

export function StepList({ steps }: { steps: Step[] }) {
  return (
    <View style={styles.list}>
      {steps.map(({ icon, title, description }) => (
        <View key={title} accessible style={styles.step}>
          <IconTile icon={icon} />
          <View style={styles.texts}>
            <Text variant="headline">{title}</Text>
            <Text color="secondaryText">{description}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, paddingHorizontal: spacing.sm },
  step: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 1 },
});
