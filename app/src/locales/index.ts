import type {Language} from '@steelyard/ledger';
import {createInstance} from 'i18next';
import {initReactI18next, useTranslation} from 'react-i18next';
import {deviceLocale} from '../utils/platform';
import * as en from './en';
import * as zh from './zh';

export const deviceLanguage: Language = deviceLocale.startsWith('zh')
  ? 'zh'
  : 'en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: deviceLanguage,
  fallbackLng: false,
  initAsync: false,
  resources: {en: {translation: {...en}}, zh: {translation: {...zh}}},
  // React shows text as text; escaping it here would show the entities.
  interpolation: {escapeValue: false},
});

/** The language that the app is showing, for calls that send mail or make files. */
export const useLanguage = (): Language =>
  useTranslation().i18n.language === 'zh' ? 'zh' : 'en';
