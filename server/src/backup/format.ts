import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';
import * as z from 'zod';
import {Failure, reasonOf} from '../failure';

// A backup is gzipped lines of JSON: the head, any number of parts, and the tail.

const head = z.object({
  format: z.literal('steelyard-backup'),
  version: z.int(),
  migration: z.int().positive(),
  takenAt: z.iso.datetime(),
});
export type Head = z.infer<typeof head>;

/** Some rows of one table. Values are PostgreSQL's own text for them, so nothing is rounded. */
const part = z.object({
  table: z.string(),
  columns: z.array(z.string()),
  rows: z.array(z.array(z.string().nullable())),
});
export type Part = z.infer<typeof part>;

const tail = z.object({rowCount: z.int()});

const line = z.union([part, head, tail]);
export type Line = z.infer<typeof line>;

export const formatVersion = 1;

const mostLineChars = 256 * 1024 * 1024;

export async function* readLines(file: string): AsyncGenerator<Line> {
  const text = pipeline(createReadStream(file), createGunzip(), () => {});
  let unfinished = '';
  // Not readline, which reads a thousand lines ahead of a slow reader.
  for await (const chunk of text.setEncoding('utf8') as AsyncIterable<string>) {
    const pieces = chunk.split('\n');
    pieces[0] = unfinished + pieces[0];
    unfinished = pieces.pop()!;
    if (unfinished.length > mostLineChars) {
      throw new SyntaxError('A line is too long.');
    }
    yield* pieces.map(piece => line.parse(JSON.parse(piece)));
  }
}

/** Reads the whole file, and refuses one that is not a whole backup. */
export async function inspect(
  file: string,
): Promise<Head & {rowCount: number}> {
  let first: Head | undefined;
  let rowsFound = 0;
  let rowCount: number | undefined;
  try {
    for await (const each of readLines(file)) {
      first ??= head.parse(each);
      rowsFound += 'rows' in each ? each.rows.length : 0;
      rowCount = 'rowCount' in each ? each.rowCount : undefined;
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) {
      throw new Failure(`Can't read ${file} (${reasonOf(error)}).`);
    }
    rowCount = undefined;
  }
  if (first && first.version > formatVersion) {
    throw new Failure(
      `${file} comes from a newer release of Steelyard. Install that release.`,
    );
  }
  if (!first || rowCount !== rowsFound) {
    const fault = first
      ? 'is cut off or damaged'
      : 'is not a Steelyard backup, or is cut off';
    throw new Failure(
      `${file} ${fault}. Nothing was restored; use another backup.`,
    );
  }
  return {...first, rowCount};
}
