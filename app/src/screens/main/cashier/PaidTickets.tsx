import {slipCode} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Amount, Group, ListRow, useShortList} from '../../../components';
import {useNav} from '../../../navigation';
import {useDates} from '../../../utils';
import {ticketName} from '../selling/sales/words';
import type {Entry} from './entries';

export function PaidTickets({allocations}: Pick<Entry, 'allocations'>) {
  const {t} = useTranslation();
  const navigation = useNav();
  const dates = useDates();
  const {shown, more} = useShortList(allocations, 10);
  return (
    <Group title={t('cashier.paysTickets')}>
      {shown.map(({ticketId, number, day, cents}, index) => (
        <ListRow
          key={index}
          chevron
          title={ticketName({number, slipCode: slipCode(ticketId)}, t)}
          subtitle={dates.day(day)}
          right={<Amount cents={cents} />}
          onPress={() => navigation.navigate('Ticket', {id: ticketId})}
        />
      ))}
      {more}
    </Group>
  );
}
