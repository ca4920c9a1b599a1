import path from 'node:path';

export const views = [
  {name: 'phone-en', width: 360, language: 'en'},
  {name: 'phone-zh', width: 360, language: 'zh', dark: true},
  {name: 'tablet', width: 820, language: 'en'},
  {name: 'computer', width: 1280, language: 'en'},
] as const;

export type ViewName = (typeof views)[number]['name'];

export const pictureOf = (view: ViewName, screen: string) =>
  path.resolve(__dirname, '../pictures', view, `${screen}.png`);
