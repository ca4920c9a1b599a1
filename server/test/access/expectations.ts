/**
 * Who may make each call, written out here and not taken from the role table, and
 * requests that succeed. `~` is a stall's path. `who` lists the roles besides Owner.
 *
 * In a request, "$name" is a thing of the stall in ./stall.ts, "$new" a new id, and
 * "+/tickets" a thing freshly made with that path's first body, by its first role.
 */
const staff = 'sales cashier stock';

const sold = {productId: '$product', qty: '0.25', unitPriceCents: 200};
const bought = {productId: '$product', qty: '10', unitCostCents: 77_123};
const consigned = {productId: '$product', truckloadId: '$truckload'};
const sale = {
  path: '/tickets',
  body: {id: '$new', customerId: '$customer', lines: [sold]},
};
const range = {from: '$today', to: '$today'};

const create = (who, ...bodies) => ({
  who,
  bodies: bodies.map(body => ({id: '$new', ...body})),
});
const change = (who, id, body) => ({who, id, bodies: [body]});
const voiding = (who, path) =>
  change(who, `+${path}`, {id: '$new', reason: 'A slip of the pen'});
const read = (who, id, query) => ({who, id, query});
const list = (who, query) => ({who, query});
const importing = {
  who: '',
  query: {list: 'contacts'},
  bodies: [Buffer.from('Name,Phone\nNew buyer,13800000000\n')],
};

export const expectations = {
  'GET /health': list('anyone'),
  'POST /auth/codes': {
    who: 'anyone',
    bodies: [{email: '$newEmail', language: 'zh'}],
  },
  'POST /auth/sessions': {
    who: 'anyone',
    bodies: [{email: '$guest', code: '$guestCode', deviceName: 'Phone'}],
  },
  'DELETE /auth/sessions/current': {who: 'any user', endsSession: true},
  'GET /auth/sessions': list('any user'),
  'DELETE /auth/sessions/:id': read('any user', '$ownSession'),
  'GET /me': list('any user'),
  'PATCH /me': {
    who: 'any user',
    bodies: [{displayName: 'Wang', language: 'en'}],
  },
  'PUT /me/password': {
    who: 'any user',
    bodies: [{password: 'cabbage at dawn'}],
  },
  'GET /stalls': list('any user'),
  'POST /stalls': create('any user', {
    name: 'East',
    city: 'Linyi',
    timeZone: 'Asia/Shanghai',
  }),

  'GET ~': list(staff),
  'PATCH ~': {
    who: '',
    bodies: [{city: 'Jinan', dayStartsAt: '00:00', units: ['jin']}],
  },
  'POST ~/members': create('', {inviteEmail: '$newEmail', roles: ['sales']}),
  'GET ~/members': list(''),
  'GET ~/members/:id': read('', '$invite'),
  'PATCH ~/members/:id': change('', '$invite', {roles: ['stock']}),
  'GET ~/activity': list('', {userId: '$owner'}),

  'POST ~/contacts': create('', {
    kind: 'customer',
    name: 'Li',
    phone: '139',
    note: 'Gate 2',
  }),
  'GET ~/contacts': list(staff),
  'GET ~/contacts/:id': read(staff, '$supplier'),
  'PATCH ~/contacts/:id': change('', '+/contacts', {
    name: 'Lu',
    phone: '138',
    archived: true,
  }),
  'POST ~/products': create('stock', {
    name: 'Leek',
    unit: 'kg',
    defaultPriceCents: 300,
  }),
  'GET ~/products': list(staff),
  'GET ~/products/:id': read(staff, '$product'),
  'PATCH ~/products/:id': change('stock', '+/products', {
    name: 'Garlic',
    defaultPriceCents: 900,
  }),
  'POST ~/fund-accounts': create('', {name: 'Bank', kind: 'bank'}),
  'GET ~/fund-accounts': list('sales cashier'),
  'GET ~/fund-accounts/:id': read('sales cashier', '$purse'),
  'PATCH ~/fund-accounts/:id': change('', '+/fund-accounts', {
    name: 'Old bank',
    active: false,
  }),

  'POST ~/purchases': create('stock', {
    type: 'own',
    contactId: '$supplier',
    truckload: {id: '$new', label: 'T2'},
    lines: [bought],
  }),
  'GET ~/purchases': list('stock', {contactId: '$supplier', ...consigned}),
  'GET ~/purchases/:id': read('stock', '+/purchases'),
  'POST ~/purchases/:id/void': voiding('stock', '/purchases'),

  'POST ~/tickets': create(
    'sales',
    {lines: [sold]},
    {
      customerId: '$customer',
      occurredAt: '$now',
      lines: [
        {
          ...sold,
          ...consigned,
          weighing: {packages: 1, grossQty: '1.25', tareQty: '1'},
        },
      ],
      discountCents: 5,
      payments: [{accountId: '$cash', cents: 20}],
    },
  ),
  'GET ~/tickets': list('sales cashier', {customerId: '$customer'}),
  'GET ~/tickets/:id': read('sales cashier', '+/tickets'),
  'POST ~/tickets/:id/void': voiding('sales', '/tickets'),

  'POST ~/cash-entries': create(
    'cashier',
    {
      category: 'total_debt',
      amountCents: 10,
      toAccountId: '$cash',
      contactId: '$customer',
      note: 'Part',
    },
    {
      category: 'ticket',
      amountCents: 50,
      toAccountId: '$cash',
      ticketIds: ['+/tickets'],
    },
    {
      category: 'truckload',
      amountCents: 10,
      fromAccountId: '$cash',
      truckloadId: '$truckload',
    },
    {
      category: 'transfer',
      amountCents: 10,
      fromAccountId: '$cash',
      toAccountId: '+/fund-accounts',
    },
  ),
  'GET ~/cash-entries': list('cashier', {
    contactId: '$customer',
    truckloadId: '$truckload',
  }),
  'GET ~/cash-entries/:id': read('cashier', '+/cash-entries'),
  'POST ~/cash-entries/:id/void': voiding('cashier', '/cash-entries'),

  'POST ~/stocktakes': create('stock', {
    lines: [{...consigned, countedQty: '900'}],
    note: 'Noon',
  }),
  'GET ~/stocktakes': list('stock'),
  'GET ~/stocktakes/:id': read('stock', '+/stocktakes'),
  'POST ~/stocktakes/:id/void': voiding('stock', '/stocktakes'),

  'POST ~/stock-transfers': create('stock', {
    toStallId: '$sister',
    lines: [{...consigned, qty: '1'}],
  }),
  'GET ~/stock-transfers': list('stock'),
  'GET ~/stock-transfers/:id': read('stock', '+/stock-transfers'),
  'POST ~/stock-transfers/:id/void': voiding('stock', '/stock-transfers'),

  'POST ~/openings': create(
    '',
    {amountCents: 100, contactId: '+/contacts'},
    {amountCents: 100, accountId: '+/fund-accounts'},
    {amountCents: 100, productId: '+/products', qty: '1'},
  ),
  'GET ~/openings': list('', {subjectId: '$cash'}),
  'GET ~/openings/:id': read('', '+/openings'),
  'POST ~/openings/:id/void': voiding('', '/openings'),

  'POST ~/write-offs': create(
    'cashier',
    {amountCents: 50, reason: 'Small change', ticketIds: ['+/tickets']},
    {amountCents: 1, reason: 'Bruised', contactId: '$customer'},
    {amountCents: 1, reason: 'Agreed', truckloadId: '$truckload'},
  ),
  'GET ~/write-offs': list('cashier', {
    contactId: '$customer',
    truckloadId: '$truckload',
  }),
  'GET ~/write-offs/:id': read('cashier', '+/write-offs'),
  'POST ~/write-offs/:id/void': voiding('cashier', '/write-offs'),

  'POST ~/commission-changes': create('', {
    truckloadId: '$truckload',
    commissionBps: 0,
  }),
  'GET ~/commission-changes': list('', {truckloadId: '$truckload'}),
  'GET ~/commission-changes/:id': read('', '+/commission-changes'),

  'POST ~/settlements': create('cashier', {
    day: '$today',
    cashierId: '$cashier',
    closesDay: false,
    lines: [{accountId: '+/fund-accounts', expectedCents: 0, countedCents: 0}],
  }),
  'GET ~/settlements': list('cashier'),
  'GET ~/settlements/preview': list('cashier', {
    day: '$today',
    cashierId: '$cashier',
  }),
  'GET ~/settlements/:id': read('cashier', '+/settlements'),
  'GET ~/settlements/:id/handover': read('cashier', '+/settlements'),
  'POST ~/settlements/:id/void': voiding('', '/settlements'),

  'POST ~/batch': {who: staff, bodies: [{items: [sale]}]},
  'POST ~/approvals': create(staff, {items: [sale]}),
  'GET ~/approvals': list(staff),
  'GET ~/approvals/:id': {
    ...read('sales', '+/approvals'),
    otherStaff: '404 not_found',
  },
  'POST ~/approvals/:id/approve': read('', '+/approvals'),
  'POST ~/approvals/:id/decline': read('', '+/approvals'),
  'GET ~/changes': list(staff, {since: '0', waitMs: '0'}),
  'POST ~/changes': {who: staff, bodies: [{pendingIds: ['+/tickets']}]},

  'GET ~/stock': list(staff),
  'GET ~/stock-moves': list('stock', consigned),
  'GET ~/truckloads': list(staff, {consignorId: '$consignor'}),
  'GET ~/truckloads/:id': read(staff, '$truckload'),
  'GET ~/truckloads/:id/goods': read(staff, '$truckload'),
  'GET ~/truckloads/:id/account-of-sales': read('cashier', '$truckload'),

  'GET ~/contacts/:id/statement': read('sales', '$customer', {
    truckloadId: '$truckload',
  }),
  'GET ~/contacts/:id/debt-by-age': read('sales', '$customer'),
  'GET ~/fund-accounts/:id/statement': read('cashier', '$cash'),
  'GET ~/sales-days': list('sales cashier', range),

  'GET ~/reports/daily-sales': list('', range),
  'GET ~/reports/cash-close': list('', range),
  'GET ~/reports/fund-balances': list('', range),
  'GET ~/reports/profit-and-loss': list('', range),
  'GET ~/reports/truckloads': list('', {consignorId: '$consignor'}),

  'GET ~/export/journal': list(''),
  'GET ~/export/books': list('', range),
  'GET ~/export/contacts/:id/statement': read('sales', '$customer', {
    truckloadId: '$truckload',
  }),
  'GET ~/export/fund-accounts/:id/statement': read('cashier', '$cash'),
  'GET ~/export/truckloads/:id/account-of-sales': read('cashier', '$truckload'),
  'GET ~/import/template': list('', {list: 'contacts'}),
  'POST ~/import/preview': importing,
  'POST ~/import': importing,
};

/** Where the thing that a call names makes it one for fewer roles. */
export const narrowerCases = [
  ['GET ~/contacts/:id', 'a customer', read('sales cashier', '$customer')],
  ['GET ~/contacts/:id/statement', 'a supplier', read('', '$supplier')],
  ['GET ~/contacts/:id/statement', 'a consignor', read('', '$consignor')],
  ['GET ~/export/contacts/:id/statement', 'a supplier', read('', '$supplier')],
  [
    'GET ~/fund-accounts/:id/statement',
    'the owner’s purse',
    read('', '$purse'),
  ],
  [
    'GET ~/export/fund-accounts/:id/statement',
    'the owner’s purse',
    read('', '$purse'),
  ],
  [
    'POST ~/write-offs',
    'more than a round-off',
    create('', {amountCents: 101, reason: 'Bad debt', contactId: '$customer'}),
  ],
  [
    'POST ~/settlements',
    'another’s shift',
    create('', {
      day: '$today',
      cashierId: '$owner',
      closesDay: false,
      lines: [],
    }),
  ],
];
