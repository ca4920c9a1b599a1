import {
  formatCents,
  lineCents,
  toDecimal,
  toMilli,
  type AccountEntry,
  type AccountOfSales,
  type GoodsCount,
  type TruckloadDues,
  type Unit,
} from '@steelyard/ledger';
import type {TFunction} from 'i18next';
import {present, type SheetRow} from '../../../../services/sheets';
import {quantityText} from '../../../../utils/quantityText';

/** A part of an account of sales, as both the screen and the sheet show it. */
export interface Section {
  title: string;
  /** A name, then figures. */
  columns: string[];
  rows: {day: string; cells: string[]; record?: AccountEntry['record']}[];
}

function quantity(
  {qty, packages}: Partial<GoodsCount> & {qty: string},
  unit: Unit,
  t: TFunction,
) {
  const text = quantityText(qty, unit, t);
  return packages
    ? t('contacts.account.inPackages', {quantity: text, packages})
    : text;
}

const fates = ['received', 'sold', 'lost', 'transferred', 'left'] as const;

/** What became of each product. */
export const goodsOf = ({goods}: Pick<AccountOfSales, 'goods'>, t: TFunction) =>
  goods.map(product => ({
    id: product.productId,
    title: product.name,
    rows: fates.flatMap(fate => {
      const count = product[fate];
      return count && (fate !== 'transferred' || count.qty !== '0')
        ? {
            label: t(`contacts.account.${fate}`),
            value: quantity(count, product.unit, t),
          }
        : [];
    }),
  }));

export function sectionsOf(account: AccountOfSales, t: TFunction): Section[] {
  const isDiscounted = account.sales.some(
    sale => sale.netCents < lineCents(toMilli(sale.qty), sale.unitPriceCents),
  );
  const entries = (
    list: 'expenses' | 'payments' | 'writeOffs',
    unnamed: string,
  ) => ({
    title: t(`contacts.account.${list}`),
    columns: [t('contacts.statement.item'), t('common.amount')],
    rows: account[list].map(({day, note, amountCents, record}) => ({
      day,
      record,
      cells: [note || unnamed, formatCents(amountCents)],
    })),
  });
  return [
    {
      title: t('contacts.account.sales'),
      columns: [
        t('terms.product'),
        t('sheets.ticket.qty'),
        t('sheets.ticket.price'),
        t(isDiscounted ? 'contacts.account.afterDiscounts' : 'common.amount'),
      ],
      rows: account.sales.map(
        ({day, name, qty, unit, unitPriceCents, netCents}) => ({
          day,
          cells: [
            name,
            quantity({qty}, unit, t),
            formatCents(unitPriceCents),
            formatCents(netCents),
          ],
        }),
      ),
    },
    {
      title: t('contacts.account.losses'),
      columns: [t('terms.product'), t('sheets.ticket.qty')],
      rows: account.losses.map(({day, name, qty, unit, note}) => ({
        day,
        cells: [note ? `${name} (${note})` : name, quantity({qty}, unit, t)],
      })),
    },
    entries('expenses', t('cashCategories.truckload')),
    entries('payments', t('cashKinds.payment')),
    entries('writeOffs', t('recordKinds.writeOff')),
  ].filter(({rows}) => rows.length > 0);
}

/** From the sales down to what is left. */
export function reckoningOf(dues: TruckloadDues, t: TFunction) {
  const row = (label: string, cents: number): SheetRow => ({
    label,
    value: formatCents(cents),
  });
  const rate = Number(toDecimal(dues.commissionBps, 2));
  return {
    rows: present(
      dues.openingCents !== 0 &&
        row(t('recordKinds.opening'), dues.openingCents),
      row(t('contacts.account.netSales'), dues.salesCents),
      row(t('contacts.account.expenses'), -dues.expensesCents),
      row(t('contacts.account.commission', {rate}), -dues.commissionCents),
      {...row(t('contacts.account.due'), dues.dueCents), strong: true},
      row(t('contacts.account.payments'), -dues.paidCents),
      dues.writtenOffCents !== 0 &&
        row(t('contacts.account.writeOffs'), -dues.writtenOffCents),
    ),
    left: row(
      t(
        dues.leftCents < 0
          ? 'contacts.account.overpaid'
          : 'contacts.account.leftToPay',
      ),
      Math.abs(dues.leftCents),
    ),
  };
}
