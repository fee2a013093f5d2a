import { toCentavos, toMoney, type Centavos, type Money, type Product, type ProductCosts } from '@ffm/models';
import type { Db, Tables } from '../database/schema';
import { orNotFound } from '../http/api-error';
import type { CompanyScope } from '../http/scope';
import { defineWrite } from '../workers/tasks';

export const PRODUCT_FIELDS = ['id', 'sku', 'name', 'unit_cost', 'marketing_cost'] as const;

export type ProductRow = Pick<Tables['products'], (typeof PRODUCT_FIELDS)[number]>;

export function toProduct({ id, sku, name, unit_cost, marketing_cost }: ProductRow): Product {
  return { productId: id, sku, name, unitCost: moneyOrNull(unit_cost), marketingCost: moneyOrNull(marketing_cost) };
}

export function moneyOrNull(centavos: Centavos | null): Money | null {
  return centavos === null ? null : toMoney(centavos);
}

export async function findProduct(db: Db, { networkId }: CompanyScope, id: string): Promise<Product> {
  const query = db
    .selectFrom('products')
    .select(PRODUCT_FIELDS)
    .where('id', '=', id)
    .where('network_id', '=', networkId);
  return toProduct(orNotFound(await query.executeTakeFirst()));
}

export const setProductCosts = defineWrite(
  'products.setCosts',
  async (
    { tx, publish },
    { scope, id, costs }: { scope: CompanyScope; id: string; costs: ProductCosts },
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
