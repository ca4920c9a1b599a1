export const funds = {
  title: 'Fund accounts',
  totalShown: 'Total of those shown',
  add: 'Add a fund account',
  edit: 'Edit account',
  kind: 'Kind',
  kindHints: {
    cash: 'A drawer or a purse. Whoever keeps takings apart needs one of their own.',
    bank: 'A bank account or card.',
    wallet: 'WeChat Pay, Alipay or the like.',
    owner: 'Money that an Owner holds or puts in. Staff see only its name.',
  },
  namesake: 'Another account has this name. Add a word to tell them apart.',
  active: 'Active',
  activeHint: 'An inactive account is no longer offered. It must hold nothing.',
  inactive: 'Inactive',
  hidden: 'Hidden',
  negative: 'Below zero',
  negativeHint:
    'More has left this account than came in. Look for a missing receipt, transfer or opening balance.',
  ownerPutIn: 'The Owner has put in more than they took out.',
  transfer: 'Transfer from here',
};
