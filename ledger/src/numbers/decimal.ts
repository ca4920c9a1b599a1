/** A decimal text as a whole number of its smallest unit: ("1.2", 2) is 120. */
export function fromDecimal(text: string, decimals: number): number {
  const [whole = '', fraction = ''] = text.split('.');
  return Number(whole + fraction.padEnd(decimals, '0')) + 0;
}

/** The reverse of `fromDecimal`, with every decimal shown: (120, 2) is "1.20". */
export function toDecimal(units: number, decimals: number): string {
  const digits = String(Math.abs(units)).padStart(decimals + 1, '0');
  const sign = units < 0 ? '-' : '';
  return `${sign}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** The API's quantity ("0.755") in thousandths. */
export const toMilli = (qty: string): number => fromDecimal(qty, 3);

/** Thousandths as the API's quantity, without trailing zeros. */
export const toQty = (qtyMilli: number): string =>
  toDecimal(qtyMilli, 3).replace(/\.?0{1,3}$/, '');

/** Money as people read it: "1,234.50". */
export const formatCents = (cents: number): string =>
  toDecimal(cents, 2).replace(/\B(?=(\d{3})+\.)/g, ',');
