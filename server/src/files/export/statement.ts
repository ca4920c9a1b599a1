import {
  formatCents,
  type Endpoints,
  type StatementLine,
} from '@steelyard/ledger';
import {inSnapshot} from '../../db/sql';
import type {Call} from '../../http/route';
import {rangeBalances} from '../../statements/balances';
import {allPostings, toLine} from '../../statements/lines';
import {towardBalance, type FindSubject} from '../../statements/subject';
import {fileName} from '../download';
import {sendWorkbook, sheetOf} from '../workbook';
import {readContext} from './context';

type Row = Partial<StatementLine> & {item: string};

const plural = {jin: 'jin', kg: 'kg', box: 'boxes', piece: 'pieces'} as const;

export const exportStatement =
  (find: FindSubject) =>
  async (
    call: Call<Endpoints['exportContactStatement' | 'exportAccountStatement']>,
  ): Promise<void> => {
    const {
      subject,
      openingCents,
      closingCents,
      stall,
      cut,
      period,
      say,
      ...show
    } = await inSnapshot(call.db, async tx => {
      const found = await find(tx, call);
      return {
        subject: found,
        ...(await rangeBalances(tx, found, call.query)),
        ...(await readContext(tx, call)),
      };
    });

    async function* rows(): AsyncGenerator<Row[]> {
      let balanceCents = openingCents;
      yield [{item: say('broughtForward'), balanceCents}];
      for await (const postings of allPostings(
        call.db,
        subject,
        call.query,
        cut,
      )) {
        yield postings.map(posting => {
          balanceCents += towardBalance(subject, posting.cents);
          return {
            ...toLine(subject, posting, balanceCents),
            item: show.item(posting),
          };
        });
      }
      yield [{item: say('closingBalance'), balanceCents: closingCents}];
    }

    const details = ({
      goods = [],
      discountCents,
      contactName,
      accountName,
      truckloadLabel,
    }: Row) =>
      [
        truckloadLabel,
        ...goods.map(
          ({name, qty, unit, unitPriceCents}) =>
            `${name} ${qty} ${say(qty === '1' ? unit : plural[unit])} × ${formatCents(unitPriceCents)}`,
        ),
        discountCents && `${say('discount')} ${formatCents(discountCents)}`,
        contactName,
        accountName,
      ]
        .filter(Boolean)
        .join('; ');

    const sheet = sheetOf(say('statement'), rows(), [
      [say('day'), 'day', row => row.day],
      [say('time'), 'word', row => show.time(row.occurredAt)],
      [say('item'), 'text', row => row.item],
      [say('number'), 'number', row => row.ticketNumber],
      [say('details'), 'prose', details],
      [say('amount'), 'cents', row => row.amountCents],
      [say('balance'), 'cents', row => row.balanceCents],
      [say('state'), 'word', show.state],
      [say('note'), 'text', row => row.note],
      [say('author'), 'text', row => show.person(row.createdBy)],
    ]);
    const heading = [
      say('statement'),
      subject.name,
      subject.truckload?.label,
      period,
    ];
    await sendWorkbook(call.res, fileName(...heading), [
      {...sheet, title: [stall.name, heading.filter(Boolean).join(' · ')]},
    ]);
  };
