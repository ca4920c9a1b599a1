import * as z from 'zod';
import {limits} from '../../limits';
import {toMilli} from '../../numbers/decimal';
import {lineCents, sum} from '../../numbers/money';
import {searchText} from '../endpoint';
import * as field from '../fields';
import {recordCalls, recordKind, recordRequest, recordView} from './record';
import {weighedLine, weighing} from './weighing';

export const ticketRequest = recordRequest
  .extend({
    customerId: field.maybe(field.id),
    lines: field.list(
      weighedLine.safeExtend({
        truckloadId: field.maybe(field.id),
        unitPriceCents: field.priceCents,
      }),
      limits.lines,
    ),
    discountCents: field.cents.default(0),
    payments: field
      .list(
        z.object({accountId: field.id, cents: field.amountCents}),
        limits.paymentsPerTicket,
        0,
      )
      .default([]),
  })
  .superRefine(({lines, discountCents, payments}, context) => {
    const linesCents = sum(
      lines.map(line => lineCents(toMilli(line.qty), line.unitPriceCents)),
    );
    if (linesCents > limits.amountCents) {
      field.fault(context, ['lines'], 'too_big');
    } else if (discountCents > linesCents) {
      field.fault(context, ['discountCents'], 'discount_too_big');
    } else if (
      sum(payments.map(({cents}) => cents)) >
      linesCents - discountCents
    ) {
      field.fault(context, ['payments'], 'paid_too_much');
    }
  });
export type TicketRequest = z.output<typeof ticketRequest>;

export const ticketStatuses = ['unpaid', 'partial', 'paid', 'void'] as const;

export const ticket = recordView('ticket', {
  number: z.int(),
  slipCode: z.string(),
  customerId: z.string().nullable(),
  lines: z.array(
    z.object({
      productId: z.string(),
      truckloadId: z.string().nullable(),
      qty: z.string(),
      weighing: weighing.nullable(),
      unitPriceCents: z.int(),
      lineCents: z.int(),
      /** Less its share of the discount. */
      netCents: z.int(),
    }),
  ),
  discountCents: z.int(),
  totalCents: z.int(),
  /** What was paid as it was written. Each is a receipt of its own. */
  payments: z.array(
    z.object({receiptId: z.string(), accountId: z.string(), cents: z.int()}),
  ),
  paidCents: z.int(),
  /** The receipts, write-offs and opening credit that pay it now. */
  paidBy: z.array(
    z.object({
      recordId: z.string(),
      recordKind,
      accountId: z.string().nullable(),
      cents: z.int(),
      /** Received against this ticket, not on total debt. */
      against: z.boolean(),
      occurredAt: z.string(),
      createdBy: z.string(),
    }),
  ),
  status: z.enum(ticketStatuses),
});
export type Ticket = z.infer<typeof ticket>;

export function ticketStatus({
  totalCents,
  paidCents,
  voided,
}: Pick<Ticket, 'totalCents' | 'paidCents' | 'voided'>): Ticket['status'] {
  if (voided) {
    return 'void';
  }
  if (paidCents === totalCents) {
    return 'paid';
  }
  return paidCents === 0 ? 'unpaid' : 'partial';
}

export const ticketCalls = recordCalls({
  path: '/tickets',
  noun: 'ticket',
  readers: 'tickets.read',
  request: ticketRequest,
  view: ticket,
  filters: {
    customerId: field.id.optional(),
    /** `owing` is unpaid or partial. */
    status: z.enum([...ticketStatuses, 'owing']).optional(),
    /** A number, a slip code, or part of the customer's name or phone. */
    q: searchText,
  },
});
