module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Bundles only the parts of Paper that we import.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, where the lazy screens' import() has to become require().
    test: { plugins: ['react-native-paper/babel', '@babel/plugin-transform-dynamic-import'] },
  },
};
