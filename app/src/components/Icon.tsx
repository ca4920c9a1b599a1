import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {useColors, type Colors} from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  color?: keyof Colors;
  size?: number;
}

/** Hidden from screen readers: the control round it carries the label. */
export function Icon({name, color = 'muted', size = 24}: Props) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={colors[color]}
      size={size}
      style={{width: size}}
    />
  );
}
