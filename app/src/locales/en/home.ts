export const home = {
  sales: 'Today’s sales',
  receivables: 'Outstanding receivables',
  customers_one: '{{count}} customer',
  customers_other: '{{count}} customers',
  walkIns: 'walk-ins owe {{amount}} more',
  funds: 'Money on hand',
  accounts_one: '{{count}} fund account',
  accounts_other: '{{count}} fund accounts',
  stock: 'In stock',
  products_one: '{{count}} product',
  products_other: '{{count}} products',
  truckloads_one: '{{count}} consigned truckload',
  truckloads_other: '{{count}} consigned truckloads',
  belowZero_one: '{{count}} is below zero',
  belowZero_other: '{{count}} are below zero',
  actions: {
    TicketEditor: 'New ticket',
    ReceiptForm: 'Receive money',
    PurchaseForm: 'New purchase',
  },

  firstSteps: 'Set up your stall',
  steps: {
    product: 'Add a product',
    customer: 'Add a customer',
    account: 'Create a fund account',
  },
  stepHints: {
    product: 'What you sell, with its unit and price',
    customer: 'Someone who buys on credit',
    account: 'Cash is ready. Add a bank or a mobile wallet if you use one.',
  },
  stepDone: 'Done. You can add more.',
  notSetUp:
    'This stall has no products yet. Ask an Owner or a stock keeper to add them.',
};
