import {
  addDays,
  can,
  dayOf,
  forbidden,
  limits,
  recordApi,
  recordKinds,
  Refusal,
  rowsFor,
  type Changes,
  type Viewer,
} from '@steelyard/ledger';
import type {PoolClient} from 'pg';
import {askedBy, toApproval} from '../approvals/rows';
import {inSnapshot} from '../db/sql';
import {toRecord} from '../records/rows';
import type {Services} from '../services';
import {readStall} from '../stalls/rows';
import {toLot} from '../stock/rows';
import {toTruckload} from '../truckloads/rows';
import {withLatestCounts} from './counts';
import * as sql from './sql';

/** With `since` 0, a fresh load. */
export interface Known {
  since: number;
  epoch?: string;
  pendingIds?: string[];
}

/** Past this many, a fresh load is less work than catching up. */
const mostChanges = 20_000;

function readSince(
  tx: PoolClient,
  stallId: string,
  viewer: Viewer,
  since: number,
) {
  return Promise.all([
    sql.truckloads(tx, stallId, since),
    sql.lots(tx, stallId, since),
    sql.records(tx, stallId, since),
    sql.approvals(tx, stallId, askedBy(viewer), since),
    sql.postedSince(tx, stallId, since, viewer.userId),
  ]);
}

async function readInPlay(
  tx: PoolClient,
  stallId: string,
  viewer: Viewer,
  today: string,
  pendingIds: string[],
) {
  const truckloads = await sql.truckloadsInPlay(
    tx,
    stallId,
    addDays(today, -limits.truckloadDays),
  );
  return Promise.all([
    truckloads,
    sql.lotsInPlay(
      tx,
      stallId,
      truckloads.map(({id}) => id),
    ),
    sql.recordsInPlay(tx, stallId, today, recordKinds),
    sql.approvalsInPlay(tx, stallId, askedBy(viewer), pendingIds),
    sql.postedAmong(tx, stallId, pendingIds, viewer.userId),
  ]);
}

/** What a device lacks, from one snapshot and through the roles that its user holds in it. */
export const readChanges = (
  {db, now}: Services,
  stallId: string,
  userId: string,
  known: Known,
): Promise<Changes> =>
  inSnapshot(db, async tx => {
    const {since} = known;
    const [head] = await sql.head(tx, stallId, userId);
    if (!head) {
      throw forbidden();
    }
    const {seq, epoch, roles} = head;
    if (
      since > 0 &&
      ((known.epoch ?? epoch) !== epoch ||
        since > seq ||
        seq - since > mostChanges)
    ) {
      throw new Refusal('epoch_changed', 'Load the stall afresh.', {roles});
    }
    const viewer = {userId, roles};
    const stall = await readStall(tx, stallId, roles);
    const today = dayOf(now().toISOString(), stall);
    const [
      people,
      accounts,
      contacts,
      products,
      salesDays,
      [truckloads, lots, records, approvals, posted],
    ] = await Promise.all([
      sql.people(tx, stallId),
      sql.fundAccounts(tx, stallId),
      sql.contacts(tx, stallId, since),
      sql.products(tx, stallId, since),
      can(roles, 'tickets.read')
        ? sql.salesDays(
            tx,
            stallId,
            since,
            addDays(today, -limits.backdatedDays),
          )
        : [],
      since > 0
        ? readSince(tx, stallId, viewer, since)
        : readInPlay(tx, stallId, viewer, today, known.pendingIds ?? []),
    ]);
    // A count or a void can bring goods back to a truckload that the device no longer keeps.
    const sent = new Set(truckloads.map(({id}) => id));
    const lacking = lots
      .map(lot => lot.truckloadId)
      .filter(id => id && !sent.has(id));
    const others =
      lacking.length > 0 ? await sql.truckloadsById(tx, stallId, lacking) : [];
    const rows = rowsFor(viewer, {
      fundAccounts: accounts,
      contacts,
      truckloads: [...truckloads, ...others].map(toTruckload),
      lots: lots.map(toLot),
      salesDays,
      records: records.filter(row => row.recordKind in recordApi).map(toRecord),
    });
    return {
      ...{epoch, seq, now: now().toISOString(), stall, people, products},
      ...(await withLatestCounts(tx, stallId, rows)),
      approvals: approvals.map(row => toApproval(viewer, row)),
      postedIds: posted.map(({id}) => id),
    };
  });
