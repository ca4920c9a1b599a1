import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {
  Button,
  Empty,
  Failed,
  Loading,
  NoPermission,
  Screen,
} from '../../../components';
import type {RouteProps} from '../../../navigation';
import {hasAddressBook, readAddressBook} from '../../../services/addressBook';
import type {AddressBookEntry} from '../../../services/addressBook/entry';
import {AddressBookList} from './AddressBookList';
import {kindOf} from './kindOf';
import {useCanAddContact} from './rights';

export default function AddressBookScreen({
  route,
  navigation,
}: RouteProps<'AddressBook'>) {
  const {t} = useTranslation();
  const kind = kindOf(route.params?.kind);
  const mayAdd = useCanAddContact()(kind);
  const [entries, setEntries] = useState<AddressBookEntry[] | null>();
  const [error, setError] = useState<Error>();
  useEffect(() => {
    if (mayAdd) {
      readAddressBook().then(setEntries, setError);
    }
  }, [mayAdd]);

  if (mayAdd && entries) {
    return <AddressBookList kind={kind} entries={entries} />;
  }
  return (
    <Screen title={t('contacts.addressBook.title')}>
      {!mayAdd && <NoPermission />}
      {mayAdd &&
        entries === undefined &&
        (error ? <Failed error={error} /> : <Loading />)}
      {entries === null && (
        <>
          <Empty
            icon="book-lock-outline"
            title={t('contacts.addressBook.noAccess')}
            message={t('contacts.addressBook.denied')}
            action={{
              label: t('contacts.addressBook.typeInstead'),
              onPress: () => navigation.replace('ContactForm', {kind}),
            }}
          />
          {hasAddressBook && (
            <Button
              kind="clear"
              label={t('contacts.addressBook.settings')}
              onPress={() => Linking.openSettings()}
            />
          )}
        </>
      )}
    </Screen>
  );
}
