import {formatCents} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../../../components';
import {useLookup, useNow, useRecord} from '../../../../../store/hooks';
import {differences, voidOutcome} from '../draft/copy';
import {
  paidCentsOf,
  totalsOf,
  type Rewrite,
  type TicketDraft,
} from '../draft/draft';
import {ticketName} from '../words';

interface Props {
  draft: TicketDraft;
  rewrite: Rewrite;
}

/** What changes hands, and what is owed, once the copy has taken the old ticket's place. */
export function RewriteNotice({draft, rewrite}: Props) {
  const {t} = useTranslation();
  const accounts = useLookup('accounts');
  const now = useNow();
  const old = useRecord('ticket', rewrite.ticketId).record;
  if (!old) {
    return null;
  }
  const ticket = ticketName(old, t);
  if (old.voided) {
    return (
      <Notice tone="warning" message={t('sales.rewrite.wasVoided', {ticket})} />
    );
  }

  const {payments, leftCents} = totalsOf(draft);
  const {paidBack} = voidOutcome(old, rewrite.isSlip ? null : now());
  const sentences: string[] = differences(paidBack, payments).map(
    ({accountId, cents}) =>
      t(cents > 0 ? 'sales.rewrite.take' : 'sales.rewrite.handBack', {
        amount: formatCents(Math.abs(cents)),
        account: accounts.get(accountId)?.name,
      }),
  );
  const owedCents = leftCents - (old.totalCents - paidCentsOf(paidBack));
  if (owedCents !== 0) {
    sentences.push(
      t(owedCents > 0 ? 'sales.rewrite.owesMore' : 'sales.rewrite.owesLess', {
        amount: formatCents(Math.abs(owedCents)),
      }),
    );
  }
  return (
    <Notice
      tone={sentences.length > 0 ? 'warning' : 'accent'}
      message={t('sales.rewrite.onSave', {
        ticket,
        difference: sentences.join(' ') || t('sales.rewrite.noDifference'),
      })}
    />
  );
}
