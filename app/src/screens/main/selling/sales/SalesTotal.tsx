import {useTranslation} from 'react-i18next';
import {TotalCard} from '../../../../components';
import {skip, useRead, useSalesDay, useToday} from '../../../../store/hooks';
import {useDates, type DayRange} from '../../../../utils';

/** All that was sold in the range, whatever the search and the state filter leave showing. */
export function SalesTotal({range}: {range: DayRange}) {
  const {t} = useTranslation();
  const dates = useDates();
  const today = useToday();
  const isToday = range.from === today;
  const held = useSalesDay(today);
  const {data} = useRead('readSalesByDay', isToday ? skip : {query: range});
  const sales = isToday ? held : data;
  return (
    sales && (
      <TotalCard
        label={t('sales.soldIn', {range: dates.range(range)})}
        note={t('sales.ticketCount', {count: sales.ticketCount})}
        cents={sales.totalCents}
      />
    )
  );
}
