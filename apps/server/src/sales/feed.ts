import { divideRounded, toCentavos, toScaled, type FedSale, type FeedReceipt } from '@ffm/models';
import { recordFeedKeyUse } from '../alerts/feed-keys';
import type { SaleInFile } from '../files/readings';
import type { FeedScope } from '../http/scope';
import { localTimeOf, type LocalTime } from '../local-time';
import { defineWrite } from '../workers/tasks';
import { exact, sumOf } from './exact';
import { QUANTITY_SCALE, type IncomingItem } from './incoming';
import { cancelRefunds } from './linked/refunds';
import { FEED_SOURCE } from './store/claims';
import type { Outcome } from './store/compare';
import { storeSales } from './store/store-sales';

const PRICE_SCALE = 6;
const CENTAVO_SCALE = 2;

const ACCEPTED: Outcome[] = ['added', 'void', 'cancels', 'cancels_early'];

export const storeFedSales = defineWrite(
  'sales.feed',
  async (writing, { scope, sales }: { scope: FeedScope; sales: FedSale[] }): Promise<FeedReceipt> => {
    await recordFeedKeyUse(writing, scope);
    const sent = { name: FEED_SOURCE, source: FEED_SOURCE, sales: sales.map((sale) => toIncoming(sale, scope)) };
    const { offers } = await cancelRefunds(writing.tx, scope.networkId, [sent]);
    const verdicts = (await storeSales(writing, scope, { offers: [sent, ...offers] })).slice(0, sales.length);
    const accepted = verdicts.filter(({ outcome }) => ACCEPTED.includes(outcome)).length;
    return {
      accepted,
      duplicates: sales.length - accepted,
      conflicts: verdicts.flatMap(({ outcome, sale }) => (outcome === 'conflict' ? (sale.externalId ?? []) : [])),
    };
  },
);

function toIncoming(sale: FedSale, { companyId, timeZone }: FeedScope): SaleInFile {
  const parts = sale.payments.map(({ paymentMethod, amount }) => ({
    segment: sale.segment ?? null,
    paymentMethod,
    amount: toCentavos(amount),
  }));
  const items = (sale.items ?? []).map(toItem);
  const { date, secondOfDay } = localTimeFrom(sale.occurredAt, timeZone);
  return {
    companyId,
    terminal: sale.pos ?? null,
    externalId: sale.externalId,
    date,
    secondOfDay,
    channel: sale.channel ?? 'counter',
    parts,
    items: sumOf(parts, ({ amount }) => amount) < 0 ? items.map(returned) : items,
    cancelled: sale.cancelled ?? false,
    lines: [],
  };
}

function localTimeFrom(occurredAt: string, timeZone: string): LocalTime {
  const hasOffset = /(Z|[-+]\d\d:\d\d)$/.test(occurredAt);
  return hasOffset ? localTimeOf(Date.parse(occurredAt), timeZone) : localTimeOf(Date.parse(`${occurredAt}Z`), 'UTC');
}

function toItem({ sku, name, ...written }: NonNullable<FedSale['items']>[number]): IncomingItem {
  const quantity = toScaled(written.quantity, QUANTITY_SCALE);
  const value = BigInt(quantity) * BigInt(toScaled(written.unitPrice, PRICE_SCALE));
  return {
    sku,
    name,
    quantity,
    revenue: exact(divideRounded(value, 10 ** (QUANTITY_SCALE + PRICE_SCALE - CENTAVO_SCALE))),
  };
}

/** A refund's items come back, whichever sign the till gave them. */
function returned(item: IncomingItem): IncomingItem {
  return { ...item, quantity: -Math.abs(item.quantity), revenue: -Math.abs(item.revenue) };
}
