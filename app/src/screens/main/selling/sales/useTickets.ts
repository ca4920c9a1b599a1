import {newerFirst, type Contact, type Ticket} from '@steelyard/ledger';
import {useMemo} from 'react';
import {useContacts, useRecords} from '../../../../store/hooks';
import {recentFirst, useSearch, type DayRange} from '../../../../utils';

export type StateFilter = Ticket['status'] | undefined;

const mostSuggested = 12;

const holds = ({name, phone}: Contact, q: string) =>
  `${name}\n${phone ?? ''}`.toLowerCase().includes(q.toLowerCase());

/**
 * The server knows no pinyin, so the device works out whom it spells. One customer's
 * tickets are asked for. Several are `suggested`, unless all the range is at hand.
 */
export function useTickets(
  filter: DayRange & {status: StateFilter},
  q: string,
) {
  const customers = useSearch(useContacts('customer'), q);
  const spelt = useMemo(
    () => (q ? customers.filter(customer => !holds(customer, q)) : []),
    [customers, q],
  );
  const customerId = customers.length === 1 ? spelt[0]?.id : undefined;
  const listed = useRecords('ticket', {...filter, customerId});
  const found = useRecords('ticket', {...filter, q: q || undefined});

  const items = useMemo(() => {
    if (!q) {
      return found.items;
    }
    const speltIds = new Set<string | null>(spelt.map(({id}) => id));
    const both = found.items.concat(
      listed.items.filter(ticket => speltIds.has(ticket.customerId)),
    );
    const hasNumber = ({number}: (typeof both)[number]) =>
      Number(String(number) === q);
    // "12" is also in many a phone number, so ticket 12 goes first.
    return [...new Map(both.map(each => [each.id, each])).values()].sort(
      (a, b) => hasNumber(b) - hasNumber(a) || newerFirst(a, b),
    );
  }, [q, found.items, listed.items, spelt]);

  const suggested =
    !customerId && listed.hasMore
      ? recentFirst(spelt).slice(0, mostSuggested)
      : [];
  return {...(customerId ? listed : found), items, suggested};
}
