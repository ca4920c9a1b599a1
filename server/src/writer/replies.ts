import {
  fundAccountFor,
  ownContactFor,
  ownRecordFor,
  recordApi,
  type Command,
  type Entry,
} from '@steelyard/ledger';
import type {PoolClient} from 'pg';
import {readContacts} from '../contacts/rows';
import {ownerAccountIds, readFundAccounts} from '../fundAccounts/rows';
import {readProducts} from '../products/rows';
import {readRecords} from '../records/rows';
import type {Task} from './load';
import {NewRecords} from './newRecords';

/** A void is answered with the record that it voids. */
const shownBy = (command: Command) =>
  command.kind === 'void'
    ? command.target
    : {kind: command.kind, id: command.request.id};

/** Reads each task's thing as it now stands, to be shown through its author's roles. */
export async function readReplies(
  tx: PoolClient,
  stallId: string,
  tasks: Task[],
  entries: Entry[],
): Promise<(task: Task) => unknown> {
  const fresh = new NewRecords(entries);
  const shown = tasks
    .map(task => shownBy(task.command))
    .filter(({id}) => !fresh.has(id));
  async function read<Row extends {id: string}>(
    isWanted: (kind: string) => boolean,
    readRows: (db: PoolClient, stall: string, ids: string[]) => Promise<Row[]>,
  ) {
    const ids = shown.filter(({kind}) => isWanted(kind)).map(({id}) => id);
    const rows = ids.length > 0 ? await readRows(tx, stallId, ids) : [];
    return new Map(rows.map(row => [row.id, row]));
  }
  const [contacts, products, accounts, records, hiddenIds] = await Promise.all([
    read(kind => kind === 'contact', readContacts),
    read(kind => kind === 'product', readProducts),
    read(kind => kind === 'fundAccount', readFundAccounts),
    read(kind => kind in recordApi, readRecords),
    shown.some(({kind}) => kind === 'settlement')
      ? ownerAccountIds(tx, stallId)
      : [],
  ]);
  return ({author: {roles}, command}) => {
    const {kind, id} = shownBy(command);
    switch (kind) {
      case 'contact':
        return ownContactFor(roles, contacts.get(id)!);
      case 'product':
        return products.get(id);
      case 'fundAccount':
        return fundAccountFor(roles, accounts.get(id)!);
      default:
        return ownRecordFor(roles, records.get(id) ?? fresh.get(id), hiddenIds);
    }
  };
}
