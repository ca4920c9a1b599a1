import {
  balanceSign,
  can,
  canSeeBalance,
  contactGroup,
  forbidden,
  invalid,
  type ContactKind,
  type Role,
} from '@steelyard/ledger';
import {statement, type Db} from '../db/sql';
import {found} from '../http/problem';
import {readTruckload} from '../truckloads/list';

/** Whose statement it is. */
export interface Subject {
  stallId: string;
  id: string;
  name: string;
  book: ContactKind | 'fund';
  /** Set where the statement is of one of a consignor's truckloads. */
  truckload: {id: string; label: string} | null;
  balanceCents: number;
}

export interface StatementRequest {
  caller: {roles: Role[]};
  params: {stallId: string; id: string};
  query: {from?: string; to?: string; truckloadId?: string};
}

export type FindSubject = (
  db: Db,
  request: StatementRequest,
) => Promise<Subject>;

export const towardBalance = ({book}: Subject, cents: number): number =>
  balanceSign(book) * cents;

const selectFrom = <Kind>(table: string) =>
  statement<{name: string; kind: Kind; balanceCents: number}>(
    `SELECT name, kind, balance_cents AS "balanceCents" FROM ${table} WHERE stall_id = $1 AND id = $2`,
  );
const selectContact = selectFrom<ContactKind>('contacts');
const selectAccount = selectFrom<string>('fund_accounts');

export const findContact: FindSubject = async (db, {caller, params, query}) => {
  const [row] = await selectContact(db, params.stallId, params.id);
  const {kind, ...contact} = found(row);
  if (!can(caller.roles, `${contactGroup(kind)}.statements`)) {
    throw forbidden();
  }
  const subject = {...params, ...contact, book: kind, truckload: null};
  if (!query.truckloadId) {
    return subject;
  }
  const truckload = await readTruckload(db, params.stallId, query.truckloadId);
  if (truckload?.consignorId !== params.id) {
    throw invalid('truckloadId', truckload ? 'other_consignor' : 'unknown_id');
  }
  return {...subject, truckload, balanceCents: truckload.leftCents};
};

export const findAccount: FindSubject = async (db, {caller, params}) => {
  const [row] = await selectAccount(db, params.stallId, params.id);
  const account = found(row);
  if (!canSeeBalance(caller.roles, account)) {
    throw forbidden();
  }
  return {...params, ...account, book: 'fund', truckload: null};
};
