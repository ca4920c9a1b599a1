export const roles = ['owner', 'sales', 'cashier', 'stock'] as const;
export type Role = (typeof roles)[number];

/** Which roles hold each permission. An Owner holds them all. */
const roleTable = {
  'tab.contacts': ['sales'],
  'tab.sales': ['sales'],
  'tab.purchasing': ['stock'],
  'tab.stock': ['stock'],
  'tab.cashier': ['cashier'],

  'tickets.read': ['sales', 'cashier'],
  'tickets.write': ['sales'],

  'products.write': ['stock'],
  /** Purchases, costs, stocktakes, stock transfers and the in/out log. */
  'stock.keep': ['stock'],

  'customers.names': ['sales', 'cashier'],
  'customers.balances': ['sales', 'cashier'],
  'customers.statements': ['sales'],
  /** Sources are suppliers and consignors, whose names every member sees. */
  'sources.balances': ['cashier'],
  'sources.statements': [],
  /** Phone numbers and notes. */
  'contacts.details': ['sales'],
  'contacts.manage': [],
  /** These two count only while the stall lets staff add contacts. */
  'customers.add': ['sales', 'cashier'],
  'sources.add': ['stock', 'cashier'],

  'accounts.names': ['sales', 'cashier'],
  /** Balances and statements of fund accounts, but for those of kind `owner`. */
  'accounts.balances': ['cashier'],
  'accounts.manage': [],
  /** Cash entries, round-offs, truckload dues and settlement. */
  'cash.keep': ['cashier'],

  /** Any date, any void, any write-off, a settlement for anyone, and approvals. */
  'books.oversee': [],
  /** Opening balances, commission, import and export. */
  'books.manage': [],
  'reports.read': [],
  /** Staff and the stall's settings. */
  'stall.manage': [],
} as const satisfies Record<string, readonly Role[]>;
export type Permission = keyof typeof roleTable;

export const can = (held: readonly Role[], permission: Permission): boolean =>
  held.includes('owner') ||
  roleTable[permission].some(role => held.includes(role));

/** The roles whose permissions both sets have. */
export function rolesInBoth(some: Role[], others: readonly Role[]): Role[] {
  if (others.includes('owner')) {
    return some;
  }
  return some.includes('owner')
    ? [...others]
    : some.filter(role => others.includes(role));
}

/** The row of the role table that speaks of this kind of contact. */
export const contactGroup = (kind: string): 'customers' | 'sources' =>
  kind === 'customer' ? 'customers' : 'sources';

export const canAddContact = (
  held: readonly Role[],
  kind: string,
  stall: {staffAddContacts: boolean},
): boolean =>
  can(held, 'contacts.manage') ||
  (stall.staffAddContacts && can(held, `${contactGroup(kind)}.add`));

export const canSeeBalance = (
  held: readonly Role[],
  account: {kind: string},
): boolean =>
  can(held, account.kind === 'owner' ? 'accounts.manage' : 'accounts.balances');
