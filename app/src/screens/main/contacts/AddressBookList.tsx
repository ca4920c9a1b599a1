import type {ContactKind} from '@steelyard/ledger';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  Empty,
  ErrorNotice,
  List,
  Screen,
  SearchBox,
  ToggleRow,
  useToast,
} from '../../../components';
import {useNav} from '../../../navigation';
import type {AddressBookEntry} from '../../../services/addressBook/entry';
import {newId, useContacts, useSave} from '../../../store/hooks';
import {plain, useSearch, useTask, type Searchable} from '../../../utils';
import {orders} from './order';

interface Props {
  kind: ContactKind;
  entries: readonly AddressBookEntry[];
}

/** Enough of a number's end to know it with or without its country's code. */
const tellingDigits = 10;

const identityOf = ({name, phone}: Searchable) =>
  phone?.replace(/\D/g, '').slice(-tellingDigits) || plain(name);

export function AddressBookList({kind, entries}: Props) {
  const {t} = useTranslation();
  const navigation = useNav();
  const toast = useToast();
  const {save} = useSave();
  const contacts = useContacts(kind);
  const known = useMemo(() => new Set(contacts.map(identityOf)), [contacts]);
  const names = useMemo(
    () => new Set(contacts.map(({name}) => plain(name))),
    [contacts],
  );
  const [query, setQuery] = useState('');
  const found = useSearch(
    useMemo(() => [...entries].sort(orders.name), [entries]),
    query,
  );

  // Each gets its id when it is ticked, so that trying again doubles nobody.
  const [ticked, setTicked] = useState<ReadonlyMap<AddressBookEntry, string>>(
    new Map(),
  );
  const toggle = (entry: AddressBookEntry) => {
    const next = new Map(ticked);
    setTicked(next.delete(entry) ? next : next.set(entry, newId()));
  };
  const adding = useTask(async () => {
    for (const [{name, phone}, id] of ticked) {
      await save('contact', {id, kind, name, phone});
    }
    toast(t('contacts.addressBook.added', {count: ticked.size}));
    navigation.goBack();
  });

  const row = (entry: AddressBookEntry) => {
    const isKnown = known.has(identityOf(entry));
    return (
      <ToggleRow
        kind="checkbox"
        title={entry.name}
        subtitle={entry.phone ?? undefined}
        value={isKnown || ticked.has(entry)}
        onChange={() => toggle(entry)}
        disabled={isKnown || adding.busy}
        right={
          isKnown ? (
            <Badge label={t('contacts.addressBook.known')} />
          ) : (
            names.has(plain(entry.name)) && (
              <Badge
                tone="warning"
                label={t('contacts.addressBook.namesake')}
              />
            )
          )
        }
      />
    );
  };

  return (
    <Screen
      title={t('contacts.addressBook.title')}
      scroll={false}
      top={
        <SearchBox
          label={t('common.search')}
          placeholder={t('common.searchHint')}
          value={query}
          onChange={setQuery}
        />
      }
      footer={
        <>
          <ErrorNotice error={adding.error} />
          <Button
            label={t('contacts.addressBook.add', {
              number: ticked.size,
              segment: t(`contacts.segments.${kind}`),
            })}
            disabled={ticked.size === 0}
            busy={adding.busy}
            onPress={adding.run}
          />
        </>
      }>
      <List
        items={found}
        query={query}
        keyOf={entry => entry.id}
        renderItem={row}
        empty={
          <Empty icon="account-search-outline" title={t('contacts.noMatch')} />
        }
      />
    </Screen>
  );
}
