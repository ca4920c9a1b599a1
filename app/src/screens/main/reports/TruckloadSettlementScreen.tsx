import {limits, type Truckload} from '@steelyard/ledger';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, RangeFilter} from '../../../components';
import {useNav, type RouteProps} from '../../../navigation';
import {useRead} from '../../../store/hooks';
import {useDates, type DayRange} from '../../../utils';
import {truckloadsReport} from './layouts/truckloads';
import {ReportPage} from './ReportPage';

const statuses = [undefined, 'open', 'settled'] as const;

export default function TruckloadSettlementScreen({
  route,
}: RouteProps<'TruckloadSettlement'>) {
  const {t} = useTranslation();
  const dates = useDates();
  const {navigate} = useNav();
  const {from, to} = route.params ?? {};
  // All days unless given, so that an old truckload that is still open isn't missed.
  const [range, setRange] = useState<DayRange>({from, to});
  const [status, setStatus] = useState<Truckload['status']>();
  const {data, error, refresh} = useRead('reportTruckloads', {
    query: {...range, status, limit: limits.pageItems},
  });
  const report = useMemo(
    () => data && truckloadsReport(data, {t, dates, range, navigate}),
    [data, t, dates, range, navigate],
  );
  return (
    <ReportPage
      title={t('reports.titles.TruckloadSettlement')}
      narrowedTo={status && t(`contacts.truckloads.${status}`)}
      {...{range, report, error, refresh}}
      filters={
        <>
          <RangeFilter allowAll value={range} onChange={setRange} />
          <Chips<typeof status>
            label={t('reports.truckloads.state')}
            options={statuses.map(value => ({
              value,
              label: t(value ? `contacts.truckloads.${value}` : 'common.all'),
            }))}
            value={status}
            onChange={setStatus}
          />
        </>
      }
    />
  );
}
