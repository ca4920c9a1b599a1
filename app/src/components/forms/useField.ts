import {faultOf} from '@steelyard/ledger';
import {createContext} from 'react';
import {
  useController,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import type {EntryForm} from './useEntryForm';

export interface Bound<Values extends FieldValues, Checked> {
  form: EntryForm<Values, Checked>;
  name: FieldPath<Values>;
}

/** What Enter in a field does on a computer. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

export const reasonOf = ({type, message = ''}: FieldError) =>
  faultOf({code: type, message, path: []} as z.core.$ZodIssue).reason;

/** One value of a form, with its error as a sentence. */
export function useField<Values extends FieldValues, Checked>({
  form,
  name,
}: Bound<Values, Checked>) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control: form.control, name});
  return {
    ...field,
    error: fieldState.error && t(`reasons.${reasonOf(fieldState.error)}`),
  };
}
