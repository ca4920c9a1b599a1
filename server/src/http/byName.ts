import {field} from '@steelyard/ledger';
import * as z from 'zod';
import {nilId} from '../db/sql';
import {readCursor, toPage} from './paging';

const nameKey = z.tuple([field.name, field.id]);

/** The name and id after which a list sorted by name goes on. */
export const afterName = (cursor: string | undefined) =>
  readCursor(nameKey, cursor) ?? ['', nilId];

export const pageByName = <Row extends {name: string; id: string}>(
  rows: Row[],
  limit: number,
) => toPage(rows, limit, row => [row.name, row.id]);
