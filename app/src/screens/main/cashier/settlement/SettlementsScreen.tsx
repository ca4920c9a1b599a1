import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Empty,
  FilterBar,
  List,
  Notice,
  RangeFilter,
  Screen,
} from '../../../../components';
import {useRecords} from '../../../../store/hooks';
import type {DayRange} from '../../../../utils';
import {SettlementRow} from './SettlementRow';

export default function SettlementsScreen() {
  const {t} = useTranslation();
  const [range, setRange] = useState<DayRange>({});
  const settlements = useRecords('settlement', range);
  return (
    <Screen
      title={t('cashier.settlement.past')}
      scroll={false}
      top={
        <FilterBar>
          <RangeFilter allowAll value={range} onChange={setRange} />
        </FilterBar>
      }>
      <List
        items={settlements.items}
        paging={settlements}
        keyOf={({id}) => id}
        renderItem={settlement => <SettlementRow settlement={settlement} />}
        header={
          settlements.partial && <Notice message={t('cashier.partial')} />
        }
        empty={
          <Empty
            icon="clipboard-check-outline"
            title={t('cashier.settlement.none')}
            message={t('cashier.settlement.noneHint')}
          />
        }
      />
    </Screen>
  );
}
