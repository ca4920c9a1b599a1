import {useTranslation} from 'react-i18next';
import {Group, RoundButton, Screen, TotalCard} from '../../../components';
import {useCanOpen, type RouteProps} from '../../../navigation';
import {useAccounts} from '../../../store/hooks';
import {AccountRow} from './AccountRow';
import {totalCents} from './accounts';

export default function FundAccountsScreen({
  navigation,
}: RouteProps<'FundAccounts'>) {
  const {t} = useTranslation();
  const canOpen = useCanOpen();
  const accounts = useAccounts();
  const rows = (active: boolean) =>
    accounts
      .filter(account => account.active === active)
      .map(account => <AccountRow key={account.id} account={account} />);
  return (
    <Screen
      title={t('funds.title')}
      floating={
        canOpen('FundAccountForm') && (
          <RoundButton
            label={t('funds.add')}
            onPress={() => navigation.navigate('FundAccountForm')}
          />
        )
      }>
      <TotalCard
        label={t(
          canOpen('FundAccountForm') ? 'common.total' : 'funds.totalShown',
        )}
        cents={totalCents(accounts)}
      />
      <Group>{rows(true)}</Group>
      <Group title={t('funds.inactive')}>{rows(false)}</Group>
    </Screen>
  );
}
