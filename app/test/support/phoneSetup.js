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

// These look for their native half as they are imported. A test that uses one mocks it in full.
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-contacts', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
