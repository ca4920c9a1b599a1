export const terms = {
  ticket: 'Ticket',
  product: 'Product',
  quantity: 'Quantity',
  unit: 'Unit',
  truckload: 'Truckload',
  fundAccount: 'Fund account',
  commission: 'Commission',
  walkIn: 'Walk-in',
  ownGoods: 'Own',
  consignment: 'Consignment',
  onCredit: 'On credit',
};

export const units = {
  jin: 'jin',
  kg: 'kg',
  box: 'box',
  piece: 'piece',
};

export const quantities = {
  jin: '{{qty}} jin',
  kg: '{{qty}} kg',
  box_one: '{{qty}} box',
  box_other: '{{qty}} boxes',
  piece_one: '{{qty}} piece',
  piece_other: '{{qty}} pieces',
};

export const roles = {
  owner: 'Owner',
  sales: 'Sales clerk',
  cashier: 'Cashier',
  stock: 'Stock keeper',
};

export const contactKinds = {
  customer: 'Customer',
  consignor: 'Consignor',
  supplier: 'Supplier',
};

export const accountKinds = {
  cash: 'Cash',
  bank: 'Bank',
  wallet: 'Mobile wallet',
  owner: 'Owner',
};

export const recordKinds = {
  purchase: 'Purchase',
  ticket: 'Ticket',
  cashEntry: 'Cash entry',
  stocktake: 'Stocktake',
  stockTransfer: 'Stock transfer',
  opening: 'Opening balance',
  writeOff: 'Write-off',
  commissionChange: 'Change of commission',
  settlement: 'Settlement',
};

export const cashKinds = {
  receipt: 'Receipt',
  payment: 'Payment',
  transfer: 'Transfer',
};

export const cashCategories = {
  ticket: 'Against tickets',
  total_debt: 'Against total debt',
  other_in: 'Other receipt',
  daily: 'Daily expense',
  truckload: 'Truckload expense',
  purchase: 'Purchase payment',
  consignor: 'Consignor settlement',
  other_out: 'Other payment',
  transfer: 'Transfer',
};

export const ticketStates = {
  unpaid: 'Unpaid',
  partial: 'Part paid',
  paid: 'Paid',
  void: 'Void',
};
