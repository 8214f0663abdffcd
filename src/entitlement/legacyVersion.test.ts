import { isLegacyVersion } from './legacyVersion';

test.each(['1', '1.0', '1.99.3', '0.9'])('treats version %s as a paid download', (version) => {
  expect(isLegacyVersion(version)).toBe(true);
});

test.each(['2', '2.0.0', '2.1', '10'])('treats version %s as a free download', (version) => {
  expect(isLegacyVersion(version)).toBe(false);
});

test.each([null, '', '1.x', '-1'])('grants nothing for the version %p', (version) => {
  expect(isLegacyVersion(version)).toBe(false);
});
