module.exports = {
  preset: '@react-native/jest-preset',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|lucide-react-native|standard-navigation))',
  ],
  setupFiles: ['./test/setup.ts'],
  setupFilesAfterEnv: ['./test/clearTimers.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  // These need Chromium or a FUSE mount, and have their own commands.
  testPathIgnorePatterns: ['/node_modules/', '/test/browser/', '/test/exfat/'],
  testTimeout: 60_000,
};
