const { availableParallelism } = require('node:os');

// Keeps Node's fetch: jest-expo would install expo/fetch, whose native module is a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// Firebase updates state outside act(), so tests/support/jest/setupApp.js does the cleanup itself.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

const SUPPORT_DIRECTORY = '<rootDir>/tests/support/jest';

const sharedOptions = {
  rootDir: __dirname,
  resolver: `${SUPPORT_DIRECTORY}/resolver.js`,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(mobile|dev)/dist', '<rootDir>/functions/lib'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@sentry/react-native|@shopify/flash-list|@gorhom|gifted-charts-core|bible-passage-reference-parser|pretendard))',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createAppProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFiles: [`${SUPPORT_DIRECTORY}/setupWebChannel.js`, `${SUPPORT_DIRECTORY}/nativeMocks.js`],
    setupFilesAfterEnv: [
      `${SUPPORT_DIRECTORY}/setupCleanup.js`,
      `${SUPPORT_DIRECTORY}/setupApp.js`,
    ],
  };
}

/** A `.test.tsx` file runs in React Native, a `.test.ts` file in plain Node. */
module.exports = {
  testTimeout: 120_000,
  // Tests spend much of their time waiting for the emulators, which need cores of their own.
  maxWorkers: availableParallelism() > 2 ? 3 : 2,
  workerIdleMemoryLimit: '1200MB',
  projects: [
    createAppProject('ios', ['**/*.test.tsx', '!**/*.android.test.tsx']),
    createAppProject('android', ['**/tests/acceptance/*.test.tsx', '**/*.android.test.tsx']),
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      setupFiles: [`${SUPPORT_DIRECTORY}/setupWebChannel.js`],
      setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/setupCleanup.js`],
    },
  ],
};
