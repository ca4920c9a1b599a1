import {useLayoutEffect, useRef, type Dispatch} from 'react';
import {TextInput, View} from 'react-native';
import {Text, Touchable} from '../../../../../components';
import {
  fontFamily,
  fontSize,
  radius,
  space,
  themedStyles,
} from '../../../../../theme';
import {hasKeyboard} from '../../../../../utils';
import type {Place} from '../draft/check';
import type {Edit, Editing} from '../draft/editing';
import {mostTypedChars, typedAt} from '../draft/typing';

export interface PadProps {
  editing: Editing;
  edit: Dispatch<Edit>;
}

interface Props extends PadProps {
  label: string;
  place: Place;
  /** Four to a row, in place of two. */
  small?: boolean;
}

const isAt = (place: Place, other: Place | null | undefined) =>
  Object.entries(place).every(
    ([name, value]) => other?.[name as keyof Place] === value,
  );

function TypedFigure({label, place, editing, edit}: Props) {
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const active = isAt(place, editing.place);
  const text = typedAt(editing.draft, place);
  // After every edit, since a click on the keypad takes the focus with it.
  useLayoutEffect(() => {
    if (active) {
      input.current?.focus();
    }
  }, [active, editing]);
  return (
    <TextInput
      ref={input}
      aria-label={label}
      aria-invalid={isAt(place, editing.fault?.place)}
      autoComplete="off"
      inputMode="decimal"
      maxLength={mostTypedChars}
      submitBehavior="submit"
      value={text}
      selection={
        active && editing.selected ? {start: 0, end: text.length} : undefined
      }
      onFocus={() => active || edit({type: 'open', place})}
      onChangeText={typed => edit({type: 'text', text: typed})}
      onSubmitEditing={() => edit({type: 'next'})}
      style={styles.input}
    />
  );
}

/** A figure that the keypad fills. On a touch screen it is no text field, so no system keyboard rises. */
export function Figure(props: Props) {
  const {label, place, small, editing, edit} = props;
  const styles = useStyles();
  const active = isAt(place, editing.place);
  const text = typedAt(editing.draft, place);
  const box = [
    styles.box,
    small && styles.small,
    active && styles.active,
    isAt(place, editing.fault?.place) && styles.atFault,
  ];
  const caption = (
    <Text
      aria-hidden
      size="caption"
      bold={active}
      tone={active ? 'accent' : 'muted'}
      numberOfLines={1}>
      {label}
    </Text>
  );
  if (hasKeyboard) {
    return (
      <View style={[box, small && styles.quarter]}>
        {caption}
        <TypedFigure {...props} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={() => edit({type: 'open', place})}
      style={box}>
      {caption}
      <View style={styles.digits}>
        <Text
          bold
          size={small || text.length > 8 ? 'title' : 'figure'}
          style={active && editing.selected && styles.selected}>
          {text}
        </Text>
        {active && <View style={styles.caret} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingHorizontal: space.sm,
    paddingTop: 2,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
  },
  small: {flexBasis: 'auto', minWidth: '22%'},
  quarter: {flexBasis: '22%'},
  active: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  atFault: {
    borderColor: colors.error,
    boxShadow: `inset 0 0 0 1px ${colors.error}`,
  },
  digits: {flexDirection: 'row', alignItems: 'center', minHeight: 39},
  selected: {backgroundColor: colors.selected},
  caret: {width: 2, height: 26, backgroundColor: colors.primary},
  input: {
    width: '100%',
    height: 44,
    color: colors.text,
    fontFamily,
    fontSize: fontSize.title,
    fontWeight: '700',
  },
}));
