import { StyleSheet, View } from 'react-native';
import type { FlaggedGroup } from '../../library/types';
import { TextButton } from '../../ui/Button';
import { formatCount } from '../../ui/format';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import { createGroupConfirmation } from './deletionConfirmations';
import type { FlaggedActions } from './useFlaggedActions';

export function FlaggedGroupHeader({ group, actions }: { group: FlaggedGroup; actions: FlaggedActions }) {
  const { hasLargeText } = useLayout();
  const selection = { scope: 'group', groupId: group.id } as const;
  return (
    <View style={[styles.header, hasLargeText ? styles.stacked : styles.line]}>
      <View style={styles.title}>
        <Text role="heading" variant="headline" numberOfLines={hasLargeText ? 2 : 1}>
          {group.albumTitle}
        </Text>
        <Text variant="label" color="secondaryText" style={styles.count}>
          {formatCount(group.itemCount)}
        </Text>
      </View>
      <View style={styles.buttons}>
        <TextButton
          label="Keep all"
          accessibilityLabel={`Keep all in ${group.albumTitle}`}
          variant="body"
          onPress={() => {
            actions.keepItems(selection);
          }}
        />
        <TextButton
          label="Delete all"
          accessibilityLabel={`Delete all in ${group.albumTitle}`}
          variant="body"
          color="danger"
          onPress={() => {
            actions.deleteItems({ selection, confirmedCounts: group }, createGroupConfirmation(group));
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  stacked: { paddingTop: spacing.lg },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  count: { flexShrink: 0 },
  buttons: { flexDirection: 'row', gap: spacing.lg },
});
