import {
  commissionChangeRequest,
  commissionToPost,
  field,
  formatCents,
  type Truckload,
  type TruckloadDues,
} from '@steelyard/ledger';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  FormDialog,
  MoneyField,
  Notice,
  useEntryForm,
  useToast,
} from '../../../components';
import {useSave} from '../../../store/hooks';
import {ClosedDayNotice} from '../sync';

interface Props {
  truckload: Truckload & TruckloadDues;
  onClose: () => void;
}

export function CommissionDialog({truckload, onClose}: Props) {
  const {t} = useTranslation();
  const toast = useToast();
  const {save} = useSave();
  const form = useEntryForm(commissionChangeRequest, {
    truckloadId: truckload.id,
    commissionBps: truckload.commissionBps,
  });
  const typed = useWatch({control: form.control, name: 'commissionBps'});
  const {data: commissionBps = truckload.commissionBps} =
    field.bps.safeParse(typed);
  const moreCents = commissionToPost({...truckload, commissionBps});
  return (
    <FormDialog
      title={t('records.commission.change')}
      form={form}
      onClose={onClose}
      onSave={async request => {
        if (request.commissionBps !== truckload.commissionBps) {
          await save('commissionChange', request);
          toast(t('common.saved'));
        }
      }}>
      <ClosedDayNotice />
      <MoneyField
        form={form}
        name="commissionBps"
        label={t('records.commission.rate')}
        hint={t('records.commission.hint')}
        suffix="%"
        autoFocus
      />
      {moreCents !== 0 && (
        <Notice
          message={t('records.commission.outcome', {
            commission: formatCents(truckload.commissionCents + moreCents),
            left: formatCents(truckload.leftCents - moreCents),
          })}
        />
      )}
    </FormDialog>
  );
}
