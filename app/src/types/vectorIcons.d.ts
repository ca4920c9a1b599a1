// React Native Elements' types still name the icon package's former home.
declare module 'react-native-vector-icons/Icon' {
  import type {TextProps} from 'react-native';

  export interface IconProps extends TextProps {
    name: string;
    size?: number;
    color?: string;
  }
  export type IconButtonProps = IconProps;
}
