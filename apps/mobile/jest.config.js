const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    './test/native/support/device.ts',
  ],
  // The tests call the real API, over Node's own HTTP.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@shopify/flash-list|p-limit|p-timeout|quick-lru|yocto-queue|'),
  ),
});

module.exports = {
  projects: [project('android'), project('ios')],
  globalSetup: './test/native/support/start-api.js',
  globalTeardown: './test/native/support/stop-api.js',
  testTimeout: 240_000,
};
