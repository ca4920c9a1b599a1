import {addDays} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Notice, ToggleRow} from '../../../components';
import {useCan, useClosedDay, useToday} from '../../../store/hooks';
import {useDates} from '../../../utils';

/** On a record's form, once today is closed. The choice holds for the rest of the day. */
export function ClosedDayNotice() {
  const {t} = useTranslation();
  const {closed, forNextDay, setForNextDay} = useClosedDay();
  const nextDay = useDates().day(addDays(useToday(), 1));
  const reader = useCan()('books.oversee') ? 'owner' : 'staff';
  return (
    closed && (
      <Notice
        tone={forNextDay ? 'accent' : 'warning'}
        message={
          forNextDay
            ? t('sync.closedDay.movedOn', {day: nextDay})
            : t(`sync.closedDay.${reader}`)
        }>
        <ToggleRow
          flush
          title={t('sync.closedDay.forNextDay')}
          value={forNextDay}
          onChange={setForNextDay}
        />
      </Notice>
    )
  );
}
