import { matchesSearch } from './albumSearch';

test.each([
  ['Summer in Crete', 'CRETE'],
  ['Été à Nîmes', 'ete a n'],
  ['Cafe', 'café '],
  ['Ski ⛷️ 2026', '⛷'],
  ['رحلة الصيف', 'الصيف'],
])('"%s" matches "%s"', (title, searchText) => {
  expect(matchesSearch(title, searchText)).toBe(true);
});

test('treats search text as plain text, not as a pattern', () => {
  expect(matchesSearch('Trip', '.*')).toBe(false);
});
