module.exports = {...require('../jest.node'), displayName: 'dev'};
