import {formatCents, type CashCategory, type Contact} from '@steelyard/ledger';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Amount,
  Group,
  ListRow,
  Notice,
  Text,
  useShortList,
} from '../../../../components';
import {useDates} from '../../../../utils';
import {balanceAfter, isOverdrawn} from '../../funds/accounts';
import {ticketName} from '../../selling/sales/words';
import {SyncMark} from '../../sync';
import {sharesOf} from '../debts';
import type {CashDraft} from './useCashForm';

/** Which debts a receipt on total debt will pay. */
export function Shares({
  draft,
  customer,
}: {
  draft: CashDraft;
  customer: Contact;
}) {
  const {t} = useTranslation();
  const dates = useDates();
  const {shown, more} = useShortList(
    sharesOf(draft.amountCents, customer.balanceCents ?? 0, draft.tickets),
    8,
  );
  const restOf = (cents: number) =>
    t(draft.roundedCents > 0 ? 'cashier.roundedOff' : 'sales.left', {
      amount: formatCents(cents),
    });
  return (
    shown.length > 0 && (
      <View role="group" aria-label={t('cashier.willPay')}>
        <Group title={t('cashier.willPay')}>
          {shown.map(({ticket, cents, leftCents}) => (
            <SyncMark key={ticket?.id ?? 'other'} sync={ticket?.sync}>
              <ListRow
                title={
                  ticket ? ticketName(ticket, t) : t('cashier.earlierDebt')
                }
                subtitle={ticket && dates.moment(ticket.occurredAt)}
                right={
                  <>
                    <Amount cents={cents} />
                    <Text
                      size="caption"
                      tone={leftCents ? 'warning' : 'success'}>
                      {leftCents ? restOf(leftCents) : t('cashier.inFull')}
                    </Text>
                  </>
                }
              />
            </SyncMark>
          ))}
          {more}
        </Group>
      </View>
    )
  );
}

type Surplus = 'onDebt' | 'credit' | 'weOwe' | 'theyOwe';

/** What becomes of money beyond the debt, where it isn't an advance. */
const surplusOf: Partial<Record<CashCategory, Surplus>> = {
  ticket: 'onDebt',
  total_debt: 'credit',
  other_in: 'weOwe',
  other_out: 'theyOwe',
};

/** Above Save: what the entry leaves of the debt, and whether it overdraws the account. */
export function Outcome({draft}: {draft: CashDraft}) {
  const {t} = useTranslation();
  const {form, category, amountCents, surplusCents, leftCents} = draft;
  const fromId = useWatch({control: form.control, name: 'fromAccountId'});
  const account = draft.rows.accounts.get(fromId ?? '');
  const afterCents = balanceAfter(account, -amountCents) ?? 0;
  if (amountCents <= 0 || draft.tooMuch) {
    return null;
  }
  return (
    <>
      {account && isOverdrawn(account, afterCents) && (
        <Notice
          tone="warning"
          message={t('cashier.overdraws', {
            account: account.name,
            amount: formatCents(afterCents),
          })}
        />
      )}
      {surplusCents > 0 && (
        <Notice
          message={t(`cashier.surplus.${surplusOf[category] ?? 'advance'}`, {
            amount: formatCents(surplusCents),
          })}
        />
      )}
      {leftCents > 0 && (
        <Text bold tone="warning" align="center">
          {t('cashier.stillOwed', {amount: formatCents(leftCents)})}
        </Text>
      )}
    </>
  );
}
