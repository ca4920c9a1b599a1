module.exports = {...require('../jest.node'), displayName: 'ledger'};
