import {
  toQty,
  type AccountEntry,
  type AccountOfSales,
  type endpoints,
} from '@steelyard/ledger';
import type {Call} from '../../http/route';
import {readAccountOfSales} from '../../truckloads/accountOfSales';
import {fileName} from '../download';
import type {Words} from '../words';
import {sendWorkbook, sheetOf} from '../workbook';
import {readContext} from './context';

type Row = Partial<AccountOfSales['sales'][number]> & {
  item: string;
  note?: string | null;
};

/** What comes off the consignor's due is negative. */
function rowsOf(
  {truckload, goods, sales, losses, ...money}: AccountOfSales,
  say: Words,
): Row[] {
  const quantities = (figure: 'received' | 'transferred' | 'left') =>
    goods
      .filter(each => each[figure])
      .map(each => ({...each, ...each[figure], item: say(figure)}));
  const deductions = (item: string, entries: AccountEntry[]) =>
    entries.map(entry => ({...entry, item, netCents: -entry.amountCents}));
  const dues = [
    {
      item: `${say('part.commission')} ${toQty(truckload.commissionBps * 10)}%`,
      netCents: -truckload.commissionCents,
    },
    {item: say('due'), netCents: truckload.dueCents},
    ...deductions(say('part.payment'), money.payments),
    ...deductions(say('part.write_off'), money.writeOffs),
    {item: say('leftToPay'), netCents: truckload.leftCents},
  ];
  return [
    ...quantities('received'),
    ...sales.map(sale => ({...sale, item: say('sold')})),
    ...losses.map(loss => ({...loss, item: say('lost')})),
    ...quantities('transferred').filter(({qty}) => qty !== '0'),
    ...quantities('left'),
    {item: say('netSales'), netCents: truckload.salesCents},
    ...(truckload.openingCents
      ? [{item: say('openingBalance'), netCents: truckload.openingCents}]
      : []),
    ...deductions(say('part.expense'), money.expenses),
    ...(truckload.consignorId ? dues : []),
  ];
}

export async function exportAccountOfSales(
  call: Call<typeof endpoints.exportAccountOfSales>,
): Promise<void> {
  const account = await readAccountOfSales(call.db, call.params);
  const {stall, say} = await readContext(call.db, call);
  const sheet = sheetOf(
    say('accountOfSales'),
    [rowsOf(account, say)],
    [
      [say('item'), 'text', row => row.item],
      [say('day'), 'day', row => row.day],
      [say('product'), 'text', row => row.name],
      [say('qty'), 'number', row => row.qty],
      [say('unit'), 'word', row => row.unit && say(row.unit)],
      [say('packages'), 'number', row => row.packages],
      [say('price'), 'cents', row => row.unitPriceCents],
      [say('amount'), 'cents', row => row.netCents],
      [say('note'), 'text', row => row.note],
    ],
  );
  const {label, arrivedAt} = account.truckload;
  const heading = [
    say('accountOfSales'),
    account.consignorName ?? say('own'),
    label,
    arrivedAt,
  ];
  await sendWorkbook(call.res, fileName(...heading), [
    {...sheet, title: [stall.name, heading.join(' · ')]},
  ]);
}
