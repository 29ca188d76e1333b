const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// The tests' fixed instants would fall on other calendar dates in some time zones.
process.env.TZ = 'America/Sao_Paulo';

// Tests in these directories run in plain Node, without React Native.
const DATA_DIRECTORIES = ['data', 'fault-injection', 'config'].map(
  (name) => `<rootDir>/test/${name}/`,
);

const sharedSettings = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  clearMocks: true,
};

const phoneSettings = {
  ...sharedSettings,
  testEnvironment: '<rootDir>/test/setup/PhoneEnvironment.js',
  resolver: 'react-native-worklets/jest/resolver',
  // Skia and FlashList ship untranspiled code, so they join the preset's transformed packages.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('|expo|', '|expo|@shopify|'),
  ),
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/mockLibraries.js'],
};

module.exports = {
  testTimeout: 60_000,
  // On two cores a single process would run every file, and grow past 2 GB.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...phoneSettings,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
      testPathIgnorePatterns: DATA_DIRECTORIES,
    },
    {
      ...phoneSettings,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/{entry,device}/**/*.test.{js,jsx}'],
    },
    {
      ...sharedSettings,
      displayName: 'data',
      preset: 'jest-expo/node',
      testMatch: DATA_DIRECTORIES.map((directory) => `${directory}**/*.test.js`),
    },
  ],
};
