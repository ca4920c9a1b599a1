import {useTranslation} from 'react-i18next';
import {dailySalesReport} from './layouts/dailySales';
import {RangeReport} from './RangeReport';

export default function DailySalesScreen() {
  const {t} = useTranslation();
  return (
    <RangeReport
      title={t('reports.titles.DailySales')}
      call="reportDailySales"
      layOut={dailySalesReport}
    />
  );
}
