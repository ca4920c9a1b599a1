import {useTranslation} from 'react-i18next';
import {Segments} from '../../../components';
import type {RouteProps} from '../../../navigation';
import {useCan} from '../../../store/hooks';
import {keysOf} from '../../../utils';
import PurchasingScreen from './purchasing/PurchasingScreen';
import SalesScreen from './sales/SalesScreen';
import StockScreen from './stock/StockScreen';

const segments = {
  purchasing: PurchasingScreen,
  sales: SalesScreen,
  stock: StockScreen,
};

export default function SellingScreen({
  route,
  navigation,
}: RouteProps<'Selling'>) {
  const {t} = useTranslation();
  const can = useCan();
  const allowed = keysOf(segments).filter(name => can(`tab.${name}`));
  const shown =
    allowed.find(name => name === route.params?.segment) ??
    (can('tab.sales') ? 'sales' : 'purchasing');
  const Segment = segments[shown];
  return (
    <>
      {allowed.length > 1 && (
        <Segments
          options={allowed.map(value => ({value, label: t(`tabs.${value}`)}))}
          value={shown}
          onChange={segment => navigation.setParams({segment})}
        />
      )}
      <Segment />
    </>
  );
}
