import {useRef} from 'react';
import {
  useFormState,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {toApiError} from '../../store/hooks';
import {useErrorText} from '../../utils/errorText';
import {useTask} from '../../utils/useTask';
import type {EntryForm} from './useEntryForm';
import {reasonOf} from './useField';

function firstError(errors: object): FieldError | undefined {
  return 'message' in errors && typeof errors.message === 'string'
    ? (errors as FieldError)
    : Object.values(errors).filter(Boolean).map(firstError).find(Boolean);
}

/** Checks a form and saves it. What is refused is marked at its field, and all that was typed stays. */
export function useSubmit<Values extends FieldValues, Checked>(
  form: EntryForm<Values, Checked>,
  onSave: (values: Checked) => unknown,
) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const {errors, dirtyFields} = useFormState({control: form.control});
  const saving = useRef(false);

  const {run, busy, error} = useTask(() =>
    form.handleSubmit(async values => {
      saving.current = true;
      try {
        await onSave(values);
      } catch (refusal) {
        for (const {path, reason} of toApiError(refusal).fields) {
          form.setError((path || 'root') as FieldPath<Values>, {
            type: 'custom',
            message: reason,
          });
        }
        throw refusal;
      } finally {
        saving.current = false;
      }
    })(),
  );

  const fault = firstError(errors);
  // A value that has no field on screen has its reason given by Save.
  const advice =
    fault &&
    (fault.ref ? t('common.checkMarked') : t(`reasons.${reasonOf(fault)}`));
  const refused =
    error && toApiError(error).fields.length === 0
      ? errorText(error)
      : undefined;
  return {
    submit: () => run(),
    busy,
    saving,
    changed: Object.keys(dirtyFields).length > 0,
    /** Why Save failed, where no field is at fault. */
    refused,
    failure: advice ? t('common.notSaved', {reason: advice}) : refused,
  };
}
