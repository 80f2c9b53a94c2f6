const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@reduxjs',
  '@exodus',
  'immer',
  'react-redux',
  'react-error-boundary',
  'htmlparser2',
  'dom',
  'entities',
  'p-limit',
  'yocto-queue',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['src', 'dev', 'test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['./test/support/restoreNodeTextDecoder.ts'],
  setupFilesAfterEnv: ['./test/support/setUpJest.js'],
  moduleNameMapper: {
    // The build that Jest would resolve has no worklets. Metro resolves this source.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
  // The first test of a file also transforms the lazily imported modules on a cold cache.
  testTimeout: 180_000,
};
