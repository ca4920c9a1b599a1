import {
  balanceSign,
  knownOf,
  newerFirst,
  recordEffects,
  sum,
  type Known,
  type Local,
  type LocalRecord,
  type StallRows,
  type StatementLine,
} from '@steelyard/ledger';
import type {Subject} from './subject';

/** A line that the device made has no running balance, which only the server knows. */
export type Line = Local<
  Omit<StatementLine, 'balanceCents' | 'recordId' | 'createdBy'>
> & {
  balanceCents?: number;
  slipCode?: string;
};

function goodsOf(
  record: LocalRecord,
  truckloadId: string | null,
  rows: StallRows,
) {
  if (record.recordKind !== 'ticket' && record.recordKind !== 'purchase') {
    return [];
  }
  return record.lines.flatMap(line => {
    const product = rows.products.get(line.productId);
    const isSold = 'unitPriceCents' in line;
    if (
      !product ||
      (isSold && truckloadId && line.truckloadId !== truckloadId)
    ) {
      return [];
    }
    const unitPriceCents = isSold
      ? line.unitPriceCents
      : (line.unitCostCents ?? 0);
    return {...line, name: product.name, unit: product.unit, unitPriceCents};
  });
}

/** One line, or for a consignor one for each truckload. */
function linesOf(
  record: LocalRecord,
  subject: Subject,
  rows: StallRows,
  known: Known,
): Line[] {
  const postings = recordEffects(record, known).postings.filter(
    ({subjectId, truckloadId, cents}) =>
      subjectId === subject.id &&
      cents !== 0 &&
      (!subject.truckload || truckloadId === subject.truckload.id),
  );
  const ticket = record.recordKind === 'ticket' ? record : undefined;
  const cash = record.recordKind === 'cashEntry' ? record : undefined;
  const accountId = [cash?.fromAccountId, cash?.toAccountId].find(
    id => id && id !== subject.id,
  );
  const contactId = subject.kind === 'fund' ? cash?.contactId : null;
  const parts = new Map(
    postings.map(({truckloadId = null, part}) => [truckloadId, part]),
  );

  return [...parts].map(([truckloadId, kind]) => {
    const own = postings.filter(
      posting => (posting.truckloadId ?? null) === truckloadId,
    );
    const amountCents =
      balanceSign(subject.kind) * sum(own.map(({cents}) => cents));
    const goods = goodsOf(record, truckloadId, rows);
    return {
      id: `${record.id} ${truckloadId}`,
      record,
      day: record.day,
      occurredAt: record.occurredAt,
      sync: record.sync,
      kind,
      amountCents,
      isVoid: false,
      isCorrection: false,
      wasVoided: record.voided !== null,
      ticketNumber: ticket?.number ?? null,
      slipCode: ticket?.slipCode,
      category: cash?.category ?? null,
      goods,
      discountCents: ticket
        ? sum(goods.map(({lineCents}) => lineCents)) - amountCents
        : 0,
      note: record.voidReason ?? cash?.note ?? null,
      contactName: rows.contacts.get(contactId ?? '')?.name ?? null,
      accountName: rows.accounts.get(accountId ?? '')?.name ?? null,
      truckloadId,
      truckloadLabel: rows.truckloads.get(truckloadId ?? '')?.label ?? null,
    };
  });
}

/** The lines that the wanted ones of the device's records give, newest first. */
export function deviceLines(
  subject: Subject,
  rows: StallRows,
  isWanted: (record: LocalRecord) => boolean,
): Line[] {
  const known = knownOf(rows);
  return [...rows.records.values()]
    .filter(isWanted)
    .sort(newerFirst)
    .flatMap(record => linesOf(record, subject, rows, known));
}

/** Whether it counts in the device's balances, but not yet in the server's. */
export const isUnsent = ({sync}: Local<object>) =>
  sync === 'pending' || sync === 'approval';

export const voidOf = (line: Line): Line => ({
  ...line,
  isVoid: true,
  wasVoided: false,
  amountCents: -line.amountCents,
});
