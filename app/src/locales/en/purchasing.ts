export const purchasing = {
  new: 'New purchase',
  correct: 'Correct purchase',
  lookup: 'Purchase lookup',
  type: 'Type',
  types: {own: 'Own purchase', consignment: 'Consignment'},
  none: 'No purchases yet',
  noneHint:
    'The round button books in goods that you bought, or that you sell for a consignor.',
  noMatch: 'No purchase matches',
  source: 'Supplier or consignor',
  allSources: 'From anyone',

  label: 'Truckload label',
  labelExample: 'Such as the number plate',
  ownLabelHint: 'Optional. Freight and other costs can then be put on it.',
  newTruckload: {own: 'None, or a new one', consignment: 'A new truckload'},
  askOwner: 'There are none yet. Ask an Owner to add one.',
  owedAsSold:
    'The consignor is owed as the goods sell. A price here is only a guide.',
  line: 'Line {{number}}',
  addLine: 'Add a line',
  removeLine: 'Remove line {{number}}',
  unitCost: 'Unit cost',
  guidePrice: 'Guide price',
  net: 'Net weight',
  paySupplier: 'Pay the supplier',

  void: {
    own: 'The goods leave stock, and {{amount}} less is owed to {{name}}. What was already paid stays, as an advance.',
    consignment:
      'The goods leave stock. Sales, expenses and payments of the truckload stay.',
    writeOffs:
      'Something has been written off since. If it belonged to this purchase, void it too.',
    alsoWriteOff: 'Also void the write-off of {{amount}}',
    writeOffsUnknown:
      'Write-offs of earlier days could not be looked up. Check the statement later.',
  },

  truckloads: {
    title: 'Truckloads',
    allConsignors: 'All consignors',
    none: 'No truckloads here',
    noneHint: 'A purchase with a truckload label makes one.',
    offline:
      'What is left is known on this device. The other figures come from the server, once it is reached.',
    ownGoods: 'These goods have joined the stall’s own stock.',
    purchases: 'Purchases',
    pay: 'Pay the consignor',
    addExpense: 'Add an expense',
    count: 'Count its goods',
    writeOff: 'Write off what is left',
  },
};
