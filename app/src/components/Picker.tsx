import {memo, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FlatList,
  StyleSheet,
  View,
  type TextInputKeyPressEvent,
} from 'react-native';
import {space} from '../theme';
import {hasKeyboard} from '../utils/platform';
import {recentFirst, useSearch, type Searchable} from '../utils/search';
import {Divider} from './Card';
import {Dialog} from './Dialog';
import {SearchBox} from './Input';
import {listSettings, useTopOnSearch} from './List';
import {ListRow, type ListRowProps} from './ListRow';
import {Text} from './Text';
import {useSearchedRows} from './useSearchedRows';

export interface Pickable extends Searchable {
  id: string;
}

export interface PickerChoices<Item> {
  items: readonly Item[];
  /** What a row shows besides the name. */
  describe?: (item: Item) => Partial<ListRowProps>;
  /** A first row that picks nobody, such as "Walk-in". */
  noneLabel?: string;
  /** A row that adds what wasn't found. It is given what was typed. False where that is left to an Owner. */
  add?: {label: string; onPress: (typed: string) => void} | false;
}

interface Props<Item> extends PickerChoices<Item> {
  title: string;
  /** Raises a phone's keyboard too, where the likely choices were offered already. */
  typeAtOnce?: boolean;
  onPick: (item: Item | null) => void;
  /** Also called after a pick. */
  onClose: () => void;
}

const keySteps: Record<string, number> = {ArrowDown: 1, ArrowUp: -1};

const keyOf = (item: Pickable | null) => item?.id ?? 'none';

interface RowProps<Item> extends Omit<PickerChoices<Item>, 'items' | 'add'> {
  item: Item | null;
  selected: boolean;
  onPick: (item: Item | null) => void;
}

function ChoiceRow<Item extends Pickable>({
  item,
  describe,
  noneLabel,
  selected,
  onPick,
}: RowProps<Item>) {
  return (
    <ListRow
      title={item?.name ?? noneLabel ?? ''}
      subtitle={item?.phone}
      {...(item && describe?.(item))}
      selected={selected}
      onPress={() => onPick(item)}
    />
  );
}

const PickerRow = memo(ChoiceRow) as typeof ChoiceRow;

/** Finds one of many by name, phone or pinyin. Arrows move through the rows, and Enter picks. */
export function Picker<Item extends Pickable>({
  title,
  typeAtOnce = hasKeyboard,
  items,
  describe,
  noneLabel,
  add,
  onPick,
  onClose,
}: Props<Item>) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const list = useTopOnSearch<Item | null>(query);
  const [cursor, setCursor] = useState(0);
  const found = useSearch(
    useMemo(() => recentFirst(items), [items]),
    query,
  );
  const rows = noneLabel && !query ? [null, ...found] : found;
  const drawn = useSearchedRows({items: rows, query, keyOf});

  const pick = useCallback(
    (item: Item | null) => {
      onClose();
      onPick(item);
    },
    [onClose, onPick],
  );
  const addTyped = () => {
    if (add) {
      onClose();
      add.onPress(query.trim());
    }
  };
  const pickAtCursor = () => {
    const item = rows[cursor];
    return item === undefined ? addTyped() : pick(item);
  };
  const moveCursor = (event: TextInputKeyPressEvent) => {
    const index = cursor + (keySteps[event.nativeEvent.key] ?? 0);
    if (index !== cursor && index in drawn.rows) {
      event.preventDefault();
      setCursor(index);
      list.current?.scrollToIndex({index, viewPosition: 0.5, animated: false});
    }
  };

  return (
    <Dialog title={title} onClose={onClose} scroll={false}>
      <View style={styles.search}>
        <SearchBox
          label={t('common.search')}
          placeholder={t(
            items.some(({phone}) => phone)
              ? 'common.searchHint'
              : 'common.searchNameHint',
          )}
          value={query}
          onChange={typed => {
            setQuery(typed);
            setCursor(0);
          }}
          autoFocus={typeAtOnce}
          submitBehavior="submit"
          onKeyPress={moveCursor}
          onSubmitEditing={pickAtCursor}
        />
      </View>
      <FlatList<Item | null>
        {...listSettings}
        contentContainerStyle={null}
        ref={list}
        data={drawn.rows}
        initialNumToRender={8}
        windowSize={2}
        keyExtractor={drawn.rowKeyOf}
        ItemSeparatorComponent={Divider}
        onScrollToIndexFailed={({index, averageItemLength}) =>
          list.current?.scrollToOffset({offset: index * averageItemLength})
        }
        renderItem={({item, index}) => (
          <PickerRow
            {...{item, describe, noneLabel}}
            selected={hasKeyboard && index === cursor}
            onPick={pick}
          />
        )}
        ListEmptyComponent={
          <Text tone="muted" align="center" style={styles.nothing}>
            {t(query ? 'common.noMatch' : 'common.nothingToChoose')}
            {add === false && `\n${t('common.ownerAdds')}`}
          </Text>
        }
      />
      {add && (
        <>
          <Divider />
          <ListRow
            icon="plus"
            tone="accent"
            title={add.label}
            onPress={addTyped}
          />
        </>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: space.lg, paddingBottom: space.sm},
  nothing: {padding: space.xl},
});
