import type { Centavos, InvoiceKind, InvoiceStatus, LocalDate, NfeEvent } from '@ffm/models';
import type { Timestamp } from '../../local-time';
import type { Flag } from '../columns';

export type InvoiceAmountColumn = 'total' | 'icms' | 'icms_st' | 'ipi' | 'pis' | 'cofins' | 'ibs' | 'cbs' | 'selective';

/** The total that an invoice enters: its kind's, unless it is a test or is not authorized. */
export type InvoiceBucket = InvoiceKind | 'uncounted';

/** Batches supply `invoice_copies` and `invoice_events`. The other tables are derived from those two. */
export interface InvoiceTables {
  invoice_copies: {
    network_id: string;
    batch_id: string;
    access_key: string;
    company_id: string;
    /** The highest supplies the invoice's fields: see `standingOf`. */
    standing: number;
    supplied_at: Timestamp;
    /** The uploaded bytes, deflated. */
    xml: Uint8Array;
  };
  invoice_events: {
    id: string;
    network_id: string;
    batch_id: string;
    access_key: string;
    /** A JSON array of the companies whose invoice the event may touch; null for any. */
    reach: string | null;
    /** Whether it came inside a copy of its invoice, and not as a file of its own. */
    is_embedded: Flag;
    kind: NfeEvent['kind'];
    type: string;
    sequence: number;
    is_test: Flag;
    description: string | null;
    text: string | null;
    occurred_at: string | null;
    protocol_number: string | null;
  };
  /** Each name under which a supplier has issued. A search reads these instead of every invoice. */
  invoice_issuers: { id: string; network_id: string; cnpj: string; folded_name: string; invoice_count: number };
  invoices: Record<InvoiceAmountColumn, Centavos> & {
    id: string;
    network_id: string;
    company_id: string;
    access_key: string;
    /** The batch whose copy supplies the fields. */
    batch_id: string;
    issue_date: LocalDate;
    /** Sorts by the moment of issue, then by number. */
    issue_order: string;
    number: string;
    series: string;
    issuer_id: string;
    issuer_cnpj: string;
    issuer_name: string;
    kind: InvoiceKind;
    is_test: Flag;
    /** What that copy's protocol says, before any event. */
    own_status: InvoiceStatus;
    status: InvoiceStatus;
    bucket: InvoiceBucket;
  };
  /** `product_key` stands for a supplier, a code and a unit. */
  invoice_prices: {
    network_id: string;
    invoice_id: string;
    product_key: string;
    issue_order: string;
    unit_price: string;
  };
  /** `period` is a day (YYYY-MM-DD) or a month (YYYY-MM). Each invoice is in one row of either. */
  invoice_totals: Record<InvoiceAmountColumn, Centavos> & {
    network_id: string;
    period: string;
    company_id: string;
    status: InvoiceStatus;
    bucket: InvoiceBucket;
    count: number;
  };
}
