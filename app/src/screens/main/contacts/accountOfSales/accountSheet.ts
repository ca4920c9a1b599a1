import type {AccountOfSales} from '@steelyard/ledger';
import type {TFunction} from 'i18next';
import {
  present,
  type Sheet,
  type SheetBlock,
  type SheetTable,
} from '../../../../services/sheets';
import {goodsOf, reckoningOf, sectionsOf, type Section} from './sections';

interface Given {
  stallName: string;
  account: AccountOfSales;
  printedAt: string;
  hasUnsent: boolean;
}

const tableOf = (
  {title, columns, rows}: Section,
  t: TFunction,
): SheetTable => ({
  kind: 'table',
  title,
  columns: [
    {label: t('dates.date'), type: 'date'},
    ...columns.map(
      (label, index) =>
        ({label, type: index === 0 ? 'text' : 'figure'}) as const,
    ),
  ],
  rows: rows.map(({day, cells}) => ({cells: [day, ...cells]})),
});

export function accountSheet(
  {stallName, account, printedAt, hasUnsent}: Given,
  t: TFunction,
): Sheet {
  const {truckload, consignorName} = account;
  const {rows, left} = reckoningOf(truckload, t);
  return {
    issuer: stallName,
    title: t('contacts.account.title'),
    subtitle: present(consignorName, truckload.label).join(' '),
    wide: true,
    blocks: present<SheetBlock>(
      {
        kind: 'rows',
        rows: [
          {label: t('contacts.account.arrived'), value: truckload.arrivedAt},
          {label: t('sheets.printedAt'), value: printedAt},
        ],
      },
      hasUnsent && {kind: 'text', text: t('contacts.account.unsent')},
      ...goodsOf(account, t).map(goods => ({kind: 'rows', ...goods}) as const),
      ...sectionsOf(account, t).map(section => tableOf(section, t)),
      {kind: 'rows', rows},
      {kind: 'total', ...left},
      {kind: 'sign', labels: [t('contacts.statement.confirmedBy')]},
    ),
  };
}
