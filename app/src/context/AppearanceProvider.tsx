import {ThemeProvider} from '@rneui/themed';
import {useLayoutEffect, type PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';
import {deviceLanguage, i18n} from '../locales';
import {usePreference} from '../store/hooks';
import {elementsThemes} from '../theme/elements';
import {tellSystem} from '../theme/system';

/** Applies the chosen language and theme, or else the device's. */
export function AppearanceProvider({children}: PropsWithChildren) {
  const [chosenLanguage] = usePreference('language');
  const [theme] = usePreference('theme');
  const deviceMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = theme === 'system' ? deviceMode : theme;
  const language = chosenLanguage ?? deviceLanguage;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
  useLayoutEffect(() => tellSystem({mode, language}), [mode, language]);

  return <ThemeProvider theme={elementsThemes[mode]}>{children}</ThemeProvider>;
}
