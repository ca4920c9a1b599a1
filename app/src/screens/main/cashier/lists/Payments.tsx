import {useTranslation} from 'react-i18next';
import {Button, RoundButton, Row, Screen} from '../../../../components';
import {useNav} from '../../../../navigation';
import {categoriesOf} from '../entries';
import {EntryList} from './EntryList';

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
        <Row>
          {categoriesOf('payment').map(category => (
            <Button
              key={category}
              grow
              kind="outline"
              label={t(`cashCategories.${category}`)}
              onPress={() => navigation.navigate('PaymentForm', {category})}
            />
          ))}
        </Row>
      </EntryList>
    </Screen>
  );
}
