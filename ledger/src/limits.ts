export const limits = {
  qtyMilli: 1_000_000_000,
  unitPriceCents: 100_000_000,
  amountCents: 100_000_000_000,
  /** What the goods of one record may be worth at the books' own cost. */
  goodsCents: 1_000_000_000_000,
  lines: 200,
  stocktakeLines: 2_000,
  packages: 1_000_000,
  paymentsPerTicket: 20,
  ticketsPerReceipt: 10_000,
  nameChars: 80,
  stallNameChars: 40,
  phoneChars: 40,
  noteChars: 500,
  stallsPerOwner: 200,
  batchItems: 500,
  pageItems: 500,
  bodyBytes: 2 * 1024 * 1024,
  backdatedDays: 7,
  /** For how long after it arrived a device keeps a truckload with nothing left on it. */
  truckloadDays: 30,
  /** How many counts of each lot and account a device is told of. */
  latestCounts: 3,
} as const;
