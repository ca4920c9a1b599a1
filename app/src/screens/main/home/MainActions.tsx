import {useTranslation} from 'react-i18next';
import {ActionTiles, Button, Card} from '../../../components';
import {useCanOpen, useNav} from '../../../navigation';

/** What a sales clerk, a cashier and a stock keeper each do most. */
const mainActions = [
  {route: 'TicketEditor', icon: 'receipt-text-plus-outline'},
  {route: 'ReceiptForm', icon: 'cash-plus'},
  {route: 'PurchaseForm', icon: 'truck-plus-outline'},
] as const;

export function MainActions() {
  const {t} = useTranslation();
  const navigation = useNav();
  const canOpen = useCanOpen();
  const actions = mainActions
    .filter(({route}) => canOpen(route))
    .map(({route, icon}) => ({
      icon,
      label: t(`home.actions.${route}`),
      onPress: () => navigation.navigate(route),
    }));
  const [first, second] = actions;
  return first && !second ? (
    <Button {...first} />
  ) : (
    <Card>
      <ActionTiles actions={actions} />
    </Card>
  );
}
