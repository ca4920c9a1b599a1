import {useTranslation} from 'react-i18next';
import {profitReport} from './layouts/profit';
import {RangeReport} from './RangeReport';

export default function ProfitAndLossScreen() {
  const {t} = useTranslation();
  return (
    <RangeReport
      title={t('reports.titles.ProfitAndLoss')}
      call="reportProfitAndLoss"
      layOut={profitReport}
    />
  );
}
