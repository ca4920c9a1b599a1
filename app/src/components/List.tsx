import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {radius, size, space, themedStyles} from '../theme';
import {Failed, Loading} from './states';
import {useSearchedRows} from './useSearchedRows';

/** What the store's `usePages` and `useRecords` give. */
export interface Paging {
  loading?: boolean;
  error?: unknown;
  refresh?: () => unknown;
  hasMore?: boolean;
  loadMore?: () => unknown;
  loadingMore?: boolean;
}

interface Props<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement | null;
  keyOf: (item: Item) => string;
  /** What the items were searched by. A search refills the rows, so they may keep no state. */
  query?: string;
  paging?: Paging;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
}

/** One row's slice of the card that a long list appears to be. */
export function ListCell({
  index,
  count,
  children,
}: {
  index: number;
  count: number;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        index === 0 && styles.first,
        index === count - 1 && styles.last,
      ]}>
      {children}
    </View>
  );
}

/** How every virtualised list scrolls and is spaced; the bottom stays clear of a round button. */
export const listSettings = {
  initialNumToRender: 12,
  windowSize: 3,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    padding: space.md,
    paddingBottom: size.roundButton + 2 * space.lg,
  },
} as const;

/** A ref for a list that goes back to its top, where the best matches are, when the search changes. */
export function useTopOnSearch<Item>(query: string | undefined) {
  const list = useRef<FlatList<Item>>(null);
  const searched = useRef(query);
  useEffect(() => {
    if (searched.current !== query) {
      searched.current = query;
      list.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [query]);
  return list;
}

export function List<Item>({
  items,
  renderItem,
  keyOf,
  query,
  paging = {},
  header,
  footer,
  empty,
}: Props<Item>) {
  const styles = useStyles();
  const list = useTopOnSearch<Item>(query);
  const {rows, rowKeyOf} = useSearchedRows({items, query, keyOf});
  const {loading, error, refresh, hasMore, loadMore, loadingMore} = paging;
  const waiting = loadingMore || (loading && items.length === 0);
  return (
    <FlatList
      {...listSettings}
      tabIndex={0}
      ref={list}
      data={rows}
      keyExtractor={rowKeyOf}
      renderItem={({item, index}) => (
        <ListCell index={index} count={rows.length}>
          {renderItem(item, index)}
        </ListCell>
      )}
      onEndReached={
        hasMore && !loadingMore && !error ? () => loadMore?.() : undefined
      }
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : undefined
      }
      ListFooterComponent={
        <View style={[styles.footer, items.length > 0 && styles.below]}>
          {waiting && <Loading />}
          {!waiting && Boolean(error) && (
            <Failed error={error} onRetry={refresh} />
          )}
          {!waiting && !error && items.length === 0 && empty}
          {footer}
        </View>
      }
    />
  );
}

const useStyles = themedStyles(colors => ({
  header: {gap: space.md, marginBottom: space.md},
  footer: {gap: space.md},
  below: {marginTop: space.md},
  cell: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderBottomWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
