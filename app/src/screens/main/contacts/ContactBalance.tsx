import {beginning, daysBetween, type Contact} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Amount, Text} from '../../../components';
import {useToday} from '../../../store/hooks';
import {standingOf} from './balances';

const tones = {
  owesUs: 'warning',
  weOwe: 'text',
  prepaid: 'success',
  clear: 'muted',
} as const;

/** The balance with its sign, and in words who owes whom and for how long. */
export function ContactBalance({
  contact,
  large,
}: {
  contact: Contact;
  large?: boolean;
}) {
  const {t} = useTranslation();
  const today = useToday();
  const {balanceCents, owingSince} = contact;
  if (balanceCents === undefined) {
    return null;
  }
  const ageOf = (since: string) => {
    if (since === beginning.day) {
      return t('contacts.sinceOpening');
    }
    const count = daysBetween(since, today);
    return count > 0 ? t('contacts.days', {count}) : t('contacts.sinceToday');
  };
  const standing = standingOf(contact);
  const words = t(`contacts.standing.${standing}`);
  return (
    <>
      <Amount
        cents={balanceCents}
        tone={tones[standing]}
        size={large ? 'figure' : 'title'}
      />
      <Text size={large ? 'small' : 'caption'} tone="muted">
        {owingSince && balanceCents !== 0
          ? `${words} · ${ageOf(owingSince)}`
          : words}
      </Text>
    </>
  );
}
