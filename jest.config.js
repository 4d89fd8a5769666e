const nativePreset = require('@react-native/jest-preset');

/** Screens and native adapters run once for each platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...nativePreset.haste, defaultPlatform: platform },
    testMatch: ['<rootDir>/__tests__/{screens,components,native}/**/*.test.{ts,tsx}'],
    transformIgnorePatterns: ['node_modules/(?!(@?react-native.*|@react-navigation)/)'],
  };
}

module.exports = {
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
