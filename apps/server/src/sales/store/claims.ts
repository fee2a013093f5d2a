import { hash } from 'node:crypto';
import { codeKeyOf, foldText, groupBy, type Centavos } from '@ffm/models';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Db, Tables } from '../../database/schema';
import { totalOf, type IncomingSale } from '../incoming';

// Each batch that supplies a sale, and the feed, leaves a claim on it: its own version of the sale, or a cancellation.
// A sale counts as its earliest claim says, unless any claim cancels it. An undo only removes a batch's claims, so
// the sale passes to the next supplier, or comes back, with no further rule.

export const FEED_SUPPLIER = 0;
export const FEED_SOURCE = 'feed';

export type SaleRow = Tables['sales'];

export interface StoredClaim extends Omit<SaleRow, 'network_id'> {
  source: string;
}

/** A sale as the rollups see it, with keys in place of names. */
export interface SaleFacts {
  terminal: number;
  second: number | null;
  delivery: SaleRow['delivery'];
  total: Centavos;
  parts: [segment: number, paymentMethod: number, amount: Centavos][];
  items: [product: number, quantity: number, revenue: Centavos][];
}

export function factsOf({ terminal, second, delivery, total, parts, items }: StoredClaim): SaleFacts {
  return { terminal, second, delivery, total, parts: JSON.parse(parts), items: JSON.parse(items) };
}

/** Takes one sale's claims in their turn. */
export function countedClaim<Claim extends Pick<SaleRow, 'cancels'>>(claims: Claim[]): Claim | undefined {
  return claims.some((claim) => claim.cancels) ? undefined : claims[0];
}

/** Each sale's claims. */
export function bySale(claims: StoredClaim[]): StoredClaim[][] {
  return [...groupBy(claims, ({ identity, copy }) => `${copy} ${identity}`).values()];
}

export function countedClaims(claims: StoredClaim[]): StoredClaim[] {
  return bySale(claims).flatMap((ofSale) => countedClaim(ofSale) ?? []);
}

/**
 * A sale with an id is known by its terminal and id, a refund apart from its sale. Any other is known by its content,
 * with its time to the minute: `Twins` compares the seconds.
 */
export function identityOf(dayKey: number, sale: IncomingSale): string {
  if (sale.externalId !== null) return identityOfNumber(dayKey, numberOf(sale), totalOf(sale) < 0);
  const terminal = codeKeyOf(sale.terminal ?? '');
  const parts = sale.parts.map((part) => [foldText(part.segment ?? ''), part.paymentMethod, part.amount]);
  const items = sale.items.map((item) => [codeKeyOf(item.sku), item.quantity, item.revenue]);
  const minute = sale.secondOfDay === null ? null : Math.floor(sale.secondOfDay / 60);
  const content = JSON.stringify([terminal, minute, sale.channel, parts, items]);
  return `${dayKey}:#${hash('sha256', content, 'base64url').slice(0, 16)}`;
}

/** A sale's terminal and id, as its identity holds them. */
export function numberOf({ terminal, externalId }: Pick<IncomingSale, 'terminal' | 'externalId'>): string {
  const terminalKey = codeKeyOf(terminal ?? '');
  return `${terminalKey.length}:${terminalKey}${codeKeyOf(externalId ?? '')}`;
}

export function identityOfNumber(dayKey: number, number: string, isRefund: boolean): string {
  return `${dayKey}:${isRefund ? '-' : ''}${number}`;
}

export type ClaimFilter = (where: ExpressionBuilder<Tables, 'sales'>) => Expression<SqlBool>;

export function onDay(dayKey: number): ClaimFilter {
  // ";" is the character after ":".
  return (where) => where.between('sales.identity', `${dayKey}:`, `${dayKey};`);
}

export function withIdentity(identities: string[]): ClaimFilter {
  return (where) => where('sales.identity', 'in', identities);
}

/** In the order of identity, copy and turn. */
export function loadClaims(db: Db, networkId: string, filter: ClaimFilter): Promise<StoredClaim[]> {
  return db
    .selectFrom('sales')
    .leftJoin('sales_suppliers as from', (join) =>
      join.onRef('from.network_id', '=', 'sales.network_id').onRef('from.key', '=', 'sales.supplier'),
    )
    .select([
      'identity',
      'copy',
      'turn',
      'supplier',
      'cancels',
      'terminal',
      'second',
      'delivery',
      'total',
      'parts',
      'items',
    ])
    .select(({ fn, val }) => fn.coalesce('from.source', val(FEED_SOURCE)).as('source'))
    .where('sales.network_id', '=', networkId)
    .where(filter)
    .orderBy('identity')
    .orderBy('copy')
    .orderBy('turn')
    .execute();
}
