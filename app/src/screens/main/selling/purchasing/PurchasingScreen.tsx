import {Screen} from '../../../../components';

export default function PurchasingScreen() {
  return <Screen />;
}
