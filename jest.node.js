// Jest's sandbox can't run these: they are ES modules, or call `import()`.
const leftToNode = '(@electric-sql/pglite|node-pg-migrate|env-paths)/';

/** What every package that is tested in plain Node shares. */
module.exports = {
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${leftToNode})`],
  transform: {
    [`/node_modules/${leftToNode}`]:
      require.resolve('./scripts/jestNativeRequire'),
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};
