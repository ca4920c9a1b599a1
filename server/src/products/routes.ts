import {endpoints, invalid, type Product} from '@steelyard/ledger';
import {statement} from '../db/sql';
import {afterName, pageByName} from '../http/byName';
import {found} from '../http/problem';
import {route, type Route} from '../http/route';
import {createRoute} from '../writer/routes';
import {readProducts, selectProducts} from './rows';

const listProducts = statement<Product>(`${selectProducts}
  WHERE stall_id = $1 AND (name, id) > ($2, $3) AND strpos(lower(name), lower($4)) > 0
  ORDER BY name, id LIMIT $5`);

const anyMove = statement(
  'SELECT FROM stock_moves WHERE stall_id = $1 AND product_id = $2 LIMIT 1',
);

const updateProduct = statement(`
  UPDATE products SET changed_seq = $3, name = $4, unit = $5, default_price_cents = $6, archived = $7
  WHERE stall_id = $1 AND id = $2`);

export const productRoutes: Route[] = [
  createRoute(endpoints.createProduct, 'product'),

  route(
    endpoints.listProducts,
    async ({db, params, query: {cursor, q = '', limit}}) =>
      pageByName(
        await listProducts(
          db,
          params.stallId,
          ...afterName(cursor),
          q,
          limit + 1,
        ),
        limit,
      ),
  ),

  route(endpoints.readProduct, async ({db, params: {stallId, id}}) =>
    found((await readProducts(db, stallId, [id]))[0]),
  ),

  route(endpoints.updateProduct, ({writer, params: {stallId, id}, body}) =>
    writer.change(stallId, async (tx, seq) => {
      const before = found((await readProducts(tx, stallId, [id]))[0]);
      const product = {...before, ...body};
      if (
        product.unit !== before.unit &&
        (await anyMove(tx, stallId, id)).length > 0
      ) {
        throw invalid('unit', 'unit_fixed');
      }
      const {name, unit, defaultPriceCents, archived} = product;
      await updateProduct(
        tx,
        stallId,
        id,
        seq,
        name,
        unit,
        defaultPriceCents,
        archived,
      );
      return product;
    }),
  ),
];
