import {
  FIRST_DATE,
  LAST_DATE,
  toCentavos,
  toMoney,
  type Centavos,
  type Money,
  type Product,
  type ProductCosts,
} from '@ffm/models';
import type { Db, Tables } from '../database/schema';
import { orNotFound } from '../http/api-error';
import type { Scope } from '../http/scope';
import { defineWrite } from '../workers/tasks';
import { readSheet } from './rollups/read';

export const PRODUCT_FIELDS = ['id', 'sku', 'name', 'unit_cost', 'marketing_cost'] as const;

export type ProductRow = Pick<Tables['products'], (typeof PRODUCT_FIELDS)[number]>;

export function toProduct({ id, sku, name, unit_cost, marketing_cost }: ProductRow): Product {
  return { productId: id, sku, name, unitCost: moneyOrNull(unit_cost), marketingCost: moneyOrNull(marketing_cost) };
}

export function moneyOrNull(centavos: Centavos | null): Money | null {
  return centavos === null ? null : toMoney(centavos);
}

async function wasSoldIn(db: Db, scope: Scope, productKey: number): Promise<boolean> {
  const sold = await readSheet(db, { ...scope, from: FIRST_DATE, to: LAST_DATE }, 'products');
  return new Map(sold.rows()).has(productKey);
}

/** A member with a list of companies sees only the products that those have sold. */
export async function findProduct(db: Db, scope: Scope, id: string): Promise<Product> {
  const product = await db
    .selectFrom('products')
    .select([...PRODUCT_FIELDS, 'key'])
    .where('id', '=', id)
    .where('network_id', '=', scope.networkId)
    .executeTakeFirst();
  const isVisible = product && (scope.allCompanies || (await wasSoldIn(db, scope, product.key)));
  return toProduct(orNotFound(isVisible ? product : undefined));
}

export const setProductCosts = defineWrite(
  'products.setCosts',
  async (
    { tx, publish },
    { scope, id, costs }: { scope: Scope; id: string; costs: ProductCosts },
  ): Promise<Product> => {
    const product = await findProduct(tx, scope, id);
    const { unitCost = product.unitCost, marketingCost = product.marketingCost } = costs;
    const stored = (cost: Money | null): Centavos | null => (cost === null ? null : toCentavos(cost));
    await tx
      .updateTable('products')
      .set({ unit_cost: stored(unitCost), marketing_cost: stored(marketingCost) })
      .where('id', '=', id)
      .execute();
    publish({ type: 'changed', networkId: scope.networkId, topics: ['products'], companyIds: [] });
    return findProduct(tx, scope, id);
  },
);
