import {ListItem} from '@rneui/themed';
import type {ReactNode} from 'react';
import {View, type PressableStateCallbackType} from 'react-native';
import {themedStyles, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {useAimedPress} from './useAimedPress';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Grey text on the right, such as a setting's present value. */
  value?: string;
  /** Stacked on the right: an amount, a badge. */
  right?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
  chevron?: boolean;
  selected?: boolean;
  struck?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  right,
  children,
  chevron,
  selected,
  struck,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const press = useAimedPress(onPress);
  const pressable = onPress && {
    role: 'button' as const,
    onPress: press,
    style: ({pressed}: PressableStateCallbackType) =>
      (pressed || selected) && styles.selected,
  };
  return (
    <ListItem {...pressable}>
      <View style={styles.parts}>
        {icon && <Icon name={icon} color={tone ?? 'accent'} />}
        <View style={styles.body}>
          <Text bold tone={tone} struck={struck} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text size="small" tone="muted">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {value ? (
          <Text tone="muted" align="right" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {right ? <View style={styles.right}>{right}</View> : null}
        {chevron && <Icon name="chevron-right" />}
      </View>
    </ListItem>
  );
}

const useStyles = themedStyles(colors => ({
  selected: {backgroundColor: colors.selected},
  parts: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12},
  body: {flex: 1, gap: 2},
  value: {maxWidth: '45%'},
  right: {alignItems: 'flex-end', gap: 2, maxWidth: '60%'},
}));
