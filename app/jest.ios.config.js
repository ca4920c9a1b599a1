module.exports = require('./test/support/phoneProject')('ios');
