import {randomUUID} from 'node:crypto';
import {open, rename, rm} from 'node:fs/promises';
import {dirname} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {createGzip} from 'node:zlib';
import type {CustomTypesConfig, PoolClient} from 'pg';
import {appliedMigration} from '../db/migrate';
import type {Database} from '../db/pool';
import {inSnapshot, type Db} from '../db/sql';
import {syncToDisk} from '../disk';
import {formatVersion, type Line} from './format';
import {listTables, quoted} from './tables';

const rowsPerPart = 500;
const asText = {getTypeParser: () => String} as CustomTypesConfig;

type Source = Pick<Database, 'pool' | 'embedded'>;

interface Snapshot {
  migration: number;
  cursors: {name: string; table: string; columns: string[]}[];
}

async function openCursors(
  tx: PoolClient,
  hold: 'WITH' | 'WITHOUT',
): Promise<Snapshot> {
  const cursors = (await listTables(tx)).map(table => ({
    name: quoted(randomUUID()),
    table: table.name,
    columns: table.columns.map(({name}) => name),
  }));
  for (const {name, table, columns} of cursors) {
    await tx.query(
      `DECLARE ${name} NO SCROLL CURSOR ${hold} HOLD FOR
       SELECT ${columns.map(quoted).join()} FROM ONLY ${quoted(table)}`,
    );
  }
  return {migration: await appliedMigration(tx), cursors};
}

async function readSnapshot(
  {pool, embedded}: Source,
  read: (db: Db, snapshot: Snapshot) => Promise<void>,
): Promise<void> {
  if (!embedded) {
    return inSnapshot(pool, async tx =>
      read(tx, await openCursors(tx, 'WITHOUT')),
    );
  }
  // Held cursors outlive their transaction, so the one connection serves sales between fetches.
  const snapshot = await inSnapshot(pool, tx => openCursors(tx, 'WITH'));
  try {
    await read(pool, snapshot);
  } finally {
    await Promise.allSettled(
      snapshot.cursors.map(({name}) => pool.query(`CLOSE ${name}`)),
    );
  }
}

export interface BackupOptions {
  takenAt: Date;
  signal?: AbortSignal;
  onProgress?: (rowCount: number) => void;
}

async function* linesOf(
  db: Db,
  {migration, cursors}: Snapshot,
  {takenAt, onProgress}: BackupOptions,
) {
  const json = (line: Line) => `${JSON.stringify(line)}\n`;
  yield json({
    format: 'steelyard-backup',
    version: formatVersion,
    migration,
    takenAt: takenAt.toISOString(),
  });
  let rowCount = 0;
  for (const {name, table, columns} of cursors) {
    for (let more = true; more;) {
      const {rows} = await db.query<(string | null)[]>({
        text: `FETCH ${rowsPerPart} FROM ${name}`,
        rowMode: 'array',
        types: asText,
      });
      yield json({table, columns, rows});
      rowCount += rows.length;
      onProgress?.(rowCount);
      more = rows.length === rowsPerPart;
    }
  }
  yield json({rowCount});
}

/** Writes every row of one snapshot. The file gets its name only once it is whole and on disk. */
export async function backUp(
  database: Source,
  file: string,
  options: BackupOptions,
): Promise<void> {
  const draft = `${file}.partial`;
  const output = await open(draft, 'w', 0o600);
  try {
    await readSnapshot(database, (db, snapshot) =>
      pipeline(
        linesOf(db, snapshot, options),
        createGzip(),
        output.createWriteStream(),
        {signal: options.signal},
      ),
    );
    syncToDisk(draft);
    await rename(draft, file);
    syncToDisk(dirname(file));
  } finally {
    await output.close();
    await rm(draft, {force: true});
  }
}

/** Such as "daily-2027-01-07T034100Z.jsonl.gz". Names of one kind sort by age. */
export const backupName = (kind: string, takenAt: Date): string =>
  `${kind}-${takenAt.toISOString().replace(/:|\.\d+/g, '')}.jsonl.gz`;
