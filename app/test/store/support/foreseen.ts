const figuresOf = (table, figure) =>
  Object.fromEntries(
    [...table]
      .map(([key, row]) => [key, figure(row)])
      .filter(([, value]) => value !== undefined),
  );

/** All that a device promises to foresee. Costs and ticket numbers are the server's alone. */
export const foreseen = rows => ({
  contacts: figuresOf(rows.contacts, row => row.balanceCents),
  accounts: figuresOf(rows.accounts, row => row.balanceCents),
  lots: figuresOf(rows.lots, row => [row.qty, row.countedAt]),
  truckloads: figuresOf(rows.truckloads, row => ({...row, sync: undefined})),
  salesDays: figuresOf(rows.salesDays, row => row),
  records: figuresOf(rows.records, row => ({
    kind: row.recordKind,
    day: row.day,
    voidReason: row.voidReason,
    contactId: row.contactId,
    totalCents: row.totalCents,
    paidCents: row.paidCents,
    status: row.status,
    returnedCents: row.voided ? 0 : row.returnedCents,
    lossCents: row.lossCents,
    differences: row.lines?.map(line => line.differenceQty),
  })),
});
