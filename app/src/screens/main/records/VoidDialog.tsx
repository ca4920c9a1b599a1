import {
  alwaysAtOwnMoment,
  derivedId,
  voidRequest,
  type LocalRecord,
} from '@steelyard/ledger';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {
  ChoiceField,
  FormDialog,
  Text,
  TextField,
  useEntryForm,
  useToast,
} from '../../../components';
import {useSave} from '../../../store/hooks';
import {ClosedDayNotice} from '../sync';
import {useCountedSince} from './useCountedSince';

const schema = voidRequest
  .pick({id: true, reason: true})
  .extend({how: z.enum(['wentBack', 'slip'], 'required')});

export interface VoidAnswer {
  id: string;
  reason: string;
  /** The record's own moment, for a slip of the pen. */
  occurredAt?: string;
}

export interface VoidOptions {
  /** Says what the void will do. */
  voidHint?: string;
  /** The same, where it takes more than a sentence. */
  explainVoid?: (isSlip: boolean) => ReactNode;
  /** Other records that go with it, for the same reason. */
  alsoVoid?: readonly LocalRecord[];
  /** In place of saving the void. */
  onVoid?: (answer: VoidAnswer) => unknown;
}

interface Props extends VoidOptions {
  record: LocalRecord;
  title?: string;
  saveLabel?: string;
  onClose: () => void;
}

export function VoidDialog({
  record,
  voidHint,
  explainVoid,
  alsoVoid = [],
  onVoid,
  title,
  saveLabel,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const toast = useToast();
  const {saveTogether} = useSave();
  const counted = useCountedSince(record);
  // Once there is a count in between, a guess would put it wrong, so nothing is chosen.
  const form = useEntryForm(schema, {
    reason: '',
    how: counted ? undefined : 'wentBack',
  });
  const how = useWatch({control: form.control, name: 'how'});

  const saveVoid = async (answer: VoidAnswer) => {
    await saveTogether([
      {voids: record, request: answer},
      ...alsoVoid.map((other, index) => ({
        voids: other,
        request: {id: derivedId(answer.id, index), reason: answer.reason},
      })),
    ]);
    toast(t('records.voided'));
  };
  return (
    <FormDialog
      danger
      title={title ?? t('records.voidTitle')}
      form={form}
      saveLabel={saveLabel ?? t('common.void')}
      onClose={onClose}
      onSave={({id, reason}) =>
        (onVoid ?? saveVoid)({
          id,
          reason,
          ...(how === 'slip' && {occurredAt: record.occurredAt}),
        })
      }>
      <TextField
        form={form}
        name="reason"
        label={t('common.reason')}
        autoFocus
      />
      {counted && (
        <ChoiceField
          form={form}
          name="how"
          label={t('records.whatHappened')}
          hint={t('records.countedSince')}
          options={schema.shape.how.options.map(value => ({
            value,
            label: t(`records.${value}`),
          }))}
        />
      )}
      {voidHint !== undefined && <Text tone="muted">{voidHint}</Text>}
      {explainVoid?.(how === 'slip')}
      {how !== 'slip' && !alwaysAtOwnMoment.includes(record.recordKind) && (
        <ClosedDayNotice />
      )}
    </FormDialog>
  );
}
