module.exports = {
  dependencies: { 'react-native-android-widget': { platforms: { ios: null } } },
};
