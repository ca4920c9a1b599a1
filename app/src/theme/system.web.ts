import type {Mode} from './tokens';

/** Scroll bars follow the mode; screen readers and Chinese glyphs the language. */
export function tellSystem({
  mode,
  language,
}: {
  mode: Mode;
  language: string;
}): void {
  document.documentElement.style.colorScheme = mode;
  document.documentElement.lang = language === 'zh' ? 'zh-Hans' : language;
}
