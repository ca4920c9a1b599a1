import {contactRequest, type ContactKind} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {FormDialog, useEntryForm} from '../../../components';
import {useSave} from '../../../store/hooks';
import {ContactFields} from './ContactFields';

interface Props {
  kind: ContactKind;
  /** What was typed into the picker. */
  name?: string;
  onAdded: (id: string) => void;
  onClose: () => void;
}

/** Adds a contact without leaving the form that needs it. */
export function ContactDialog({kind, name = '', onAdded, onClose}: Props) {
  const {t} = useTranslation();
  const {save} = useSave();
  const form = useEntryForm(contactRequest, {kind, name});
  return (
    <FormDialog
      title={t(`contacts.add.${kind}`)}
      form={form}
      onClose={onClose}
      onSave={async request => {
        await save('contact', request);
        onAdded(request.id);
      }}>
      <ContactFields form={form} />
    </FormDialog>
  );
}
