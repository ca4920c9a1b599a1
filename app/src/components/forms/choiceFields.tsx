import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {radius, space, themedStyles} from '../../theme';
import {Choice, type Option} from '../choices';
import {Icon} from '../Icon';
import {Labelled, type LabelledProps} from '../Input';
import {Picker, type Pickable, type PickerChoices} from '../Picker';
import {Text} from '../Text';
import {ToggleRow} from '../ToggleRow';
import {Touchable} from '../Touchable';
import {useField, type Bound} from './useField';

type Props<Values extends FieldValues, Checked> = Bound<Values, Checked> &
  LabelledProps & {disabled?: boolean};

export function ChoiceField<Values extends FieldValues, Checked, Value>({
  form,
  name,
  options,
  onPick,
  disabled,
  ...labelled
}: Props<Values, Checked> & {
  options: readonly Option<Value>[];
  onPick?: (value: Value) => void;
}) {
  const {value, onChange, error} = useField({form, name});
  const pick = (picked: Value) => {
    onChange(picked);
    onPick?.(picked);
  };
  return (
    <Labelled {...labelled} error={error ?? labelled.error}>
      <Choice<Value>
        label={labelled.label}
        options={options}
        value={value}
        onChange={pick}
        disabled={disabled}
      />
    </Labelled>
  );
}

export function SwitchField<Values extends FieldValues, Checked>({
  form,
  name,
  label,
  hint,
  disabled,
}: Props<Values, Checked>) {
  const {value, onChange} = useField({form, name});
  return (
    <ToggleRow
      flush
      title={label}
      subtitle={hint}
      value={Boolean(value)}
      onChange={onChange}
      disabled={disabled}
    />
  );
}

/** Holds the id of what was picked, or null. */
export function PickerField<
  Values extends FieldValues,
  Checked,
  Item extends Pickable,
>({
  form,
  name,
  items,
  describe,
  noneLabel,
  add,
  onPick,
  disabled,
  ...labelled
}: Props<Values, Checked> &
  PickerChoices<Item> & {onPick?: (item: Item | null) => void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {value, onChange, ref, error} = useField({form, name});
  const [open, setOpen] = useState(false);
  const chosen = value
    ? items.find(item => item.id === value)?.name
    : noneLabel;
  const shown = chosen ?? t('common.choose');
  const pick = (item: Item | null) => {
    onChange(item?.id ?? null);
    onPick?.(item);
  };
  return (
    <Labelled {...labelled} error={error ?? labelled.error}>
      <Touchable
        ref={ref}
        aria-label={`${labelled.label}: ${shown}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[styles.box, Boolean(error) && styles.atFault]}>
        <Text
          tone={chosen ? 'text' : 'muted'}
          numberOfLines={2}
          style={styles.chosen}>
          {shown}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {open && (
        <Picker
          title={labelled.label}
          {...{items, describe, noneLabel, add}}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  atFault: {borderColor: colors.error},
  chosen: {flex: 1},
}));
