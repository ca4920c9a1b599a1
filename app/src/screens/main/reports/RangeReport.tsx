import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RangeFilter} from '../../../components';
import {useNav} from '../../../navigation';
import type {Reply} from '../../../services/backend';
import {useRead, useToday} from '../../../store/hooks';
import {quickRanges, useDates} from '../../../utils';
import type {Context, Report} from './report';
import {ReportPage} from './ReportPage';

type RangeCall =
  | 'reportDailySales'
  | 'reportCashClose'
  | 'reportFundBalances'
  | 'reportProfitAndLoss';

interface Props<Call extends RangeCall> {
  title: string;
  call: Call;
  layOut: (reply: Reply<Call>, context: Context) => Report;
}

/** A report over a range of days, which opens on this month. */
export function RangeReport<Call extends RangeCall>({
  title,
  call,
  layOut,
}: Props<Call>) {
  const {t} = useTranslation();
  const dates = useDates();
  const {navigate} = useNav();
  const [range, setRange] = useState(quickRanges(useToday()).thisMonth);
  const {data, error, refresh} = useRead<RangeCall>(call, {query: range});
  const report = useMemo(
    () => data && layOut(data as Reply<Call>, {t, dates, range, navigate}),
    [data, layOut, t, dates, range, navigate],
  );
  return (
    <ReportPage
      {...{title, range, report, error, refresh}}
      filters={<RangeFilter value={range} onChange={setRange} />}
    />
  );
}
