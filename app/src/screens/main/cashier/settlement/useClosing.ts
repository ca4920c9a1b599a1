import {settlementRequest, type SettlementPreview} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {
  useConfirm,
  useEntryForm,
  useSubmit,
  useToast,
} from '../../../../components';
import {useNav} from '../../../../navigation';
import {
  newId,
  toApiError,
  useCall,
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

export const useCountForm = () => useEntryForm(countSchema, blank);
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

  const confirmUncounted = () =>
    confirm({
      title: t('cashier.settlement.nothingCounted'),
      message: t('cashier.settlement.nothingCountedHint'),
      confirmLabel: t('cashier.settlement.close'),
    });

  async function readyNextTry({code, problem}: ApiError) {
    if (code === 'expected_changed') {
      for (const line of settlementRequest.shape.lines.parse(problem?.lines)) {
        form.setValue(`seen.${line.accountId}`, line.expectedCents);
      }
      await refresh();
    } else if (code === 'id_reused') {
      form.setValue('id', newId());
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
        body: {id, day, cashierId, closesDay: !shiftOnly, lines: counts},
      });
    } catch (error) {
      await readyNextTry(toApiError(error));
      throw error;
    }
    form.reset({...blank, id: newId()});
    navigation.navigate('Settlement', {id});
    call('readHandover', {params: {id}}).then(
      handover => sheets.print(handoverSheet(handover)),
      () => toast(t('sheets.notPrinted')),
    );
  });
}
