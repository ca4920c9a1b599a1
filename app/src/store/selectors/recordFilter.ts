import {
  isOwing,
  type LocalRecord,
  type recordApi,
  type RecordKind,
  type StallRows,
} from '@steelyard/ledger';
import type * as z from 'zod';

export type RecordFilter<Kind extends RecordKind> = Omit<
  z.input<(typeof recordApi)[Kind]['list']['query']>,
  'cursor' | 'limit'
>;

type Contacts = StallRows['contacts'];

function isFoundBy(
  ticket: LocalRecord<'ticket'>,
  q: string,
  contacts: Contacts,
) {
  const sought = q.trim().toLowerCase();
  const customer = contacts.get(ticket.customerId ?? '');
  return (
    ['', `${ticket.number}`, ticket.slipCode.toLowerCase()].includes(sought) ||
    [customer?.name, customer?.phone].some(text =>
      text?.toLowerCase().includes(sought),
    )
  );
}

type Test = (record: LocalRecord, value: string, contacts: Contacts) => boolean;

/** The filters that do more than compare the field of their name. */
const tests: Record<string, Test> = {
  from: (record, day) => record.day >= day,
  to: (record, day) => record.day <= day,
  status: (record, status) =>
    status === 'owing'
      ? isOwing(record)
      : 'status' in record && record.status === status,
  q: (record, q, contacts) =>
    record.recordKind === 'ticket' && isFoundBy(record, q, contacts),
  productId: (record, id) =>
    record.recordKind === 'purchase' &&
    record.lines.some(line => line.productId === id),
  subjectId: (record, id) =>
    record.recordKind === 'opening' &&
    [record.contactId, record.accountId, record.productId].includes(id),
};

/** Does for the records on the device what the API's list does with its query. */
export function filtered<Kind extends RecordKind>(
  records: readonly LocalRecord<Kind>[],
  filter: Readonly<Record<string, string | undefined>>,
  contacts: Contacts,
): LocalRecord<Kind>[] {
  const wanted = Object.entries(filter);
  return records.filter(record =>
    wanted.every(
      ([name, value]) =>
        !value ||
        (tests[name]?.(record, value, contacts) ??
          record[name as keyof typeof record] === value),
    ),
  );
}
