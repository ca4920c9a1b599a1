import type {endpoints, Unit} from '@steelyard/ledger';
import {boundsOf} from '../../books/range';
import {inSnapshot, statement} from '../../db/sql';
import type {Call} from '../../http/route';
import {selectHeld} from '../../stock/held';
import {fileName} from '../download';
import {sendWorkbook} from '../workbook';
import {contactSheet, selectContacts} from './contactSheet';
import {readContext} from './context';
import {recordSheets, type Names} from './recordSheets';
import {stockSheet} from './stockSheet';

const selectNames = statement<{id: string; name: string; unit: Unit | null}>(`
  SELECT id, name, unit FROM products WHERE stall_id = $1
  UNION ALL SELECT id, name, NULL FROM contacts WHERE stall_id = $1
  UNION ALL SELECT id, name, NULL FROM fund_accounts WHERE stall_id = $1`);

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
