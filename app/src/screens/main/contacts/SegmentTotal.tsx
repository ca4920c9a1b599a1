import {formatCents, type Contact, type ContactKind} from '@steelyard/ledger';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {TotalCard} from '../../../components';
import {totalsOf} from './balances';

interface Props {
  kind: ContactKind;
  /** All of the kind, archived ones too. */
  contacts: readonly Contact[];
}

export function SegmentTotal({kind, contacts}: Props) {
  const {t} = useTranslation();
  const {netCents, offsetCents, withBalance} = useMemo(
    () => totalsOf(contacts),
    [contacts],
  );
  const owedToUs = kind === 'customer' ? netCents >= 0 : netCents < 0;
  const label = t(
    owedToUs ? 'contacts.total.owedToUs' : 'contacts.total.weOwe',
  );
  const count = t('contacts.withBalance', {
    owing: withBalance,
    all: contacts.length,
  });
  const offset = t('contacts.afterOffset', {amount: formatCents(offsetCents)});
  return (
    <TotalCard
      label={label}
      note={offsetCents > 0 ? `${count} · ${offset}` : count}
      cents={Math.abs(netCents)}
    />
  );
}
