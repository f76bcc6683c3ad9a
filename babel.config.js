module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: ['babel-preset-expo'],
    plugins: [
      // Turns imports from Paper's index into imports of the few components that we use.
      'react-native-paper/babel',
      ...(isWeb ? ['./scripts/babel-web-parts.js', './scripts/babel-shared-helpers.js'] : []),
    ],
  };
};
