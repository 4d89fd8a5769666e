module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // Keeps the unused Paper components from being bundled and evaluated at launch.
    ...(api.env('production') ? ['react-native-paper/babel'] : []),
    // Must be last.
    'react-native-worklets/plugin',
  ],
});
