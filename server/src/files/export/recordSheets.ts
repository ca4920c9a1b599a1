import {
  type Purchase,
  type RecordKind,
  type Ticket,
  type Unit,
} from '@steelyard/ledger';
import type {Pool} from 'pg';
import {chunkRows, inChunks} from '../../books/cut';
import {boundsOf} from '../../books/range';
import {isVoided} from '../../books/records';
import {statement} from '../../db/sql';
import {allFundPostings} from '../../statements/lines';
import {sheetOf, type Column, type Sheet} from '../workbook';
import type {ExportContext} from './context';

/** Every contact, product, truckload and account, by id. */
export type Names = Map<string | null, {name: string; unit: Unit | null}>;

interface RecordRow<Body> {
  day: string;
  occurredAt: string;
  seq: number;
  createdBy: string;
  isVoid: boolean;
  wasVoided: boolean;
  reason: string | null;
  owedCents: number | null;
  /** For a void, that of the record that it voided. */
  body: Body;
}

const nextOfKind = (kind: string) => `(
  SELECT * FROM records r
  WHERE stall_id = $1 AND ${kind} AND (day, occurred_at, seq) > ($3, $4, $5) AND day <= $6 AND seq <= $7
  ORDER BY day, occurred_at, seq LIMIT ${chunkRows})`;

const selectChunk = statement<RecordRow<never>>(`
  SELECT day, occurred_at AS "occurredAt", seq, created_by AS "createdBy", kind = 'void' AS "isVoid",
    ${isVoided('r.id')} AS "wasVoided", body->>'reason' AS reason,
    (SELECT open_cents FROM items WHERE stall_id = $1 AND id = r.id) AS "owedCents",
    coalesce((SELECT body FROM records WHERE stall_id = $1 AND id = r.voids_id), body) AS body
  FROM (
    ${nextOfKind('kind = $2')}
    UNION ALL
    ${nextOfKind("kind = 'void' AND (SELECT kind FROM records WHERE stall_id = $1 AND id = r.voids_id) = $2")}
  ) r
  ORDER BY day, occurred_at, seq LIMIT ${chunkRows}`);

type LineRow<Body extends Ticket | Purchase> = RecordRow<Body> & {
  line: Body['lines'][number];
  isFirst: boolean;
  sign: 1 | -1;
};

/** A row for each line. A void repeats its record's lines with the sign turned, on its own day. */
async function* linesOf<Body extends Ticket | Purchase>(
  db: Pool,
  {stall, range, cut}: ExportContext,
  kind: RecordKind,
): AsyncGenerator<LineRow<Body>[]> {
  const [from, to] = boundsOf(range);
  for await (const records of inChunks<RecordRow<Body>>(last =>
    selectChunk(
      db,
      stall.id,
      kind,
      last?.day ?? from,
      last?.occurredAt ?? '-infinity',
      last?.seq ?? 0,
      to,
      cut,
    ),
  )) {
    yield records.flatMap(record =>
      record.body.lines.map((line, index) => ({
        ...record,
        line,
        isFirst: index === 0,
        sign: record.isVoid ? -1 : 1,
      })),
    );
  }
}

function sharedColumns(
  {say, time, state, person}: ExportContext,
  names: Names,
) {
  return {
    when: [
      [say('day'), 'day', row => row.day],
      [say('time'), 'word', row => time(row.occurredAt)],
    ],
    goods: [
      [say('product'), 'text', ({line}) => names.get(line.productId)!.name],
      [
        say('qty'),
        'number',
        ({line, isVoid}) => (isVoid ? `-${line.qty}` : line.qty),
      ],
      [say('unit'), 'word', ({line}) => say(names.get(line.productId)!.unit!)],
      [
        say('packages'),
        'number',
        ({line, sign}) => line.weighing && sign * line.weighing.packages,
      ],
    ],
    who: [
      [say('state'), 'word', state],
      [say('note'), 'text', row => row.reason],
      [say('author'), 'text', row => person(row.createdBy)],
    ],
  } satisfies Record<string, Column<LineRow<Ticket | Purchase>>[]>;
}

export function recordSheets(
  db: Pool,
  context: ExportContext,
  names: Names,
): Sheet[] {
  const {stall, range, cut, say, ...show} = context;
  const {when, goods, who} = sharedColumns(context, names);
  const nameOf = (id: string | null) => names.get(id)?.name;
  return [
    sheetOf(say('tickets'), linesOf<Ticket>(db, context, 'ticket'), [
      ...when,
      [say('number'), 'number', ({body}) => body.number],
      [say('slipCode'), 'word', ({body}) => body.slipCode],
      [
        say('customer'),
        'text',
        ({body}) => nameOf(body.customerId) ?? say('walkIn'),
      ],
      [say('truckload'), 'text', ({line}) => nameOf(line.truckloadId)],
      ...goods,
      [say('price'), 'cents', ({line}) => line.unitPriceCents],
      [say('amount'), 'cents', ({line, sign}) => sign * line.lineCents],
      [
        say('discount'),
        'cents',
        ({line, sign}) => sign * (line.lineCents - line.netCents),
      ],
      [say('net'), 'cents', ({line, sign}) => sign * line.netCents],
      [say('owed'), 'cents', row => (row.isFirst ? row.owedCents : null)],
      ...who,
    ]),
    sheetOf(say('purchases'), linesOf<Purchase>(db, context, 'purchase'), [
      ...when,
      [say('kind'), 'word', ({body}) => say(body.type)],
      [say('contact'), 'text', ({body}) => nameOf(body.contactId)],
      [say('truckload'), 'text', ({body}) => body.truckloadLabel],
      ...goods,
      [say('unitCost'), 'cents', ({line}) => line.unitCostCents],
      [say('amount'), 'cents', ({line, sign}) => sign * line.lineCents],
      ...who,
    ]),
    // From the postings, so that what a void paid back and a count found are in it too.
    sheetOf(say('cashEntries'), allFundPostings(db, stall.id, range, cut), [
      [
        say('day'),
        'day',
        row => (row.kind === 'opening' ? row.record.day : row.day),
      ],
      [
        say('time'),
        'word',
        row => show.time(row.kind === 'opening' ? row.recordAt : row.at),
      ],
      [say('account'), 'text', row => nameOf(row.subjectId)],
      [say('item'), 'text', show.item],
      [say('amount'), 'cents', row => row.cents],
      [say('contact'), 'text', row => row.contactName],
      [say('truckload'), 'text', row => row.truckloadLabel],
      [say('otherAccount'), 'text', row => row.accountName],
      [say('state'), 'word', show.state],
      [say('note'), 'text', row => row.note],
      [say('author'), 'text', row => show.person(row.createdBy)],
    ]),
  ];
}
