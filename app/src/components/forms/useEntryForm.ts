import {zodResolver} from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import {newId, useNewId} from '../../store/hooks';

export type EntryForm<
  Values extends FieldValues,
  Checked = Values,
> = UseFormReturn<Values, unknown, Checked>;

/**
 * A form checked by one of the ledger's schemas. Its `id` is made as it opens, unless
 * the defaults bring one, so a second tap on Save is the same record.
 */
export function useEntryForm<Values extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Values>,
  defaults: NoInfer<DefaultValues<Values>>,
): EntryForm<Values, Checked> {
  const [id] = useNewId();
  return useForm<Values, unknown, Checked>({
    resolver: zodResolver(schema),
    defaultValues: {id, ...defaults},
  });
}

/** Empties a form that stays on screen after Save, and gives it the next record's id. */
export function renewForm<Values extends FieldValues, Checked>(
  form: EntryForm<Values, Checked>,
  kept?: Partial<Values>,
): void {
  const values: FieldValues = {
    ...form.formState.defaultValues,
    ...kept,
    id: newId(),
  };
  form.reset(values as Values);
}
