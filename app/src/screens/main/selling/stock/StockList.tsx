import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  Chips,
  Empty,
  FilterBar,
  List,
  ListRow,
  Quantity,
  Row,
  Screen,
  SearchBox,
  Text,
  type ScreenProps,
} from '../../../../components';
import {useCanOpen, useNav} from '../../../../navigation';
import {useProduct} from '../../../../store/hooks';
import {quantityText, useSearch} from '../../../../utils';
import {SyncMark} from '../../sync';
import {useSource} from '../sales/words';
import {isBelowZero, onHand, type LotRow} from './lotRows';
import {useLotRows} from './useLotRows';

const StockRow = memo((lot: LotRow) => {
  const {t} = useTranslation();
  const navigation = useNav();
  const {productId, truckloadId, unit, totalQty} = lot;
  const openLog = () =>
    navigation.navigate('StockLog', {
      productId,
      ...(truckloadId && {truckloadId}),
    });
  return (
    <SyncMark sync={useProduct(productId)?.sync}>
      <ListRow
        title={lot.name}
        subtitle={useSource(truckloadId).join(' · ')}
        onPress={useCanOpen()('StockLog') ? openLog : undefined}
        right={
          <>
            <Quantity
              qty={lot.qty}
              unit={unit}
              tone={lot.qty === '0' ? 'muted' : undefined}
            />
            {isBelowZero(lot) && (
              <Badge
                tone="error"
                icon="alert-outline"
                label={t('stock.belowZero')}
              />
            )}
            {totalQty !== undefined && (
              <Text size="caption" tone="muted">
                {t('stock.inAll', {quantity: quantityText(totalQty, unit, t)})}
              </Text>
            )}
          </>
        }
      />
    </SyncMark>
  );
});

const filters = {
  all: () => true,
  own: (lot: LotRow) => !lot.truckloadId,
  consigned: (lot: LotRow) => Boolean(lot.truckloadId),
  belowZero: isBelowZero,
};

/** What is on hand, by product and source. For a role that keeps no stock it leads nowhere. */
export function StockList(screen: Pick<ScreenProps, 'title' | 'footer'>) {
  const {t} = useTranslation();
  const navigation = useNav();
  const mayManage = useCanOpen()('Products');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<keyof typeof filters>('all');
  const lots = useLotRows();
  const shown = useSearch(
    useMemo(() => onHand(lots).filter(filters[filter]), [lots, filter]),
    query,
  );
  const number = lots.filter(isBelowZero).length;
  const options = [
    {value: 'all', label: t('common.all')},
    {value: 'belowZero', label: t('stock.belowZeroCount', {number})},
    {value: 'own', label: t('terms.ownGoods')},
    {value: 'consigned', label: t('terms.consignment')},
  ] as const;

  return (
    <Screen
      {...screen}
      scroll={false}
      top={
        <>
          <Row>
            <SearchBox
              grow
              label={t('stock.search')}
              placeholder={t('common.searchNameHint')}
              value={query}
              onChange={setQuery}
            />
            {mayManage && (
              <Button
                kind="outline"
                label={t('stock.products.title')}
                onPress={() => navigation.navigate('Products')}
              />
            )}
          </Row>
          <FilterBar>
            <Chips
              label={t('common.show')}
              options={options.filter(
                ({value}) =>
                  value !== 'belowZero' || number > 0 || value === filter,
              )}
              value={filter}
              onChange={setFilter}
            />
          </FilterBar>
        </>
      }>
      <List
        items={shown}
        query={query}
        keyOf={({id}) => id}
        renderItem={lot => <StockRow {...lot} />}
        empty={
          lots[0] ? (
            <Empty icon="magnify" title={t('stock.noMatch')} />
          ) : (
            <Empty
              icon="food-apple-outline"
              title={t('stock.products.none')}
              message={t('stock.noneHint')}
              action={
                mayManage && {
                  label: t('stock.products.add'),
                  onPress: () => navigation.navigate('ProductForm'),
                }
              }
            />
          )
        }
      />
    </Screen>
  );
}
