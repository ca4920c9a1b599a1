import {
  books,
  slipCode,
  toDecimal,
  type Book,
  type RecordKind,
  recordApi,
} from '@steelyard/ledger';
import type {Pool} from 'pg';
import {chunkRows, cutOf, linesIn} from '../../books/cut';
import {oldestFirst, type Keyed} from '../../books/order';
import {joinRecords} from '../../books/records';
import {statement} from '../../db/sql';

const accountOf: Record<Book, string> = {
  fund: 'funds',
  customer: 'customers',
  walk_in: 'walk-in',
  stock: 'stock',
  supplier: 'suppliers',
  consignor: 'consignors',
  opening: 'opening balances',
  stall_transfers: 'stall transfers',
  sales: 'sales',
  commission: 'commission',
  other_income: 'other',
  cost: 'cost of goods',
  expenses: 'running',
  stock_loss: 'stock loss',
  cash_short: 'cash short',
  write_offs: 'write-offs',
};

interface PostingRow extends Keyed {
  recordId: string;
  causeId: string | null;
  subjectId: string | null;
  book: Book;
  cents: number;
}

interface RecordRow {
  id: string;
  kind: RecordKind;
  isVoid: boolean;
  number: string | null;
  note: string | null;
}

const selectPostings = statement<PostingRow>(`
  SELECT ${oldestFirst}, record_id AS "recordId", cause_id AS "causeId", subject_id AS "subjectId", book, cents
  FROM postings l
  WHERE stall_id = $1 AND (${oldestFirst}) > ($2, $3, $4, $5, $6) AND day <= $7 AND seq <= $8
  ORDER BY ${oldestFirst}
  LIMIT ${chunkRows}`);

const selectRecords = statement<RecordRow>(`
  SELECT own.id, shown.kind, own.kind = 'void' AS "isVoid", shown.body->>'number' AS number,
    coalesce(own.body->>'reason', own.body->>'note') AS note
  FROM (SELECT $1::uuid AS stall_id, unnest($2::uuid[]) AS record_id) l ${joinRecords}`);

const selectSubjects = statement<{id: string; book: Book; name: string}>(`
  SELECT id, kind AS book, name FROM contacts WHERE stall_id = $1
  UNION ALL
  SELECT id, 'fund', name FROM fund_accounts WHERE stall_id = $1`);

/** In a journal, a line break or two spaces end a name, a colon splits it and a semicolon starts a comment. */
const plain = (text: string) =>
  text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replaceAll(':', '：')
    .replaceAll(';', '；')
    .trim();

/** Namesakes get a code each, so that their balances stay apart. */
async function subjectNames(db: Pool, stallId: string) {
  const subjects = await selectSubjects(db, stallId);
  const uses = new Map<string, number>();
  for (const {book, name} of subjects) {
    uses.set(book + plain(name), (uses.get(book + plain(name)) ?? 0) + 1);
  }
  return new Map(
    subjects.map(({id, book, name}) => [
      id,
      plain(
        uses.get(book + plain(name)) === 1 ? name : `${name} #${slipCode(id)}`,
      ),
    ]),
  );
}

function heading(
  {day, causeId}: PostingRow,
  {id, kind, isVoid, number, note}: RecordRow,
) {
  const words = [
    causeId && 'correction of',
    isVoid && 'void of',
    recordApi[kind].noun,
    number,
    note && `| ${plain(note)}`,
  ];
  return `\n${day} ${words.filter(Boolean).join(' ')}  ; record:${id}\n`;
}

/** One transaction for each record and each correction, in the order of the books. */
export async function* journal(
  db: Pool,
  stallId: string,
): AsyncGenerator<string> {
  const cut = await cutOf(db, stallId);
  const names = await subjectNames(db, stallId);
  yield 'commodity 1000.00\n';
  let open = '';
  for await (const postings of linesIn({}, cut, (...values) =>
    selectPostings(db, stallId, ...values),
  )) {
    const ids = new Set(postings.map(posting => posting.recordId));
    const records = new Map(
      (await selectRecords(db, stallId, [...ids])).map(record => [
        record.id,
        record,
      ]),
    );
    let text = '';
    for (const posting of postings) {
      const {day, recordId, seq, book, subjectId, cents} = posting;
      if (open !== day + recordId + seq) {
        open = day + recordId + seq;
        text += heading(posting, records.get(recordId)!);
      }
      const subject = subjectId ? `:${names.get(subjectId)}` : '';
      text += `    ${books[book]}:${accountOf[book]}${subject}  ${toDecimal(cents, 2)}\n`;
    }
    yield text;
  }
}
