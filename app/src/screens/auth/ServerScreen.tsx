import {useNavigation} from '@react-navigation/native';
import {field} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Card, FormScreen, TextField, useEntryForm} from '../../components';
import {useSession, useSessionActions} from '../../store/hooks';

const schema = z.object({address: field.filledText(300)});

export function ServerScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {serverUrl} = useSession();
  const {setServer} = useSessionActions();
  const form = useEntryForm(schema, {address: serverUrl ?? ''});
  return (
    <FormScreen
      title={t('server.title')}
      form={form}
      saveLabel={t('server.connect')}
      onSave={async ({address}) => {
        await setServer(address);
        navigation.goBack();
      }}>
      <Card>
        <TextField
          form={form}
          name="address"
          label={t('server.address')}
          hint={t('server.hint')}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
      </Card>
    </FormScreen>
  );
}
