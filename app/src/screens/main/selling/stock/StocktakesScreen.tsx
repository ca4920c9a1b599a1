import type {LocalRecord} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Empty,
  List,
  ListRow,
  Notice,
  Screen,
} from '../../../../components';
import {useOpenRecord} from '../../../../navigation';
import {useRecords} from '../../../../store/hooks';
import {useDates} from '../../../../utils';
import {SyncMark} from '../../sync';

export function StocktakeRow({
  stocktake,
}: {
  stocktake: LocalRecord<'stocktake'>;
}) {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const {lines, note, voided, occurredAt} = stocktake;
  const count = lines.filter(line => line.differenceQty !== '0').length;
  return (
    <SyncMark sync={stocktake.sync}>
      <ListRow
        chevron
        title={useDates().moment(occurredAt)}
        subtitle={[t('stock.count.filled', {count: lines.length}), note]
          .filter(Boolean)
          .join(' · ')}
        struck={Boolean(voided)}
        right={
          voided ? (
            <Badge label={t('records.voided')} />
          ) : (
            count > 0 && (
              <Badge
                tone="warning"
                label={t('stock.count.differing', {count})}
              />
            )
          )
        }
        onPress={() => openRecord(stocktake)}
      />
    </SyncMark>
  );
}

export default function StocktakesScreen() {
  const {t} = useTranslation();
  const stocktakes = useRecords('stocktake');
  return (
    <Screen title={t('stock.count.earlier')} scroll={false}>
      <List
        items={stocktakes.items}
        paging={stocktakes}
        keyOf={({id}) => id}
        renderItem={stocktake => <StocktakeRow stocktake={stocktake} />}
        header={stocktakes.partial && <Notice message={t('cashier.partial')} />}
        empty={
          !stocktakes.partial && (
            <Empty
              icon="clipboard-check-outline"
              title={t('stock.count.none')}
            />
          )
        }
      />
    </Screen>
  );
}
