const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@noble',
  'any-ascii',
  'standard-navigation',
];

// The zone of most users, and one with daylight saving.
process.env.TZ = 'Europe/Paris';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Metro follows the package's `react-native` field to this entry; jest does not.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      // The build that axios selects for React Native needs XMLHttpRequest, which jest lacks.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 90_000,
  // A worker with a larger heap exits too slowly, and jest then reports it as leaking.
  workerIdleMemoryLimit: '400MB',
};
