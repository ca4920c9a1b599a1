import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {createContext, useContext} from 'react';
import {useToday} from '../../store/hooks';
import {radius, size, themedStyles} from '../../theme';
import type {DayRange} from '../../utils/dates';
import {IconButton} from '../buttons';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface Props extends DayRange {
  /** The last day that can be picked. */
  max?: string;
  onPick: (day: string) => void;
}

// The calendar redraws a day only when its own props change, so ours come by context.
const Selection = createContext<Props>({onPick: () => {}});

function Day({date}: {date?: DateData}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const {from, to, max, onPick} = useContext(Selection);
  if (!date) {
    return null;
  }
  const day = date.dateString;
  const isEnd = day === from || day === to;
  const isBetween = Boolean(from && to && from < day && day < to);
  return (
    <Touchable
      aria-label={dayjs(day).format(t('dates.dayAndYearFormat'))}
      disabled={max !== undefined && day > max}
      onPress={() => onPick(day)}
      style={[
        styles.day,
        day === today && styles.today,
        isBetween && styles.between,
        isEnd && styles.end,
      ]}>
      <Text align="center" bold={isEnd} style={isEnd && styles.onEnd}>
        {date.day}
      </Text>
    </Touchable>
  );
}

function Header({
  month,
  addMonth,
}: {
  month: {getFullYear(): number; getMonth(): number};
  addMonth: (count: number) => void;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View style={styles.line}>
        <IconButton
          icon="chevron-double-left"
          label={t('dates.previousYear')}
          onPress={() => addMonth(-12)}
        />
        <IconButton
          icon="chevron-left"
          label={t('dates.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Text
          bold
          tone="accent"
          align="center"
          aria-live="polite"
          style={styles.share}>
          {dayjs(new Date(month.getFullYear(), month.getMonth())).format(
            t('dates.monthFormat'),
          )}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('dates.nextMonth')}
          onPress={() => addMonth(1)}
        />
        <IconButton
          icon="chevron-double-right"
          label={t('dates.nextYear')}
          onPress={() => addMonth(12)}
        />
      </View>
      <View aria-hidden style={styles.line}>
        {t('dates.weekdays')
          .split(' ')
          .map(name => (
            <Text
              key={name}
              size="caption"
              tone="muted"
              align="center"
              style={styles.share}>
              {name}
            </Text>
          ))}
      </View>
    </View>
  );
}

const calendarTheme = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

export default function MonthCalendar(props: Props) {
  const today = useToday();
  return (
    <Selection value={props}>
      <Calendar
        current={props.to ?? props.from ?? today}
        firstDay={1}
        hideExtraDays
        theme={calendarTheme}
        customHeader={Header}
        dayComponent={Day}
        style={useStyles().sixWeeks}
      />
    </Selection>
  );
}

const useStyles = themedStyles(colors => ({
  // One height for every month, so that the arrows stay under the thumb.
  sixWeeks: {minHeight: size.calendar, paddingLeft: 0, paddingRight: 0},
  line: {flexDirection: 'row', alignItems: 'center'},
  share: {flex: 1},
  day: {alignSelf: 'stretch', minWidth: 0, borderRadius: radius.control},
  today: {borderWidth: 1, borderColor: colors.primary},
  between: {borderRadius: 0, backgroundColor: colors.selected},
  end: {backgroundColor: colors.primary},
  onEnd: {color: colors.onPrimary},
}));
