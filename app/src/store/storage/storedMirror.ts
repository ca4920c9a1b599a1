import {tableNames, type Mirror} from '../mirror';
import {splitKey} from './keys';
import type {Shelf, Write} from './Shelf';

const headKey = 'head';

/** Each row has a key of its own, so storing a change costs what changed. */
export function mirrorWrites(
  prefix: string,
  stored: Mirror | null,
  mirror: Mirror,
): Write[] {
  const writes: Write[] =
    stored?.head === mirror.head ? [] : [[prefix + headKey, mirror.head]];
  for (const table of tableNames) {
    const before = stored?.[table];
    const after = mirror[table];
    if (before === after) {
      continue;
    }
    for (const [id, row] of after) {
      if (before?.get(id) !== row) {
        writes.push([`${prefix}${table}|${id}`, row]);
      }
    }
    for (const id of before?.keys() ?? []) {
      if (!after.has(id)) {
        writes.push([`${prefix}${table}|${id}`, null]);
      }
    }
  }
  return writes;
}

export async function readMirror(
  shelf: Shelf,
  prefix: string,
): Promise<Mirror | null> {
  const values = await shelf.read(prefix);
  const head = values.get(headKey);
  const tables = Object.fromEntries(
    tableNames.map(table => [table, new Map<string, unknown>()]),
  );
  for (const [key, row] of values) {
    const [table, id] = splitKey(key);
    tables[table]?.set(id, row);
  }
  return head ? ({head, ...tables} as Mirror) : null;
}
