import {duesOf, type Truckload, type TruckloadState} from '@steelyard/ledger';

export type TruckloadRow = TruckloadState & {stallId: string};

/** Selects each truckload `t`. */
export const selectTruckloads = `
  SELECT id, stall_id AS "stallId", consignor_id AS "consignorId", label, arrived_at AS "arrivedAt",
    commission_bps AS "commissionBps", opening_cents AS "openingCents", sales_cents AS "salesCents",
    expenses_cents AS "expensesCents", commission_cents AS "commissionCents",
    paid_cents AS "paidCents", written_off_cents AS "writtenOffCents"
  FROM truckloads t`;

export const toTruckload = (row: TruckloadRow): Required<Truckload> => ({
  ...row,
  ...duesOf(row),
});
