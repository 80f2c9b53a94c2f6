module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves Paper's unused components out of the release bundle.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
