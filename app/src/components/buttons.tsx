import {Button as ElementsButton} from '@rneui/themed';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {
  radius,
  size,
  space,
  themedStyles,
  useColors,
  type Colors,
} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';
import {useAimedPress} from './useAimedPress';

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  kind?: 'solid' | 'outline' | 'clear';
  icon?: IconName;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Takes its share of a `Row`. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'solid',
  icon,
  danger,
  busy,
  disabled,
  grow,
}: ButtonProps) {
  const colors = useColors();
  const press = useAimedPress(onPress);
  const tone = danger ? 'error' : 'accent';
  const ink = kind === 'solid' ? 'onPrimary' : tone;
  return (
    <ElementsButton
      type={kind}
      color={danger ? 'error' : 'primary'}
      aria-label={label}
      onPress={press}
      loading={busy}
      loadingProps={{color: colors[ink], 'aria-hidden': true}}
      disabled={disabled}
      containerStyle={[styles.focusRoom, grow && styles.grow]}
      buttonStyle={[
        kind === 'outline' && styles.outline,
        {borderColor: colors[tone]},
      ]}
      titleStyle={{color: colors[ink]}}>
      {icon && <Icon name={icon} size={20} color={disabled ? 'muted' : ink} />}
      {label}
    </ElementsButton>
  );
}

export interface IconAction extends Action {
  icon: IconName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  color = 'accent',
}: IconAction & {color?: keyof Colors}) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={styles.centred}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

/** A list's main action, floating over its bottom corner. */
export function RoundButton({
  icon = 'plus',
  label,
  onPress,
  side = 'right',
}: Action & {icon?: IconName; side?: 'left' | 'right'}) {
  const {round} = useRound();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[round, styles.centred, styles[side]]}>
      <Icon name={icon} color="onPrimary" size={28} />
    </Touchable>
  );
}

/** Lays things side by side, and wraps them when they don't fit. */
export const Row = ({style, ...rest}: ViewProps) => (
  <View style={[styles.row, style]} {...rest} />
);

const styles = StyleSheet.create({
  focusRoom: {overflow: 'visible'},
  grow: {flexGrow: 1, flexShrink: 1},
  outline: {borderWidth: 1},
  centred: {alignItems: 'center'},
  left: {left: 20},
  right: {right: 20},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
});

const useRound = themedStyles(colors => ({
  round: {
    position: 'absolute',
    bottom: 20,
    width: size.roundButton,
    height: size.roundButton,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.35)',
  },
}));
