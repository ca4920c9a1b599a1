import {dayOf, formatCents, type LocalRecord} from '@steelyard/ledger';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount, ListRow, Text, TicketBadge} from '../../../../components';
import {useNav} from '../../../../navigation';
import {useLookup, useStall, useToday} from '../../../../store/hooks';
import {useDates} from '../../../../utils';
import {SyncMark} from '../../sync';
import {ticketName, useBuyerName} from './words';

interface Props {
  ticket: LocalRecord<'ticket'>;
  selected: boolean;
}

export const TicketRow = memo(({ticket, selected}: Props) => {
  const {t} = useTranslation();
  const navigation = useNav();
  const dates = useDates();
  const products = useLookup('products');
  const {id, status, totalCents, occurredAt} = ticket;
  const clock = ticket.day === useToday() ? dates.time : dates.moment;
  // Numbers start again each day, so one entered for the next day says so.
  const when =
    ticket.day > dayOf(occurredAt, useStall())
      ? t('sync.forDay', {day: dates.date(ticket.day)})
      : clock(occurredAt);
  const goods = new Set(
    ticket.lines.map(line => products.get(line.productId)?.name),
  );
  const struck = status === 'void';
  return (
    <SyncMark sync={ticket.sync}>
      <ListRow
        title={useBuyerName(ticket.customerId)}
        subtitle={`${ticketName(ticket, t)} · ${when}`}
        struck={struck}
        selected={selected}
        onPress={() => navigation.navigate('Ticket', {id})}
        right={
          <>
            <Amount
              cents={totalCents}
              struck={struck}
              tone={struck ? 'muted' : 'text'}
            />
            <TicketBadge status={status} />
            {status === 'partial' && (
              <Text size="caption" tone="muted">
                {t('sales.left', {
                  amount: formatCents(totalCents - ticket.paidCents),
                })}
              </Text>
            )}
          </>
        }>
        <Text size="small" tone="muted" numberOfLines={1}>
          {[...goods].join(' · ')}
        </Text>
      </ListRow>
    </SyncMark>
  );
});
