import {
  cashEntryRequest,
  invalid,
  isOwing,
  type CashCategory,
  type CashEntryRequest,
  type StallRows,
} from '@steelyard/ledger';
import {useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useEntryForm} from '../../../../components';
import {
  ApiError,
  useRefused,
  useSave,
  useStall,
  useStallRows,
  type SaveItem,
} from '../../../../store/hooks';
import {drawerOf} from '../../funds/accounts';
import {oddCents, owedOn} from '../debts';
import {categoriesOf, roundOffIdOf, typedCents} from '../entries';
import type {CashierParams} from '../screens';

export type FormKind = 'receipt' | 'payment';
export type FormParams = NonNullable<
  CashierParams['ReceiptForm'] & CashierParams['PaymentForm']
>;

export const accountFieldOf = {
  receipt: 'toAccountId',
  payment: 'fromAccountId',
} as const;

const buyersPay: CashCategory[] = ['ticket', 'total_debt'];

function subjectOf(kind: FormKind, params: FormParams, rows: StallRows) {
  const category: CashCategory =
    categoriesOf(kind).find(name => name === params.category) ??
    (kind === 'receipt' ? 'total_debt' : 'daily');
  const ticket = rows.records.get(params.ticketId ?? '');
  const truckloadId = params.truckloadId ?? null;
  if (category === 'ticket' && ticket && isOwing(ticket)) {
    const contactId = ticket.customerId;
    return {category, truckloadId, contactId, ticketIds: [ticket.id]};
  }
  const consignorId = rows.truckloads.get(truckloadId ?? '')?.consignorId;
  const contactId =
    category === 'truckload' ? null : (consignorId ?? params.contactId ?? null);
  return {category, truckloadId, contactId, ticketIds: []};
}

/** A refused receipt may name tickets that have been paid or discarded since. */
const stillOwing = (request: CashEntryRequest, rows: StallRows) => ({
  ...request,
  ticketIds: request.ticketIds.filter(id => {
    const ticket = rows.records.get(id);
    return ticket && isOwing(ticket);
  }),
});

/** A receipt or a payment in the making, with the debt that it goes to. */
export function useCashForm(kind: FormKind, params: FormParams) {
  const {t} = useTranslation();
  const rows = useStallRows();
  const {roundOffCents} = useStall();
  const {saveTogether} = useSave();
  const refused = useRefused('cashEntry', params.correctId);

  const subject = subjectOf(kind, params, rows);
  const offered = useRef(owedOn(subject, rows) || undefined);
  const form = useEntryForm(
    cashEntryRequest,
    refused
      ? stillOwing(refused.request, rows)
      : {
          ...subject,
          amountCents: offered.current,
          [accountFieldOf[kind]]: drawerOf([...rows.accounts.values()])?.id,
          note: '',
          occurredAt: null,
        },
  );
  const [id, category, contactId, truckloadId, ticketIds, typed] = useWatch({
    control: form.control,
    name: [
      'id',
      'category',
      'contactId',
      'truckloadId',
      'ticketIds',
      'amountCents',
    ],
  });
  const [roundsOff, setRoundsOff] = useState(false);

  const contact = rows.contacts.get(contactId ?? '');
  const amountCents = typedCents(typed) ?? 0;
  const owedCents = owedOn({category, contactId, truckloadId, ticketIds}, rows);
  const surplusCents = Math.max(0, amountCents - (owedCents ?? amountCents));
  // A walk-in has no account for a surplus to go to.
  const tooMuch = category === 'ticket' && !contactId && surplusCents > 0;
  const earlier = refused && rows.records.get(roundOffIdOf(id));
  const waitingRoundOff = earlier?.recordKind === 'writeOff' ? earlier : null;
  const limitCents = waitingRoundOff ? 0 : roundOffCents;
  const roundableCents =
    amountCents > 0 ? oddCents(owedCents ?? 0, amountCents, limitCents) : 0;
  const roundedCents = roundsOff ? roundableCents : 0;
  const leftCents = Math.max(0, (owedCents ?? 0) - amountCents - roundedCents);

  /** Called when what the entry names has changed. An amount that the user typed stays. */
  function offerOwed() {
    const {amountCents: present, ...named} = form.getValues();
    const untouched = !present || present === offered.current;
    offered.current = owedOn(named, rows) || undefined;
    setRoundsOff(false);
    if (untouched) {
      setAmount(offered.current);
    }
  }

  /** Drops what the last category named, but for a customer who is still the one paying. */
  function switchTo(next: CashCategory) {
    if (next === category) {
      return;
    }
    if (!buyersPay.includes(next) || !buyersPay.includes(category)) {
      form.setValue('contactId', null);
    }
    form.setValue('truckloadId', null);
    form.setValue('ticketIds', []);
    offerOwed();
    form.clearErrors();
  }

  function setAmount(cents: number | undefined) {
    // Undefined would bring back the amount that the form opened with.
    form.setValue('amountCents', cents ?? (null as never));
    form.clearErrors('amountCents');
  }

  async function save(request: CashEntryRequest) {
    if (tooMuch) {
      throw new ApiError('more_than_owed');
    }
    if (contact?.kind === 'consignor' && !request.truckloadId) {
      throw invalid('truckloadId', 'required');
    }
    const items: SaveItem[] = [{kind: 'cashEntry', request}];
    if (roundedCents > 0) {
      items.push({
        kind: 'writeOff',
        request: {
          ...request,
          id: roundOffIdOf(request.id),
          amountCents: roundedCents,
          reason: t('cashier.roundOff'),
        },
      });
    }
    await saveTogether(items);
  }

  return {
    ...{form, category, contact, amountCents, owedCents, surplusCents, tooMuch},
    ...{limitCents, roundableCents, roundsOff, setRoundsOff, waitingRoundOff},
    ...{roundedCents, leftCents, offerOwed, switchTo, setAmount, save},
    refusal: refused?.error,
  };
}

export type CashDraft = ReturnType<typeof useCashForm>;
