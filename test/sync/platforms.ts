import type { TestAppOptions } from '../support/testApp';

/** For `describe.each`: the library and drive behaviours that every sync rule must hold under. */
export const PLATFORMS: [string, TestAppOptions][] = [
  ['iOS without byte sizes', { platform: 'ios', libraryProfile: { hasResourceByteSizes: false } }],
  ['iOS', { platform: 'ios' }],
  ['Android', { platform: 'android' }],
];
