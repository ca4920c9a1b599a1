const asNumber = (id: string) => BigInt(`0x${id.replace(/-/g, '')}`);

// No I, L, O or U: they are misread on thermal paper.
const slipAlphabet = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const largestPrimeOfSixPlaces = 1_073_741_789n;

/** Six characters by which a ticket printed before it had a number is found again. */
export function slipCode(ticketId: string): string {
  return [...(asNumber(ticketId) % largestPrimeOfSixPlaces).toString(32)]
    .map(digit => slipAlphabet[parseInt(digit, 32)])
    .join('')
    .padStart(6, '0');
}

/**
 * The id of the `index`th thing that a record brings with it, such as a ticket's
 * receipts. The device and the server both arrive at the same one.
 */
export function derivedId(recordId: string, index: number): string {
  const step = 0x9e3779b97f4bn * BigInt(index + 1);
  const tail = (asNumber(recordId.slice(24)) + step) % 0x1000000000000n;
  return recordId.slice(0, 24) + tail.toString(16).padStart(12, '0');
}

/** One key for a product from one source; own goods have no truckload. */
export const lotKey = (lot: {
  productId: string;
  truckloadId?: string | null;
}): string => `${lot.productId}/${lot.truckloadId ?? 'own'}`;
