import {useTranslation} from 'react-i18next';
import {Segments} from '../../../components';
import type {RouteProps} from '../../../navigation';
import {keysOf} from '../../../utils';
import {Payments} from './lists/Payments';
import {Receipts} from './lists/Receipts';
import {Transfers} from './lists/Transfers';
import {Settling} from './settlement/Settling';
import {useCountForm} from './settlement/useClosing';

export default function CashierScreen({
  route,
  navigation,
}: RouteProps<'Cashier'>) {
  const {t} = useTranslation();
  const countForm = useCountForm();
  const segments = {
    receipts: <Receipts />,
    payments: <Payments />,
    transfers: <Transfers />,
    settlement: <Settling form={countForm} />,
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
