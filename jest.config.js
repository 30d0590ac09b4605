// These packages publish ES modules, Flow or TypeScript for React Native.
const transformedPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@gorhom',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/setup.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setupTestingLibrary.ts'],
  maxWorkers: '100%',
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
  ],
  // React Native loads modules lazily, so with a cold cache the first test of a
  // file includes their compilation.
  testTimeout: 60_000,
};
