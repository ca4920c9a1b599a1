import {
  dayOf,
  formatCents,
  type Command,
  type LocalRecord,
  type StallRows,
} from '@steelyard/ledger';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {useRecord, useStall} from '../../../store/hooks';
import {useDates} from '../../../utils';
import {goodsText, percentText} from '../records/words';
import {ticketName} from '../selling/sales/words';

/** Enough to know a record by, and to judge it. */
export interface Summary {
  title: string;
  when?: string;
  cents?: number;
  details: string[];
}

type Part = string | null | undefined | false;

const filled = (parts: Part[]) =>
  parts.filter((part): part is string => !!part);
const joined = (...parts: Part[]) => filled(parts).join(' · ');

function titleOf(record: LocalRecord, rows: StallRows, t: TFunction): string {
  const nameOf = (id: string | null) =>
    [rows.contacts, rows.accounts, rows.products].flatMap(
      table => table.get(id ?? '')?.name ?? [],
    )[0];
  const kind = t(`recordKinds.${record.recordKind}`);
  switch (record.recordKind) {
    case 'ticket':
      return joined(
        ticketName(record, t),
        record.customerId ? nameOf(record.customerId) : t('terms.walkIn'),
      );
    case 'cashEntry':
      return joined(t(`cashKinds.${record.kind}`), nameOf(record.contactId));
    case 'opening':
      return joined(
        kind,
        nameOf(record.contactId ?? record.accountId ?? record.productId),
      );
    default:
      return joined(kind, 'contactId' in record && nameOf(record.contactId));
  }
}

function detailsOf(record: LocalRecord, rows: StallRows, t: TFunction): Part[] {
  const goods = (id: string, qty: string, priceCents: number | null = null) =>
    goodsText(rows.products.get(id), qty, priceCents, t);
  const named = (id: string) => ({
    account: rows.accounts.get(id)?.name ?? t('terms.fundAccount'),
  });
  const truckload =
    'truckloadId' in record &&
    rows.truckloads.get(record.truckloadId ?? '')?.label;

  switch (record.recordKind) {
    case 'ticket':
      return [
        ...record.lines.map(line =>
          goods(line.productId, line.qty, line.unitPriceCents),
        ),
        record.discountCents > 0 &&
          t('sync.discount', {amount: formatCents(record.discountCents)}),
        ...record.payments.map(({accountId, cents}) =>
          t('sync.paidInto', {...named(accountId), amount: formatCents(cents)}),
        ),
      ];
    case 'purchase':
      return [
        truckload,
        ...record.lines.map(line =>
          goods(line.productId, line.qty, line.unitCostCents),
        ),
      ];
    case 'stocktake':
      return [
        ...record.lines.map(line =>
          t('sync.counted', {goods: goods(line.productId, line.countedQty)}),
        ),
        record.note,
      ];
    case 'cashEntry':
      return [
        joined(
          record.kind !== 'transfer' && t(`cashCategories.${record.category}`),
          truckload,
        ),
        record.fromAccountId && t('sync.from', named(record.fromAccountId)),
        record.toAccountId && t('sync.into', named(record.toAccountId)),
        record.note,
      ];
    case 'writeOff':
      return [truckload, record.reason];
    case 'commissionChange':
      return [joined(truckload, percentText(record.commissionBps))];
    default:
      return [];
  }
}

/** Describes a create or a void. `rows` must have it laid over them. */
export function useSummary(
  command: Command,
  rows: StallRows,
  voids?: LocalRecord,
): Summary {
  const {t} = useTranslation();
  const dates = useDates();
  const stall = useStall();
  const target = command.kind === 'void' ? command.target : undefined;
  const held = rows.records.get((target ?? command.request).id) ?? voids;
  const fetched = useRecord(target?.kind ?? 'ticket', held ? null : target?.id);
  const record = held ?? fetched.record;

  switch (command.kind) {
    case 'contact':
      return {
        title: joined(
          t(`contactKinds.${command.request.kind}`),
          command.request.name,
        ),
        details: [],
      };
    case 'product':
    case 'fundAccount':
      return {
        title: joined(t(`terms.${command.kind}`), command.request.name),
        details: [],
      };
  }

  const kind = command.kind === 'void' ? command.target.kind : command.kind;
  const title = record ? titleOf(record, rows, t) : t(`recordKinds.${kind}`);
  const figures: {id?: string; totalCents?: number; amountCents?: number} =
    record ?? {};
  return {
    title: target ? t('sync.voidOf', {title}) : title,
    when:
      record &&
      joined(
        dates.moment(record.occurredAt),
        record.day !== dayOf(record.occurredAt, stall) &&
          t('sync.forDay', {day: dates.day(record.day)}),
      ),
    cents: figures.totalCents ?? figures.amountCents,
    details: filled(
      command.kind === 'void'
        ? [command.request.reason]
        : record
          ? detailsOf(record, rows, t)
          : [],
    ),
  };
}
