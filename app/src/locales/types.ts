import 'i18next';
import type * as en from './en';

export type English = typeof en;

/** The same keys, but for singulars, which Chinese doesn't have. */
type Translated<Texts> = {
  [
    Key in keyof Texts as Key extends `${string}_one` ? never : Key
  ]: Texts[Key] extends string ? string : Translated<Texts[Key]>;
};
export type Chinese = Translated<English>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: English};
  }
}
