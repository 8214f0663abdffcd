import type { FlaggedGroup } from '../../library/types';
import { createFlaggedRows, getRowKey } from './createFlaggedRows';

const LARGE_GROUP: FlaggedGroup = {
  id: 1,
  albumTitle: 'All Photos',
  itemCount: 60_000,
  offPhoneItemCount: 60_000,
};
const SMALL_GROUP: FlaggedGroup = { id: 2, albumTitle: 'Trip', itemCount: 1, offPhoneItemCount: 0 };

test('collapses a large group, so that the next one stays in reach', () => {
  const rows = createFlaggedRows([LARGE_GROUP, SMALL_GROUP], []);

  expect(rows.map(getRowKey)).toEqual([
    '1:header',
    '1:0',
    '1:1',
    '1:2',
    '1:3',
    '1:4',
    '1:expander',
    '2:header',
    '2:0',
  ]);
});

test('lists every item of an expanded group', () => {
  const rows = createFlaggedRows([LARGE_GROUP, SMALL_GROUP], [LARGE_GROUP.id]);

  expect(rows.filter(({ type }) => type === 'item')).toHaveLength(60_001);
});

test('does not collapse the only group', () => {
  expect(createFlaggedRows([LARGE_GROUP], [])).toHaveLength(60_001);
});
