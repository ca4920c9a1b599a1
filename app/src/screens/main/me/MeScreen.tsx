import {Screen} from '../../../components';

export default function MeScreen() {
  return <Screen />;
}
