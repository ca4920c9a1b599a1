import {
  layOver,
  type Onlooker,
  type Person,
  type RowOf,
  type StallRows,
} from '@steelyard/ledger';
import type {Mirror} from '../mirror';
import type {Queue} from '../queue/entry';
import type {State} from '../state';
import {memoised, startsWith} from './memoised';
import {selectMirror, selectQueue, selectStall, selectUser} from './session';

const byId = <Row extends {id: string}>(
  rows: Row[],
): ReadonlyMap<string, Row> => new Map(rows.map(row => [row.id, row]));

const held =
  <Table extends keyof Mirror>(table: Table) =>
  (state: State) =>
    selectMirror(state)[table];

const selectHeld = memoised(
  [
    memoised([(state: State) => held('head')(state).fundAccounts], byId),
    held('contacts'),
    held('products'),
    held('truckloads'),
    held('lots'),
    held('salesDays'),
    held('records'),
  ],
  (
    accounts,
    contacts,
    products,
    truckloads,
    lots,
    salesDays,
    records,
  ): StallRows => ({
    accounts,
    contacts,
    products,
    truckloads,
    lots,
    salesDays,
    records,
  }),
);

export const selectOnlooker = memoised(
  [(state: State) => selectUser(state).id, selectStall],
  (userId, stall): Onlooker => ({userId, stall}),
);

const lastLaid = new WeakMap<
  StallRows,
  {queue: Queue; onlooker: Onlooker; rows: StallRows}
>();

/** The server's last word with the queue laid over it. A Save lays only its own record. */
export const selectRows = memoised(
  [selectHeld, selectQueue, selectOnlooker],
  (base, queue, onlooker) => {
    const last = lastLaid.get(base);
    const rows =
      last?.onlooker === onlooker && startsWith(queue, last.queue)
        ? layOver(last.rows, queue.slice(last.queue.length), onlooker)
        : layOver(base, queue, onlooker);
    lastLaid.set(base, {queue, onlooker, rows});
    return rows;
  },
);

export interface LookupRow extends RowOf {
  people: Person;
}
export type Lookups = {
  readonly [Table in keyof LookupRow]: ReadonlyMap<string, LookupRow[Table]>;
};

export const selectLookups = memoised(
  [selectRows, memoised([(state: State) => held('head')(state).people], byId)],
  (rows, people): Lookups => ({...rows, people}),
);
