import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useToday} from '../../store/hooks';
import {quickRanges, useDates, type DayRange} from '../../utils/dates';
import {keysOf} from '../../utils/keysOf';
import {Button, Row} from '../buttons';
import {Chip} from '../choices';
import {Dialog} from '../Dialog';
import {Calendar} from './Calendar';

interface DayProps {
  value: string;
  onChange: (day: string) => void;
  /** Today, unless given. */
  max?: string;
}

/** A chip that shows a day and opens the calendar. */
export function DayPicker({value, onChange, max}: DayProps) {
  const {t} = useTranslation();
  const dates = useDates();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const pick = (day: string) => {
    setOpen(false);
    onChange(day);
  };
  return (
    <>
      <Chip
        icon="calendar"
        label={dates.day(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={t('dates.chooseDay')} onClose={() => setOpen(false)}>
          <Calendar from={value} max={max ?? today} onPick={pick} />
        </Dialog>
      )}
    </>
  );
}

type RangeProps =
  | {
      value: Required<DayRange>;
      onChange: (range: Required<DayRange>) => void;
      allowAll?: false;
    }
  | {value: DayRange; onChange: (range: DayRange) => void; allowAll: true};

/** A chip that shows a range of days, and opens the quick ranges and the calendar. */
export function RangeFilter(props: RangeProps) {
  const {t} = useTranslation();
  const dates = useDates();
  const ranges = quickRanges(useToday());
  const [draft, setDraft] = useState<DayRange>();
  const close = () => setDraft(undefined);

  const apply = ({from, to = from}: DayRange) => {
    close();
    if (from && to) {
      props.onChange({from, to});
    } else if (props.allowAll) {
      props.onChange({});
    }
  };
  const pick = (day: string) => {
    const [from, to] =
      draft?.from && !draft.to ? [draft.from, day].sort() : [day];
    setDraft({from, to});
  };

  return (
    <>
      <Chip
        icon="calendar"
        label={dates.range(props.value)}
        onPress={() => setDraft(props.value)}
      />
      {draft && (
        <Dialog
          title={t('dates.chooseRange')}
          onClose={close}
          footer={
            <Button
              label={t('dates.show', {
                range: dates.range({
                  from: draft.from,
                  to: draft.to ?? draft.from,
                }),
              })}
              onPress={() => apply(draft)}
            />
          }>
          <Row style={styles.quick}>
            {keysOf(ranges).map(name => (
              <Chip
                key={name}
                label={t(`dates.${name}`)}
                selected={
                  ranges[name].from === draft.from &&
                  ranges[name].to === draft.to
                }
                onPress={() => apply(ranges[name])}
              />
            ))}
            {props.allowAll && (
              <Chip
                label={t('dates.all')}
                selected={!draft.from}
                onPress={() => apply({})}
              />
            )}
          </Row>
          <Calendar {...draft} onPick={pick} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({quick: {rowGap: 0}});
