import {fromDecimal} from './decimal';

export type TypedNumber =
  | {units: number; reason?: undefined}
  | {
      units?: undefined;
      reason:
        | 'required'
        | 'not_a_number'
        | 'ambiguous_number'
        | 'too_many_decimals'
        | 'too_big';
    };

const grouped = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/**
 * Reads a number as someone typed it, into units of `decimals` places: 2 gives
 * cents and 3 thousandths.
 */
export function readTyped(typed: string, decimals: number): TypedNumber {
  const text = typed
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/。/g, '.')
    .replace(/^−/, '-');
  if (text === '') {
    return {reason: 'required'};
  }
  if (!/^-?[\d.,]+$/.test(text) || !/\d/.test(text)) {
    return {reason: 'not_a_number'};
  }
  // Where three decimals are allowed, "1,234" may be 1234 or 1.234.
  const mayBeDecimalComma = decimals >= 3 && /^-?\d+,\d{3}$/.test(text);
  const [whole = '', fraction = '', ...more] = text
    .replace(/,/g, '')
    .split('.');
  if (
    more.length > 0 ||
    (text.includes(',') && (!grouped.test(text) || mayBeDecimalComma))
  ) {
    return {reason: 'ambiguous_number'};
  }
  if (/[1-9]/.test(fraction.slice(decimals))) {
    return {reason: 'too_many_decimals'};
  }
  const units = fromDecimal(
    `${whole}.${fraction.slice(0, decimals)}`,
    decimals,
  );
  return Number.isSafeInteger(units) ? {units} : {reason: 'too_big'};
}
