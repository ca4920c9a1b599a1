/** The store and sync know nothing of React Native, so they are tested in plain Node. */
module.exports = {
  ...require('../jest.node'),
  displayName: 'store',
  roots: ['<rootDir>/test/store'],
};
