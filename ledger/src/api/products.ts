import * as z from 'zod';
import {defineEndpoints, pageOf, pageQuery, searchText} from './endpoint';
import * as field from './fields';

export const units = ['jin', 'kg', 'box', 'piece'] as const;
export const unit = z.enum(units);
export type Unit = z.infer<typeof unit>;

export const productRequest = z.object({
  id: field.id,
  name: field.name,
  unit,
  defaultPriceCents: field.priceCents,
});

export const product = z.object({
  id: z.string(),
  stallId: z.string(),
  name: z.string(),
  unit,
  defaultPriceCents: z.int(),
  archived: z.boolean(),
});
export type Product = z.infer<typeof product>;

const path = '/stalls/:stallId/products';

export const productEndpoints = defineEndpoints({
  createProduct: {
    method: 'POST',
    path,
    summary: 'Add a product',
    access: 'member',
    status: 201,
    body: productRequest,
    reply: product,
  },
  listProducts: {
    method: 'GET',
    path,
    summary: 'List products by name, archived ones too',
    access: 'member',
    query: pageQuery.extend({q: searchText}),
    reply: pageOf(product),
  },
  readProduct: {
    method: 'GET',
    path: `${path}/:id`,
    summary: 'Read a product',
    access: 'member',
    reply: product,
  },
  updateProduct: {
    method: 'PATCH',
    path: `${path}/:id`,
    summary: 'Change or archive a product',
    access: 'products.write',
    body: productRequest
      .omit({id: true})
      .extend({archived: z.boolean()})
      .partial(),
    reply: product,
  },
});
