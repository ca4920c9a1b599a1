import {
  balanceSign,
  type Contact,
  type endpoints,
  type Unit,
} from '@steelyard/ledger';
import {boundsOf} from '../../books/range';
import {inSnapshot, statement} from '../../db/sql';
import type {Call} from '../../http/route';
import {fileName} from '../download';
import type {Words} from '../words';
import {sendWorkbook, sheetOf} from '../workbook';
import {readContext} from './context';
import {recordSheets, type Names} from './recordSheets';
import {selectHeld, stockSheet} from './stockSheet';

const selectNames = statement<{id: string; name: string; unit: Unit | null}>(`
  SELECT id, name, unit FROM products WHERE stall_id = $1
  UNION ALL SELECT id, name, NULL FROM contacts WHERE stall_id = $1
  UNION ALL SELECT id, name, NULL FROM fund_accounts WHERE stall_id = $1
  UNION ALL SELECT id, label, NULL FROM truckloads WHERE stall_id = $1`);

type ContactRow = Required<Contact> & {
  sinceStartCents: number;
  sinceEndCents: number;
};

const selectContacts = statement<ContactRow>(`
  SELECT kind, name, phone, note, archived, balance_cents AS "balanceCents", since.*
  FROM contacts c
  CROSS JOIN LATERAL (
    SELECT coalesce(sum(cents), 0) AS "sinceStartCents",
      coalesce(sum(cents) FILTER (WHERE day > $3), 0) AS "sinceEndCents"
    FROM day_totals WHERE stall_id = $1 AND subject_id = c.id AND day >= $2 AND part <> 'opening'
  ) since
  WHERE stall_id = $1
  ORDER BY kind, name, id`);

const contactSheet = (contacts: ContactRow[], say: Words) =>
  sheetOf(
    say('contacts'),
    [contacts],
    [
      [say('name'), 'text', row => row.name],
      [say('kind'), 'word', row => say(row.kind)],
      [say('phone'), 'text', row => row.phone],
      [
        say('openingBalance'),
        'cents',
        row => row.balanceCents - balanceSign(row.kind) * row.sinceStartCents,
      ],
      [
        say('closingBalance'),
        'cents',
        row => row.balanceCents - balanceSign(row.kind) * row.sinceEndCents,
      ],
      [say('state'), 'word', row => (row.archived ? say('archived') : null)],
      [say('note'), 'text', row => row.note],
    ],
  );

export async function exportBooks(
  call: Call<typeof endpoints.exportBooks>,
): Promise<void> {
  const {db, params, query, res} = call;
  const bounds = boundsOf(query);
  const [context, named, contacts, onHand] = await inSnapshot(db, tx =>
    Promise.all([
      readContext(tx, call),
      selectNames(tx, params.stallId),
      selectContacts(tx, params.stallId, ...bounds),
      selectHeld(tx, params.stallId),
    ]),
  );
  const {stall, say, period} = context;
  const names: Names = new Map(named.map(each => [each.id, each]));
  await sendWorkbook(res, fileName(stall.name, say('books'), period), [
    contactSheet(contacts, say),
    ...recordSheets(db, context, names),
    stockSheet(db, context, names, onHand),
  ]);
}
