module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Turns imports from Paper's index into imports of the few components that we use.
    plugins: ['react-native-paper/babel'],
  };
};
