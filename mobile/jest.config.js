const preset = require('jest-expo/jest-preset');

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/test/nativeMocks.ts'],
  setupFilesAfterEnv: ['<rootDir>/src/test/patience.ts'],
  // uuid ships only ES modules for React Native.
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(uuid|'),
  ),
  // A first test also compiles whatever React Native loads lazily.
  testTimeout: 300_000,
};
