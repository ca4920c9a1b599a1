// The store, sync and other tests that need no screen: `*.test.ts`.
module.exports = {...require('../jest.node'), displayName: 'app'};
