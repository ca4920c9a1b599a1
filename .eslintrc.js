module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist/', 'app/android/', 'app/ios/', 'app/build/'],
  env: {es2022: true},
  rules: {
    // `void promise` marks a promise that is deliberately not awaited.
    'no-void': ['warn', {allowAsStatement: true}],
    curly: ['warn', 'all'],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['*.js', '*.cjs', '*.mjs'],
      parser: 'espree',
      parserOptions: {ecmaVersion: 2022, sourceType: 'module'},
    },
    {
      files: ['{server,dev,e2e,bench,scripts,app/scripts}/**'],
      env: {node: true},
    },
  ],
};
