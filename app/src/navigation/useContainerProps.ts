import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {palettes, useMode} from '../theme';

/** The colours behind the screens, and the browser tab's title. */
export function useContainerProps() {
  const {t} = useTranslation();
  const mode = useMode();
  return useMemo(() => {
    const base = mode === 'dark' ? DarkTheme : DefaultTheme;
    return {
      theme: {
        ...base,
        colors: {...base.colors, background: palettes[mode].page},
      },
      documentTitle: {
        formatter: (options?: {title?: string}) =>
          [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      },
    };
  }, [mode, t]);
}
