import {
  formatByteProgress,
  formatBytes,
  formatDateTime,
  formatDrivePath,
  formatDuration,
  formatPercent,
  formatQuantity,
  formatRemainingTime,
  formatVideoDuration,
} from './format';

test.each([
  [0, '0 albums'],
  [1, '1 album'],
  [120_000, '120,000 albums'],
])('formats a quantity of %d as "%s"', (count, expected) => {
  expect(formatQuantity(count, 'album')).toBe(expected);
});

test.each([
  [0.29, '29%'],
  [0.999, '99%'],
  [1, '100%'],
])('formats the fraction %d as "%s", never rounding up', (fraction, expected) => {
  expect(formatPercent(fraction)).toBe(expected);
});

test.each([
  [1, '1 byte'],
  [999, '999 bytes'],
  [999_600, '1 MB'],
  [3_640_000_000, '3.6 GB'],
  [210_400_000_000, '210 GB'],
  [1_000_000_000_000, '1 TB'],
])('formats %d bytes as "%s"', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test('formats byte progress in the unit of the total', () => {
  expect(formatByteProgress(400_000_000, 3_600_000_000)).toBe('0.4 of 3.6 GB');
});

test.each([
  [200, '1 s'],
  [112_000, '1 min 52 s'],
  [120_000, '2 min'],
  [7_530_000, '2 h 5 min'],
])('formats a duration of %d ms as "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [59_000, 'Less than a minute left'],
  [3_590_000, 'About 1 h left'],
])('formats %d remaining ms as "%s"', (remainingMs, expected) => {
  expect(formatRemainingTime(remainingMs)).toBe(expected);
});

test.each([
  [24_000, '0:24'],
  [3_760_000, '1:02:40'],
])('formats a video of %d ms as "%s"', (durationMs, expected) => {
  expect(formatVideoDuration(durationMs)).toBe(expected);
});

test.each([
  ['2027-03-01T00:05', /^Today, 12:05\sAM$/],
  ['2027-02-28T23:55', /^Yesterday, 11:55\sPM$/],
  ['2027-01-03T18:12', /^Jan 3, 6:12\sPM$/],
  ['2026-03-01T09:00', /^Mar 1, 2026, 9:00\sAM$/],
])('formats the local time %s as %s on 1 March 2027', (localTime, expected) => {
  expect(formatDateTime(Date.parse(localTime), Date.parse('2027-03-01T09:41'))).toMatch(expected);
});

test.each([
  ['/', 'SSD/Trip/'],
  ['/Photo Backup', 'SSD/Photo Backup/Trip/'],
])('joins displayPath=%s with single slashes', (displayPath, expected) => {
  expect(formatDrivePath({ volumeName: 'SSD', displayPath }, 'Trip/')).toBe(expected);
});
