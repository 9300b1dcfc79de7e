/** Packages that ship untranspiled or ES-module-only code. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@gorhom',
  '@mapbox',
  '@notifee',
  '@shopify',
  'cheap-ruler',
  'd3-',
  'flatbush',
  'flatqueue',
  'internmap',
  'p-limit',
  'standard-navigation',
  'suncalc',
  'txml',
  'yocto-queue',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The source entries that Metro uses. The worklets plugin miscompiles the CommonJS builds.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    modulePathIgnorePatterns: ['<rootDir>/(server|dist)/'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
