import {
  can,
  canSeeBalance,
  countMoment,
  dayOf,
  endpoints,
  forbidden,
  invalid,
  recordFor,
  type AccountKind,
  type Viewer,
} from '@steelyard/ledger';
import {cutOf} from '../books/cut';
import {people} from '../changes/sql';
import {inSnapshot, statement, type Db} from '../db/sql';
import {ownerAccountIds} from '../fundAccounts/rows';
import {found} from '../http/problem';
import {route} from '../http/route';
import {readRecords} from '../records/rows';
import {readStall} from '../stalls/rows';
import {cashMovedSince} from '../writer/loadSql';
import {explainLines, type Shift} from './lines';
import {voidsOf} from './voids';

const selectAccounts = statement<{
  accountId: string;
  name: string;
  kind: AccountKind;
  active: boolean;
  balanceCents: number;
}>(`
  SELECT id AS "accountId", name, kind, active, balance_cents AS "balanceCents"
  FROM fund_accounts WHERE stall_id = $1 ORDER BY created_seq`);

const selectCorrections = statement<{accountId: string; cents: number}>(`
  SELECT subject_id AS "accountId", sum(cents) AS cents FROM postings
  WHERE stall_id = $1 AND day = $2 AND at = $3 AND record_id = $4 AND cause_id IS NOT NULL AND book = 'fund'
  GROUP BY 1`);

async function describe(db: Db, shift: Shift, viewer: Viewer) {
  const {stallId, day, cashierId, countedAt} = shift;
  const cashier = (await people(db, stallId)).find(({id}) => id === cashierId);
  if (!cashier) {
    throw invalid('cashierId', 'unknown_id');
  }
  return {
    day,
    cashierId,
    cashierName: cashier.displayName,
    countedAt,
    voids: await voidsOf(db, shift, viewer),
  };
}

async function presentLines(db: Db, shift: Shift, {roles}: Viewer) {
  const accounts = (await selectAccounts(db, shift.stallId)).filter(account =>
    canSeeBalance(roles, account),
  );
  const since = await cashMovedSince(
    db,
    shift.stallId,
    accounts.map(account => account.accountId),
    shift.countedAt,
  );
  const lines = await explainLines(
    db,
    shift,
    accounts.map(({balanceCents, ...account}) => ({
      ...account,
      expectedCents:
        balanceCents -
        (since.find(({subject}) => subject === account.accountId)?.units ?? 0),
    })),
  );
  // An inactive account is listed only on a day when it held or moved money.
  return lines.flatMap(({active, ...line}) =>
    active ||
    line.others.length > 0 ||
    Object.values(line).some(
      figure => typeof figure === 'number' && figure !== 0,
    )
      ? line
      : [],
  );
}

export const handoverRoutes = [
  route(
    endpoints.previewSettlement,
    ({db, caller, params: {stallId}, query, now}) =>
      inSnapshot(db, async tx => {
        const stall = await readStall(tx, stallId, caller.roles);
        const present = now().toISOString();
        const today = dayOf(present, stall);
        const {day = today, cashierId = caller.userId} = query;
        if (
          cashierId !== caller.userId &&
          !can(caller.roles, 'books.oversee')
        ) {
          throw forbidden();
        }
        if (day > today) {
          throw invalid('day', 'future_day');
        }
        const countedAt = countMoment(day, present, stall);
        const shift = {
          stallId,
          day,
          cashierId,
          countedAt,
          throughSeq: await cutOf(tx, stallId),
        };
        return {
          ...(await describe(tx, shift, caller)),
          lines: await presentLines(tx, shift, caller),
        };
      }),
  ),

  route(endpoints.readHandover, ({db, caller, params: {stallId, id}}) =>
    inSnapshot(db, async tx => {
      const [[record], accounts, ownersOnly] = await Promise.all([
        readRecords(tx, stallId, [id]),
        selectAccounts(tx, stallId),
        ownerAccountIds(tx, stallId),
      ]);
      const visible = record && recordFor(caller, record, ownersOnly);
      const settlement = found(
        visible?.recordKind === 'settlement' ? visible : null,
      );
      const {closesDay, closedAt, voidReason, differenceCents} = settlement;
      const shift = {...settlement, throughSeq: settlement.seq - 1};
      const {day, countedAt} = settlement;
      const corrections = await selectCorrections(
        tx,
        stallId,
        day,
        countedAt,
        id,
      );
      const signed = settlement.lines.map(line => {
        const {name, kind} = accounts.find(
          ({accountId}) => accountId === line.accountId,
        )!;
        const correctedCents =
          corrections.find(({accountId}) => accountId === line.accountId)
            ?.cents ?? 0;
        return {...line, name, kind, correctedCents};
      });
      return {
        ...(await describe(tx, shift, caller)),
        settlementId: id,
        closesDay,
        closedAt,
        voidReason,
        differenceCents,
        lines: await explainLines(tx, shift, signed),
      };
    }),
  ),
];
