import { z } from 'zod';
import { endpoint } from './endpoint';
import { idParamsSchema, idSchema, listOf, nextCursorSchema, pageQueryFields } from './fields';
import { filterSchema } from './filter';
import { amountSchema, moneySchema } from './money';

export const productSortSchema = z.enum(['quantity', 'revenue', 'marketingCogs', 'margin']);
export type ProductSort = z.infer<typeof productSortSchema>;

export const productSchema = z.object({
  productId: idSchema,
  sku: z.string(),
  name: z.string(),
  unitCost: moneySchema.nullable(),
  marketingCost: moneySchema.nullable(),
});
export type Product = z.infer<typeof productSchema>;

export const productSalesSchema = productSchema.extend({
  /** A plain decimal with no trailing zeros, such as "2" or "0.35". */
  quantity: z.string(),
  revenue: moneySchema,
  /** Null while the product has no unit cost. */
  marketingCogs: moneySchema.nullable(),
  /** Null with no unit cost, or with no revenue. */
  margin: z.number().nullable(),
});
export type ProductSales = z.infer<typeof productSalesSchema>;

export const productsReportSchema = listOf(productSalesSchema).extend({
  nextCursor: nextCursorSchema,
  /** Over all pages. `marketingCogs` covers the products that have a cost. */
  totals: z.object({ products: z.number(), withoutCost: z.number(), revenue: moneySchema, marketingCogs: moneySchema }),
});
export type ProductsReport = z.infer<typeof productsReportSchema>;

const costSchema = amountSchema.regex(/^\d{1,7}(\.|$)/, 'invalid_amount').nullable();

/** A cost left out stays as it is; null clears it. */
export const productCostsSchema = z.object({ unitCost: costSchema.optional(), marketingCost: costSchema.optional() });
export type ProductCosts = z.infer<typeof productCostsSchema>;

export const productEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/products',
    summary: 'The products sold in the range, highest first',
    access: 'read',
    query: filterSchema.safeExtend({ sort: productSortSchema.default('revenue'), ...pageQueryFields }),
    response: productsReportSchema,
  }),
  get: endpoint({
    method: 'GET',
    path: '/products/:id',
    summary: 'Read a product and its costs',
    access: 'read',
    params: idParamsSchema,
    response: productSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/products/:id',
    summary: "Set a product's costs, for the whole network and every period",
    access: 'editCatalog',
    params: idParamsSchema,
    body: productCostsSchema,
    response: productSchema,
  }),
};
