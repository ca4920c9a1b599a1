import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Amount,
  Labelled,
  Text,
  ToggleRow,
  useField,
  useShortList,
} from '../../../../components';
import {useDates} from '../../../../utils';
import {ticketName} from '../../selling/sales/words';
import {SyncBadge} from '../../sync';
import {leftOn} from '../debts';
import type {CashDraft} from './useCashForm';

const firstShown = 5;

/** The buyer's unpaid tickets, to tick. Those that the form opened with stand first, and alone. */
export function TicketsField({draft}: {draft: CashDraft}) {
  const {t} = useTranslation();
  const dates = useDates();
  const {form, contact, offerOwed} = draft;
  const field = useField({form, name: 'ticketIds'});
  const ticked = new Set(field.value as string[]);
  const [given] = useState(ticked);
  const tickets = [...draft.tickets].sort(
    (a, b) => Number(given.has(b.id)) - Number(given.has(a.id)),
  );
  const {shown, more} = useShortList(tickets, given.size || firstShown);

  const tick = (isTicked: (id: string) => boolean) => {
    field.onChange(tickets.map(({id}) => id).filter(isTicked));
    offerOwed();
  };
  return (
    <Labelled
      label={t('cashier.unpaidTickets')}
      error={field.error && t('cashier.tickOne')}>
      {tickets.length === 0 && (
        <Text tone="muted">{t('cashier.noUnpaid')}</Text>
      )}
      {contact && shown.length > 1 && (
        <ToggleRow
          flush
          kind="checkbox"
          title={t('cashier.allTickets', {number: tickets.length})}
          value={tickets.every(({id}) => ticked.has(id))}
          onChange={on => tick(() => on)}
        />
      )}
      {shown.map(ticket => (
        <ToggleRow
          key={ticket.id}
          flush
          kind="checkbox"
          title={ticketName(ticket, t)}
          subtitle={dates.moment(ticket.occurredAt)}
          value={ticked.has(ticket.id)}
          onChange={on => tick(id => (id === ticket.id ? on : ticked.has(id)))}
          right={
            <>
              <SyncBadge sync={ticket.sync} />
              <Amount cents={leftOn(ticket)} />
            </>
          }
        />
      ))}
      {more}
    </Labelled>
  );
}
