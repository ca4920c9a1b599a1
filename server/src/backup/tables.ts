import pg from 'pg';
import {migrationsTable} from '../db/migrate';
import {statement, type Db} from '../db/sql';

export const quoted = pg.escapeIdentifier;

export interface Table {
  name: string;
  /** Without the generated ones, which the database works out again. */
  columns: {name: string; type: string; sequence: string | null}[];
}

/** Codes and counts of attempts expire by themselves, and are no part of anyone's books. */
const leftOut = [migrationsTable, 'sign_in_codes', 'throttles'];

const selectTables = statement<Table>(`
  SELECT c.relname AS name,
    json_agg(json_build_object(
      'name', a.attname,
      'type', format_type(a.atttypid, a.atttypmod),
      'sequence', pg_get_serial_sequence(c.oid::regclass::text, a.attname)
    ) ORDER BY a.attnum) AS columns
  FROM pg_class c
  JOIN pg_attribute a ON a.attrelid = c.oid AND a.attnum > 0 AND NOT a.attisdropped AND a.attgenerated = ''
  WHERE c.relnamespace = to_regnamespace('public') AND c.relkind = 'r' AND c.relname <> ALL ($1)
  GROUP BY c.relname
  ORDER BY c.relname`);

/** Read from the catalogue, so that a new table or column is backed up with no change here. */
export const listTables = (db: Db): Promise<Table[]> =>
  selectTables(db, leftOut);

export async function hasData(db: Db): Promise<boolean> {
  for (const {name} of await listTables(db)) {
    if ((await db.query(`SELECT FROM ${quoted(name)} LIMIT 1`)).rowCount) {
      return true;
    }
  }
  return false;
}
