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
};
