import {stallRequest} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {FormDialog, TextField, useEntryForm} from '../../components';
import {useSessionActions} from '../../store/hooks';

const schema = stallRequest.pick({id: true, name: true, city: true});

export function NewStallDialog({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const {createStall} = useSessionActions();
  const form = useEntryForm(schema, {name: '', city: ''});
  return (
    <FormDialog
      title={t('stalls.new')}
      form={form}
      saveLabel={t('stalls.create')}
      onSave={createStall}
      onClose={onClose}>
      <TextField form={form} name="name" label={t('stalls.name')} autoFocus />
      <TextField form={form} name="city" label={t('stalls.city')} />
    </FormDialog>
  );
}
