import {contactKinds} from '@steelyard/ledger';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, SearchBox, Segments} from '../../../components';
import type {RouteProps} from '../../../navigation';
import {useCan} from '../../../store/hooks';
import {StaffList} from '../staff/StaffList';
import {ContactList} from './ContactList';

const segments = [...contactKinds, 'staff'] as const;

export default function ContactsScreen({
  route,
  navigation,
}: RouteProps<'Contacts'>) {
  const {t} = useTranslation();
  const can = useCan();
  const [search, setSearch] = useState('');
  const allowed = segments.filter(
    name => name !== 'staff' || can('stall.manage'),
  );
  const shown =
    allowed.find(name => name === route.params?.segment) ?? 'customer';
  return (
    <>
      <Segments
        options={allowed.map(value => ({
          value,
          label: t(`contacts.segments.${value}`),
        }))}
        value={shown}
        onChange={segment => {
          setSearch('');
          navigation.setParams({segment});
        }}
      />
      <Screen
        scroll={false}
        top={
          <SearchBox
            label={t('common.search')}
            placeholder={t(
              shown === 'staff' ? 'common.searchNameHint' : 'common.searchHint',
            )}
            value={search}
            onChange={setSearch}
          />
        }>
        {shown === 'staff' ? (
          <StaffList search={search} />
        ) : (
          <ContactList key={shown} kind={shown} search={search} />
        )}
      </Screen>
    </>
  );
}
