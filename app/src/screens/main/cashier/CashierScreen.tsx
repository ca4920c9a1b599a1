import {useTranslation} from 'react-i18next';
import {Segments} from '../../../components';
import type {RouteProps} from '../../../navigation';
import {keysOf} from '../../../utils';
import {Payments} from './lists/Payments';
import {Receipts} from './lists/Receipts';
import {Transfers} from './lists/Transfers';

export default function CashierScreen({
  route,
  navigation,
}: RouteProps<'Cashier'>) {
  const {t} = useTranslation();
  const segments = {
    receipts: <Receipts />,
    payments: <Payments />,
    transfers: <Transfers />,
  };
  const names = keysOf(segments);
  const shown =
    names.find(name => name === route.params?.segment) ?? 'receipts';
  return (
    <>
      <Segments
        options={names.map(value => ({
          value,
          label: t(`cashier.segments.${value}`),
        }))}
        value={shown}
        onChange={segment => navigation.setParams({segment})}
      />
      {segments[shown]}
    </>
  );
}
