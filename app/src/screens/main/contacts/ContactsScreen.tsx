import {Screen} from '../../../components';

export default function ContactsScreen() {
  return <Screen />;
}
