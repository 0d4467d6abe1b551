module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Turns each import from Paper into a deep one, so that only the parts in use are bundled.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
