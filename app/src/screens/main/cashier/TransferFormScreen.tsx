import {
  cashEntryRequest,
  formatCents,
  type FundAccount,
} from '@steelyard/ledger';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ErrorNotice,
  FormScreen,
  MomentField,
  MoneyField,
  Notice,
  Table,
  TextField,
  useEntryForm,
  useToast,
} from '../../../components';
import {useCanOpen, type RouteProps} from '../../../navigation';
import {ApiError, useRefused} from '../../../store/hooks';
import {balanceAfter, drawerOf, isInUse, lacksFunds} from '../funds/accounts';
import {ClosedDayNotice} from '../sync';
import {typedCents} from './entries';
import {AccountField} from './form/AccountField';
import {figureStyle} from './form/figureStyle';
import {useRowsUntilSaved} from './form/useRowsUntilSaved';

interface BalancesProps {
  from?: FundAccount;
  to?: FundAccount;
  cents: number;
}

function Balances({from, to, cents}: BalancesProps) {
  const {t} = useTranslation();
  const figure = (account: FundAccount, movedCents: number) => {
    const afterCents = balanceAfter(account, movedCents);
    return afterCents === undefined
      ? t('funds.hidden')
      : formatCents(afterCents);
  };
  const row = (account: FundAccount | undefined, movedCents: number) =>
    account
      ? [
          {
            key: account.id,
            cells: [
              account.name,
              figure(account, 0),
              figure(account, movedCents),
            ],
            strong: true,
          },
        ]
      : [];
  return (
    <Table
      columns={[t('common.balance'), t('cashier.before'), t('cashier.after')]}
      rows={
        from === to ? row(from, 0) : [...row(from, -cents), ...row(to, cents)]
      }
    />
  );
}

export default function TransferFormScreen({
  route,
  navigation,
}: RouteProps<'TransferForm'>) {
  const {t} = useTranslation();
  const toast = useToast();
  const canOpen = useCanOpen();
  const {rows, saveAll} = useRowsUntilSaved();
  const accounts = [...rows.accounts.values()].filter(isInUse);
  const refused = useRefused('cashEntry', route.params?.correctId);
  const firstId = route.params?.fromAccountId ?? drawerOf(accounts)?.id;
  const [other, third] = accounts.filter(({id}) => id !== firstId);
  const form = useEntryForm(
    cashEntryRequest,
    refused?.request ?? {
      category: 'transfer',
      fromAccountId: firstId ?? null,
      toAccountId: other && !third ? other.id : null,
      note: '',
      occurredAt: null,
    },
  );
  const [fromId, toId, typed, occurredAt] = useWatch({
    control: form.control,
    name: ['fromAccountId', 'toAccountId', 'amountCents', 'occurredAt'],
  });
  const from = rows.accounts.get(fromId ?? '');
  const to = rows.accounts.get(toId ?? '');
  const cents = typedCents(typed) ?? 0;
  const heldCents = from?.balanceCents ?? 0;
  const lacking = lacksFunds(from, cents, occurredAt);
  const holdsOnly = t('cashier.holdsOnly', {
    account: from?.name,
    amount: formatCents(heldCents),
  });
  const takeAll = () =>
    form.setValue('amountCents', heldCents, {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <FormScreen
      title={t('cashier.new.transfer')}
      form={form}
      onSave={async request => {
        if (lacking) {
          throw new ApiError('insufficient_funds');
        }
        await saveAll([{kind: 'cashEntry', request}]);
        toast(t('cashier.saved.transfer', {amount: formatCents(cents)}));
        navigation.goBack();
      }}>
      <ErrorNotice error={refused?.error} />
      <ClosedDayNotice />
      {!other && (
        <Notice message={t('cashier.needsTwoAccounts')}>
          {canOpen('FundAccountForm') && (
            <Button
              kind="outline"
              label={t('funds.add')}
              onPress={() => navigation.navigate('FundAccountForm')}
            />
          )}
        </Notice>
      )}
      <Card>
        <AccountField
          form={form}
          name="fromAccountId"
          label={t('cashier.from')}
          onPick={() => form.clearErrors('toAccountId')}
        />
        <AccountField
          form={form}
          name="toAccountId"
          label={t('cashier.to')}
          error={to && to === from ? t('reasons.same_account') : undefined}
        />
        <MoneyField
          form={form}
          name="amountCents"
          label={t('common.amount')}
          error={lacking ? holdsOnly : undefined}
          style={figureStyle}
          suffix={
            heldCents > 0 ? (
              <Button kind="clear" label={t('common.all')} onPress={takeAll} />
            ) : undefined
          }
        />
        <Balances from={from} to={to} cents={cents} />
      </Card>
      <Card>
        <TextField form={form} name="note" label={t('common.note')} />
      </Card>
      <MomentField form={form} name="occurredAt" />
    </FormScreen>
  );
}
