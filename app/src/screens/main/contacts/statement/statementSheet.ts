import {formatCents, type StatementPage} from '@steelyard/ledger';
import type {TFunction} from 'i18next';
import {
  present,
  type Sheet,
  type SheetBlock,
  type SheetTable,
} from '../../../../services/sheets';
import type {DayRange} from '../../../../utils';
import {standingOf} from '../balances';
import {lineText} from './lineText';
import type {Subject} from './subject';

interface Given {
  stallName: string;
  subject: Subject;
  range: DayRange;
  /** The whole range. */
  page: StatementPage;
  printedAt: string;
  /** Whether the device has records for it that the server lacks. */
  hasUnsent: boolean;
}

function linesTable({subject, range, page}: Given, t: TFunction): SheetTable {
  const lines = [...page.items].reverse().map(line => {
    const {title, context, details} = lineText(line, subject, t);
    const item = present(
      title,
      line.wasVoided && `(${t('contacts.statement.voided')})`,
      ...context,
    );
    return {
      cells: [
        line.day,
        item.join(' '),
        formatCents(line.amountCents),
        formatCents(line.balanceCents),
      ],
      notes: details,
    };
  });
  return {
    kind: 'table',
    columns: [
      {label: t('dates.date'), type: 'date'},
      {label: t('contacts.statement.item'), type: 'text'},
      {label: t('common.amount'), type: 'figure'},
      {label: t('common.balance'), type: 'figure'},
    ],
    rows: range.from
      ? [
          {
            cells: [
              range.from,
              t('contacts.statement.opening'),
              '',
              formatCents(page.openingCents),
            ],
            strong: true,
          },
          ...lines,
        ]
      : lines,
  };
}

/** A sign alone would leave the reader to guess which way the balance runs. */
function verdict(
  {stallName, subject: {kind, name}, page}: Given,
  t: TFunction,
): SheetBlock[] {
  if (kind === 'fund') {
    return [];
  }
  const standing = standingOf({kind, balanceCents: page.closingCents});
  const [debtor, creditor] =
    standing === 'owesUs' ? [name, stallName] : [stallName, name];
  const amount = formatCents(Math.abs(page.closingCents));
  const text =
    standing === 'clear'
      ? t('contacts.standing.clear')
      : t('contacts.statement.owes', {debtor, creditor, amount});
  return [
    {kind: 'text', text},
    {kind: 'sign', labels: [t('contacts.statement.confirmedBy')]},
  ];
}

export function statementSheet(given: Given, t: TFunction): Sheet {
  const {subject, range, page} = given;
  return {
    issuer: given.stallName,
    title: t('contacts.statement.title'),
    subtitle: subject.name,
    wide: true,
    blocks: present<SheetBlock>(
      {
        kind: 'rows',
        rows: present(
          subject.truckload && {
            label: t('terms.truckload'),
            value: subject.truckload.label,
          },
          {
            label: t('contacts.statement.days'),
            value: range.from ? `${range.from} ~ ${range.to}` : t('dates.all'),
          },
          {label: t('sheets.printedAt'), value: given.printedAt},
        ),
      },
      given.hasUnsent && {kind: 'text', text: t('contacts.statement.unsent')},
      linesTable(given, t),
      {
        kind: 'total',
        label: t('contacts.statement.closing'),
        value: formatCents(page.closingCents),
      },
      ...verdict(given, t),
    ),
  };
}
