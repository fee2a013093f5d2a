import type { Centavos, LocalDate } from '@ffm/models';
import type { Flag } from '../columns';

// A `key` is a small number, unique in its network, that stands for its row in millions of sales and in the rollups.

export interface SalesTables {
  products: {
    id: string;
    network_id: string;
    key: number;
    sku: string;
    /** The SKU as it is compared: see `codeKeyOf`. */
    sku_key: string;
    name: string;
    unit_cost: Centavos | null;
    marketing_cost: Centavos | null;
  };
  sales_segments: { network_id: string; key: number; name: string; name_key: string };
  /** The files of one source within a committed batch. `day_keys` is a JSON array of the days that they touch. */
  sales_suppliers: { network_id: string; key: number; batch_id: string; source: string; day_keys: string };
  /** A company has a row here for as long as it has any row in `sales` on that day. */
  sales_days: {
    company_id: string;
    date: LocalDate;
    network_id: string;
    key: number;
    /** Its rows in `sales`. */
    claims: number;
    /** Its tickets and refunds that count. */
    records: number;
    last_second: number | null;
    /** JSON: `[source, records, total]` for each source with records that count. */
    sources: string;
    source_count: number;
  };
  /** What one supplier says of one sale. Rows are added and removed, never changed: see `sales/store/claims.ts`. */
  sales: {
    network_id: string;
    /** Starts with the key of its day. */
    identity: string;
    /** Tells apart equal sales that have no id. */
    copy: number;
    /** The order in which the claims on this sale arrived. */
    turn: number;
    supplier: number;
    cancels: Flag;
    terminal: number;
    /** Since local midnight. */
    second: number | null;
    delivery: Flag;
    total: Centavos;
    /** JSON: `[segment, payment method, amount]` for each part of the total. */
    parts: string;
    /** JSON: `[product, quantity, revenue]` for each item. */
    items: string;
  };
  /** See `sales/rollups/layout.ts`. */
  sales_rollups: {
    company_id: string;
    period: number;
    kind: 'days' | 'segments' | 'terminals' | 'products';
    network_id: string;
    /** On a month's sheet: days 1 to this one have a running total of their own, and later days equal the month's. */
    copied_days: number;
    cells: Uint8Array;
  };
}
