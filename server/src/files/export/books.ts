import type {endpoints, Unit} from '@steelyard/ledger';
import {boundsOf} from '../../books/range';
import {inSnapshot, statement, type Db} from '../../db/sql';
import type {Call} from '../../http/route';
import {selectHeld} from '../../stock/held';
import {fileName} from '../download';
import {sendWorkbook} from '../workbook';
import {contactSheet, selectContacts} from './contactSheet';
import {readContext} from './context';
import {recordSheets, type Names} from './recordSheets';
import {stockSheet} from './stockSheet';

type BooksCall = Call<typeof endpoints.exportBooks>;

const selectNames = statement<{id: string; name: string; unit: Unit | null}>(`
  SELECT id, name, unit FROM products WHERE stall_id = $1
  UNION ALL SELECT id, name, NULL FROM contacts WHERE stall_id = $1
  UNION ALL SELECT id, name, NULL FROM fund_accounts WHERE stall_id = $1
  UNION ALL SELECT id, label, NULL FROM truckloads WHERE stall_id = $1`);

/** All from one snapshot. Balances and lots are for the last sheets, so the others needn't wait for them. */
function readBooks(call: BooksCall) {
  const {db, params, query} = call;
  const bounds = boundsOf(query);
  const send = (tx: Db) => ({
    first: Promise.all([
      readContext(tx, call),
      selectNames(tx, params.stallId),
    ]),
    contacts: selectContacts(tx, params.stallId, ...bounds),
    held: selectHeld(tx, params.stallId, ...bounds),
  });
  return new Promise<ReturnType<typeof send>>((resolve, reject) => {
    inSnapshot(db, tx => {
      const reads = send(tx);
      resolve(reads);
      return Promise.all(Object.values(reads));
    }).catch(reject);
  });
}

export async function exportBooks(call: BooksCall): Promise<void> {
  const {db, res} = call;
  const {first, contacts, held} = await readBooks(call);
  const [context, named] = await first;
  const {stall, say, period} = context;
  const names: Names = new Map(named.map(each => [each.id, each]));
  await sendWorkbook(res, fileName(stall.name, say('books'), period), [
    ...recordSheets(db, context, names),
    contactSheet(contacts, say),
    stockSheet(db, context, names, held),
  ]);
}
