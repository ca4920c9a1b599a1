import {Screen} from '../../../components';

export default function CashierScreen() {
  return <Screen />;
}
