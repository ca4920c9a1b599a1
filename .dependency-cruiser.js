const {dependencies} = require('./package.json');

const ours =
  '^(ledger|server|app|printer|dev|e2e|bench|scripts)/(?!node_modules)';
const packages = names => `node_modules/(${names.join('|')})/`;
const appEntry = '^app/(index|App)(\\.web)?\\.[jt]sx?$';

/** Of our own folders, `from` may import only those that are allowed. */
const only = (name, from, allowed) => ({
  name,
  from: {path: from},
  to: {path: ours, pathNot: allowed},
});

const rules = [
  {
    name: 'the-ledger-imports-only-zod',
    from: {path: '^ledger/src/'},
    to: {pathNot: ['^ledger/src/', packages(['zod'])]},
  },
  only(
    'the-server-imports-only-the-ledger',
    '^server/src/',
    '^(server|ledger)/src/',
  ),
  only('the-app-imports-only-the-ledger', '^app/src/', [
    '^(app|ledger)/src/',
    '^app/[^/]+\\.json$',
  ]),
  only('the-apps-entry-adds-only-the-printer', appEntry, [
    '^(app|ledger|printer)/src/',
    '^app/[^/]+$',
  ]),
  only('the-printer-imports-nothing-of-ours', '^printer/src/', '^printer/src/'),
  {
    name: 'the-server-imports-only-what-its-package-installs',
    from: {path: '^server/src/'},
    to: {path: 'node_modules/', pathNot: packages(Object.keys(dependencies))},
  },
  {
    name: 'the-store-runs-without-react-native',
    from: {path: '^app/src/store/'},
    to: {path: 'node_modules/.*react-native(?!-uuid)', reachable: true},
  },
  {
    name: 'every-import-of-ours-resolves',
    from: {},
    to: {couldNotResolve: true, path: '^(\\.|@steelyard/)', pathNot: '/dist/'},
  },
];

module.exports = {
  forbidden: rules.map(rule => ({severity: 'error', ...rule})),
  options: {
    tsPreCompilationDeps: true,
    doNotFollow: {path: 'node_modules'},
    exclude: {path: '^(dist|app/(android|ios|build))/'},
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
