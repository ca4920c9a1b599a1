import {hash} from 'node:crypto';
import type {ImportList, ImportRow} from '@steelyard/ledger';
import type {Pool} from 'pg';
import {isVoided} from '../../books/records';
import {inSnapshot, statement} from '../../db/sql';
import {markBad} from './rows';

/** A good row, with the ids of what it stands for. */
export interface Planned {
  row: ImportRow;
  subjectId: string;
  openingId: string;
}

type Named = Partial<Pick<ImportRow, 'name' | 'kind' | 'unit' | 'phone'>>;
type Known = Named & {id: string};

const selectKnown = {
  contacts: statement<Known>(
    'SELECT id, name, kind, phone FROM contacts WHERE stall_id = $1',
  ),
  products: statement<Known>(
    'SELECT id, name, unit FROM products WHERE stall_id = $1',
  ),
};

const selectOpenings = statement<{
  id: string;
  subjectId: string;
  cents: number;
  qty: string | null;
  voided: boolean;
}>(`
  SELECT id, coalesce(body->>'contactId', body->>'productId') AS "subjectId",
    body->'amountCents' AS cents, body->>'qty' AS qty, ${isVoided('r.id')} AS voided
  FROM records r WHERE stall_id = $1 AND kind = 'opening'`);

/** The same row always gets the same id, so it is known again after its contact was renamed. */
const idFrom = (...parts: unknown[]) =>
  hash('sha256', JSON.stringify(parts)).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );

const nameKey = ({kind, unit, name}: Named) =>
  `${kind ?? unit} ${name?.normalize('NFKC').toLowerCase().replace(/\s/g, '')}`;

const phoneKey = ({phone}: Named) =>
  (phone ?? '').replace(/\D/g, '').replace(/^(00)?86(?=1\d{10}$)/, '');

const fullKey = (named: Named) => `${nameKey(named)} ${phoneKey(named)}`;

/** Gives each row its contact or product: one that the stall has, or the id for a new one. */
function matcher(stallId: string, known: Known[], rows: ImportRow[]) {
  const knownIds = new Set(known.map(({id}) => id));
  const listed = new Set(rows.map(fullKey));
  const listedIds = new Set([...listed].map(key => idFrom(stallId, key)));
  const twins = new Map<string, string | null>();
  const unlistedNames = new Set<string>();
  for (const each of known) {
    const key = fullKey(each);
    twins.set(key, twins.has(key) ? null : each.id);
    if (!listed.has(key) && !listedIds.has(each.id)) {
      unlistedNames.add(`${nameKey(each)} ${phoneKey(each) === ''}`);
    }
  }
  return (row: ImportRow) => {
    const ownId = idFrom(stallId, fullKey(row));
    const id = knownIds.has(ownId) ? ownId : twins.get(fullKey(row));
    if (id) {
      return {id, isNew: false};
    }
    // Markets have many namesakes, and a debt must not land on the wrong one, nor be entered twice.
    const unsure =
      id === null ||
      unlistedNames.has(`${nameKey(row)} ${phoneKey(row) !== ''}`);
    return unsure ? null : {id: ownId, isNew: true};
  };
}

/** Sets each row's status by what the stall already has. */
export async function planImport(
  db: Pool,
  stallId: string,
  list: ImportList,
  rows: ImportRow[],
): Promise<Planned[]> {
  const [known, openings] = await inSnapshot(db, tx =>
    Promise.all([selectKnown[list](tx, stallId), selectOpenings(tx, stallId)]),
  );
  const match = matcher(stallId, known, rows);
  const postedIds = new Set(openings.map(({id}) => id));
  const standing = new Map(
    openings.filter(({voided}) => !voided).map(each => [each.subjectId, each]),
  );
  const seen = new Set<string>();
  const planned: Planned[] = [];

  for (const row of rows.filter(({status}) => status !== 'bad')) {
    const subject = match(row);
    if (!subject || seen.has(subject.id)) {
      markBad(row, 'name', subject ? 'repeated' : 'name_in_use', row.name!);
      continue;
    }
    seen.add(subject.id);
    const openingId = idFrom(subject.id, row.openingCents, row.qty);
    const opening = standing.get(subject.id);
    const nothingToOpen =
      row.openingCents === null ||
      postedIds.has(openingId) ||
      (opening?.cents === row.openingCents && opening.qty === row.qty);
    if (!subject.isNew && nothingToOpen) {
      row.status = 'exists';
    } else if (opening) {
      markBad(row, row.qty ? 'qty' : 'balance', 'has_opening');
    } else {
      row.status = subject.isNew ? 'new' : 'opening';
      planned.push({row, subjectId: subject.id, openingId});
    }
  }
  return planned;
}
