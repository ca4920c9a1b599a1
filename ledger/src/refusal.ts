import type * as z from 'zod';

/** Every error code of the API, with its HTTP status. */
export const statusOf = {
  invalid: 400,
  code_wrong: 400,
  code_expired: 400,
  credentials_wrong: 400,
  unauthenticated: 401,
  forbidden: 403,
  day_closed: 403,
  not_found: 404,
  id_reused: 409,
  already_void: 409,
  insufficient_funds: 409,
  insufficient_stock: 409,
  more_than_owed: 409,
  expected_changed: 409,
  already_decided: 409,
  epoch_changed: 409,
  too_large: 413,
  too_many_requests: 429,
  internal: 500,
  mail_failed: 502,
  mail_not_set_up: 503,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof statusOf;

/** Why a field is at fault. The app translates the key; programs get the sentence too. */
export const reasons = {
  required: 'This is required.',
  malformed: 'This has the wrong form.',
  too_big: 'This is over the limit.',
  too_small: 'This is under the limit.',
  too_long: 'This text is too long.',
  bad_text: 'Text may not hold NUL or a lone surrogate.',
  not_positive: 'This must be above 0.',
  not_a_number: 'Write a decimal number, such as "30" or "0.755".',
  ambiguous_number: 'This could mean two numbers. Write it without commas.',
  too_many_decimals: 'This has too many decimals.',
  too_early: 'This must be in the year 2000 or later.',
  future_day: 'This day has not begun.',
  unknown_id: 'This stall has nothing with that id.',
  wrong_kind: 'This is of another kind than is needed here.',
  repeated: 'This is listed twice.',
  not_for_category: 'This category does not take this field.',
  same_account: 'The two accounts must differ.',
  discount_too_big: 'The discount is more than the sum of the lines.',
  paid_too_much: 'The payments are more than the total.',
  weighing_mismatch: 'The quantity must be gross less packages times tare.',
  mixed_customers: 'The tickets must belong to one customer, the one named.',
  other_consignor: 'This truckload belongs to someone else.',
  one_subject: 'Name exactly one of a contact, an account and a product.',
  has_opening: 'This already has an opening balance. Void that one first.',
  other_owner: 'Goods can go only to another stall of the same owner.',
  unit_fixed: 'The unit of a product is fixed once it has moved.',
  not_zero: 'An account can be made inactive only when it holds nothing.',
  already_member: 'This email is already on the staff.',
  creator_stays_owner: 'The creator of a stall stays an Owner.',
  too_many_stalls: 'One owner can have 200 stalls at most.',
  password_length: 'A password has 8 to 128 characters.',
  password_common: 'This password is among the commonest. Choose another.',
} as const;
export type Reason = keyof typeof reasons;

export interface Fault {
  /** Such as "lines.0.qty". */
  path: string;
  reason: Reason;
  message: string;
}

/** A request that is turned down, with nothing changed. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly extra: Record<string, unknown>;

  constructor(
    code: ErrorCode,
    detail: string,
    extra: Record<string, unknown> = {},
  ) {
    super(detail);
    this.code = code;
    this.extra = extra;
  }
}

export const forbidden = (
  detail = 'You have no role in this stall that allows this.',
) => new Refusal('forbidden', detail);

const invalidFields = (fields: Fault[]) =>
  new Refusal(
    'invalid',
    fields.map(({path, message}) => `${path || 'body'}: ${message}`).join(' '),
    {fields},
  );

export const invalid = (path: string, reason: Reason): Refusal =>
  invalidFields([{path, reason, message: reasons[reason]}]);

const isReason = (key: string): key is Reason =>
  Object.keys(reasons).includes(key);

/** Our schemas give a `Reason` as their message; zod's own checks give a sentence. */
export function faultOf({path, code, message}: z.core.$ZodIssue): Fault {
  const at = path.join('.');
  return isReason(message)
    ? {path: at, reason: message, message: reasons[message]}
    : {path: at, reason: isReason(code) ? code : 'malformed', message};
}

const mostFaultsNamed = 20;

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw invalidFields(
      result.error.issues.slice(0, mostFaultsNamed).map(faultOf),
    );
  }
  return result.data;
}
