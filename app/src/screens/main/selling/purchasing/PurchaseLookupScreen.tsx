import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FilterBar,
  PickerChip,
  RangeFilter,
  Screen,
} from '../../../../components';
import type {RouteProps} from '../../../../navigation';
import {useContacts} from '../../../../store/hooks';
import type {DayRange} from '../../../../utils';
import {ProductFilter} from '../stock/ProductFilter';
import {PurchaseList} from './PurchaseList';

export default function PurchaseLookupScreen({
  route,
}: RouteProps<'PurchaseLookup'>) {
  const {t} = useTranslation();
  const [productId, setProductId] = useState(route.params?.productId);
  const [contactId, setContactId] = useState(route.params?.contactId);
  const [range, setRange] = useState<DayRange>({});
  const contacts = useContacts();
  const sources = useMemo(
    () => contacts.filter(({kind}) => kind !== 'customer'),
    [contacts],
  );
  return (
    <Screen
      title={t('purchasing.lookup')}
      scroll={false}
      top={
        <FilterBar>
          <RangeFilter allowAll value={range} onChange={setRange} />
          <ProductFilter value={productId} onChange={setProductId} />
          <PickerChip
            icon="account-outline"
            title={t('purchasing.source')}
            noneLabel={t('purchasing.allSources')}
            items={sources}
            describe={({kind}) => ({value: t(`contactKinds.${kind}`)})}
            value={contactId}
            onChange={setContactId}
          />
        </FilterBar>
      }>
      <PurchaseList {...{productId, contactId, ...range}} />
    </Screen>
  );
}
