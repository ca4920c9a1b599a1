const node = require('../../../jest.node');

const untranspiled =
  '@?react-native|@react-navigation|@rneui|@wuba|@dr.pogodin|echarts|zrender|@reduxjs|immer|react-redux|standard-navigation';
const [leftToNode] = Object.entries(node.transform);

/** Runs `*.test.tsx` through one phone platform's code, beside the real server. */
module.exports = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  // The server runs in the same sandbox, and its packages need Node's exports.
  testEnvironment: 'node',
  testMatch: ['**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [require.resolve('./phoneSetup')],
  transformIgnorePatterns: node.transformIgnorePatterns.map(
    pattern => `${pattern}(?!${untranspiled})`,
  ),
  transform: {
    [leftToNode[0]]: leftToNode[1],
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      {configFile: require.resolve('../../babel.config')},
    ],
  },
});
