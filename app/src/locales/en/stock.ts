export const stock = {
  search: 'Search products',
  noMatch: 'No product matches',
  noneHint: 'Stock shows here once there are products.',
  belowZero: 'Below zero',
  belowZeroCount: 'Below zero ({{number}})',
  belowZeroHint:
    'More was sold than was booked in. Enter the missing purchase, or count what is there.',
  inAll: '{{quantity}} in all',
  perUnit: 'per {{unit}}',
  onHand: 'On hand',
  ownAtCost: 'Own goods, at cost',
  averageCost: 'Average cost',
  atCost: 'At cost',

  products: {
    title: 'Products',
    add: 'Add a product',
    edit: 'Edit product',
    all: 'All products',
    inUse: 'In use',
    none: 'No products yet',
    noneHint: 'The round button adds one.',
    defaultPrice: 'Default price',
    twin: 'There is already a product with this name and unit.',
    twinArchived:
      'An archived product has this name and unit. It can be restored under Products.',
    archivedHint:
      'Archived: left out of pickers. What is still on hand stays in Stock.',
  },

  log: {
    title: 'In/Out log',
    none: 'No goods came or went',
    noneHint: 'Purchases, sales, transfers and stocktakes show here.',
    offline:
      'No connection. Only records that wait to be sent are up to date here.',
    correction: 'Stocktake, corrected for a late record',
    sent: 'Transfer out',
    taken: 'Transfer in',
    allSources: 'All sources',
  },

  count: {
    counted: 'Counted',
    this: 'Count it',
    books: 'Books: {{quantity}}',
    compared: 'Books {{expectedQty}}, counted {{countedQty}}',
    agrees: 'No difference',
    backdated: 'The count is compared with the books as they stood then.',
    noteHint: 'Why it differs',
    notes: {rotten: 'Rotten', damaged: 'Damaged', dried: 'Weight loss'},
    nothing: 'Enter what you counted. Lots left blank stay as they are.',
    filled_one: '{{count}} lot counted',
    filled_other: '{{count}} lots counted',
    difference: 'Difference, at cost',
    earlier: 'Earlier stocktakes',
    none: 'No stocktakes yet',
    differing_one: '{{count}} differs',
    differing_other: '{{count}} differ',
    voidHint:
      'Its differences are taken back. A lot that has been counted again since keeps that count.',
  },

  transfer: {
    action: 'Transfer',
    toStall: 'To stall',
    fromStall: 'From stall',
    send: 'Send',
    nothing: 'Enter how much of each lot to send.',
    filled_one: '{{count}} lot to send',
    filled_other: '{{count}} lots to send',
    tooMuch: 'Only {{qty}} on hand.',
    offline:
      'A transfer needs a connection, since it changes both stalls at once.',
    noStall: 'No stall to send to',
    noStallHint:
      'Goods can go to another stall of the same owner, in which you may keep stock too.',
    noStock: 'Nothing is on hand to send',
    voidHint: 'The goods go back, in both stalls.',
  },
  showAll: 'Show all lots',
  showMore: 'Show more',
  onlyFilled: 'Show only these',
  tooManyLots: 'One record holds {{most}} lots at most.',
};
