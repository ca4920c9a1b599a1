import {field} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Card, FormScreen, TextField, useEntryForm} from '../../../components';
import type {RouteProps} from '../../../navigation';
import {useCall, useUser} from '../../../store/hooks';

const schema = z.object({displayName: field.name});

export default function NameScreen({navigation}: RouteProps<'ProfileName'>) {
  const {t} = useTranslation();
  const call = useCall();
  const form = useEntryForm(schema, {displayName: useUser().displayName});
  return (
    <FormScreen
      title={t('profile.name')}
      form={form}
      onSave={async body => {
        await call('updateMe', {body});
        navigation.goBack();
      }}>
      <Card>
        <TextField
          form={form}
          name="displayName"
          label={t('profile.name')}
          hint={t('profile.nameHint')}
          autoComplete="name"
          autoFocus
          selectTextOnFocus
        />
      </Card>
    </FormScreen>
  );
}
