import type {SettlementRequest} from '../api';
import {expectedOf, postCount, refuseRepeats} from '../books/counts';
import {
  isClosed,
  momentOf,
  requireOpenDay,
  requirePermission,
  requireRecent,
} from '../books/dating';
import {Entry, type Body, type Context} from '../books/entry';
import {countMoment, dayOf} from '../days';
import {sum} from '../numbers/money';
import {forbidden, invalid, Refusal} from '../refusal';
import {writePermission} from '../rights';
import {can, canSeeBalance} from '../roles';

function checkCashierAndDay(
  context: Context,
  cashierId: string,
  day: string,
  closedAt: string,
): void {
  const {books, author} = context;
  requirePermission(context, writePermission.settlement);
  if (cashierId !== author.userId && !can(author.roles, 'books.oversee')) {
    throw forbidden('Cashiers settle only for themselves.');
  }
  if (!books.staffIds.includes(cashierId)) {
    throw invalid('cashierId', 'unknown_id');
  }
  if (day > dayOf(closedAt, books.stall)) {
    throw invalid('day', 'future_day');
  }
  // A cashier who has not settled a closed day still may.
  if (
    books.settlements.some(
      other => other.day === day && other.cashierId === cashierId,
    )
  ) {
    requireOpenDay(context, day);
  }
}

function checkLines(
  {books, author}: Context,
  lines: SettlementRequest['lines'],
): void {
  refuseRepeats(lines, 'accountId');
  const present = lines.map(({accountId}, index) => {
    if (
      !canSeeBalance(
        author.roles,
        books.account(accountId, `lines.${index}.accountId`),
      )
    ) {
      throw forbidden('Only an Owner counts an account of kind owner.');
    }
    return {accountId, expectedCents: expectedOf(books, {accountId})};
  });
  if (
    present.some(
      ({expectedCents}, index) => expectedCents !== lines[index]!.expectedCents,
    )
  ) {
    throw new Refusal(
      'expected_changed',
      'An expected figure has changed. Check the new figures and close again.',
      {
        lines: present,
      },
    );
  }
}

export function postSettlement(
  context: Context,
  request: SettlementRequest,
): Entry[] {
  const {books, author} = context;
  const {day, closesDay} = request;
  const cashierId = request.cashierId ?? author.userId;
  const closedAt = momentOf(request, context);
  checkCashierAndDay(context, cashierId, day, closedAt);
  const countedAt = countMoment(day, closedAt, books.stall);
  requireRecent(context, countedAt);
  checkLines(context, request.lines);

  const entry = new Entry(context, 'settlement', request.id, {
    day,
    occurredAt: closedAt,
  });
  entry.position = {...entry.position, at: countedAt};
  const lines = request.lines.map(line => ({
    ...line,
    differenceCents:
      line.countedCents === null
        ? 0
        : postCount(entry, line, line.countedCents).difference,
  }));
  const differenceCents = sum(lines.map(line => line.differenceCents));
  if (lines.some(line => line.differenceCents !== 0)) {
    entry.notices.push({kind: 'count_difference', cents: differenceCents});
  }
  if (closesDay && !isClosed(books.stall, day)) {
    books.stall = {...books.stall, closedThrough: day};
  }
  entry.body = {
    cashierId,
    closesDay,
    closedAt,
    countedAt,
    lines,
    differenceCents,
  } satisfies Body<'settlement'>;
  return [entry];
}
