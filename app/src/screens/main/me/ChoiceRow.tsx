import {useState} from 'react';
import {
  Choice,
  Dialog,
  ListRow,
  type ChoiceProps,
  type IconName,
} from '../../../components';

/** A setting's row, which shows what is chosen and offers the rest in a dialog. */
export function ChoiceRow<Value>({
  icon,
  title,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & {icon: IconName; title: string}) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        {...{icon, title}}
        value={options.find(option => option.value === value)?.label}
        chevron
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          <Choice
            label={title}
            {...{options, value}}
            onChange={chosen => {
              setOpen(false);
              onChange(chosen);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
