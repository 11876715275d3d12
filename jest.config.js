const {availableParallelism} = require('node:os');
const preset = require('@react-native/jest-preset/jest-preset');

const PACKAGES_TO_TRANSFORM = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {...preset.haste, defaultPlatform: platform},
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/src/**/*.test.{js,jsx}'],
    transform: {'\\.jsx$': 'babel-jest'},
    transformIgnorePatterns: [
      `node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`,
    ],
    // Reading a global through Jest's sandbox is slow, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Symbol'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.js'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/src/__tests__/support/globalSetup.js',
  globalTeardown: '<rootDir>/src/__tests__/support/globalTeardown.js',
  // Each worker has its own server and PostgreSQL connections.
  maxWorkers: Math.min(4, availableParallelism()),
  // A worker with a larger heap takes longer to exit than the half second that Jest allows.
  workerIdleMemoryLimit: '600MB',
  testTimeout: 120_000,
};
