import {isOwing} from '@steelyard/ledger';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount, Group, ListRow, useShortList} from '../../../../components';
import {
  useContacts,
  useHeldRecords,
  useLookup,
  useToday,
} from '../../../../store/hooks';
import {recentFirst, useDates, useSearch} from '../../../../utils';
import {ContactBalance} from '../../contacts/ContactBalance';
import {ticketName, useBuyerName} from '../../selling/sales/words';
import {SyncMark} from '../../sync';
import {leftOn, owingTicketsOf, type Ticket} from '../debts';

/** Who may be at the counter: waiting walk-ins and customers who owe, or those that the search finds. */
export function usePayers(query: string) {
  const held = useHeldRecords('ticket');
  const everyone = useContacts('customer');
  const sought = query.normalize('NFKC').trim().toUpperCase();
  const tickets = useMemo(
    () =>
      sought
        ? held
            .filter(
              ({number, slipCode}) =>
                String(number) === sought || slipCode === sought,
            )
            .filter(isOwing)
        : owingTicketsOf(held, null),
    [held, sought],
  );
  const debtors = useMemo(
    () =>
      recentFirst(everyone.filter(({balanceCents = 0}) => balanceCents > 0)),
    [everyone],
  );
  return {tickets, customers: useSearch(debtors, query)};
}

function WaitingTicket({
  ticket,
  onPress,
}: {
  ticket: Ticket;
  onPress: () => void;
}) {
  const {t} = useTranslation();
  const dates = useDates();
  const products = useLookup('products');
  const when = ticket.day === useToday() ? dates.time : dates.moment;
  const goods = new Set(
    ticket.lines.map(line => products.get(line.productId)?.name),
  );
  return (
    <SyncMark sync={ticket.sync}>
      <ListRow
        chevron
        title={`${ticketName(ticket, t)} · ${useBuyerName(ticket.customerId)}`}
        subtitle={[when(ticket.occurredAt), ...goods].join(' · ')}
        right={<Amount cents={leftOn(ticket)} tone="warning" />}
        onPress={onPress}
      />
    </SyncMark>
  );
}

interface Props extends ReturnType<typeof usePayers> {
  searching: boolean;
  onTicket: (id: string) => void;
  onCustomer: (id: string) => void;
}

/** A tap on a row opens its receipt, filled in and ready to save. */
export function Payers({searching, onTicket, onCustomer, ...found}: Props) {
  const {t} = useTranslation();
  const tickets = useShortList(found.tickets, 5);
  const customers = useShortList(found.customers, searching ? 10 : 3);
  return (
    <>
      <Group title={t(searching ? 'cashier.unpaidTickets' : 'cashier.waiting')}>
        {tickets.shown.map(ticket => (
          <WaitingTicket
            key={ticket.id}
            ticket={ticket}
            onPress={() => onTicket(ticket.id)}
          />
        ))}
        {tickets.more}
      </Group>
      <Group title={t('cashier.debtors')}>
        {customers.shown.map(customer => (
          <ListRow
            key={customer.id}
            chevron
            title={customer.name}
            right={<ContactBalance contact={customer} />}
            onPress={() => onCustomer(customer.id)}
          />
        ))}
        {customers.more}
      </Group>
    </>
  );
}
