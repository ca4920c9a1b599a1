import type {RouteProps} from '../../../navigation';
import {CashForm} from './form/CashForm';

export default function PaymentFormScreen({route}: RouteProps<'PaymentForm'>) {
  return <CashForm kind="payment" params={route.params} />;
}
