import type {LotRef} from '@steelyard/ledger';
import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import {useSearchedRows} from '../../../../../components';
import {space} from '../../../../../theme';
import type {Tile} from '../draft/tiles';
import {LotTile} from './LotTile';

const gapPx = 6;
const tileHeightPx = 80;
const rowsInSight = 5;

export function useColumns(widthPx: number): number {
  const leastPx = (widthPx < 500 ? 108 : 150) * useWindowDimensions().fontScale;
  return Math.max(2, Math.floor((widthPx - space.md) / (leastPx + gapPx)));
}

interface Props {
  tiles: readonly Tile[];
  widthPx: number;
  /** The keys of the lots on the ticket, joined. */
  onTicket: string;
  cursor: number | undefined;
  /** The grid goes back to its top when either of these changes. */
  draftId: string;
  query: string;
  footer: ReactElement;
  onPick: (lot: LotRef) => void;
}

export function TileGrid({
  tiles,
  widthPx,
  onTicket,
  cursor,
  draftId,
  query,
  footer,
  onPick,
}: Props) {
  const {t} = useTranslation();
  const list = useRef<FlatList<Tile>>(null);
  const columns = useColumns(widthPx);
  const width = (widthPx - 2 * space.md + gapPx) / columns - gapPx;
  const height = Math.ceil(tileHeightPx * useWindowDimensions().fontScale);
  const rowPx = height + gapPx;
  const {rows} = useSearchedRows({
    items: tiles,
    query,
    keyOf: ({id}) => id,
    inSight: rowsInSight * columns,
  });

  const offset = Math.max(0, Math.floor((cursor ?? 0) / columns) - 2) * rowPx;
  useEffect(() => {
    list.current?.scrollToOffset({offset, animated: false});
  }, [offset, draftId, query]);

  return (
    <FlatList
      key={columns}
      ref={list}
      role="group"
      aria-label={t('sales.goods')}
      tabIndex={0}
      data={rows}
      numColumns={columns}
      // By place, so that a search refills the tiles that are there and mounts none.
      keyExtractor={(_, index) => String(index)}
      getItemLayout={(_, index) => ({
        index,
        length: rowPx,
        offset: index * rowPx,
      })}
      initialNumToRender={8}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      columnWrapperStyle={styles.row}
      ListFooterComponent={footer}
      renderItem={({item, index}) => (
        <LotTile
          {...item}
          {...{width, height, onPick}}
          onTicket={onTicket.includes(item.id)}
          aimedAt={index === cursor}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {gap: gapPx, paddingBottom: gapPx, paddingHorizontal: space.md},
});
