import {addDays, wallClock} from '@steelyard/ledger';
import dayjs from 'dayjs';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStall, useToday} from '../store/hooks';

/** Days, both ends included. With neither end, all days. */
export interface DayRange {
  from?: string;
  to?: string;
}

export function quickRanges(today: string) {
  const firstOfMonth = (day: string) => `${day.slice(0, 8)}01`;
  const yesterday = addDays(today, -1);
  const endOfLastMonth = addDays(firstOfMonth(today), -1);
  return {
    today: {from: today, to: today},
    yesterday: {from: yesterday, to: yesterday},
    last7: {from: addDays(today, -6), to: today},
    last30: {from: addDays(today, -29), to: today},
    thisMonth: {from: firstOfMonth(today), to: today},
    lastMonth: {from: firstOfMonth(endOfLastMonth), to: endOfLastMonth},
  };
}

/** Writes days and moments in the user's language, by the stall's clock. */
export function useDates() {
  const {t} = useTranslation();
  const {timeZone} = useStall();
  const today = useToday();
  return useMemo(() => {
    const date = (value: string) =>
      dayjs(value).format(
        t(
          value.slice(0, 4) === today.slice(0, 4)
            ? 'dates.dayFormat'
            : 'dates.dayAndYearFormat',
        ),
      );
    const day = (value: string) => {
      if (value === today) {
        return t('dates.today');
      }
      return value === addDays(today, -1) ? t('dates.yesterday') : date(value);
    };
    return {
      /** "7 Jan", with the year unless it is this one. */
      date,
      /** As `date`, but "Today" and "Yesterday" by name. */
      day,
      /** "Jan 2027" */
      month: (value: string) => dayjs(value).format(t('dates.monthFormat')),
      /** "03:30" */
      time: (moment: string) => wallClock(moment, timeZone).time,
      /** "7 Jan 03:30" */
      moment(moment: string) {
        const clock = wallClock(moment, timeZone);
        return `${date(clock.date)} ${clock.time}`;
      },
      range({from, to}: DayRange) {
        if (from === to) {
          return from ? day(from) : t('dates.all');
        }
        return [from, to].map(end => (end ? date(end) : '…')).join(' – ');
      },
    };
  }, [t, timeZone, today]);
}
