import {useTranslation} from 'react-i18next';
import {fundBalancesReport} from './layouts/cash';
import {RangeReport} from './RangeReport';

export default function FundBalancesScreen() {
  const {t} = useTranslation();
  return (
    <RangeReport
      title={t('reports.titles.FundBalances')}
      call="reportFundBalances"
      layOut={fundBalancesReport}
    />
  );
}
