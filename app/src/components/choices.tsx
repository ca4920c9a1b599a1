import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {radius, space, themedStyles} from '../theme';
import {hasKeyboard} from '../utils/platform';
import {Row, type Action} from './buttons';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Underlined tabs along the top of a screen. */
export function Segments<Value>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.segments}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.underlined]}>
            <Text
              size="small"
              bold
              align="center"
              tone={selected ? 'accent' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface ChipProps extends Action {
  icon?: IconName;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  icon,
  selected = false,
  role = 'button',
  onPress,
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}>
      <View style={[styles.chip, selected && styles.chosen]}>
        {icon && <Icon name={icon} size={18} color="accent" />}
        <Text
          size="small"
          bold={selected}
          tone={selected || icon ? 'accent' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Pills of which one is on. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & {label: string}) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.chips, hasKeyboard && styles.wrapped]}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface FilterBarProps {
  /** It scrolls on a computer too. */
  oneLine?: boolean;
  children: ReactNode;
}

/** Chips and date filters. Too many scroll sideways under a thumb, and wrap for a mouse, which can't do that. */
export function FilterBar({oneLine, children}: FilterBarProps) {
  const styles = useStyles();
  if (hasKeyboard && !oneLine) {
    return <View style={[styles.chips, styles.wrapped]}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.filterBar}
      contentContainerStyle={styles.chips}>
      {children}
    </ScrollView>
  );
}

/** A few large buttons of which one is on. */
export function Choice<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChoiceProps<Value> & {label: string; disabled?: boolean}) {
  const styles = useStyles();
  const buttons = options.map(option => {
    const chosen = option.value === value;
    return (
      <Touchable
        key={String(option.value)}
        role="radio"
        aria-checked={chosen}
        disabled={disabled}
        onPress={() => onChange(option.value)}
        style={[styles.choice, chosen && styles.filled]}>
        <Text bold={chosen} align="center" style={chosen && styles.onFilled}>
          {option.label}
        </Text>
      </Touchable>
    );
  });
  return (
    <Row role="radiogroup" aria-label={label}>
      {buttons.length === 4 ? (
        // Where four don't fit they stand two and two, not three and a long one.
        <>
          <Row style={styles.pair}>{buttons.slice(0, 2)}</Row>
          <Row style={styles.pair}>{buttons.slice(2)}</Row>
        </>
      ) : (
        buttons
      )}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  segments: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.xs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  underlined: {borderColor: colors.primary},
  filterBar: {flexGrow: 0, flexShrink: 0},
  chips: {flexDirection: 'row', columnGap: space.sm},
  wrapped: {flexWrap: 'wrap', maxWidth: '100%'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: {borderColor: colors.primary, backgroundColor: colors.selected},
  pair: {flexGrow: 1, maxWidth: '100%'},
  choice: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 12,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  filled: {borderColor: colors.primary, backgroundColor: colors.primary},
  onFilled: {color: colors.onPrimary},
}));
