import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {fontFamily, fontSize, themedStyles, type Tone} from '../theme';

export interface TextProps extends NativeTextProps {
  size?: keyof typeof fontSize;
  tone?: Tone;
  bold?: boolean;
  align?: 'center' | 'right';
  /** For what was voided. */
  struck?: boolean;
}

export function Text({
  size = 'body',
  tone = 'text',
  bold,
  align,
  struck,
  style,
  ...rest
}: TextProps) {
  const tones = useTones();
  return (
    <NativeText
      style={[
        styles.text,
        styles[size],
        tones[tone],
        bold && styles.bold,
        align && styles[align],
        struck && styles.struck,
        style,
      ]}
      {...rest}
    />
  );
}

const sized = (px: number) => ({
  fontSize: px,
  lineHeight: Math.round(px * 1.4),
});

const styles = StyleSheet.create({
  text: {fontFamily, fontVariant: ['tabular-nums']},
  caption: sized(fontSize.caption),
  small: sized(fontSize.small),
  body: sized(fontSize.body),
  title: sized(fontSize.title),
  figure: sized(fontSize.figure),
  bold: {fontWeight: '700'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
  struck: {textDecorationLine: 'line-through'},
});

const useTones = themedStyles(colors => ({
  text: {color: colors.text},
  muted: {color: colors.muted},
  accent: {color: colors.accent},
  success: {color: colors.success},
  warning: {color: colors.warning},
  error: {color: colors.error},
}));
