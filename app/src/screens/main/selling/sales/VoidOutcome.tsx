import {formatCents, type LocalRecord} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Notice, Text} from '../../../../components';
import {useLookup, useNow} from '../../../../store/hooks';
import {voidOutcome} from './draft/copy';

interface Props {
  ticket: LocalRecord<'ticket'>;
  isSlip: boolean;
}

/** Says, with amounts, what voiding a ticket will do. */
export function VoidOutcome({ticket, isSlip}: Props) {
  const {t} = useTranslation();
  const accounts = useLookup('accounts');
  const now = useNow();
  const {paidBack, movedOnCents, undoneCents} = voidOutcome(
    ticket,
    isSlip ? null : now(),
  );
  return (
    <>
      <Text tone="muted">
        {t(paidBack[0] ? 'sales.void.goodsBack' : 'sales.void.onlyGoodsBack')}
      </Text>
      {paidBack.map(({accountId, cents}) => (
        <Notice
          key={accountId}
          tone="warning"
          message={t(isSlip ? 'sales.void.struckOut' : 'sales.void.paidBack', {
            amount: formatCents(cents),
            account: accounts.get(accountId)?.name,
          })}
        />
      ))}
      {movedOnCents > 0 && (
        <Notice
          message={t('sales.void.movesOn', {amount: formatCents(movedOnCents)})}
        />
      )}
      {undoneCents > 0 && (
        <Notice
          message={t('sales.void.undone', {amount: formatCents(undoneCents)})}
        />
      )}
    </>
  );
}
