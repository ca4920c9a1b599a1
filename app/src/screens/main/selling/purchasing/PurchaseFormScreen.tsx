import {limits, sum} from '@steelyard/ledger';
import {useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Amount,
  Button,
  ErrorNotice,
  Fact,
  FormScreen,
  MomentField,
  useEntryForm,
} from '../../../../components';
import type {RouteProps} from '../../../../navigation';
import {
  useContact,
  useNewId,
  useRefused,
  useTruckload,
} from '../../../../store/hooks';
import {useFormDraft} from '../../records/useFormDraft';
import {useSaveAndShow} from '../../records/useSaveAndShow';
import {ClosedDayNotice} from '../../sync';
import {useProductsByName} from '../stock/useLotRows';
import {LineCard} from './LineCard';
import {
  centsOf,
  emptyLine,
  isBegun,
  purchaseSchema,
  type PurchaseForm,
} from './purchaseForm';
import {SourceCard} from './SourceCard';

function Lines({form}: {form: PurchaseForm}) {
  const {t} = useTranslation();
  const products = useProductsByName();
  const {fields, append, remove} = useFieldArray({
    control: form.control,
    name: 'lines',
  });
  return (
    <>
      {fields.map(({id}, index) => (
        <LineCard
          key={id}
          {...{form, index, products}}
          onRemove={fields.length > 1 ? remove : undefined}
        />
      ))}
      <Button
        kind="outline"
        icon="plus"
        label={t('purchasing.addLine')}
        disabled={fields.length >= limits.lines}
        onPress={() => append(emptyLine)}
      />
    </>
  );
}

function Total({form}: {form: PurchaseForm}) {
  const {t} = useTranslation();
  const [type, lines] = useWatch({
    control: form.control,
    name: ['type', 'lines'],
  });
  return (
    type === 'own' && (
      <Fact
        strong
        label={t('common.total')}
        value={<Amount cents={sum(lines.map(centsOf))} />}
      />
    )
  );
}

export default function PurchaseFormScreen({
  route,
}: RouteProps<'PurchaseForm'>) {
  const {t} = useTranslation();
  const {type, contactId, correctId} = route.params ?? {};
  const saveAndShow = useSaveAndShow(correctId);
  const refused = useRefused('purchase', correctId);
  const contact = useContact(contactId);
  const [spareId] = useNewId();
  // A truckload that came with a refused purchase keeps its id, which waiting tickets may name.
  const {id = spareId, label = ''} = refused?.request.truckload ?? {};
  const held = useTruckload(id);
  const joins = held && held.sync !== 'refused';
  const form = useEntryForm(purchaseSchema, {
    type: type ?? (contact?.kind === 'consignor' ? 'consignment' : 'own'),
    contactId: contact?.id ?? null,
    lines: [emptyLine],
    occurredAt: null,
    ...refused?.request,
    joinsId: joins ? id : null,
    truckload: {id: joins ? spareId : id, label},
  });
  const draft = useFormDraft('purchase', form, isBegun);
  return (
    <FormScreen
      title={t(correctId ? 'purchasing.correct' : 'purchasing.new')}
      form={form}
      footer={<Total form={form} />}
      onDiscard={draft.onDiscard}
      onSave={request => saveAndShow('purchase', request)}>
      <ErrorNotice error={refused?.error} />
      {!correctId && draft.offer}
      <ClosedDayNotice />
      <SourceCard form={form} />
      <Lines form={form} />
      <MomentField form={form} name="occurredAt" />
    </FormScreen>
  );
}
