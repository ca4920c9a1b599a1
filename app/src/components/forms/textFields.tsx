import {readTyped, toDecimal, toQty} from '@steelyard/ledger';
import {useContext, useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {hasKeyboard} from '../../utils/platform';
import {IconButton} from '../buttons';
import {digitsAndSigns, Input, type InputProps} from '../Input';
import {SubmitContext, useField, type Bound} from './useField';

type Props<Values extends FieldValues, Checked> = Bound<Values, Checked> &
  Omit<InputProps, 'ref' | 'value' | 'onChangeText'>;

/** A phone's return key only puts the keyboard away, so that it never saves a half-filled form. */
function FormInput(props: InputProps) {
  const submit = useContext(SubmitContext);
  const enterSaves = hasKeyboard && !props.multiline;
  return (
    <Input
      {...(enterSaves && {onSubmitEditing: submit, submitBehavior: 'submit'})}
      {...props}
    />
  );
}

export function TextField<Values extends FieldValues, Checked>({
  form,
  name,
  ...rest
}: Props<Values, Checked>) {
  const {value, onChange, onBlur, ref, error} = useField({form, name});
  return (
    <FormInput
      autoComplete="off"
      onBlur={onBlur}
      {...rest}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      error={error ?? rest.error}
    />
  );
}

export function PasswordField<Values extends FieldValues, Checked>(
  props: Props<Values, Checked>,
) {
  const {t} = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      suffix={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(shown ? 'common.hide' : 'common.show')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

interface NumberOptions {
  /** What the form holds while the field is blank: null, unless given. */
  whenEmpty?: number | string | null;
  /** Offers a keyboard with a minus sign. */
  signed?: boolean;
}

interface Notation {
  decimals: number;
  /** From the smallest units to what the schema takes. */
  toValue: (units: number) => number | string;
  toText: (value: number) => string;
}

/**
 * Text that can't be read goes into the form as it is, where the schema refuses it.
 * The field then gives the exact reason.
 */
const numberField = ({decimals, toValue, toText}: Notation) =>
  function NumberField<Values extends FieldValues, Checked>({
    form,
    name,
    whenEmpty = null,
    signed,
    ...rest
  }: Props<Values, Checked> & NumberOptions) {
    const {t} = useTranslation();
    const field = useField({form, name});
    const value: number | string | null = field.value ?? whenEmpty;
    const [typed, setTyped] = useState({text: '', value: whenEmpty});
    const shown = typeof value === 'number' ? toText(value) : value;
    const text =
      value === typed.value ? typed.text : (value !== whenEmpty && shown) || '';
    const {reason} = readTyped(text, decimals);

    const change = (next: string) => {
      const {units} = readTyped(next, decimals);
      const read =
        units === undefined ? next.trim() || whenEmpty : toValue(units);
      setTyped({text: next, value: read});
      field.onChange(read);
    };

    return (
      <FormInput
        {...(signed
          ? {keyboardType: digitsAndSigns}
          : {inputMode: decimals ? 'decimal' : 'numeric'})}
        autoComplete="off"
        selectTextOnFocus
        maxLength={24}
        onBlur={field.onBlur}
        {...rest}
        ref={field.ref}
        value={text}
        onChangeText={change}
        error={
          field.error && reason
            ? t(`reasons.${reason}`)
            : (field.error ?? rest.error)
        }
      />
    );
  };

/** Holds cents. With `suffix="%"` it serves for a rate in basis points. */
export const MoneyField = numberField({
  decimals: 2,
  toValue: Number,
  toText: cents => toDecimal(cents, 2),
});

/** Holds the API's decimal text, such as "0.755". */
export const QuantityField = numberField({
  decimals: 3,
  toValue: toQty,
  toText: String,
});

/** Holds a whole number, such as of packages. */
export const CountField = numberField({
  decimals: 0,
  toValue: Number,
  toText: String,
});
