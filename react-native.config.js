module.exports = {
  dependencies: {
    // ML Kit sends usage metrics, and iOS cannot deny it the network. iOS uses Vision instead.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};
