import {newerFirst, type Ticket} from '@steelyard/ledger';
import {useDeferredValue, useMemo} from 'react';
import {useCurrent, useRecords} from '../../../../store/hooks';
import {useSearch, type DayRange} from '../../../../utils';

export type StateFilter = Ticket['status'] | undefined;

/** The server knows no pinyin, so those of the range's tickets that are at hand are searched by it here. */
export function useTickets(
  filter: DayRange & {status: StateFilter},
  typed: string,
) {
  const read = useCurrent();
  const q = useDeferredValue(typed.trim());
  const all = useRecords('ticket', filter).items;
  const found = useRecords('ticket', {...filter, q: q || undefined});
  const named = useMemo(
    () =>
      all.map(ticket => ({
        ticket,
        name: read('contacts').get(ticket.customerId ?? '')?.name ?? '',
      })),
    [all, read],
  );
  const spelt = useSearch(named, q);
  const items = useMemo(() => {
    if (!q) {
      return found.items;
    }
    const both = [...found.items, ...spelt.map(({ticket}) => ticket)];
    const hasNumber = ({number}: (typeof both)[number]) =>
      Number(String(number) === q);
    // "12" is also in many a phone number, so ticket 12 goes first.
    return [...new Map(both.map(each => [each.id, each])).values()].sort(
      (a, b) => hasNumber(b) - hasNumber(a) || newerFirst(a, b),
    );
  }, [q, found.items, spelt]);
  return {...found, items};
}
