import {
  formatCents,
  type CashClose,
  type CashFlow,
  type FundBalances,
} from '@steelyard/ledger';
import type {TFunction} from 'i18next';
import {present} from '../../../../services/sheets';
import {byName, largest, overTime} from '../charts/figures';
import {
  fact,
  inOneLine,
  type Context,
  type Figure,
  type Report,
} from '../report';

const namedAccounts = 8;

const movesOf = (flow: CashFlow, t: TFunction): Figure[] => [
  [t('reports.lists.receipt'), flow.receiptsCents],
  [t('reports.lists.payment'), -flow.paymentsCents],
  [t('reports.cash.difference'), flow.differenceCents],
];

/** Transfers are left out, since over all accounts they come to nothing. */
const summaryOf = (flow: CashFlow, t: TFunction) => ({
  headline: {label: t('reports.cash.closing'), cents: flow.closingCents},
  facts: [
    fact(t('reports.cash.opening'), flow.openingCents),
    ...movesOf(flow, t).map(figure => fact(...figure)),
  ],
});

const stateOf = (
  {closed, differenceCents}: CashFlow & {closed: boolean},
  t: TFunction,
) =>
  present<string>(
    t(closed ? 'reports.cash.closed' : 'reports.cash.open'),
    differenceCents !== 0 &&
      t(`cashier.settlement.${differenceCents > 0 ? 'over' : 'short'}`, {
        amount: formatCents(Math.abs(differenceCents)),
      }),
  ).join(' · ');

export function cashCloseReport(
  cash: CashClose,
  {t, dates, range, navigate}: Context,
): Report {
  const receipts = t('reports.lists.receipt');
  const payments = t('reports.lists.payment');
  return {
    ...summaryOf(cash, t),
    sections: [
      {
        title: t('reports.byDay'),
        chart: {
          shape: 'bars',
          ...overTime(range, dates, cash.days, [
            [receipts, day => day.receiptsCents],
            [payments, day => day.paymentsCents],
          ]),
        },
        columns: [t('dates.date'), receipts, payments, t('common.balance')],
        rows: [...cash.days].reverse().map(({day, ...flow}) => ({
          key: day,
          cells: [
            dates.date(day),
            ...[flow.receiptsCents, flow.paymentsCents, flow.closingCents].map(
              formatCents,
            ),
          ],
          notes: [stateOf(flow, t)],
          onPress: () =>
            navigate('ReportRecords', {
              list: flow.settlements.length > 0 ? 'settlement' : 'receipt',
              from: day,
              to: day,
            }),
        })),
      },
    ],
  };
}

export function fundBalancesReport(
  funds: FundBalances,
  {t, range, navigate}: Context,
): Report {
  const closing = t('reports.cash.closing');
  const notesOf = (flow: CashFlow) =>
    inOneLine([
      ...movesOf(flow, t),
      [t('reports.cash.transfers'), flow.transfersCents],
    ]);
  const accounts = funds.accounts.filter(
    account =>
      account.active ||
      account.closingCents !== 0 ||
      notesOf(account).length > 0,
  );
  const balances = accounts.map(({name, closingCents}) => ({
    name,
    cents: closingCents,
  }));
  return {
    ...summaryOf(funds, t),
    sections: [
      {
        title: t('reports.cash.byAccount'),
        chart: {
          shape: 'rows',
          ...byName(
            closing,
            largest(balances, namedAccounts, t('reports.others')),
          ),
        },
        columns: [t('terms.fundAccount'), t('reports.cash.opening'), closing],
        rows: accounts.map(account => ({
          key: account.accountId,
          cells: [
            account.name,
            formatCents(account.openingCents),
            formatCents(account.closingCents),
          ],
          notes: notesOf(account),
          onPress: () =>
            navigate('AccountStatement', {id: account.accountId, ...range}),
        })),
      },
    ],
  };
}
