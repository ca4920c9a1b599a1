import type {Product} from '@steelyard/ledger';
import {statement} from '../db/sql';

export const selectProducts = `
  SELECT id, stall_id AS "stallId", name, unit, default_price_cents AS "defaultPriceCents", archived
  FROM products`;

export const readProducts = statement<Product>(
  `${selectProducts} WHERE stall_id = $1 AND id = ANY ($2)`,
);
