import type {Contact, Local} from '@steelyard/ledger';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Platform, StyleSheet, View, type FlatList} from 'react-native';
import {SwipeListView} from 'react-native-swipe-list-view';
import {
  List,
  ListCell,
  listSettings,
  useSearchedRows,
  useTopOnSearch,
} from '../../../components';
import {useOpenedId} from '../../../navigation';
import {useCan} from '../../../store/hooks';
import {space} from '../../../theme';
import {hasKeyboard} from '../../../utils';
import {ContactRow, SwipeAction, swipeActionPx} from './ContactRow';

interface Props {
  contacts: readonly Local<Contact>[];
  query: string;
  header: ReactElement;
  empty: ReactElement;
}

/** A thumb wanders this far in a tap. */
const swipeBeginsPx = 10;

/** As many as a phone shows under the total and the chips. */
const rowsUnderTotal = 6;

const idOf = ({id}: Contact) => id;

/** Whoever may archive does so by a swipe, or on a computer by each row's button. */
export function ContactRows({contacts, ...list}: Props) {
  const openedId = useOpenedId();
  const mayArchive = useCan()('contacts.manage');
  const row = (contact: Local<Contact>) => (
    <ContactRow
      contact={contact}
      selected={contact.id === openedId}
      archiveButton={mayArchive && hasKeyboard}
    />
  );
  return hasKeyboard || !mayArchive ? (
    <List {...list} items={contacts} keyOf={idOf} renderItem={row} />
  ) : (
    <SwipeRows {...list} contacts={contacts} row={row} />
  );
}

function SwipeRows({
  contacts,
  query,
  header,
  empty,
  row,
}: Props & {row: (contact: Local<Contact>) => ReactElement}) {
  const {rows, rowKeyOf, refilling} = useSearchedRows({
    items: contacts,
    query,
    keyOf: idOf,
    inSight: rowsUnderTotal,
  });
  const list = useTopOnSearch(query);
  const swipes = useRef<SwipeListView<Local<Contact>>>(null);
  useEffect(() => swipes.current?.closeAllOpenRows(), [query]);
  // Only this row has a button behind it, so that none is read out or tabbed to unseen.
  const [swipedKey, setSwipedKey] = useState<string>();
  return (
    <SwipeListView
      {...listSettings}
      tabIndex={0}
      style={styles.list}
      ref={swipes}
      // Its types name the wrong list.
      listViewRef={inner => (list.current = inner as unknown as FlatList)}
      data={rows}
      keyExtractor={rowKeyOf}
      shouldItemUpdate={(was, is) => was !== is || !refilling}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      renderItem={({item, index}) => (
        <ListCell index={index} count={rows.length}>
          {row(item)}
        </ListCell>
      )}
      renderHiddenItem={({item}, swiped) =>
        rowKeyOf(item) === swipedKey ? (
          <SwipeAction
            contact={item}
            onUsed={() => swiped[swipedKey]?.closeRow()}
          />
        ) : (
          <View />
        )
      }
      swipeGestureBegan={setSwipedKey}
      onRowDidClose={key =>
        setSwipedKey(last => (last === key ? undefined : last))
      }
      rightOpenValue={-swipeActionPx}
      stopRightSwipe={-swipeActionPx}
      directionalDistanceChangeThreshold={swipeBeginsPx}
      swipeToOpenPercent={30}
      disableRightSwipe
      closeOnRowBeginSwipe
      closeOnRowPress={false}
    />
  );
}

// A browser would take a sideways swipe for a scroll of its own.
const scrollsOnlyDown = Platform.select({
  web: {touchAction: 'pan-y pinch-zoom'},
});

const styles = StyleSheet.create({
  list: {flex: 1, ...scrollsOnlyDown},
  header: {marginBottom: space.md},
});
