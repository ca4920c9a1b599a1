/** `a × b ÷ divisor`, worked out in bigint and rounded once, half away from zero. */
export function mulDiv(a: number, b: number, divisor: number): number {
  const top = BigInt(a) * BigInt(b) * BigInt(Math.sign(divisor));
  const bottom = BigInt(Math.abs(divisor));
  return Number((2n * top + (top < 0n ? -bottom : bottom)) / (2n * bottom));
}

export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

export const lineCents = (qtyMilli: number, unitPriceCents: number): number =>
  mulDiv(qtyMilli, unitPriceCents, 1000);

export const commissionCents = (salesCents: number, bps: number): number =>
  mulDiv(salesCents, bps, 10_000);

/** Shares a discount over lines by largest remainder, ties to the earlier line. */
export function shareDiscount(
  linesCents: readonly number[],
  discountCents: number,
): number[] {
  const whole = BigInt(sum(linesCents));
  if (discountCents === 0 || whole === 0n) {
    return linesCents.map(() => 0);
  }
  const shares = linesCents.map(cents => {
    const exact = BigInt(cents) * BigInt(discountCents);
    return {cents: Number(exact / whole), remainder: exact % whole};
  });
  const leftCents = discountCents - sum(shares.map(share => share.cents));
  [...shares]
    .sort((a, b) => Number(b.remainder - a.remainder))
    .slice(0, leftCents)
    .forEach(share => (share.cents += 1));
  return shares.map(share => share.cents);
}
