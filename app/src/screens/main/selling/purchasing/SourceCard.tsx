import {purchaseTypes} from '@steelyard/ledger';
import {useMemo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ChoiceField,
  PickerField,
  TextField,
} from '../../../../components';
import {useContacts} from '../../../../store/hooks';
import {useDates} from '../../../../utils';
import {ContactBalance} from '../../contacts/ContactBalance';
import {ContactDialog} from '../../contacts/ContactDialog';
import {useCanAddContact} from '../../contacts/rights';
import {useTruckloadChoices} from '../../records/useTruckloadChoices';
import type {PurchaseForm} from './purchaseForm';

/** Whose goods they are, and on which truckload they came. */
export function SourceCard({form}: {form: PurchaseForm}) {
  const {t} = useTranslation();
  const dates = useDates();
  const [adding, setAdding] = useState<string>();
  const [type, contactId, joinsId] = useWatch({
    control: form.control,
    name: ['type', 'contactId', 'joinsId'],
  });
  const kind = type === 'own' ? 'supplier' : 'consignor';
  const mayAdd = useCanAddContact()(kind);
  const all = useContacts(kind);
  const contacts = useMemo(
    () =>
      all.filter(
        ({id, archived, sync}) =>
          id === contactId || (!archived && sync !== 'refused'),
      ),
    [all, contactId],
  );
  const truckloads = useTruckloadChoices(joinsId).filter(({consignorId}) =>
    type === 'own' ? !consignorId : consignorId && consignorId === contactId,
  );

  const join = (truckload: {id: string; label: string} | null) => {
    if (truckload || joinsId) {
      form.setValue('joinsId', truckload?.id ?? null);
      form.setValue('truckload.label', truckload?.label ?? '');
      form.clearErrors('truckload');
    }
  };
  const choose = (id: string | null) => {
    form.setValue('contactId', id, {shouldDirty: true});
    form.clearErrors('contactId');
    if (type === 'consignment' && id !== contactId) {
      join(null);
    }
  };

  return (
    <Card>
      <ChoiceField
        labelHidden
        form={form}
        name="type"
        label={t('purchasing.type')}
        options={purchaseTypes.map(value => ({
          value,
          label: t(`purchasing.types.${value}`),
        }))}
        onPick={picked => {
          if (picked !== type) {
            choose(null);
            join(null);
            form.clearErrors();
          }
        }}
      />
      <PickerField
        form={form}
        name="contactId"
        label={t(`contactKinds.${kind}`)}
        hint={mayAdd || contacts[0] ? undefined : t('purchasing.askOwner')}
        items={contacts}
        describe={contact => ({right: <ContactBalance contact={contact} />})}
        add={mayAdd && {label: t(`contacts.add.${kind}`), onPress: setAdding}}
        onPick={contact => choose(contact?.id ?? null)}
      />
      {truckloads[0] && (
        <PickerField
          form={form}
          name="joinsId"
          label={t('terms.truckload')}
          noneLabel={t(`purchasing.newTruckload.${type}`)}
          items={truckloads}
          describe={({arrivedAt}) => ({value: dates.day(arrivedAt)})}
          onPick={join}
        />
      )}
      {!joinsId && (
        <TextField
          form={form}
          name="truckload.label"
          label={t('purchasing.label')}
          placeholder={t('purchasing.labelExample')}
          hint={type === 'own' ? t('purchasing.ownLabelHint') : undefined}
        />
      )}
      {adding !== undefined && (
        <ContactDialog
          kind={kind}
          name={adding}
          onAdded={choose}
          onClose={() => setAdding(undefined)}
        />
      )}
    </Card>
  );
}
