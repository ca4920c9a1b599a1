import type {Truckload} from '@steelyard/ledger';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Chips,
  FilterBar,
  PickerChip,
  RangeFilter,
  Screen,
} from '../../../../components';
import {useContacts} from '../../../../store/hooks';
import type {DayRange} from '../../../../utils';
import {TruckloadList} from './TruckloadList';

export default function TruckloadsScreen() {
  const {t} = useTranslation();
  const [status, setStatus] = useState<Truckload['status']>();
  const [consignorId, setConsignorId] = useState<string>();
  const [range, setRange] = useState<DayRange>({});
  return (
    <Screen
      title={t('purchasing.truckloads.title')}
      scroll={false}
      top={
        <FilterBar>
          <RangeFilter allowAll value={range} onChange={setRange} />
          <Chips<typeof status>
            label={t('common.show')}
            options={[
              {value: undefined, label: t('common.all')},
              {value: 'open', label: t('contacts.truckloads.open')},
              {value: 'settled', label: t('contacts.truckloads.settled')},
            ]}
            value={status}
            onChange={setStatus}
          />
          <PickerChip
            icon="account-outline"
            title={t('contactKinds.consignor')}
            noneLabel={t('purchasing.truckloads.allConsignors')}
            items={useContacts('consignor')}
            value={consignorId}
            onChange={setConsignorId}
          />
        </FilterBar>
      }>
      <TruckloadList
        query={{status, consignorId, ...range}}
        opens="Truckload"
      />
    </Screen>
  );
}
