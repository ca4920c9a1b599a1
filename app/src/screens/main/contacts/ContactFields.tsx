import type {contactRequest} from '@steelyard/ledger';
import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {Notice, TextField, type EntryForm} from '../../../components';
import {useContacts} from '../../../store/hooks';
import {hasKeyboard, plain} from '../../../utils';

interface Props {
  form: EntryForm<
    z.input<typeof contactRequest>,
    z.output<typeof contactRequest>
  >;
}

const mostNamed = 3;

function NamesakeWarning({form}: Props) {
  const {t} = useTranslation();
  const [id, name] = useWatch({control: form.control, name: ['id', 'name']});
  const contacts = useContacts();
  const names = useMemo(
    () => contacts.map(each => plain(each.name)),
    [contacts],
  );
  const typed = plain(name);
  const others = contacts
    .filter((other, index) => names[index] === typed && other.id !== id)
    .slice(0, mostNamed)
    .map(other =>
      [
        t(`contactKinds.${other.kind}`),
        other.name,
        other.phone,
        other.archived && `(${t('common.archived')})`,
      ]
        .filter(Boolean)
        .join(' '),
    )
    .join('; ');
  return others ? (
    <Notice tone="warning" message={t('contacts.namesake', {others})} />
  ) : null;
}

export function ContactFields({form}: Props) {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('common.name')}
        autoFocus={hasKeyboard}
      />
      <NamesakeWarning form={form} />
      <TextField
        form={form}
        name="phone"
        label={t('contacts.phone')}
        placeholder={t('contacts.optional')}
        inputMode="tel"
      />
      <TextField
        form={form}
        name="note"
        label={t('common.note')}
        placeholder={t('contacts.optional')}
      />
    </>
  );
}
