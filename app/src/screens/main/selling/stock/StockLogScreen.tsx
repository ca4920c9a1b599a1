import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Empty,
  FilterBar,
  List,
  ListRow,
  Notice,
  PickerChip,
  Quantity,
  RangeFilter,
  Screen,
  Text,
} from '../../../../components';
import {
  recordPages,
  useCanOpen,
  useOpenRecord,
  type RouteProps,
} from '../../../../navigation';
import {usePerson, useProduct} from '../../../../store/hooks';
import {useDates, type DayRange} from '../../../../utils';
import {useTruckloadChoices} from '../../records/useTruckloadChoices';
import {SyncMark} from '../../sync';
import {useSource} from '../sales/words';
import {isBelowZero} from './lotRows';
import {OnHandCard} from './OnHandCard';
import {ProductFilter} from './ProductFilter';
import {useMoves, type LoggedMove} from './useMoves';

function useCause(move: LoggedMove): string {
  const {t} = useTranslation();
  const {id, recordKind} = move.record;
  if (move.causeId) {
    return t('stock.log.correction');
  }
  const title =
    recordKind === 'stockTransfer'
      ? t(
          isBelowZero(move) === (id === move.refId)
            ? 'stock.log.sent'
            : 'stock.log.taken',
        )
      : t(`recordKinds.${recordKind}`);
  return id === move.refId ? title : t('sync.voidOf', {title});
}

const MoveRow = memo(({move}: {move: LoggedMove}) => {
  const openRecord = useOpenRecord();
  const product = useProduct(move.productId);
  const opens = useCanOpen()(recordPages[move.record.recordKind]);
  return (
    <SyncMark sync={move.sync}>
      <ListRow
        title={useCause(move)}
        right={
          product && <Quantity signed qty={move.qty} unit={product.unit} />
        }
        onPress={opens ? () => openRecord(move.record) : undefined}>
        <Text size="small">
          {[product?.name, ...useSource(move.truckloadId)].join(' · ')}
        </Text>
        <Text size="small" tone="muted">
          {useDates().moment(move.at)} ·{' '}
          {usePerson(move.createdBy)?.displayName}
        </Text>
      </ListRow>
    </SyncMark>
  );
});

export default function StockLogScreen({
  route,
  navigation,
}: RouteProps<'StockLog'>) {
  const {t} = useTranslation();
  const {productId, truckloadId, from, to} = route.params ?? {};
  const [range, setRange] = useState<DayRange>({from, to});
  const moves = useMoves({productId, truckloadId, ...range});
  const truckloads = useTruckloadChoices(truckloadId).filter(
    each => each.consignorId,
  );
  return (
    <Screen
      title={t('stock.log.title')}
      scroll={false}
      top={
        <FilterBar>
          <RangeFilter allowAll value={range} onChange={setRange} />
          <ProductFilter
            value={productId}
            onChange={id => navigation.setParams({productId: id})}
          />
          <PickerChip
            icon="truck-outline"
            title={t('terms.truckload')}
            noneLabel={t('stock.log.allSources')}
            items={truckloads}
            value={truckloadId}
            onChange={id => navigation.setParams({truckloadId: id})}
          />
        </FilterBar>
      }>
      <List
        items={moves.items}
        paging={moves}
        keyOf={({id}) => id}
        renderItem={move => <MoveRow move={move} />}
        header={
          (productId || moves.offline) && (
            <>
              {productId && <OnHandCard {...{productId, truckloadId}} />}
              {moves.offline && (
                <Notice tone="warning" message={t('stock.log.offline')} />
              )}
            </>
          )
        }
        empty={
          !moves.offline && (
            <Empty
              icon="history"
              title={t('stock.log.none')}
              message={t('stock.log.noneHint')}
            />
          )
        }
      />
    </Screen>
  );
}
