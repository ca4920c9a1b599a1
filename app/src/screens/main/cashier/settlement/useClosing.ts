import {
  isClosed,
  settlementRequest,
  type SettlementPreview,
} from '@steelyard/ledger';
import {useEffect, useEffectEvent} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {
  renewForm,
  useConfirm,
  useEntryForm,
  useSubmit,
  useToast,
  useUnsavedForm,
  type EntryForm,
} from '../../../../components';
import {useNav} from '../../../../navigation';
import {
  toApiError,
  useCall,
  useRow,
  useStall,
  type ApiError,
} from '../../../../store/hooks';
import {useHandoverSheet, useSheets} from '../../sheets';
import {countOf, countSchema} from './counts';

const blank = {
  day: null,
  cashierId: null,
  shiftOnly: false,
  counted: {},
  seen: {},
};

export type CountForm = EntryForm<
  z.input<typeof countSchema>,
  z.output<typeof countSchema>
>;

/** Opens and prints the form's settlement, once, and starts the form afresh. */
function useHandOver(form: CountForm) {
  const {t} = useTranslation();
  const navigation = useNav();
  const call = useCall();
  const toast = useToast();
  const sheets = useSheets();
  const handoverSheet = useHandoverSheet();
  return (id: string) => {
    if (form.getValues('id') === id) {
      renewForm(form, blank);
      navigation.navigate('Settlement', {id});
      call('readHandover', {params: {id}}).then(
        handover => sheets.print(handoverSheet(handover)),
        () => toast(t('sheets.notPrinted')),
      );
    }
  };
}

/** When the reply to the close is lost, the stall's changes still tell that it is in the books. */
export function useCountForm(): CountForm {
  const form = useEntryForm(countSchema, blank);
  useUnsavedForm(
    useWatch({
      control: form.control,
      name: 'counted',
      compute: counted => Object.values(counted).some(count => count != null),
    }),
  );
  const postedId = useRow(
    'records',
    useWatch({control: form.control, name: 'id'}),
  )?.id;
  const onPosted = useEffectEvent(useHandOver(form));
  useEffect(() => {
    if (postedId) {
      onPosted(postedId);
    }
  }, [postedId]);
  return form;
}

/** "Close and print". The settlement is saved first, so nothing that printing meets can lose it. */
export function useClosing(
  form: CountForm,
  {day, cashierId, lines}: SettlementPreview,
  refresh: () => Promise<void>,
) {
  const {t} = useTranslation();
  const call = useCall();
  const confirm = useConfirm();
  const handOver = useHandOver(form);
  // A second close of one day would have to be voided too, to reopen it.
  const closed = isClosed(useStall(), day);

  const confirmUncounted = () =>
    confirm({
      title: t('cashier.settlement.nothingCounted'),
      message: t('cashier.settlement.nothingCountedHint'),
      confirmLabel: t('cashier.settlement.close'),
    });

  async function showNewFigures({code, problem}: ApiError) {
    if (code === 'expected_changed') {
      for (const line of settlementRequest.shape.lines.parse(problem?.lines)) {
        form.setValue(`seen.${line.accountId}`, line.expectedCents);
      }
      await refresh();
    }
  }

  return useSubmit(form, async ({id, shiftOnly, ...typed}) => {
    const counts = lines.map(line => countOf(line, typed));
    if (
      counts.every(count => count.countedCents === null) &&
      !(await confirmUncounted())
    ) {
      return;
    }
    try {
      await call('createSettlement', {
        body: {
          id,
          day,
          cashierId,
          closesDay: !shiftOnly && !closed,
          lines: counts,
        },
      });
    } catch (error) {
      await showNewFigures(toApiError(error));
      throw error;
    }
    handOver(id);
  });
}
