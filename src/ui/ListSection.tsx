import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { spacing, useColors } from './theme';

export function Separator() {
  return <View style={[styles.separator, { backgroundColor: useColors().separator }]} />;
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="captionStrong" color="secondaryText" style={styles.title}>
      {children}
    </Text>
  );
}

interface ListSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with a separator between each two. */
export function ListSection({ title, footnote, children }: ListSectionProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card isFlush>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footnote: { paddingHorizontal: spacing.lg },
  separator: { height: 1, marginStart: spacing.lg },
});
