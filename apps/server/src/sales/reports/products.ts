import {
  divideRounded,
  fractionOf,
  fromScaled,
  toMoney,
  type Centavos,
  type ProductSales,
  type ProductSort,
  type ProductsReport,
} from '@ffm/models';
import type { Db } from '../../database/schema';
import { readCursor } from '../../http/paging';
import type { Filter } from '../../http/scope';
import { exact, sumOf } from '../exact';
import { QUANTITY_SCALE } from '../incoming';
import { knownEntry } from '../maps';
import { moneyOrNull, PRODUCT_FIELDS, toProduct, type ProductRow } from '../products';
import { PRODUCT_COLUMNS } from '../rollups/layout';
import { readSheet } from '../rollups/read';

interface SoldProduct {
  product: ProductRow;
  quantity: number;
  revenue: Centavos;
  marketingCogs: Centavos | null;
  margin: number | null;
}

function soldProduct(product: ProductRow, cells: number[]): SoldProduct {
  const [quantity, revenue] = [cells[PRODUCT_COLUMNS.quantity] ?? 0, cells[PRODUCT_COLUMNS.revenue] ?? 0];
  if (product.unit_cost === null) return { product, quantity, revenue, marketingCogs: null, margin: null };
  const cost = BigInt(product.unit_cost + (product.marketing_cost ?? 0));
  const marketingCogs = exact(divideRounded(BigInt(quantity) * cost, 10 ** QUANTITY_SCALE));
  return { product, quantity, revenue, marketingCogs, margin: fractionOf(revenue - marketingCogs, revenue) };
}

/** Highest first, and those with no such figure last. */
function orderBy(sort: ProductSort): (a: SoldProduct, b: SoldProduct) => number {
  const valueOf = (sold: SoldProduct): number => sold[sort] ?? Number.MIN_SAFE_INTEGER;
  return (a, b) => valueOf(b) - valueOf(a) || b.revenue - a.revenue || (a.product.sku < b.product.sku ? -1 : 1);
}

function toProductSales({ product, quantity, revenue, marketingCogs, margin }: SoldProduct): ProductSales {
  return Object.assign(toProduct(product), {
    quantity: fromScaled(quantity, QUANTITY_SCALE).replace(/\.?0+$/, ''),
    revenue: toMoney(revenue),
    marketingCogs: moneyOrNull(marketingCogs),
    margin,
  });
}

export async function productsReport(
  db: Db,
  filter: Filter,
  { sort, cursor, limit }: { sort: ProductSort; cursor?: string; limit: number },
): Promise<ProductsReport> {
  const cellsByKey = new Map((await readSheet(db, filter, 'products')).rows());
  const products = await db
    .selectFrom('products')
    .select([...PRODUCT_FIELDS, 'key'])
    .where('network_id', '=', filter.networkId)
    .where('key', 'in', [...cellsByKey.keys()])
    .execute();
  const sold = products.map((product) => soldProduct(product, knownEntry(cellsByKey, product.key))).sort(orderBy(sort));

  const start = cursor ? Math.max(0, readCursor(cursor, ['integer'])[0]) : 0;
  return {
    items: sold.slice(start, start + limit).map(toProductSales),
    nextCursor: start + limit < sold.length ? String(start + limit) : null,
    totals: {
      products: sold.length,
      withoutCost: sold.filter(({ marketingCogs }) => marketingCogs === null).length,
      revenue: toMoney(sumOf(sold, ({ revenue }) => revenue)),
      marketingCogs: toMoney(sumOf(sold, ({ marketingCogs }) => marketingCogs ?? 0)),
    },
  };
}
