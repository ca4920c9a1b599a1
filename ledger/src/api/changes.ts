import * as z from 'zod';
import {approval} from './batch';
import {contact} from './contacts';
import {defineEndpoints} from './endpoint';
import * as field from './fields';
import {fundAccount} from './fundAccounts';
import {product} from './products';
import {anyRecord} from './records';
import {stall} from './stalls';
import {lot} from './stock';
import {truckload} from './truckloads';

/** A day's sales. A void counts against the day of the void. */
export const salesDay = z.object({
  day: z.string(),
  ticketCount: z.int(),
  ownCents: z.int(),
  consignedCents: z.int(),
  totalCents: z.int(),
});
export type SalesDay = z.infer<typeof salesDay>;

/** Someone who is or was on the staff, by user id, for showing who wrote a record. */
export const person = z.object({
  id: z.string(),
  displayName: z.string(),
  active: z.boolean(),
});
export type Person = z.infer<typeof person>;

/** A count that isn't void. */
const latestCount = z.object({
  recordId: z.string(),
  at: z.string(),
  place: z.int(),
  /** Its difference after corrections: an account's in cents, a lot's in thousandths. */
  units: z.int(),
});
export type LatestCount = z.infer<typeof latestCount>;

/** Oldest first, so that a device can foresee a void of one. Absent where the value or balance is. */
const counts = z.array(latestCount).optional();

/** A lot or a fund account, as a device keeps it. */
export interface Counted {
  countedAt: string | null;
  counts?: LatestCount[];
}

/** Rows as they stood at `seq`, through the caller's roles. */
export const changes = z.object({
  epoch: z.string(),
  seq: z.int(),
  /** The server's clock. */
  now: z.string(),
  stall,
  /** Always everyone, and every account that the roles may see, oldest first. */
  people: z.array(person),
  fundAccounts: z.array(fundAccount.extend({counts})),
  contacts: z.array(contact),
  products: z.array(product),
  truckloads: z.array(truckload),
  lots: z.array(lot.extend({counts})),
  salesDays: z.array(salesDay),
  records: z.array(anyRecord),
  approvals: z.array(approval),
  /** The caller's own creates and voids that these rows include. */
  postedIds: z.array(z.string()),
});
export type Changes = z.infer<typeof changes>;

/** The tables that each role sees in its own way. */
export type ChangedRows = Pick<
  Changes,
  'fundAccounts' | 'contacts' | 'truckloads' | 'lots' | 'salesDays' | 'records'
>;

const path = '/stalls/:stallId/changes';
const mostPendingIds = 50_000;

export const changeEndpoints = defineEndpoints({
  readChanges: {
    method: 'GET',
    path,
    summary:
      'Wait briefly for the rows changed after `since`; `epoch_changed` asks for a fresh load, and gives the caller’s `roles`',
    access: 'member',
    query: z.object({
      since: z.coerce.number<number>().int().min(0).default(0),
      epoch: field.text(100).optional(),
      waitMs: z.coerce.number<number>().int().min(0).max(25_000).default(1_000),
    }),
    reply: changes,
  },
  loadStall: {
    method: 'POST',
    path,
    summary:
      'Load all that a device keeps, and learn which of its pending ids that includes',
    access: 'member',
    body: z.object({pendingIds: field.list(field.id, mostPendingIds, 0)}),
    reply: changes,
  },
});
