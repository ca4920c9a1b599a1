/** A Jest transform that hands a package to Node's own `require`, which can load ES modules. */
module.exports = {
  process: () => ({
    code: `module.exports = process.getBuiltinModule('module').createRequire(__filename)(__filename);`,
  }),
};
