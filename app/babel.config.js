module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod and the ledger use `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
