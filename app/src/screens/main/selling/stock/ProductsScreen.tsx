import {formatCents, type Local, type Product} from '@steelyard/ledger';
import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Chips,
  Empty,
  FilterBar,
  List,
  ListRow,
  RoundButton,
  Screen,
  SearchBox,
} from '../../../../components';
import {useCanOpen, useNav} from '../../../../navigation';
import {useSearch} from '../../../../utils';
import {SyncMark} from '../../sync';
import {useProductsByName} from './useLotRows';

const ProductRow = memo(({product}: {product: Local<Product>}) => {
  const {t} = useTranslation();
  const navigation = useNav();
  const perUnit = t('stock.perUnit', {unit: t(`units.${product.unit}`)});
  return (
    <SyncMark sync={product.sync}>
      <ListRow
        chevron
        title={product.name}
        value={`${formatCents(product.defaultPriceCents)} ${perUnit}`}
        right={product.archived && <Badge label={t('common.archived')} />}
        onPress={() => navigation.navigate('ProductForm', {id: product.id})}
      />
    </SyncMark>
  );
});

export default function ProductsScreen() {
  const {t} = useTranslation();
  const navigation = useNav();
  const canOpen = useCanOpen();
  const products = useProductsByName();
  const [typed, setTyped] = useState('');
  const [archived, setArchived] = useState(false);
  const query = typed.trim();
  const found = useSearch(products, query);
  // A search finds archived products too, so that none is added a second time.
  const shown = useMemo(
    () =>
      query && !archived
        ? found
        : found.filter(each => each.archived === archived),
    [found, query, archived],
  );
  const add = {
    label: t('stock.products.add'),
    onPress: () =>
      navigation.navigate('ProductForm', query ? {name: query} : undefined),
  };
  return (
    <Screen
      title={t('stock.products.title')}
      scroll={false}
      actions={[
        canOpen('Import') && {
          icon: 'file-import-outline',
          label: t('files.import.title.products'),
          onPress: () => navigation.navigate('Import', {list: 'products'}),
        },
      ]}
      top={
        <>
          <SearchBox
            label={t('stock.search')}
            placeholder={t('common.searchNameHint')}
            value={typed}
            onChange={setTyped}
          />
          <FilterBar>
            <Chips
              label={t('common.show')}
              options={[
                {value: false, label: t('stock.products.inUse')},
                {value: true, label: t('common.archived')},
              ]}
              value={archived}
              onChange={setArchived}
            />
          </FilterBar>
        </>
      }
      floating={<RoundButton {...add} />}>
      <List
        items={shown}
        query={query}
        keyOf={({id}) => id}
        renderItem={product => <ProductRow product={product} />}
        empty={
          <Empty
            icon="food-apple-outline"
            title={t(products[0] ? 'stock.noMatch' : 'stock.products.none')}
            message={archived ? undefined : t('stock.products.noneHint')}
          />
        }
      />
    </Screen>
  );
}
