import {Screen} from '../../../../components';

export default function StockScreen() {
  return <Screen />;
}
