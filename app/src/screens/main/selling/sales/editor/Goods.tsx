import type {LotRef} from '@steelyard/ledger';
import {memo, useCallback, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  StyleSheet,
  View,
  type TextInputKeyPressEvent,
} from 'react-native';
import {
  Button,
  SearchBox,
  Text,
  type Focusable,
} from '../../../../../components';
import {useCan} from '../../../../../store/hooks';
import {space} from '../../../../../theme';
import {hasKeyboard, useSearch} from '../../../../../utils';
import {ProductDialog} from '../../stock/ProductDialog';
import {TileGrid, useColumns} from './TileGrid';
import {useTiles} from './useTiles';

interface Props {
  draftId: string;
  onTicket: string;
  searchRef: Ref<Focusable>;
  onSearch: () => void;
  onPick: (lot: LotRef) => void;
}

/** The lots to sell from. In the search box, arrows move over the tiles and Enter takes one. */
export const Goods = memo(
  ({draftId, onTicket, searchRef, onSearch, onPick}: Props) => {
    const {t} = useTranslation();
    const mayAdd = useCan()('products.write');
    const [query, setQuery] = useState('');
    // Nothing is aimed at until a key asks for it, so that one Enter too many adds no line.
    const [cursor, setCursor] = useState<number>();
    const [widthPx, setWidthPx] = useState(0);
    const [adding, setAdding] = useState(false);
    const columns = useColumns(widthPx);
    const tiles = useSearch(useTiles(draftId), query);

    const search = useCallback((typed: string) => {
      setQuery(typed);
      setCursor(typed ? 0 : undefined);
    }, []);
    const pick = useCallback(
      (lot: LotRef) => {
        Keyboard.dismiss();
        search('');
        onPick(lot);
      },
      [search, onPick],
    );
    const pickAtCursor = () => {
      const tile = tiles[cursor ?? -1];
      return tile ? pick(tile) : setAdding(mayAdd && query !== '');
    };
    const moveCursor = (event: TextInputKeyPressEvent) => {
      const step = {
        ArrowLeft: -1,
        ArrowRight: 1,
        ArrowUp: tiles.length > columns ? -columns : -1,
        ArrowDown: tiles.length > columns ? columns : 1,
      }[event.nativeEvent.key];
      if (step) {
        event.preventDefault();
        const index = cursor === undefined ? 0 : cursor + step;
        setCursor(Math.max(0, Math.min(index, tiles.length - 1)));
      }
    };

    const nothing = mayAdd ? 'sales.noProducts' : 'sales.askForProducts';
    const footer = (
      <View style={styles.footer}>
        {tiles.length === 0 && (
          <Text tone="muted" align="center">
            {t(query ? 'common.noMatch' : nothing)}
          </Text>
        )}
        {mayAdd && (
          <Button
            kind="clear"
            icon="plus"
            label={t('stock.products.add')}
            onPress={() => setAdding(true)}
          />
        )}
      </View>
    );
    return (
      <View
        style={[styles.goods, query !== '' && styles.searching]}
        onLayout={({nativeEvent: {layout}}) =>
          layout.width > 0 && setWidthPx(layout.width)
        }>
        <View style={styles.search}>
          <SearchBox
            ref={searchRef}
            label={t('sales.findGoods')}
            placeholder={t('sales.findGoodsHint')}
            value={query}
            onChange={search}
            submitBehavior="submit"
            onFocus={onSearch}
            onKeyPress={moveCursor}
            onSubmitEditing={pickAtCursor}
          />
        </View>
        {widthPx > 0 && (
          <TileGrid
            {...{tiles, query, widthPx, onTicket, footer}}
            cursor={hasKeyboard ? cursor : undefined}
            draftId={draftId}
            onPick={pick}
          />
        )}
        {adding && (
          <ProductDialog
            name={query.trim()}
            onAdded={productId => pick({productId, truckloadId: null})}
            onClose={() => setAdding(false)}
          />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  goods: {flex: 1, overflow: 'hidden'},
  // Room for a row of matches above a phone's own keyboard.
  searching: {minHeight: 140},
  search: {paddingHorizontal: space.md, paddingVertical: 6},
  footer: {padding: space.md, gap: space.sm},
});
