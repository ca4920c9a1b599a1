import {field, momentAt, wallClock} from '@steelyard/ledger';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useNow, useStall} from '../../store/hooks';
import {useDates} from '../../utils/dates';
import {typedTime} from '../../utils/typedTime';
import {Button, Row} from '../buttons';
import {Chip} from '../choices';
import {Calendar} from '../dates/Calendar';
import {digitsAndSigns, Labelled} from '../Input';
import {FormDialog} from './frames';
import {TextField} from './textFields';
import {useEntryForm} from './useEntryForm';
import {useField, type Bound} from './useField';

const clockSchema = z.object({date: field.day, time: typedTime});

interface DialogProps {
  moment: string | null;
  onChange: (moment: string | null) => void;
  onClose: () => void;
}

export function MomentDialog({moment, onChange, onClose}: DialogProps) {
  const {t} = useTranslation();
  const {timeZone} = useStall();
  const now = useNow();
  const form = useEntryForm(clockSchema, wallClock(moment ?? now(), timeZone));
  const day = useField({form, name: 'date'});
  const backToNow = () => {
    onChange(null);
    onClose();
  };
  return (
    <FormDialog
      title={t('dates.dateAndTime')}
      form={form}
      saveLabel={t('common.done')}
      askToDiscard={false}
      onClose={onClose}
      onSave={({date, time}) => {
        const picked = momentAt(date, time, timeZone);
        // The books take a moment still to come as now, so the form says so too.
        onChange(picked < now() ? picked : null);
      }}>
      <TextField
        form={form}
        name="time"
        label={t('dates.time')}
        keyboardType={digitsAndSigns}
        selectTextOnFocus
        suffix={
          <Button kind="clear" label={t('dates.useNow')} onPress={backToNow} />
        }
      />
      <Calendar
        from={day.value}
        max={wallClock(now(), timeZone).date}
        onPick={day.onChange}
      />
    </FormDialog>
  );
}

/** When a record happened. It holds null, meaning the moment of Save, until another is picked. */
export function MomentField<Values extends FieldValues, Checked>(
  bound: Bound<Values, Checked>,
) {
  const {t} = useTranslation();
  const dates = useDates();
  const {value, onChange, error} = useField(bound);
  const [open, setOpen] = useState(false);
  return (
    <Labelled labelHidden label={t('dates.dateAndTime')} error={error}>
      <Row>
        <Chip
          icon="clock-outline"
          selected={Boolean(value)}
          label={t('dates.when', {
            moment: value ? dates.moment(value) : t('dates.now'),
          })}
          onPress={() => setOpen(true)}
        />
      </Row>
      {open && (
        <MomentDialog
          moment={value ?? null}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
