import { codeKeyOf, deliveryStatusSchema, foldText, toCentavos, type FedOrder } from '@ffm/models';
import { recordFeedKeyUse } from '../alerts/feed-keys';
import { raiseDeliveriesCancelled, type CancelledOrder } from '../alerts/raise';
import { requireActiveCompany } from '../companies/active-company';
import type { Db } from '../database/schema';
import type { FeedScope } from '../http/scope';
import { localTimeOf, timestampOfText } from '../local-time';
import { defineWrite, type Writing } from '../workers/tasks';
import { MEASURES, totalsOf, type OrderRow } from './totals';

const STATUSES = deliveryStatusSchema.options;

/** Platforms reuse their short order numbers, so the day is part of an order's identity. */
function identityOf({ date, platform, external_key }: OrderRow): string {
  return `${date}\n${platform}\n${external_key}`;
}

/** Messages may arrive in any order. One that is behind can only supply a missing preparation time. */
function advance(known: OrderRow, message: OrderRow): OrderRow {
  const isBehind = known.status === 'cancelled' || STATUSES.indexOf(message.status) < STATUSES.indexOf(known.status);
  const [latest, other] = isBehind ? [known, message] : [message, known];
  return { ...latest, placed_at: known.placed_at, prep_minutes: latest.prep_minutes ?? other.prep_minutes };
}

function isSame(a: OrderRow, b: OrderRow): boolean {
  return a.status === b.status && a.value === b.value && a.prep_minutes === b.prep_minutes;
}

/** "iFood", "IFOOD" and "ifood" are one platform, shown as it was first spelled. */
async function platformNames(
  { tx, insertMany }: Writing,
  networkId: string,
  orders: FedOrder[],
): Promise<Map<string, string>> {
  const firstSpellings = new Map(orders.map(({ platform }) => [foldText(platform), platform] as const).reverse());
  await insertMany(
    'delivery_platforms',
    [...firstSpellings].map(([key, name]) => ({ network_id: networkId, name_key: key, name })),
    { key: ['network_id', 'name_key'] },
  );
  const platforms = await tx
    .selectFrom('delivery_platforms')
    .select(['name_key', 'name'])
    .where('network_id', '=', networkId)
    .where('name_key', 'in', [...firstSpellings.keys()])
    .execute();
  return new Map(platforms.map(({ name_key, name }) => [name_key, name]));
}

function toRow({ networkId, companyId, timeZone }: FeedScope, order: FedOrder, platform = order.platform): OrderRow {
  const placedAt = timestampOfText(order.placedAt, timeZone);
  return {
    network_id: networkId,
    company_id: companyId,
    date: localTimeOf(placedAt, timeZone).date,
    platform,
    external_key: codeKeyOf(order.externalId),
    placed_at: placedAt,
    value: toCentavos(order.value),
    status: order.status,
    prep_minutes: order.prepMinutes ?? null,
  };
}

async function readStored(db: Db, scope: FeedScope, messages: OrderRow[]): Promise<Map<string, OrderRow>> {
  const rows = await db
    .selectFrom('delivery_orders')
    .selectAll()
    .where('network_id', '=', scope.networkId)
    .where('company_id', '=', scope.companyId)
    .where('date', 'in', [...new Set(messages.map((message) => message.date))])
    .where(
      'external_key',
      'in',
      messages.map((message) => message.external_key),
    )
    .execute();
  return new Map(rows.map((row) => [identityOf(row), row]));
}

export const storeFedOrders = defineWrite(
  'delivery.storeFedOrders',
  async (writing, { scope, orders }: { scope: FeedScope; orders: FedOrder[] }) => {
    const { networkId, companyId } = scope;
    await recordFeedKeyUse(writing, scope);
    const names = await platformNames(writing, networkId, orders);
    const messages = orders.map((order) => ({ order, row: toRow(scope, order, names.get(foldText(order.platform))) }));
    const stored = await readStored(
      writing.tx,
      scope,
      messages.map(({ row }) => row),
    );

    const changed = new Map<string, OrderRow>();
    const cancelled: CancelledOrder[] = [];
    for (const { order, row } of messages) {
      const identity = identityOf(row);
      const known = changed.get(identity) ?? stored.get(identity);
      const next = known ? advance(known, row) : row;
      if (known && isSame(known, next)) continue;
      changed.set(identity, next);
      if (next.status === 'cancelled' && known?.status !== 'cancelled') {
        const { platform, date, value } = next;
        cancelled.push({ companyId, platform, externalId: order.externalId, date, value });
      }
    }
    if (changed.size === 0) return { accepted: orders.length };

    const onlyCancels = [...changed].every(([identity, { status }]) => status === 'cancelled' && stored.has(identity));
    if (!onlyCancels) await requireActiveCompany(writing.tx, scope, companyId);

    const rows = [...changed.values()];
    const replaced = [...changed.keys()].flatMap((identity) => stored.get(identity) ?? []);
    await writing.insertMany('delivery_orders', rows, {
      key: ['network_id', 'company_id', 'date', 'platform', 'external_key'],
      replace: ['value', 'status', 'prep_minutes'],
    });
    await writing.insertMany('delivery_totals', totalsOf(rows, replaced).rows(), {
      key: ['network_id', 'company_id', 'period', 'platform'],
      add: MEASURES,
    });
    await raiseDeliveriesCancelled(writing, scope, cancelled);
    writing.publish({ type: 'changed', networkId, topics: ['delivery'], companyIds: [companyId] });
    return { accepted: orders.length };
  },
);
