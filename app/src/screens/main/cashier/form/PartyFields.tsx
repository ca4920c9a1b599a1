import {
  formatCents,
  type CashCategory,
  type Contact,
  type ContactKind,
  type Truckload,
} from '@steelyard/ledger';
import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PickerField} from '../../../../components';
import {useContacts} from '../../../../store/hooks';
import {useDates} from '../../../../utils';
import {ContactBalance} from '../../contacts/ContactBalance';
import {useTruckloadChoices} from '../../records/useTruckloadChoices';
import type {CashDraft} from './useCashForm';

/** Whom each category names. With `none`, it may name nobody. */
const parties = {
  ticket: {
    kinds: ['customer'],
    label: 'contactKinds.customer',
    none: 'terms.walkIn',
  },
  total_debt: {kinds: ['customer'], label: 'contactKinds.customer'},
  other_in: {
    kinds: ['supplier', 'consignor'],
    label: 'cashier.paidBackBy',
    none: 'cashier.isIncome',
  },
  daily: null,
  truckload: null,
  purchase: {kinds: ['supplier'], label: 'contactKinds.supplier'},
  consignor: {kinds: ['consignor'], label: 'contactKinds.consignor'},
  other_out: {
    kinds: ['customer'],
    label: 'cashier.refundTo',
    none: 'cashier.isExpense',
  },
  transfer: null,
} as const satisfies Record<CashCategory, unknown>;

interface ContactProps {
  draft: CashDraft;
  party: NonNullable<(typeof parties)[CashCategory]>;
  onPick: (contact: Contact | null) => void;
}

function ContactField({draft: {form, contact}, party, onPick}: ContactProps) {
  const {t} = useTranslation();
  const contacts = useContacts();
  const kinds: readonly ContactKind[] = party.kinds;
  const chosenId = contact?.id;
  const items = useMemo(
    () =>
      contacts.filter(
        ({id, kind, archived, balanceCents}) =>
          id === chosenId ||
          (kinds.includes(kind) && (!archived || balanceCents)),
      ),
    [contacts, kinds, chosenId],
  );
  return (
    <PickerField
      form={form}
      name="contactId"
      label={t(party.label)}
      noneLabel={'none' in party ? t(party.none) : undefined}
      items={items}
      describe={item => ({right: <ContactBalance contact={item} />})}
      onPick={onPick}
    />
  );
}

/** The contact and the truckload, where the category takes them. */
export function PartyFields({draft}: {draft: CashDraft}) {
  const {t} = useTranslation();
  const dates = useDates();
  const {form, category, contact, offerOwed} = draft;
  const party = parties[category];
  const all = useTruckloadChoices(
    useWatch({control: form.control, name: 'truckloadId'}),
  );
  const contactId = contact?.id;
  const truckloads = useMemo(
    () =>
      category === 'truckload'
        ? all
        : all.filter(
            ({consignorId}) =>
              consignorId && consignorId === (contactId ?? consignorId),
          ),
    [all, category, contactId],
  );

  const pickContact = (picked: Contact | null) => {
    const [only, second] = all.filter(
      ({consignorId, status}) =>
        consignorId === picked?.id && status === 'open',
    );
    form.setValue('truckloadId', only && !second ? only.id : null);
    form.setValue('ticketIds', []);
    form.clearErrors(['truckloadId', 'ticketIds']);
    offerOwed();
  };
  const pickTruckload = (picked: Truckload | null) => {
    if (party) {
      form.setValue('contactId', picked?.consignorId ?? null);
    }
    offerOwed();
  };
  const describe = ({
    consignorId,
    status,
    leftCents = 0,
    arrivedAt,
  }: Truckload) => {
    const dues =
      status === 'settled'
        ? t('contacts.truckloads.settled')
        : t('sales.left', {amount: formatCents(leftCents)});
    return {
      subtitle: dates.day(arrivedAt),
      value: consignorId ? dues : t('terms.ownGoods'),
    };
  };

  return (
    <>
      {party && (
        <ContactField draft={draft} party={party} onPick={pickContact} />
      )}
      {(category === 'truckload' ||
        category === 'consignor' ||
        contact?.kind === 'consignor') && (
        <PickerField
          form={form}
          name="truckloadId"
          label={t('terms.truckload')}
          items={truckloads}
          describe={describe}
          onPick={pickTruckload}
        />
      )}
    </>
  );
}
