import {createTheme} from '@rneui/themed';
import {fontFamily} from './font';
import {fontSize, palettes, radius, size, space, type Mode} from './tokens';

function elementsTheme(mode: Mode) {
  const colors = palettes[mode];
  const elementColors = {
    primary: colors.primary,
    background: colors.page,
    white: colors.card,
    black: colors.text,
    grey3: colors.muted,
    divider: colors.border,
    disabled: colors.mutedTint,
    success: colors.success,
    warning: colors.warning,
    error: colors.error,
  };
  return createTheme({
    mode,
    lightColors: elementColors,
    darkColors: elementColors,
    components: {
      Button: {
        radius: radius.control,
        buttonStyle: {
          minHeight: size.target,
          paddingHorizontal: space.lg,
          gap: space.sm,
        },
        titleStyle: {
          fontFamily,
          fontSize: fontSize.body,
          fontWeight: '700',
          flexShrink: 1,
        },
        disabledTitleStyle: {color: colors.muted},
      },
      Card: {
        containerStyle: {
          margin: 0,
          padding: space.lg,
          borderRadius: radius.card,
          borderColor: colors.border,
          shadowColor: 'transparent',
          overflow: 'hidden',
        },
      },
      Input: {
        renderErrorMessage: false,
        containerStyle: {paddingHorizontal: 0},
        inputContainerStyle: {
          borderWidth: 1,
          borderRadius: radius.control,
          borderColor: colors.outline,
          backgroundColor: colors.card,
        },
        inputStyle: {
          fontFamily,
          fontSize: fontSize.body,
          minHeight: size.target,
          minWidth: 0,
          paddingHorizontal: space.md,
        },
        leftIconContainerStyle: {paddingLeft: space.md, paddingRight: 0},
        rightIconContainerStyle: {paddingRight: 0},
      },
      ListItem: {
        containerStyle: {
          minHeight: 56,
          paddingVertical: space.md,
          paddingHorizontal: space.lg,
          backgroundColor: 'transparent',
        },
      },
      Overlay: {
        backdropStyle: {backgroundColor: 'rgba(0, 0, 0, 0.55)'},
        overlayStyle: {
          width: '94%',
          maxWidth: size.dialog,
          maxHeight: '88%',
          padding: 0,
          borderRadius: radius.card,
          backgroundColor: colors.dialog,
          overflow: 'hidden',
        },
      },
    },
  });
}

export const elementsThemes = {
  light: elementsTheme('light'),
  dark: elementsTheme('dark'),
};
