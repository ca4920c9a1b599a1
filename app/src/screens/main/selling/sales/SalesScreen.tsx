import {Screen} from '../../../../components';

export default function SalesScreen() {
  return <Screen />;
}
