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
import {useAimedPress} from './useAimedPress';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The ground of every control of our own: large enough for a thumb, and dimmed while pressed. */
export function Touchable({style, onPress, ...rest}: Props) {
  const press = useAimedPress(onPress);
  return (
    <Pressable
      role="button"
      onPress={press}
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
