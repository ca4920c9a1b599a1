import {contactKind} from '@steelyard/ledger';

/** A route's params come from the address bar, where anything can be typed. */
export const kindOf = (param: unknown) =>
  contactKind.catch('customer').parse(param);
