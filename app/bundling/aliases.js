const path = require('node:path');

const empty = require.resolve('./empty.js');
const driver = process.env.PRINTER_DRIVER;

/** Modules that Metro and Vite both replace. */
module.exports = {
  // receiptline asks for these, for pictures and streams that we don't print.
  pngjs: empty,
  stream: empty,
  ...(driver && {
    '@steelyard/printer': path.resolve(__dirname, '../..', driver),
  }),
};
