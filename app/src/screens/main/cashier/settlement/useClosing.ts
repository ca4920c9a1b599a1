import {
  isClosed,
  settlementRequest,
  type SettlementPreview,
} from '@steelyard/ledger';
import {useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  renewForm,
  useConfirm,
  useEntryForm,
  useSubmit,
  useToast,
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

/** It starts afresh once its settlement is in the books, also when the reply to the close was lost. */
export function useCountForm() {
  const form = useEntryForm(countSchema, blank);
  const posted = useRow(
    'records',
    useWatch({control: form.control, name: 'id'}),
  );
  useEffect(() => {
    if (posted) {
      renewForm(form, blank);
    }
  }, [posted, form]);
  return form;
}
export type CountForm = ReturnType<typeof useCountForm>;

/** "Close and print". The settlement is saved first, so nothing that printing meets can lose it. */
export function useClosing(
  form: CountForm,
  {day, cashierId, lines}: SettlementPreview,
  refresh: () => Promise<void>,
) {
  const {t} = useTranslation();
  const navigation = useNav();
  const call = useCall();
  const confirm = useConfirm();
  const toast = useToast();
  const sheets = useSheets();
  const handoverSheet = useHandoverSheet();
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
    navigation.navigate('Settlement', {id});
    call('readHandover', {params: {id}}).then(
      handover => sheets.print(handoverSheet(handover)),
      () => toast(t('sheets.notPrinted')),
    );
  });
}
