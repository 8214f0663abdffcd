import { LegendList } from '@legendapp/list/react-native';
import Check from 'lucide-react-native/icons/check';
import FlagOff from 'lucide-react-native/icons/flag-off';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FlaggedGroup } from '../../library/types';
import { useFlaggedGroups } from '../../queries/useFlagged';
import { Button } from '../../ui/Button';
import { CardRow } from '../../ui/CardRow';
import { EmptyState } from '../../ui/EmptyState';
import { formatCount } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenFrame } from '../../ui/Screen';
import { MAX_CONTENT_WIDTH, spacing } from '../../ui/theme';
import { createFlaggedRows, getRowKey, type FlaggedRow } from './createFlaggedRows';
import { FlaggedGroupHeader } from './FlaggedGroupHeader';
import { FLAGGED_TITLE, FlaggedIntro } from './FlaggedIntro';
import { FlaggedItemRow, ITEM_ROW_HEIGHT } from './FlaggedItemRow';
import { useFlaggedActions, type FlaggedActions } from './useFlaggedActions';

function FlaggedList({ groups, actions }: { groups: FlaggedGroup[]; actions: FlaggedActions }) {
  const [expandedGroupIds, setExpandedGroupIds] = useState<number[]>([]);
  const rows = useMemo(() => createFlaggedRows(groups, expandedGroupIds), [groups, expandedGroupIds]);
  const offPhoneItemCount = groups.reduce((sum, group) => sum + group.offPhoneItemCount, 0);

  function renderRow({ item: row }: { item: FlaggedRow }) {
    const { group } = row;
    switch (row.type) {
      case 'header':
        return <FlaggedGroupHeader group={group} actions={actions} />;
      case 'item':
        return (
          <CardRow isFirst={row.index === 0} isLast={row.index === group.itemCount - 1}>
            <FlaggedItemRow group={group} index={row.index} actions={actions} />
          </CardRow>
        );
      case 'expander':
        return (
          <CardRow isFirst={false} isLast>
            <ListRow
              title={`Show all ${formatCount(group.itemCount)}`}
              titleVariant="bodyStrong"
              titleColor="accent"
              trailing={null}
              onPress={() => {
                setExpandedGroupIds((groupIds) => [...groupIds, group.id]);
              }}
            />
          </CardRow>
        );
    }
  }

  return (
    <View style={styles.list}>
      <LegendList
        data={rows}
        extraData={actions}
        keyExtractor={getRowKey}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        estimatedItemSize={ITEM_ROW_HEIGHT}
        recycleItems
        ListHeaderComponent={<FlaggedIntro offPhoneItemCount={offPhoneItemCount} />}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

export function FlaggedScreen() {
  const groups = useFlaggedGroups();
  const { isKeeping, isDeleting, ...actions } = useFlaggedActions();

  if (groups === undefined) return <Screen title={FLAGGED_TITLE} />;
  if (groups.length === 0) {
    return (
      <Screen title={FLAGGED_TITLE}>
        <EmptyState
          icon={FlagOff}
          tone="success"
          title="Nothing to review"
          message="When a photo leaves an album on your phone, the next sync lists its copy here."
        />
      </Screen>
    );
  }

  const itemCount = groups.reduce((sum, group) => sum + group.itemCount, 0);
  const keepAllLabel = itemCount === 1 ? 'Keep this copy' : `Keep all ${formatCount(itemCount)} copies`;
  const footer = (
    <Button
      label={isDeleting ? 'Deleting from the drive…' : keepAllLabel}
      variant={isDeleting ? 'secondary' : 'primary'}
      icon={Check}
      isBusy={isKeeping || isDeleting}
      onPress={() => {
        actions.keepItems({ scope: 'all' });
      }}
    />
  );
  return (
    <ScreenFrame footer={footer}>
      <FlaggedList groups={groups} actions={actions} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
