import {
  balanceSign,
  type Contact,
  type endpoints,
  type Unit,
} from '@steelyard/ledger';
import {boundsOf} from '../../books/range';
import {totalsAfter, totalsBetween} from '../../books/totals';
import {inSnapshot, statement} from '../../db/sql';
import type {Call} from '../../http/route';
import {selectHeld} from '../../stock/held';
import {fileName} from '../download';
import type {Words} from '../words';
import {sendWorkbook, sheetOf} from '../workbook';
import {readContext} from './context';
import {recordSheets, type Names} from './recordSheets';
import {stockSheet} from './stockSheet';

const selectNames = statement<{id: string; name: string; unit: Unit | null}>(`
  SELECT id, name, unit FROM products WHERE stall_id = $1
  UNION ALL SELECT id, name, NULL FROM contacts WHERE stall_id = $1
  UNION ALL SELECT id, name, NULL FROM fund_accounts WHERE stall_id = $1`);

type ContactRow = Required<Contact> & {
  duringCents: number;
  sinceCents: number;
};

const ofContact = "stall_id = $1 AND subject_id = c.id AND part <> 'opening'";

const selectContacts = statement<ContactRow>(`
  SELECT kind, name, phone, note, archived, balance_cents AS "balanceCents",
    (SELECT coalesce(sum(cents), 0) FROM ${totalsBetween('day_totals', ofContact)}) AS "duringCents",
    (SELECT coalesce(sum(cents), 0) FROM ${totalsAfter('day_totals', ofContact, '$3::date')}) AS "sinceCents"
  FROM contacts c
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
        row =>
          row.balanceCents -
          balanceSign(row.kind) * (row.duringCents + row.sinceCents),
      ],
      [
        say('closingBalance'),
        'cents',
        row => row.balanceCents - balanceSign(row.kind) * row.sinceCents,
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
  const [context, named, contacts, held] = await inSnapshot(db, tx =>
    Promise.all([
      readContext(tx, call),
      selectNames(tx, params.stallId),
      selectContacts(tx, params.stallId, ...bounds),
      selectHeld(tx, params.stallId, ...bounds),
    ]),
  );
  const {stall, say, period} = context;
  const names: Names = new Map(named.map(each => [each.id, each]));
  for (const {truckloadId, truckloadLabel} of held) {
    if (truckloadLabel !== null) {
      names.set(truckloadId, {name: truckloadLabel, unit: null});
    }
  }
  await sendWorkbook(res, fileName(stall.name, say('books'), period), [
    contactSheet(contacts, say),
    ...recordSheets(db, context, names),
    stockSheet(db, context, names, held),
  ]);
}
