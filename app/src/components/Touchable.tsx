import type {Ref} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import {size} from '../theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The ground of every control of our own: large enough for a thumb, and dimmed while pressed. */
export function Touchable({style, ...rest}: Props) {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        styles.target,
        style,
        (pressed || rest.disabled) && styles.dimmed,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    justifyContent: 'center',
  },
  dimmed: {opacity: 0.5},
});
