import { foldText, groupBy, INVOICE_TAXES, toCentavos, type InvoiceStatus } from '@ffm/models';
import type { Db, Tables } from '../database/schema';
import type { InvoiceBucket } from '../database/tables/invoices';
import { newId } from '../ids';
import type { Writing } from '../workers/tasks';
import { describeCopy, readStoredXml, shortHash, type InvoiceCopy } from './copies';
import { appliesTo, findEvents, statusOf, type StoredEvent } from './events';
import { TAX_COLUMNS, updateTotals, type Amounts } from './totals';

export type InvoiceRow = Tables['invoices'];

export interface InvoiceChange {
  before: InvoiceRow | undefined;
  after: InvoiceRow | undefined;
}

/** Across the whole network, where keys are unique. The caller holds each row to its scope. */
export async function findInvoices(db: Db, networkId: string, keys: string[]): Promise<Map<string, InvoiceRow>> {
  const rows = await db
    .selectFrom('invoices')
    .selectAll()
    .where('network_id', '=', networkId)
    .where('access_key', 'in', keys)
    .execute();
  return new Map(rows.map((row) => [row.access_key, row]));
}

/** The copies of each key, best first; among equals, the earliest. */
export async function findCopies(
  db: Db,
  networkId: string,
  keys: string[],
): Promise<Map<string, { batch_id: string; company_id: string; standing: number }[]>> {
  const rows = await db
    .selectFrom('invoice_copies')
    .select(['access_key', 'batch_id', 'company_id', 'standing'])
    .where('network_id', '=', networkId)
    .where('access_key', 'in', keys)
    .orderBy('standing', 'desc')
    .orderBy('supplied_at')
    .execute();
  return groupBy(rows, (row) => row.access_key);
}

export async function findPackedXml(db: Db, batchId: string, accessKey: string): Promise<Uint8Array> {
  const { xml } = await db
    .selectFrom('invoice_copies')
    .select('xml')
    .where('batch_id', '=', batchId)
    .where('access_key', '=', accessKey)
    .executeTakeFirstOrThrow();
  return xml;
}

export function bucketOf({ kind, isTest }: Pick<InvoiceCopy, 'kind' | 'isTest'>, status: InvoiceStatus): InvoiceBucket {
  return status === 'authorized' && !isTest ? kind : 'uncounted';
}

type CopyColumns = Omit<InvoiceRow, 'id' | 'status' | 'bucket'>;

function columnsOf(networkId: string, batchId: string, companyId: string, copy: InvoiceCopy): CopyColumns {
  const taxes = INVOICE_TAXES.map((tax) => [TAX_COLUMNS[tax], toCentavos(copy.taxes[tax] ?? '0')]);
  return {
    ...(Object.fromEntries(taxes) as Amounts),
    total: toCentavos(copy.totalValue),
    network_id: networkId,
    company_id: companyId,
    access_key: copy.accessKey,
    batch_id: batchId,
    issue_date: copy.issueDate,
    issue_order: copy.issueOrder,
    number: copy.number,
    series: copy.series,
    issuer_id: shortHash(copy.issuerCnpj, copy.issuerName),
    issuer_cnpj: copy.issuerCnpj,
    issuer_name: copy.issuerName,
    kind: copy.kind,
    is_test: copy.isTest ? 1 : 0,
    own_status: copy.ownStatus,
  };
}

export function subjectOf(row: CopyColumns): { companyId: string; isTest: boolean; ownStatus: InvoiceStatus } {
  return { companyId: row.company_id, isTest: row.is_test === 1, ownStatus: row.own_status };
}

function withStatus(id: string, columns: CopyColumns, events: StoredEvent[] | undefined): InvoiceRow {
  const subject = subjectOf(columns);
  const status = statusOf(subject, events);
  return { ...columns, id, status, bucket: bucketOf({ kind: columns.kind, isTest: subject.isTest }, status) };
}

/**
 * Derives the invoices of these keys afresh from the copies and events now stored. A commit and an undo both
 * end here, so the order in which files come and go never matters. `justRead` spares reading a batch's XML again.
 */
export async function settleInvoices(
  writing: Writing,
  networkId: string,
  keys: string[],
  justRead?: { batchId: string; copies: Map<string, InvoiceCopy> },
): Promise<InvoiceChange[]> {
  const { tx, insertMany } = writing;
  const invoices = await findInvoices(tx, networkId, keys);
  const copies = await findCopies(tx, networkId, keys);
  const events = await findEvents(tx, networkId, keys);
  const changes: InvoiceChange[] = [];
  const prices: Tables['invoice_prices'][] = [];
  const refilled: InvoiceRow[] = [];
  const batchCompanies: Tables['import_batch_companies'][] = [];

  for (const key of new Set(keys)) {
    const before = invoices.get(key);
    const [best, ...rest] = copies.get(key) ?? [];
    if (!best) {
      if (before) changes.push({ before, after: undefined });
      continue;
    }

    let after: InvoiceRow;
    if (
      before &&
      [best, ...rest].some((copy) => copy.batch_id === before.batch_id && copy.standing === best.standing)
    ) {
      after = withStatus(before.id, before, events.get(key));
      if (after.status !== before.status) {
        const { status, bucket } = after;
        await tx.updateTable('invoices').set({ status, bucket }).where('id', '=', before.id).execute();
        changes.push({ before, after });
      }
    } else {
      const known = best.batch_id === justRead?.batchId ? justRead.copies.get(key) : undefined;
      const copy = known ?? describeCopy(readStoredXml(await findPackedXml(tx, best.batch_id, key)));
      const columns = columnsOf(networkId, best.batch_id, best.company_id, copy);
      after = withStatus(before?.id ?? newId(), columns, events.get(key));
      const invoice = { network_id: networkId, invoice_id: after.id, issue_order: after.issue_order };
      for (const [product, price] of copy.prices) prices.push({ ...invoice, product_key: product, unit_price: price });
      refilled.push(after);
      changes.push({ before, after });
    }

    // An early event's batch learns its company only now, and with it who may list and undo it.
    for (const event of events.get(key) ?? []) {
      if (!appliesTo(event, subjectOf(after))) continue;
      batchCompanies.push({ network_id: networkId, batch_id: event.batchId, company_id: after.company_id });
    }
  }

  const outgoing = changes.flatMap(({ before, after }) =>
    before && before.batch_id !== after?.batch_id ? before : [],
  );
  const outgoingIds = outgoing.map(({ id }) => id);
  await tx.deleteFrom('invoices').where('id', 'in', outgoingIds).execute();
  await insertMany('invoices', refilled);
  await insertMany('invoice_prices', prices);
  await insertMany('import_batch_companies', batchCompanies, { key: ['batch_id', 'company_id'] });
  await updateIssuers(writing, networkId, refilled, outgoing);
  await updateTotals(writing, networkId, changes);
  return changes;
}

async function updateIssuers(
  { tx, insertMany }: Writing,
  networkId: string,
  added: InvoiceRow[],
  removed: InvoiceRow[],
): Promise<void> {
  const countsOf = (rows: InvoiceRow[], sign: 1 | -1): Tables['invoice_issuers'][] =>
    [...groupBy(rows, (row) => row.issuer_id)].map(([id, own]) => ({
      id,
      network_id: networkId,
      cnpj: own[0].issuer_cnpj,
      folded_name: foldText(own[0].issuer_name),
      invoice_count: sign * own.length,
    }));
  for (const counts of [countsOf(added, 1), countsOf(removed, -1)]) {
    await insertMany('invoice_issuers', counts, { key: ['network_id', 'id'], add: ['invoice_count'] });
  }
  if (removed.length === 0) return;
  await tx.deleteFrom('invoice_issuers').where('network_id', '=', networkId).where('invoice_count', '=', 0).execute();
}
