import {reasons, statusOf} from '@steelyard/ledger';
import * as en from '../src/locales/en';
import * as zh from '../src/locales/zh';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [[prefix + key, text]]
      : flatten(text, `${prefix}${key}.`),
  );

const blanksByKey = language =>
  Object.fromEntries(
    flatten(language)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
  );

test('every text is there in both languages, with the same blanks to fill', () => {
  expect(blanksByKey(zh)).toEqual(blanksByKey(en));
});

test('no text is empty, and no English sentence stands in for a Chinese one', () => {
  const english = new Map(flatten(en));
  expect([...english, ...flatten(zh)].filter(([, text]) => !text)).toEqual([]);
  expect(
    flatten(zh).filter(
      ([key, text]) => text === english.get(key) && /[a-z] [a-z]/i.test(text),
    ),
  ).toEqual([]);
});

test('every refusal of the server and every fault of a field has its sentence', () => {
  expect(Object.keys(statusOf).filter(code => !en.errors[code])).toEqual([]);
  expect(Object.keys(reasons).filter(reason => !en.reasons[reason])).toEqual(
    [],
  );
});
