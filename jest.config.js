const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@?expo',
  '@exodus/bytes',
  'any-ascii',
  'make-plural',
];

const transformIgnorePatterns = [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`];

module.exports = {
  // With an empty cache, the first rendered test of a file also compiles React Native.
  testTimeout: 180_000,
  projects: [
    {
      // Runs without React Native, which also shows that the services do not depend on it.
      displayName: 'services',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      transform: {
        '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }],
      },
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupNativeMocks.ts'],
      transformIgnorePatterns,
    },
  ],
};
