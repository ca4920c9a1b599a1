import {dayOf, endpoints, invalid, type StatementPage} from '@steelyard/ledger';
import type {Pool} from 'pg';
import {keyOf, pageTop} from '../books/order';
import {boundsOf} from '../books/range';
import {inSnapshot} from '../db/sql';
import {toPage} from '../http/paging';
import {route} from '../http/route';
import {readStall} from '../stalls/rows';
import {balanceBefore, rangeBalances} from './balances';
import {selectDebtByAge} from './debtByAge';
import {postingsBefore, toLine} from './lines';
import {
  findAccount,
  findContact,
  type FindSubject,
  type StatementRequest,
} from './subject';

type PageRequest = StatementRequest & {
  db: Pool;
  query: {cursor?: string; limit: number};
};

const readPage =
  (find: FindSubject) =>
  (request: PageRequest): Promise<StatementPage> =>
    inSnapshot(request.db, async (tx, commit) => {
      const {cursor, limit} = request.query;
      const subject = await find(tx, request);
      const [from, to] = boundsOf(request.query);
      const top = pageTop(cursor, to);
      const [balances, topCents, rows] = await Promise.all([
        rangeBalances(tx, subject, request.query),
        cursor ? balanceBefore(tx, subject, top) : null,
        postingsBefore(tx, subject, {top, from, limit: limit + 1}),
        // Only the names of products are read after these, and they need no snapshot.
        commit(),
      ]);
      const page = toPage(rows, limit, keyOf);
      let balanceCents = topCents ?? balances.closingCents;
      const items = page.items.map(row => {
        const line = toLine(subject, row, balanceCents);
        balanceCents -= line.amountCents;
        return line;
      });
      return {items, next: page.next, ...balances};
    });

export const statementRoutes = [
  route(endpoints.readContactStatement, readPage(findContact)),
  route(endpoints.readAccountStatement, readPage(findAccount)),

  route(endpoints.readDebtByAge, async ({db, caller, params, now}) => {
    const contact = await findContact(db, {caller, params, query: {}});
    if (contact.book !== 'customer') {
      throw invalid('id', 'wrong_kind');
    }
    const stall = await readStall(db, params.stallId, caller.roles);
    const today = dayOf(now().toISOString(), stall);
    const [debt] = await selectDebtByAge(db, stall.id, contact.id, today);
    return debt!;
  }),
];
