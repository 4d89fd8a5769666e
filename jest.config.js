const nativePreset = require('@react-native/jest-preset');

/** Screens and native adapters run once for each platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...nativePreset.haste, defaultPlatform: platform },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpPlatform.js'],
    testMatch: ['<rootDir>/__tests__/{screens,components,native}/**/*.test.{ts,tsx}'],
    transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
    transformIgnorePatterns: ['node_modules/(?!(@?react-native.*|@react-navigation)/)'],
  };
}

module.exports = {
  // The first screen test of a run also transforms the libraries that it loads.
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/(screens|components|native)/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
