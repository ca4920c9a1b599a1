export const me = {
  stall: 'This stall',
  files: 'Import and export',
  account: 'Your account',
  language: 'Language',
  theme: 'Theme',
  themes: {system: 'Automatic', light: 'Light', dark: 'Dark'},

  settings: {
    title: 'Stall settings',
    names: {
      name: 'Stall name',
      city: 'City',
      timeZone: 'Time zone',
      dayStartsAt: 'Day starts at',
      commissionBps: 'Commission',
      roundOffCents: 'Round-off limit',
      staffAddContacts: 'Who adds contacts',
      units: 'Units',
    },
    commissionHint:
      'Your share of the sales of each truckload that arrives from now on.',
    offer:
      'Use the new rate for open truckloads too? Tick those that should change. It then holds for what they have already sold as well.',
    outcome: 'Earned so far: {{before}} → {{after}}',
    unitsOffered: 'Offered for new products',
    noUnit: 'Keep at least one unit.',
    defaultUnit: 'Default unit',
    tradingDay: 'Trading day',
    dayStartsHint:
      'If you trade through midnight, enter a time such as 20:00. A day that starts at noon or later takes the next date. Past records keep their day.',
    otherZone: 'Use a typed zone, such as Asia/Baku',
    staff: 'What staff may do',
    roundOffHint: 'The most that a cashier may forgive to clear a debt.',
  },
};
