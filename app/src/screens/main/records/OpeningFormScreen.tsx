import {openingRequest} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ErrorNotice,
  FormScreen,
  MoneyField,
  Notice,
  QuantityField,
  Text,
  TextField,
  useEntryForm,
  useToast,
} from '../../../components';
import type {RouteProps} from '../../../navigation';
import {useRecords, useRefused, useSave} from '../../../store/hooks';
import {ClosedDayNotice} from '../sync';
import {useOpeningSubject} from './useOpeningSubject';

export default function OpeningFormScreen({
  route,
  navigation,
}: RouteProps<'OpeningForm'>) {
  const {t} = useTranslation();
  const {correctId, ...params} = route.params;
  const toast = useToast();
  const {save} = useSave();
  const refused = useRefused('opening', correctId);
  const form = useEntryForm(
    openingRequest,
    refused?.request ?? {
      ...params,
      truckloadLabel: t('records.opening.truckloadLabel'),
    },
  );
  const {id, contactId, accountId, productId} = form.getValues();
  const {name, kind, unit} = useOpeningSubject({
    contactId,
    accountId,
    productId,
  });
  const hasOne = useRecords('opening', {
    subjectId: contactId ?? accountId ?? productId ?? id,
  }).items.some(
    other => other.id !== id && !other.voided && other.sync !== 'refused',
  );
  return (
    <FormScreen
      title={t(
        unit ? 'contacts.opening.title.productId' : 'recordKinds.opening',
      )}
      form={form}
      footer={
        hasOne && <Notice tone="error" message={t('reasons.has_opening')} />
      }
      onSave={async request => {
        if (!hasOne) {
          await save('opening', request);
          toast(t('common.saved'));
          navigation.goBack();
        }
      }}>
      {!hasOne && <ErrorNotice error={refused?.error} />}
      <ClosedDayNotice />
      <Card title={name}>
        <Text size="small" tone="muted">
          {t('records.opening.hint')}
        </Text>
        {unit && (
          <QuantityField
            form={form}
            name="qty"
            label={t('terms.quantity')}
            suffix={t(`units.${unit}`)}
          />
        )}
        <MoneyField
          form={form}
          name="amountCents"
          label={t(`records.opening.amount.${kind}`)}
          hint={contactId ? t('records.opening.minusHint') : undefined}
          signed={!unit}
        />
        {kind === 'consignor' && (
          <TextField
            form={form}
            name="truckloadLabel"
            label={t('purchasing.label')}
            hint={t('records.opening.truckloadHint')}
          />
        )}
      </Card>
    </FormScreen>
  );
}
