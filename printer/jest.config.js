module.exports = {...require('../jest.node'), displayName: 'printer'};
