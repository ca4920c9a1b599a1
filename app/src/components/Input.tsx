import {
  Input as ElementsInput,
  type InputProps as ElementsInputProps,
} from '@rneui/themed';
import {limits} from '@steelyard/ledger';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Platform,
  View,
  type TextInput,
  type TextInputProps,
} from 'react-native';
import {space, themedStyles} from '../theme';
import {IconButton} from './buttons';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  /** Takes an equal share of a `Row`. */
  grow?: boolean;
  /** The label is then only read out. */
  labelHidden?: boolean;
}

/** A control with its label above, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  grow,
  labelHidden,
  children,
}: LabelledProps & {children: ReactNode}) {
  const styles = useStyles();
  return (
    <View style={[styles.field, grow && styles.grow]}>
      {!labelHidden && (
        <Text aria-hidden bold size="small">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" size="small" tone="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text size="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The keyboard for a signed figure or a time. Android would answer iOS's name with letters. */
export const digitsAndSigns =
  Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

export interface Focusable {
  focus: () => void;
}

export interface InputProps
  extends LabelledProps, Omit<TextInputProps, 'children'> {
  icon?: IconName;
  /** A unit, or a button, inside the box on the right. */
  suffix?: string | ReactElement;
  ref?: Ref<Focusable>;
}

export function Input({
  label,
  hint,
  error,
  grow,
  labelHidden,
  icon,
  suffix,
  ref,
  onFocus,
  onBlur,
  ...rest
}: InputProps) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const input = useRef<TextInput & ElementsInputProps>(null);
  // A form still turns to a field at fault after a long list has let go of it.
  useImperativeHandle(ref, () => ({focus: () => input.current?.focus()}), []);
  return (
    <Labelled {...{label, hint, error, grow, labelHidden}}>
      <ElementsInput
        ref={input}
        aria-label={label}
        aria-invalid={Boolean(error)}
        inputContainerStyle={[
          focused && (error ? styles.focusedAtFault : styles.focused),
          Boolean(error) && styles.atFault,
        ]}
        leftIcon={icon && <Icon name={icon} />}
        rightIcon={
          typeof suffix === 'string' ? (
            <Text tone="muted" style={styles.unit}>
              {suffix}
            </Text>
          ) : (
            suffix
          )
        }
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
      />
    </Labelled>
  );
}

interface SearchProps extends Omit<InputProps, 'onChange'> {
  value: string;
  onChange: (query: string) => void;
}

export function SearchBox({onChange, ...rest}: SearchProps) {
  const {t} = useTranslation();
  return (
    <Input
      labelHidden
      role="searchbox"
      icon="magnify"
      placeholder={rest.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={limits.nameChars}
      onChangeText={onChange}
      suffix={
        rest.value ? (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        ) : undefined
      }
      {...rest}
    />
  );
}

const useStyles = themedStyles(colors => ({
  field: {gap: space.xs},
  grow: {flex: 1, alignSelf: 'flex-start'},
  focused: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  focusedAtFault: {boxShadow: `inset 0 0 0 1px ${colors.error}`},
  atFault: {borderColor: colors.error},
  unit: {paddingRight: space.md},
}));
