import {useTranslation} from 'react-i18next';
import {Group, RoundButton, Screen} from '../../../../components';
import {useNav} from '../../../../navigation';
import {useAccounts} from '../../../../store/hooks';
import {AccountRow} from '../../funds/AccountRow';
import {isInUse} from '../../funds/accounts';
import {EntryList} from './EntryList';

export function Transfers() {
  const {t} = useTranslation();
  const navigation = useNav();
  const accounts = useAccounts().filter(isInUse);
  return (
    <Screen
      scroll={false}
      floating={
        <RoundButton
          label={t('cashier.new.transfer')}
          onPress={() => navigation.navigate('TransferForm')}
        />
      }>
      <EntryList kind="transfer">
        <Group title={t('funds.title')}>
          {accounts.map(account => (
            <AccountRow key={account.id} account={account} />
          ))}
        </Group>
      </EntryList>
    </Screen>
  );
}
