import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Empty, RoundButton, Screen, SearchBox} from '../../../../components';
import {useNav} from '../../../../navigation';
import type {CashierParams} from '../screens';
import {EntryList} from './EntryList';
import {Payers, usePayers} from './Payers';

export function Receipts() {
  const {t} = useTranslation();
  const navigation = useNav();
  const [query, setQuery] = useState('');
  const found = usePayers(query);
  const searching = query.trim() !== '';
  const [ticket] = found.tickets;
  const [customer] = found.customers;

  // The search is emptied at once, ready for the next buyer.
  const receive = (params?: CashierParams['ReceiptForm']) => {
    setQuery('');
    navigation.navigate('ReceiptForm', params);
  };
  const onTicket = (ticketId: string) =>
    receive({category: 'ticket', ticketId});
  const onCustomer = (contactId: string) =>
    receive({category: 'total_debt', contactId});
  const takeFirst = () =>
    ticket ? onTicket(ticket.id) : customer && onCustomer(customer.id);
  const payers = <Payers {...found} {...{searching, onTicket, onCustomer}} />;

  return (
    <Screen
      scroll={searching}
      top={
        <SearchBox
          label={t('cashier.whoPays')}
          placeholder={t('cashier.whoPaysHint')}
          value={query}
          onChange={setQuery}
          onSubmitEditing={takeFirst}
        />
      }
      floating={
        <RoundButton label={t('cashier.new.receipt')} onPress={receive} />
      }>
      {searching ? payers : <EntryList kind="receipt">{payers}</EntryList>}
      {searching && !ticket && !customer && (
        <Empty
          icon="magnify"
          title={t('cashier.noDebtMatches')}
          message={t('cashier.noDebtMatchesHint')}
        />
      )}
    </Screen>
  );
}
