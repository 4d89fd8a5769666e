module.exports = {
  dependencies: {
    // The app blurs on iOS only.
    '@react-native-community/blur': { platforms: { android: null } },
  },
};
