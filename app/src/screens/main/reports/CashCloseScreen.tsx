import {useTranslation} from 'react-i18next';
import {cashCloseReport} from './layouts/cash';
import {RangeReport} from './RangeReport';

export default function CashCloseScreen() {
  const {t} = useTranslation();
  return (
    <RangeReport
      title={t('reports.titles.CashClose')}
      call="reportCashClose"
      layOut={cashCloseReport}
    />
  );
}
