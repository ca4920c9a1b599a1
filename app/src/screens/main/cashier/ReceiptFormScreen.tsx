import type {RouteProps} from '../../../navigation';
import {CashForm} from './form/CashForm';

export default function ReceiptFormScreen({route}: RouteProps<'ReceiptForm'>) {
  return <CashForm kind="receipt" params={route.params} />;
}
