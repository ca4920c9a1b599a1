import {beginning, type Book, type StatementLine} from '@steelyard/ledger';
import {chunkRows, linesIn} from '../books/cut';
import {
  newestFirst,
  oldestFirst,
  type Keyed,
  type LineKey,
} from '../books/order';
import type {Range} from '../books/range';
import {isVoided, joinRecords} from '../books/records';
import {statement, type Db} from '../db/sql';
import {describeGoods, type Goods, type RecordLine} from './goods';
import {towardBalance, type Subject} from './subject';

type StoredRow = Keyed &
  Omit<
    StatementLine,
    'id' | 'occurredAt' | 'amountCents' | 'balanceCents' | keyof Goods
  > & {
    book: Book;
    lines: RecordLine[] | null;
    subjectId: string;
    cents: number;
    recordAt: string;
  };

type PostingRow = StoredRow & Goods;

/** A consignor is shown only the goods of the posting's truckload. */
const linesOf = ({book, truckloadId, lines}: StoredRow) =>
  (lines ?? []).filter(
    line =>
      book !== 'consignor' ||
      ('truckloadId' in line && line.truckloadId === truckloadId),
  );

function selectLines(where: string, order: string, limit: string) {
  const select = statement<StoredRow>(`
    SELECT ${oldestFirst}, l.subject_id AS "subjectId", l.cents,
      l.record_id AS "recordId", l.created_by AS "createdBy", l.part AS kind,
      json_build_object('id', shown.id, 'recordKind', shown.kind, 'day', shown.day) AS record,
      shown.occurred_at AS "recordAt", own.kind = 'void' AS "isVoid", l.cause_id IS NOT NULL AS "isCorrection",
      ${isVoided('own.id')} AS "wasVoided",
      shown.body->'number' AS "ticketNumber", shown.body->>'category' AS category,
      CASE WHEN l.part IN ('sale', 'purchase') THEN shown.body->'lines' END AS lines, l.book,
      coalesce(own.body->>'reason', own.body->>'note') AS note,
      (SELECT name FROM contacts WHERE l.book = 'fund' AND stall_id = $1 AND id = shown.contact_id) AS "contactName",
      (SELECT name FROM fund_accounts WHERE stall_id = $1 AND id = coalesce(
        nullif((shown.body->>'fromAccountId')::uuid, l.subject_id),
        nullif((shown.body->>'toAccountId')::uuid, l.subject_id))) AS "accountName",
      coalesce(l.truckload_id, shown.truckload_id) AS "truckloadId",
      (SELECT label FROM truckloads
        WHERE stall_id = $1 AND id = coalesce(l.truckload_id, shown.truckload_id)) AS "truckloadLabel"
    FROM (SELECT * FROM postings l WHERE stall_id = $1 AND ${where} ORDER BY ${order} LIMIT ${limit}) l
    ${joinRecords}
    ORDER BY ${order}`);
  return async (
    db: Db,
    stallId: string,
    ...values: unknown[]
  ): Promise<PostingRow[]> => {
    const rows = await select(db, stallId, ...values);
    const goodsOf = await describeGoods(db, stallId, rows.flatMap(linesOf));
    return rows.map(row => Object.assign(row, goodsOf(linesOf(row))));
  };
}

/** Two statements, so that each keeps to its own index. */
function linesWhere(where: string, order: string, limit: string) {
  const ofSubject = selectLines(`subject_id = $2 AND ${where}`, order, limit);
  const ofTruckload = selectLines(
    `truckload_id = $2 AND book = 'consignor' AND ${where}`,
    order,
    limit,
  );
  return (db: Db, {stallId, id, truckload}: Subject, ...values: unknown[]) =>
    truckload
      ? ofTruckload(db, stallId, truckload.id, ...values)
      : ofSubject(db, stallId, id, ...values);
}

const before = linesWhere(
  `(${oldestFirst}) < ($3, $4, $5, $6, $7) AND day >= $8`,
  newestFirst,
  '$9',
);

/** Newest first. */
export const postingsBefore = (
  db: Db,
  subject: Subject,
  {top, from, limit}: {top: LineKey; from: string; limit: number},
) => before(db, subject, ...top, from, limit);

const nextInCut = `(${oldestFirst}) > ($3, $4, $5, $6, $7) AND day <= $8 AND seq <= $9`;
const nextOfSubject = linesWhere(nextInCut, oldestFirst, `${chunkRows}`);
const nextOfBook = selectLines(
  `book = $2 AND ${nextInCut}`,
  oldestFirst,
  `${chunkRows}`,
);

export const allPostings = (
  db: Db,
  subject: Subject,
  range: Range,
  cut: number,
) => linesIn(range, cut, (...values) => nextOfSubject(db, subject, ...values));

export const allFundPostings = (
  db: Db,
  stallId: string,
  range: Range,
  cut: number,
) =>
  linesIn(range, cut, (...values) =>
    nextOfBook(db, stallId, 'fund', ...values),
  );

export function toLine(
  subject: Subject,
  {
    day,
    at,
    place: _place,
    subjectId: _subjectId,
    book: _book,
    lines: _lines,
    seq,
    n,
    cents,
    recordAt,
    ...described
  }: PostingRow,
  balanceCents: number,
): StatementLine {
  const isOpening = day === beginning.day;
  return {
    id: `${seq}-${n}`,
    day: isOpening ? described.record.day : day,
    occurredAt: isOpening ? recordAt : at,
    amountCents: towardBalance(subject, cents),
    balanceCents,
    ...described,
  };
}
