import { groupBy, type InvoiceStatus, type NfeEvent } from '@ffm/models';
import type { Db, Tables } from '../database/schema';
import { newId } from '../ids';

/** The companies whose invoice an event may touch; null for any. */
export type Reach = string[] | null;

export interface HeldEvent extends Omit<NfeEvent, 'recipientCnpj'> {
  reach: Reach;
  isEmbedded: boolean;
}

export interface StoredEvent extends HeldEvent {
  batchId: string;
}

interface Subject {
  companyId: string;
  isTest: boolean;
}

export function covers(reach: Reach, other: Reach): boolean {
  return reach === null || (other !== null && other.every((companyId) => reach.includes(companyId)));
}

/** An event applies only within its uploader's scope and its own environment. */
export function appliesTo(event: HeldEvent, { companyId, isTest }: Subject): boolean {
  return event.isTest === isTest && covers(event.reach, [companyId]);
}

/** Among the events of one access key. */
export function isSameEvent(one: HeldEvent, other: HeldEvent): boolean {
  const isSameStep = one.kind === 'cancellation' || (one.type === other.type && one.sequence === other.sequence);
  return one.kind === other.kind && one.isTest === other.isTest && isSameStep;
}

export function statusOf(invoice: Subject & { ownStatus: InvoiceStatus }, events: HeldEvent[] = []): InvoiceStatus {
  const isCancelled = events.some((event) => event.kind === 'cancellation' && appliesTo(event, invoice));
  return isCancelled ? 'cancelled' : invoice.ownStatus;
}

export function eventRow(networkId: string, batchId: string, event: HeldEvent): Tables['invoice_events'] {
  return {
    id: newId(),
    network_id: networkId,
    batch_id: batchId,
    access_key: event.accessKey,
    reach: event.reach && JSON.stringify(event.reach),
    is_embedded: event.isEmbedded ? 1 : 0,
    kind: event.kind,
    type: event.type,
    sequence: event.sequence,
    is_test: event.isTest ? 1 : 0,
    description: event.description,
    text: event.text,
    occurred_at: event.occurredAt,
    protocol_number: event.protocolNumber,
  };
}

/** By access key, with event files first: they tell more than a reply inside an invoice. */
export async function findEvents(db: Db, networkId: string, keys: string[]): Promise<Map<string, StoredEvent[]>> {
  const rows = await db
    .selectFrom('invoice_events')
    .selectAll()
    .where('network_id', '=', networkId)
    .where('access_key', 'in', keys)
    .orderBy('is_embedded')
    .orderBy('id')
    .execute();
  const events = rows.map((row): StoredEvent => ({
    batchId: row.batch_id,
    accessKey: row.access_key,
    reach: row.reach === null ? null : (JSON.parse(row.reach) as string[]),
    isEmbedded: row.is_embedded === 1,
    kind: row.kind,
    type: row.type,
    sequence: row.sequence,
    isTest: row.is_test === 1,
    description: row.description,
    text: row.text,
    occurredAt: row.occurred_at,
    protocolNumber: row.protocol_number,
  }));
  return groupBy(events, (event) => event.accessKey);
}
