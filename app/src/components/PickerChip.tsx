import {useState} from 'react';
import {Chip} from './choices';
import type {IconName} from './Icon';
import {Picker, type Pickable, type PickerChoices} from './Picker';

interface Props<Item> extends PickerChoices<Item> {
  title: string;
  icon: IconName;
  noneLabel: string;
  value: string | undefined;
  onChange: (id: string | undefined) => void;
}

/** A filter by one of many, such as a product. */
export function PickerChip<Item extends Pickable>({
  icon,
  value,
  onChange,
  ...picker
}: Props<Item>) {
  const [open, setOpen] = useState(false);
  const chosen = picker.items.find(({id}) => id === value);
  return (
    <>
      <Chip
        icon={icon}
        label={value ? (chosen?.name ?? picker.title) : picker.noneLabel}
        selected={Boolean(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Picker
          {...picker}
          onPick={item => onChange(item?.id)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
