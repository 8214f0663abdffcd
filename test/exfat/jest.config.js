const baseConfig = require('../../jest.config');

module.exports = {
  ...baseConfig,
  rootDir: '../..',
  testMatch: ['<rootDir>/test/exfat/*.test.ts'],
  testPathIgnorePatterns: [],
};
