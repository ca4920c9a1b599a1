import type {Purchase, PurchaseRequest, RecordHead} from '../api';
import {toMilli} from '../numbers/decimal';
import {lineCents, sum} from '../numbers/money';
import {flow, supplierSide, type Effects} from './effects';

export type PricedPurchase = Omit<Purchase, keyof RecordHead | 'recordKind'>;

export function pricePurchase({
  type,
  contactId,
  truckload,
  ...request
}: PurchaseRequest): PricedPurchase {
  const lines = request.lines.map(line => ({
    ...line,
    lineCents:
      type === 'own'
        ? lineCents(toMilli(line.qty), line.unitCostCents ?? 0)
        : 0,
  }));
  return {
    type,
    contactId,
    truckloadId: truckload?.id ?? null,
    truckloadLabel: truckload?.label ?? null,
    lines,
    totalCents: sum(lines.map(line => line.lineCents)),
  };
}

export function purchaseEffects(purchase: PricedPurchase): Effects {
  const own = purchase.type === 'own';
  return {
    moves: purchase.lines.map(line => ({
      productId: line.productId,
      truckloadId: own ? null : purchase.truckloadId,
      reason: 'purchase',
      qtyMilli: toMilli(line.qty),
      valueCents: line.lineCents,
      unitPriceCents: line.unitCostCents,
      packages: line.weighing?.packages ?? 0,
    })),
    postings: own
      ? flow(
          'purchase',
          purchase.totalCents,
          supplierSide(purchase.contactId),
          {book: 'stock'},
        )
      : [],
  };
}
