import type { FlaggedGroup } from '../../library/types';

const COLLAPSED_ITEM_COUNT = 5;
/** A group up to this size is shown in full, so that "Show all" never reveals just one or two rows. */
const MAX_UNCOLLAPSED_ITEM_COUNT = 8;

/** An `item` row holds only an index. The row loads its item when it mounts. */
export type FlaggedRow =
  { type: 'header' | 'expander'; group: FlaggedGroup } | { type: 'item'; group: FlaggedGroup; index: number };

/** Large groups start collapsed, so that one album of 60,000 copies does not bury the others. */
export function createFlaggedRows(groups: FlaggedGroup[], expandedGroupIds: number[]): FlaggedRow[] {
  const rows: FlaggedRow[] = [];
  for (const group of groups) {
    const isCollapsed =
      groups.length > 1 &&
      group.itemCount > MAX_UNCOLLAPSED_ITEM_COUNT &&
      !expandedGroupIds.includes(group.id);
    const rowCount = isCollapsed ? COLLAPSED_ITEM_COUNT : group.itemCount;
    rows.push({ type: 'header', group });
    for (let index = 0; index < rowCount; index += 1) rows.push({ type: 'item', group, index });
    if (isCollapsed) rows.push({ type: 'expander', group });
  }
  return rows;
}

export function getRowKey(row: FlaggedRow): string {
  return `${row.group.id}:${row.type === 'item' ? row.index : row.type}`;
}
