import type { Centavos, Channel, LocalDate, PaymentMethod } from '@ffm/models';
import { sumOf } from './exact';

export const QUANTITY_SCALE = 4;

export interface IncomingItem {
  sku: string;
  name: string;
  /** In units of 10^-QUANTITY_SCALE. Negative in a refund. */
  quantity: number;
  /** The line's value. Negative in a refund. */
  revenue: Centavos;
}

/** A part of a sale's total, paid one way for one segment. */
export interface IncomingPart {
  /** Null takes the company's segment. */
  segment: string | null;
  paymentMethod: PaymentMethod;
  amount: Centavos;
}

/** One ticket or refund, as a file or the feed gave it, before it is compared with what is stored. */
export interface IncomingSale {
  companyId: string;
  /** The terminal's code, as written. */
  terminal: string | null;
  /** The till's own number for the sale, as written. */
  externalId: string | null;
  date: LocalDate;
  /** Seconds since local midnight; null when the source gives no time. */
  secondOfDay: number | null;
  channel: Channel;
  /** The sale's total is their sum. A negative total is a refund. */
  parts: IncomingPart[];
  items: IncomingItem[];
  /** Takes out the stored sale of this identity instead of adding one. */
  cancelled: boolean;
  /** Lets a cancellation with no id take out one identical record. */
  cancelsTwin?: boolean;
}

export function totalOf(sale: IncomingSale): Centavos {
  return sumOf(sale.parts, (part) => part.amount);
}
