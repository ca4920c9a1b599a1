module.exports = require('./test/support/phoneProject')('android');
