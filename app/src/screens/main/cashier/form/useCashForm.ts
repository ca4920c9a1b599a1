import {
  cashEntryRequest,
  invalid,
  type CashCategory,
  type CashEntryRequest,
} from '@steelyard/ledger';
import {useMemo, useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useEntryForm} from '../../../../components';
import {
  ApiError,
  useRefused,
  useStall,
  type SaveItem,
} from '../../../../store/hooks';
import {oddCents, owedOn, owingTicketsOf, ticketsRoundedOff} from '../debts';
import {roundOffIdOf, typedCents} from '../entries';
import {startOf, stillOwing, type FormKind, type FormParams} from './start';
import {useRowsUntilSaved} from './useRowsUntilSaved';

const buyersPay: CashCategory[] = ['ticket', 'total_debt'];

/** A receipt or a payment in the making, with the debt that it goes to. */
export function useCashForm(kind: FormKind, params: FormParams) {
  const {t} = useTranslation();
  const {rows, saveAll} = useRowsUntilSaved();
  const {roundOffCents} = useStall();
  const refused = useRefused('cashEntry', params.correctId);

  const start = startOf(kind, params, rows);
  const offered = useRef(start.amountCents);
  const form = useEntryForm(
    cashEntryRequest,
    refused ? stillOwing(refused.request, rows) : start,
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
  const tickets = useMemo(
    () => owingTicketsOf([...rows.records.values()], contactId ?? null),
    [rows.records, contactId],
  );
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
          ticketIds: ticketsRoundedOff(request, tickets, roundedCents),
          reason: t('cashier.roundOff'),
        },
      });
    }
    await saveAll(items);
  }

  return {
    ...{form, category, contact, amountCents, owedCents, surplusCents, tooMuch},
    ...{limitCents, roundableCents, roundsOff, setRoundsOff, waitingRoundOff},
    ...{roundedCents, leftCents, offerOwed, switchTo, setAmount, save},
    ...{rows, tickets},
    refusal: refused?.error,
  };
}

export type CashDraft = ReturnType<typeof useCashForm>;
