import {useTranslation} from 'react-i18next';
import {ActionTiles, Card, RoundButton, Screen} from '../../../../components';
import {useNav} from '../../../../navigation';
import {keysOf} from '../../../../utils';
import {EntryList} from './EntryList';

const icons = {
  daily: 'food-outline',
  truckload: 'truck-outline',
  purchase: 'cart-outline',
  consignor: 'handshake-outline',
  other_out: 'dots-horizontal-circle-outline',
} as const;

export function Payments() {
  const {t} = useTranslation();
  const navigation = useNav();
  return (
    <Screen
      scroll={false}
      floating={
        <RoundButton
          label={t('cashier.new.payment')}
          onPress={() => navigation.navigate('PaymentForm')}
        />
      }>
      <EntryList kind="payment">
        <Card>
          <ActionTiles
            actions={keysOf(icons).map(category => ({
              icon: icons[category],
              label: t(`cashCategories.${category}`),
              onPress: () => navigation.navigate('PaymentForm', {category}),
            }))}
          />
        </Card>
      </EntryList>
    </Screen>
  );
}
