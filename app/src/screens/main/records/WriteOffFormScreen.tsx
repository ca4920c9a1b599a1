import {formatCents, leftToWriteOff, writeOffRequest} from '@steelyard/ledger';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Amount,
  Card,
  ErrorNotice,
  Fact,
  FormScreen,
  MomentField,
  MoneyField,
  Notice,
  PickerField,
  TextField,
  useEntryForm,
} from '../../../components';
import type {RouteProps} from '../../../navigation';
import {
  ApiError,
  useCan,
  useRecord,
  useRefused,
  useStall,
  useStallRows,
} from '../../../store/hooks';
import {ticketName} from '../selling/sales/words';
import {ClosedDayNotice} from '../sync';
import {SubjectFacts} from './SubjectFacts';
import {useSaveAndShow} from './useSaveAndShow';
import {useTruckloadChoices} from './useTruckloadChoices';

export default function WriteOffFormScreen({
  route,
}: RouteProps<'WriteOffForm'>) {
  const {t} = useTranslation();
  const {correctId, ticketId, ...params} = route.params;
  const rows = useStallRows();
  const {roundOffCents} = useStall();
  const anyAmount = useCan()('books.oversee');
  const saveAndShow = useSaveAndShow(correctId);
  const refused = useRefused('writeOff', correctId);
  const given = refused?.request ?? {
    contactId: params.contactId ?? null,
    truckloadId: params.truckloadId ?? null,
    ticketIds: ticketId ? [ticketId] : [],
  };
  const ticket = useRecord('ticket', given.ticketIds[0]).record;
  const leftOn = (truckloadId: string | null) =>
    leftToWriteOff(rows, {...given, truckloadId});

  // A consignor's balance is written off one truckload at a time.
  const truckloads = useTruckloadChoices().filter(
    each =>
      !given.truckloadId &&
      each.leftCents &&
      each.consignorId === given.contactId,
  );
  const firstId = given.truckloadId ?? truckloads[0]?.id ?? null;
  const form = useEntryForm(writeOffRequest, {
    ...given,
    truckloadId: firstId,
    amountCents: Math.abs(leftOn(firstId)),
    reason: '',
    ...refused?.request,
  });
  const [truckloadId = null, amountCents] = useWatch({
    control: form.control,
    name: ['truckloadId', 'amountCents'],
  });
  const owedCents = leftOn(truckloadId);
  const leftCents = Math.abs(owedCents);
  const allowed =
    anyAmount || (amountCents === leftCents && leftCents <= roundOffCents);

  return (
    <FormScreen
      title={t('recordKinds.writeOff')}
      form={form}
      onSave={request => {
        if (request.amountCents > leftCents || !allowed) {
          throw new ApiError(allowed ? 'more_than_owed' : 'forbidden');
        }
        return saveAndShow('writeOff', request);
      }}>
      <ErrorNotice error={refused?.error} />
      <ClosedDayNotice />
      {!allowed && (
        <Notice
          tone="warning"
          message={t('records.writeOff.roundOffOnly', {
            limit: formatCents(roundOffCents),
          })}
        />
      )}
      <Card>
        <SubjectFacts {...given} />
        {ticket && (
          <Fact label={t('terms.ticket')} value={ticketName(ticket, t)} />
        )}
        {truckloads[0] && (
          <PickerField
            form={form}
            name="truckloadId"
            label={t('terms.truckload')}
            items={truckloads}
            describe={each => ({right: <Amount cents={each.leftCents ?? 0} />})}
            onPick={each =>
              form.setValue('amountCents', Math.abs(each?.leftCents ?? 0))
            }
          />
        )}
        <Fact
          strong
          label={t(
            owedCents < 0
              ? 'records.writeOff.weOwe'
              : 'records.writeOff.owedToUs',
          )}
          value={<Amount cents={leftCents} />}
        />
      </Card>
      <Card>
        <MoneyField
          form={form}
          name="amountCents"
          label={t('common.amount')}
          hint={t(
            owedCents < 0 ? 'records.writeOff.gain' : 'records.writeOff.loss',
          )}
          error={
            amountCents > leftCents ? t('errors.more_than_owed') : undefined
          }
        />
        <TextField form={form} name="reason" label={t('common.reason')} />
      </Card>
      <MomentField form={form} name="occurredAt" />
    </FormScreen>
  );
}
