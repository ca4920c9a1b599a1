import {accountKinds, fundAccountRequest} from '@steelyard/ledger';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {
  Card,
  ChoiceField,
  ErrorNotice,
  Fact,
  FormScreen,
  Labelled,
  TextField,
  ToggleRow,
  useEntryForm,
  useField,
} from '../../../components';
import type {RouteProps} from '../../../navigation';
import {
  useAccount,
  useAccounts,
  useCall,
  useRefused,
  useSave,
} from '../../../store/hooks';
import {useOpeningOffer} from '../records/useOpeningOffer';

const schema = fundAccountRequest.extend({active: z.boolean()});
const changeable = ['name', 'active'] as const;

export default function FundAccountFormScreen({
  route,
}: RouteProps<'FundAccountForm'>) {
  const {t} = useTranslation();
  const call = useCall();
  const {save} = useSave();
  const existing = useAccount(route.params?.id);
  const refused = useRefused('fundAccount', route.params?.correctId);
  const opening = useOpeningOffer('accountId', existing?.id);
  const form = useEntryForm(schema, {
    name: '',
    kind: 'wallet',
    active: true,
    ...(refused?.request ?? existing),
  });
  const [id, name, kind] = useWatch({
    control: form.control,
    name: ['id', 'name', 'kind'],
  });
  const active = useField({form, name: 'active'});
  const hasNamesake = useAccounts().some(
    other => other.id !== id && other.name === name.trim(),
  );

  return (
    <FormScreen
      title={t(existing ? 'funds.edit' : 'funds.add')}
      form={form}
      onSave={async values => {
        await (existing
          ? call('updateFundAccount', {
              params: {id},
              body: Object.fromEntries(
                // Only what was changed here, so that another device's change stays.
                changeable
                  .filter(field => form.getFieldState(field).isDirty)
                  .map(field => [field, values[field]]),
              ),
            })
          : save('fundAccount', values));
        opening.leave(id);
      }}>
      <ErrorNotice error={refused?.error} />
      <Card>
        <TextField
          form={form}
          name="name"
          label={t('common.name')}
          hint={hasNamesake ? t('funds.namesake') : undefined}
          autoFocus={!existing}
        />
        {existing ? (
          <>
            <Fact label={t('funds.kind')} value={t(`accountKinds.${kind}`)} />
            <Labelled
              labelHidden
              label={t('funds.active')}
              error={active.error}>
              <ToggleRow
                flush
                title={t('funds.active')}
                subtitle={t('funds.activeHint')}
                value={Boolean(active.value)}
                onChange={active.onChange}
              />
            </Labelled>
          </>
        ) : (
          <ChoiceField
            form={form}
            name="kind"
            label={t('funds.kind')}
            hint={t(`funds.kindHints.${kind}`)}
            options={accountKinds.map(value => ({
              value,
              label: t(`accountKinds.${value}`),
            }))}
          />
        )}
      </Card>
      {opening.row}
    </FormScreen>
  );
}
