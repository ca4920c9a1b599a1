import {formatCents} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {useCurrent, useNow, useRecord} from '../../../../../store/hooks';
import {differences, voidOutcome} from '../draft/copy';
import {paidCentsOf, totalsOf, type TicketDraft} from '../draft/draft';
import {ticketName} from '../words';

/** For a rewrite: what changes hands, and what is owed, once the copy has taken the old ticket's place. */
export function useDifference(draft: TicketDraft): {
  difference?: string;
  beforeSave?: string;
} {
  const {t} = useTranslation();
  const read = useCurrent();
  const now = useNow();
  const {rewrite} = draft;
  const old = useRecord('ticket', rewrite?.ticketId).record;
  if (!rewrite || !old) {
    return {};
  }
  const ticket = ticketName(old, t);
  if (old.voided) {
    return {beforeSave: t('sales.rewrite.wasVoided', {ticket})};
  }

  const {payments, leftCents} = totalsOf(draft);
  const {paidBack} = voidOutcome(old, rewrite.isSlip ? null : now());
  const sentences: string[] = differences(paidBack, payments).map(
    ({accountId, cents}) =>
      t(cents > 0 ? 'sales.rewrite.take' : 'sales.rewrite.handBack', {
        amount: formatCents(Math.abs(cents)),
        account: read('accounts').get(accountId)?.name,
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
  const difference = sentences.join(' ') || undefined;
  return {
    difference,
    beforeSave: t('sales.rewrite.onSave', {
      ticket,
      difference: difference ?? t('sales.rewrite.noDifference'),
    }),
  };
}
