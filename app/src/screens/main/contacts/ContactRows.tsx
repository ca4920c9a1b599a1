import type {Contact, Local} from '@steelyard/ledger';
import {useState, type ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {SwipeListView} from 'react-native-swipe-list-view';
import {List, ListCell, listSettings} from '../../../components';
import {useOpenedId} from '../../../navigation';
import {useCan} from '../../../store/hooks';
import {space} from '../../../theme';
import {hasKeyboard} from '../../../utils';
import {ContactRow, SwipeAction, swipeActionPx} from './ContactRow';

interface Props {
  contacts: readonly Local<Contact>[];
  header: ReactElement;
  empty: ReactElement;
}

/** A thumb wanders this far in a tap. */
const swipeBeginsPx = 10;

const idOf = ({id}: Contact) => id;

/** Whoever may archive does so by a swipe, or on a computer by each row's button. */
export function ContactRows({contacts, header, empty}: Props) {
  const openedId = useOpenedId();
  const mayArchive = useCan()('contacts.manage');
  // Only this row has a button behind it, so that none is read out or tabbed to unseen.
  const [swipedId, setSwipedId] = useState<string>();
  const row = (contact: Local<Contact>) => (
    <ContactRow
      contact={contact}
      selected={contact.id === openedId}
      archiveButton={mayArchive && hasKeyboard}
    />
  );
  if (hasKeyboard || !mayArchive) {
    return (
      <List
        items={contacts}
        keyOf={idOf}
        renderItem={row}
        header={header}
        empty={empty}
      />
    );
  }
  return (
    <SwipeListView
      {...listSettings}
      tabIndex={0}
      style={styles.list}
      data={contacts}
      keyExtractor={idOf}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      renderItem={({item, index}) => (
        <ListCell index={index} count={contacts.length}>
          {row(item)}
        </ListCell>
      )}
      renderHiddenItem={({item}, rows) =>
        item.id === swipedId ? (
          <SwipeAction
            contact={item}
            onUsed={() => rows[item.id]?.closeRow()}
          />
        ) : (
          <View />
        )
      }
      swipeGestureBegan={setSwipedId}
      onRowDidClose={id =>
        setSwipedId(last => (last === id ? undefined : last))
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
