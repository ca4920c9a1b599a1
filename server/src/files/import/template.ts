import type {ImportList} from '@steelyard/ledger';
import type {Words} from '../words';
import {sheetOf, type Sheet} from '../workbook';

const columns = {
  contacts: [
    ['name', 'text'],
    ['phone', 'text'],
    ['openingBalance', 'cents'],
    ['kind', 'word'],
    ['note', 'text'],
  ],
  products: [
    ['name', 'text'],
    ['unit', 'word'],
    ['price', 'cents'],
    ['openingQty', 'number'],
    ['unitCost', 'cents'],
  ],
} as const;

/** It has no sample rows, which would be imported if left in: a header names its choices. */
export function templateSheet(list: ImportList, say: Words): Sheet {
  const choices: Record<string, string> = {
    kind: ` (${say('customer')}/${say('consignor')}/${say('supplier')})`,
    unit: ` (${say('jin')}/${say('kg')}/${say('box')}/${say('piece')})`,
  };
  return sheetOf(
    say(list),
    [],
    columns[list].map(([word, type]) => [
      say(word) + (choices[word] ?? ''),
      type,
      () => null,
    ]),
  );
}
