import * as z from 'zod';
import {toMoment} from '../days';
import {limits} from '../limits';
import {toMilli, toQty} from '../numbers/decimal';
import type {Reason} from '../refusal';

const because = (reason: Reason) => ({error: reason, abort: true});

const orRequired = (reason: Reason) => ({
  error: ({input}: {input?: unknown}) =>
    input === undefined || input === null || input === '' ? 'required' : reason,
});

/** Reports a fault that a check across several fields has found. */
export function fault(
  context: z.RefinementCtx,
  path: (string | number)[],
  reason: Reason,
): void {
  context.addIssue({code: 'custom', path, message: reason});
}

/** A field that may be left out or be null, which mean the same. */
export const maybe = <Schema extends z.ZodType>(schema: Schema) =>
  schema.nullable().default(null);

/** Not the nil UUID, which the stored books use for "none". */
export const id = z
  .guid(orRequired('malformed'))
  .toLowerCase()
  .refine(
    value => value !== '00000000-0000-0000-0000-000000000000',
    because('malformed'),
  );

export const day = z.iso
  .date(orRequired('malformed'))
  .refine(value => value >= '0001', because('too_early'));

/** A day that a record can be for. */
export const tradingDay = day.refine(value => value >= '2000', 'too_early');

/** Becomes UTC with milliseconds, so that moments compare as text. */
export const moment = z.iso
  .datetime({offset: true, abort: true})
  .or(z.iso.datetime({offset: true, precision: -1, abort: true}))
  .refine(value => Date.parse(value) >= Date.UTC(2000, 0), because('too_early'))
  .refine(value => Date.parse(value) < Date.UTC(10_000, 0), because('too_big'))
  .transform(value => toMoment(Date.parse(value)));

// With the u flag, \p{Cs} matches a surrogate only where it has no partner.
const unstorable = /[\0\p{Cs}]/u;

export const text = (mostChars: number) =>
  z
    .string(orRequired('malformed'))
    .trim()
    .refine(
      value => value.length <= 2 * mostChars && [...value].length <= mostChars,
      because('too_long'),
    )
    .refine(value => !unstorable.test(value), because('bad_text'))
    .meta({maxLength: mostChars});

export const filledText = (mostChars: number) =>
  text(mostChars).min(1, because('required'));

export const name = filledText(limits.nameChars);
export const note = maybe(text(limits.noteChars));
export const reason = filledText(limits.noteChars);

const whole = (least: number, most: number) =>
  z
    .int(orRequired('malformed'))
    .min(least, because(least === 1 ? 'not_positive' : 'too_small'))
    .max(most, because('too_big'));

export const cents = whole(0, limits.amountCents);
export const signedCents = whole(-limits.amountCents, limits.amountCents);
export const amountCents = whole(1, limits.amountCents);
export const priceCents = whole(0, limits.unitPriceCents);
export const bps = whole(0, 10_000);

export const qtyOrZero = z
  .string(orRequired('not_a_number'))
  .max(20, because('too_big'))
  .regex(/^-?\d+(\.\d+)?$/, because('not_a_number'))
  .refine(value => !value.startsWith('-'), because('not_positive'))
  .refine(value => !/\.\d{4}/.test(value), because('too_many_decimals'))
  .refine(value => toMilli(value) <= limits.qtyMilli, because('too_big'))
  .overwrite(value => toQty(toMilli(value)));

export const qty = qtyOrZero.refine(
  value => value !== '0',
  because('not_positive'),
);

/** A list that is refused for its length before any of its items is read. */
export const list = <Item extends z.ZodType>(
  item: Item,
  most: number,
  least = 1,
) =>
  z.preprocess(
    (value: z.input<Item>[], context) => {
      if (Array.isArray(value) && value.length > most) {
        context.addIssue({
          code: 'too_big',
          origin: 'array',
          maximum: most,
          inclusive: true,
        });
      }
      return value;
    },
    z
      .array(item, orRequired('malformed'))
      .min(least, because('required'))
      .max(most),
  );
