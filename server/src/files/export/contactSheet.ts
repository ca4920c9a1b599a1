import {balanceSign, type Contact} from '@steelyard/ledger';
import {totalsAfter, totalsBetween} from '../../books/totals';
import {statement} from '../../db/sql';
import type {Words} from '../words';
import {sheetOf} from '../workbook';

/** Its postings until the range ends, or those since: whichever span is the shorter. */
type ContactRow = Required<Contact> & {duringCents: number} & (
    | {untilCents: number; sinceCents: null}
    | {untilCents: null; sinceCents: number}
  );

const ofContact = 'stall_id = $1 AND subject_id = c.id';
const sumOf = (totals: string) =>
  `(SELECT coalesce(sum(cents), 0) FROM ${totals})`;

/** Takes the stall, and a range's first and last day. */
export const selectContacts = statement<ContactRow>(`
  SELECT kind, name, phone, note, archived, balance_cents AS "balanceCents",
    ${sumOf(totalsBetween('day_totals', `${ofContact} AND part <> 'opening'`))} AS "duringCents",
    CASE WHEN is_early THEN
      ${sumOf(totalsBetween('day_totals', ofContact, ["date '-infinity'", '$3::date']))} END AS "untilCents",
    CASE WHEN NOT is_early THEN ${sumOf(totalsAfter('day_totals', ofContact, '$3::date'))} END AS "sinceCents"
  FROM contacts c, (
    SELECT coalesce($3 < min(day) + (max(day) - min(day)) / 2, false) AS is_early FROM sales_days WHERE stall_id = $1
  ) trade
  WHERE stall_id = $1
  ORDER BY kind, name, id`);

const closingCents = (row: ContactRow) =>
  row.sinceCents === null
    ? balanceSign(row.kind) * row.untilCents
    : row.balanceCents - balanceSign(row.kind) * row.sinceCents;

const openingCents = (row: ContactRow) =>
  closingCents(row) - balanceSign(row.kind) * row.duringCents;

export const contactSheet = (contacts: Promise<ContactRow[]>, say: Words) =>
  sheetOf(
    say('contacts'),
    [contacts],
    [
      [say('name'), 'text', row => row.name],
      [say('kind'), 'word', row => say(row.kind)],
      [say('phone'), 'text', row => row.phone],
      [say('openingBalance'), 'cents', openingCents],
      [say('closingBalance'), 'cents', closingCents],
      [say('state'), 'word', row => (row.archived ? say('archived') : null)],
      [say('note'), 'text', row => row.note],
    ],
  );
