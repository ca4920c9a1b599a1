import {
  parseCommand,
  Refusal,
  sum,
  type BatchItem,
  type Endpoints,
  type ImportResult,
  type ImportRow,
} from '@steelyard/ledger';
import type {Call} from '../../http/route';
import {planImport, type Planned} from './plan';
import {markBad, readContact, readProduct} from './rows';
import {readTable} from './table';

type ImportCall = Call<Endpoints['importFile' | 'previewImport']>;

/** Small enough that a ticket written meanwhile hardly waits. */
const rowsPerPost = 250;

/** A last row with no name that sums those above is a totals row without its label. */
function withoutTotal(rows: ImportRow[]): ImportRow[] {
  const last = rows.at(-1);
  const above = rows.slice(0, -1);
  return !last?.name &&
    last?.openingCents === sum(above.map(row => row.openingCents ?? 0))
    ? above
    : rows;
}

async function readFile({db, params, query, body}: ImportCall) {
  const {
    decimalMark,
    ignoredColumns,
    kind = query.kind,
    ...table
  } = await readTable(body, query);
  const rows = withoutTotal(
    table.rows.map(row =>
      query.list === 'contacts'
        ? readContact(row, decimalMark, kind)
        : readProduct(row, decimalMark),
    ),
  );
  return {
    rows,
    ignoredColumns,
    planned: await planImport(db, params.stallId, query.list, rows),
  };
}

function itemsOf({row, subjectId: id, openingId}: Planned): BatchItem[] {
  const {status, kind, name, phone, note, unit, priceCents, qty, openingCents} =
    row;
  const subject = kind
    ? {path: '/contacts', body: {id, kind, name, phone, note}}
    : {
        path: '/products',
        body: {id, name, unit, defaultPriceCents: priceCents ?? 0},
      };
  const opening = {
    path: '/openings',
    body: {
      id: openingId,
      amountCents: openingCents,
      qty,
      [kind ? 'contactId' : 'productId']: id,
    },
  };
  return [
    ...(status === 'new' ? [subject] : []),
    ...(openingCents === null ? [] : [opening]),
  ];
}

function resultOf({
  rows,
  ignoredColumns,
}: Pick<ImportResult, 'rows' | 'ignoredColumns'>): ImportResult {
  const counts = {new: 0, opening: 0, exists: 0, bad: 0};
  rows.forEach(({status}) => (counts[status] += 1));
  const added = rows.filter(
    ({status}) => status === 'new' || status === 'opening',
  );
  return {
    counts,
    openingCents: sum(added.map(row => row.openingCents ?? 0)),
    ignoredColumns,
    rows,
  };
}

export const previewImport = async (call: ImportCall): Promise<ImportResult> =>
  resultOf(await readFile(call));

export async function importFile(call: ImportCall): Promise<ImportResult> {
  const {writer, params, caller} = call;
  const file = await readFile(call);
  for (let start = 0; start < file.planned.length; start += rowsPerPost) {
    const steps = file.planned.slice(start, start + rowsPerPost).flatMap(each =>
      itemsOf(each).map(item => ({
        row: each.row,
        command: parseCommand(item),
      })),
    );
    const outcomes = await writer.post(
      params.stallId,
      caller,
      steps.map(step => step.command),
    );
    steps.forEach(({row}, index) => {
      const outcome = outcomes[index];
      if (!(outcome instanceof Refusal)) {
        return;
      }
      // Either means that another Owner was quicker, between the plan and the post.
      if (outcome.code === 'id_reused') {
        row.status = 'exists';
      } else if (outcome.code === 'invalid') {
        markBad(row, row.qty ? 'qty' : 'balance', 'has_opening');
      } else {
        throw outcome;
      }
    });
  }
  return resultOf(file);
}
