import type { Centavos, DeliveryStatus, LocalDate } from '@ffm/models';
import type { Timestamp } from '../../local-time';
import type { Period } from '../../period-totals';

export interface DeliveryTables {
  /** Each platform under the spelling that the network first saw. */
  delivery_platforms: { network_id: string; name_key: string; name: string };
  delivery_orders: {
    network_id: string;
    company_id: string;
    date: LocalDate;
    platform: string;
    /** The platform's number for the order, as it is compared: see `codeKeyOf`. */
    external_key: string;
    placed_at: Timestamp;
    value: Centavos;
    status: DeliveryStatus;
    prep_minutes: number | null;
  };
  /** Counts the orders in each status. `value` leaves out the cancelled; `prep_minutes` adds up `timed_orders`. */
  delivery_totals: Record<DeliveryStatus, number> & {
    network_id: string;
    period: Period;
    platform: string;
    company_id: string;
    value: Centavos;
    timed_orders: number;
    prep_minutes: number;
  };
}
