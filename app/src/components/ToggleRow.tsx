import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  kind?: 'switch' | 'checkbox';
  right?: ReactNode;
  disabled?: boolean;
  /** Without side padding, to line up with fields. */
  flush?: boolean;
}

/** The whole row is the control, since a bare switch is too small for a wet thumb. */
export function ToggleRow({
  title,
  subtitle,
  value,
  onChange,
  kind = 'switch',
  right,
  disabled,
  flush,
}: Props) {
  const color = value ? 'primary' : 'muted';
  return (
    <Touchable
      role={kind}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, !flush && styles.inset]}>
      {kind === 'checkbox' && (
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={color}
        />
      )}
      <View style={styles.body}>
        <Text bold>{title}</Text>
        {subtitle ? (
          <Text size="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right}
      {kind === 'switch' && (
        <Icon
          name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
          color={color}
          size={48}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56},
  inset: {paddingHorizontal: space.lg},
  body: {flex: 1, gap: 2, paddingVertical: space.md},
});
