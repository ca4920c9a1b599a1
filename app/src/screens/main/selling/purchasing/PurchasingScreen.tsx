import type {Purchase} from '@steelyard/ledger';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Chip,
  Chips,
  FilterBar,
  RoundButton,
  Screen,
} from '../../../../components';
import {useNav} from '../../../../navigation';
import {PurchaseList} from './PurchaseList';

export default function PurchasingScreen() {
  const {t} = useTranslation();
  const navigation = useNav();
  const [type, setType] = useState<Purchase['type']>();
  return (
    <Screen
      scroll={false}
      top={
        <FilterBar>
          <Chips<typeof type>
            label={t('purchasing.type')}
            options={[
              {value: undefined, label: t('common.all')},
              {value: 'own', label: t('terms.ownGoods')},
              {value: 'consignment', label: t('terms.consignment')},
            ]}
            value={type}
            onChange={setType}
          />
          <Chip
            icon="truck-outline"
            label={t('purchasing.truckloads.title')}
            onPress={() => navigation.navigate('Truckloads')}
          />
        </FilterBar>
      }
      floating={
        <RoundButton
          label={t('purchasing.new')}
          onPress={() => navigation.navigate('PurchaseForm', type && {type})}
        />
      }>
      <PurchaseList type={type} />
    </Screen>
  );
}
