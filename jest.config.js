const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@gorhom',
];

module.exports = {
  preset: 'jest-expo/android',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  // Jest warns about a worker that takes over 500 ms to exit, as one of 1 GB can on a busy machine.
  workerIdleMemoryLimit: '300MB',
  // A global lookup is slow in Jest's sandbox, and Drizzle makes many for each query.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Number', 'Object', 'String', 'Symbol'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/setup/mockNativeLibraries.ts',
  ],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/setup/emptyModule.ts',
    // Metro bundles this source. The CommonJS build hides its callbacks from the worklets plugin.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};
