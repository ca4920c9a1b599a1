import {useTheme} from '@rneui/themed';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {palettes, size, type Colors, type Mode} from './tokens';

/** Light outside the theme's provider, where the error boundary stands. */
export const useMode = (): Mode => useTheme().theme?.mode ?? 'light';

export const useColors = (): Colors => palettes[useMode()];

export const useWide = (): boolean =>
  useWindowDimensions().width >= size.wideWindow;

/** Makes a hook for styles. They are built once per theme, not once per row that uses them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const built: Partial<Record<Mode, Styles>> = {};
  return function useStyles() {
    const mode = useMode();
    return (built[mode] ??= StyleSheet.create(build(palettes[mode])));
  };
}
