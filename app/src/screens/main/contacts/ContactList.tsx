import {contactGroup, type ContactKind} from '@steelyard/ledger';
import {memo, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Chip,
  Chips,
  Empty,
  FilterBar,
  RoundButton,
  Screen,
} from '../../../components';
import {useNav} from '../../../navigation';
import {useCan, useContacts} from '../../../store/hooks';
import {space} from '../../../theme';
import {keysOf, useSearch} from '../../../utils';
import {AddMany} from './AddMany';
import {ContactRows} from './ContactRows';
import {orders, type Order} from './order';
import {useCanAddContact} from './rights';
import {SegmentTotal} from './SegmentTotal';

interface Props {
  kind: ContactKind;
  search: string;
}

export const ContactList = memo(({kind, search}: Props) => {
  const {t} = useTranslation();
  const navigation = useNav();
  const seesBalances = useCan()(`${contactGroup(kind)}.balances`);
  const mayAdd = useCanAddContact()(kind);
  const [order, setOrder] = useState<Order>('name');
  const [wantsArchived, setWantsArchived] = useState(false);

  // Every ticket changes a contact, and its Save must not wait for this sort.
  const all = useDeferredValue(useContacts(kind));
  const sorted = useMemo(() => [...all].sort(orders[order]), [all, order]);
  const archivedCount = useMemo(
    () => all.filter(({archived}) => archived).length,
    [all],
  );
  const onlyArchived = wantsArchived && archivedCount > 0;
  const name = search.trim();
  const found = useSearch(sorted, name);
  // A search also finds the archived, who may still owe.
  const shown = useMemo(
    () =>
      found.filter(({archived}) =>
        onlyArchived ? archived : name || !archived,
      ),
    [found, onlyArchived, name],
  );

  const add = mayAdd && {
    label: t(`contacts.add.${kind}`),
    onPress: () =>
      navigation.navigate(
        'ContactForm',
        name && shown.length === 0 ? {kind, name} : {kind},
      ),
  };

  const header = (
    <View style={styles.header}>
      {seesBalances && all.length > 0 && (
        <SegmentTotal kind={kind} contacts={all} />
      )}
      <FilterBar>
        {seesBalances && all.length > 0 && (
          <Chips
            label={t('contacts.sortBy')}
            options={keysOf(orders).map(value => ({
              value,
              label: t(`contacts.orders.${value}`),
            }))}
            value={order}
            onChange={setOrder}
          />
        )}
        {archivedCount > 0 && (
          <Chip
            role="checkbox"
            icon="archive-outline"
            label={t('contacts.archivedCount', {number: archivedCount})}
            selected={onlyArchived}
            onPress={() => setWantsArchived(!onlyArchived)}
          />
        )}
      </FilterBar>
    </View>
  );

  const empty = name ? (
    <Empty
      icon="account-search-outline"
      title={t('contacts.noMatch')}
      action={add}
    />
  ) : (
    <View style={styles.empty}>
      <Empty
        icon="account-multiple-outline"
        title={t(`contacts.none.${kind}`)}
        message={t(mayAdd ? `contacts.noneHint.${kind}` : 'contacts.ownerAdds')}
        action={add}
      />
      {mayAdd && <AddMany kind={kind} />}
    </View>
  );

  return (
    <Screen
      scroll={false}
      floating={add && <RoundButton {...add} label={t('common.add')} />}>
      <ContactRows
        contacts={shown}
        query={name}
        header={header}
        empty={empty}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  // A chip brings room of its own, for the thumb.
  header: {gap: space.xs, marginBottom: space.xs - space.md},
  empty: {gap: space.md},
});
