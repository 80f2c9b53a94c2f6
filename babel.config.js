module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves Paper's unused components out of the release bundle.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, which has no `import()`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
