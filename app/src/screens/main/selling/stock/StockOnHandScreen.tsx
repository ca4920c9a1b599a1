import {useTranslation} from 'react-i18next';
import {StockList} from './StockList';

export default function StockOnHandScreen() {
  const {t} = useTranslation();
  return <StockList title={t('tabs.stock')} />;
}
