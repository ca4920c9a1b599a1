export const records = {
  tradingDay: 'Trading day',
  writtenBy: 'Written by',
  approvedBy: 'Approved by',
  voidTitle: 'Void this record?',
  voided: 'Voided',
  voidedBy: 'Voided by {{name}}, {{when}}: {{reason}}',
  whatHappened: 'What happened?',
  countedSince: 'There has been a count since, so the answer matters to it.',
  wentBack: 'It goes back now',
  slip: 'It was entered by mistake',
  notInBooks: 'This is not in the books. Pending sync says why.',
  unfinished: {
    purchase: 'A purchase was left unsaved ({{when}}).',
    stocktake: 'A stocktake was left unsaved ({{when}}).',
    resume: 'Go on with it',
  },

  writeOff: {
    owedToUs: 'Left owing to us',
    weOwe: 'Left for us to pay',
    loss: 'The stall goes without this, as a loss.',
    gain: 'The stall is let off this, as a gain.',
    roundOffOnly:
      'You may only clear all that is left, up to {{limit}}. Anything else needs an Owner.',
    roundOff: 'Round-off',
    undone: 'Undone by voids',
    voidHint: 'The amount is owed again.',
  },
  opening: {
    amount: {
      customer: 'They owed us',
      supplier: 'We owed them',
      consignor: 'We owed them',
      account: 'It held',
      product: 'What it all cost',
    },
    hint: 'As it stood when the stall left its old books. It is neither income nor expense.',
    minusHint: 'Put a minus first if it was the other way round.',
    truckloadLabel: 'Opening',
    truckloadHint:
      'The balance is kept, and paid, as a truckload with this label.',
    voidHint:
      'It leaves the books as if it had never been entered. Another can then be entered.',
  },
  commission: {
    change: 'Change the commission',
    rate: 'Rate',
    before: 'Rate before',
    hint: 'It holds for all of this truckload’s sales, past ones too.',
    outcome: 'Commission becomes {{commission}}, and {{left}} is left to pay.',
    noVoid:
      'To undo this, change the commission again on the truckload’s page.',
  },
};
