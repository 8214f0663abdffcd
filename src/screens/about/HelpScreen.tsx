import { useNavigationState } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../navigation/routes';
import { useDismissButton } from '../../navigation/useDismissButton';
import { useCapabilities } from '../../queries/useDevice';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { formatCount } from '../../ui/format';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { radii, spacing, useColors } from '../../ui/theme';
import { getHelpSections, HELP_TITLES } from './helpArticles';
import type { HelpSection } from './types';

function SectionCard({ section: { title, warning, paragraphs, steps, entries } }: { section: HelpSection }) {
  const colors = useColors();
  return (
    <Card>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      {warning !== undefined && <Banner icon={TriangleAlert} tone="warning" message={warning} />}
      {paragraphs?.map((paragraph) => (
        <Text key={paragraph} color="secondaryText">
          {paragraph}
        </Text>
      ))}
      {steps?.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.stepNumber, { backgroundColor: colors.accentTint }]}>
            <Text variant="captionStrong" color="accent" align="center">
              {formatCount(index + 1)}
            </Text>
          </View>
          <Text color="secondaryText" style={styles.stepText}>
            {step}
          </Text>
        </View>
      ))}
      {entries?.map((entry) => (
        <View key={entry.title}>
          <Text>{entry.title}</Text>
          <Text variant="caption" color="secondaryText">
            {entry.subtitle}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function DoneButton() {
  useDismissButton('Done');
  return null;
}

export function HelpScreen({ route }: RootScreenProps<'Help'>) {
  const { topic } = route.params;
  const sections = getHelpSections(topic, useCapabilities());
  // iOS presents a screen above the modal Paywall as another modal, which has no back button.
  const isAbovePaywall = useNavigationState(({ routes }) => routes.some(({ name }) => name === 'Paywall'));
  return (
    <Screen title={HELP_TITLES[topic]}>
      {isAbovePaywall && <DoneButton />}
      {sections.map((section) => (
        <SectionCard key={section.title} section={section} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stepNumber: { minWidth: 24, paddingVertical: 3, paddingHorizontal: spacing.xs, borderRadius: radii.pill },
  stepText: { flex: 1, paddingTop: 2 },
});
