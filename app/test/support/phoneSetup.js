/* eslint-env jest */
const {configure} = require('@testing-library/react-native');

global.self = global;
configure({asyncUtilTimeout: 60_000});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
