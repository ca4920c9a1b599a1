import {useTranslation} from 'react-i18next';
import {
  Amount,
  Badge,
  Button,
  Card,
  Empty,
  NoPermission,
  Notice,
  Screen,
  Text,
} from '../../../components';
import {useCanOpen, type RouteProps} from '../../../navigation';
import {useAccount} from '../../../store/hooks';
import {Statement} from '../contacts/statement/Statement';
import {SyncBadge} from '../sync';
import {isOverdrawn} from './accounts';

export default function AccountStatementScreen({
  route,
  navigation,
}: RouteProps<'AccountStatement'>) {
  const {t} = useTranslation();
  const canOpen = useCanOpen();
  const account = useAccount(route.params.id);
  if (account?.balanceCents === undefined) {
    return (
      <Screen title={account?.name ?? t('terms.fundAccount')}>
        {account ? (
          <NoPermission />
        ) : (
          <Empty icon="bank-off-outline" title={t('errors.not_found')} />
        )}
      </Screen>
    );
  }
  const {id, name, active, balanceCents, sync} = account;
  const overdrawn = isOverdrawn(account, balanceCents);
  return (
    <Statement
      subject={{kind: 'fund', id, name}}
      firstRange={{from: route.params.from, to: route.params.to}}
      actions={[
        canOpen('FundAccountForm') && {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () =>
            navigation.navigate(
              'FundAccountForm',
              sync === 'refused' ? {correctId: id} : {id},
            ),
        },
      ]}
      footer={
        <Button
          icon="bank-transfer"
          label={t('funds.transfer')}
          onPress={() =>
            navigation.navigate('TransferForm', {fromAccountId: id})
          }
        />
      }>
      <Card
        title={t('common.balance')}
        right={
          <>
            <SyncBadge sync={sync} />
            {!active && <Badge label={t('funds.inactive')} />}
          </>
        }>
        <Amount
          size="figure"
          cents={balanceCents}
          tone={overdrawn ? 'error' : 'text'}
        />
        {overdrawn && (
          <Notice tone="warning" message={t('funds.negativeHint')} />
        )}
        {balanceCents < 0 && !overdrawn && (
          <Text size="small" tone="muted">
            {t('funds.ownerPutIn')}
          </Text>
        )}
      </Card>
    </Statement>
  );
}
