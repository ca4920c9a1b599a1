import {useTranslation} from 'react-i18next';
import {ActionTiles} from '../../../../components';
import {useNav} from '../../../../navigation';
import {StockList} from './StockList';

const actions = [
  {
    route: 'StockTransferForm',
    icon: 'swap-horizontal',
    label: 'stock.transfer.action',
  },
  {
    route: 'StocktakeForm',
    icon: 'clipboard-check-outline',
    label: 'recordKinds.stocktake',
  },
  {route: 'StockLog', icon: 'history', label: 'stock.log.title'},
  {
    route: 'PurchaseLookup',
    icon: 'text-box-search-outline',
    label: 'purchasing.lookup',
  },
] as const;

export default function StockScreen() {
  const {t} = useTranslation();
  const navigation = useNav();
  return (
    <StockList
      footer={
        <ActionTiles
          actions={actions.map(({route, icon, label}) => ({
            icon,
            label: t(label),
            onPress: () => navigation.navigate(route),
          }))}
        />
      }
    />
  );
}
