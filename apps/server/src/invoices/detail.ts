import { fractionOf, type InvoiceDetail, type LastPrice, type NfeDocument, type TimelineEntry } from '@ffm/models';
import { encodingOfXml, statusOfProtocol, warningsOf } from '@ffm/nfe';
import type { Db } from '../database/schema';
import { orNotFound } from '../http/api-error';
import { Download } from '../http/route';
import type { CompanyScope } from '../http/scope';
import { momentOf, productKeyOf, readStoredXml, taxesOf, unpackXml } from './copies';
import { appliesTo, findEvents, isSameEvent, type HeldEvent } from './events';
import { toListItem } from './list';
import { findPackedXml, subjectOf, type InvoiceRow } from './store';

async function findInvoice(db: Db, scope: CompanyScope, id: string): Promise<InvoiceRow> {
  const row = await db.selectFrom('invoices').selectAll().where('id', '=', id).executeTakeFirst();
  return orNotFound(row && scope.companyIds.includes(row.company_id) ? row : undefined);
}

function timelineOf({ protocol }: NfeDocument, events: HeldEvent[]): TimelineEntry[] {
  const distinct = events.filter((event, index) => events.findIndex((other) => isSameEvent(event, other)) === index);
  const lastCorrection = Math.max(...distinct.map(({ kind, sequence }) => (kind === 'correction' ? sequence : -1)));
  const timeOf = ({ occurredAt }: HeldEvent): number => momentOf(occurredAt ?? '') || Number.MAX_SAFE_INTEGER;
  const timeline = distinct
    .sort((one, other) => timeOf(one) - timeOf(other) || one.sequence - other.sequence)
    .map(({ kind, type, sequence, description, text, occurredAt, protocolNumber }): TimelineEntry => {
      const standing = kind === 'correction' && sequence === lastCorrection;
      return { kind, type, sequence, description, text, occurredAt, protocolNumber, standing };
    });

  // A cancellation written over the protocol is among the events already.
  const verdict = protocol && statusOfProtocol(protocol.code);
  if (!protocol || verdict === 'cancelled') return timeline;
  const reply: TimelineEntry = {
    kind: verdict === 'denied' ? 'denial' : 'authorization',
    type: null,
    sequence: null,
    description: protocol.reason,
    text: null,
    occurredAt: protocol.receivedAt,
    protocolNumber: protocol.number,
    standing: false,
  };
  return [reply, ...timeline];
}

/** For each product of the invoice, the latest earlier purchase that the caller may see. */
async function findLastPrices(
  db: Db,
  scope: CompanyScope,
  invoiceId: string,
): Promise<Map<string, Omit<LastPrice, 'change'>>> {
  const rows = await db
    .selectFrom('invoice_prices as own')
    .innerJoin('invoice_prices as last', (join) =>
      join
        .onRef('last.product_key', '=', 'own.product_key')
        .on('last.invoice_id', '=', ({ selectFrom }) =>
          selectFrom('invoice_prices as earlier')
            .innerJoin('invoices as source', 'source.id', 'earlier.invoice_id')
            .select('earlier.invoice_id')
            .where('earlier.network_id', '=', scope.networkId)
            .whereRef('earlier.product_key', '=', 'own.product_key')
            .whereRef('earlier.issue_order', '<', 'own.issue_order')
            .where('source.bucket', '=', 'purchase')
            .where('source.company_id', 'in', scope.companyIds)
            .orderBy('earlier.issue_order', 'desc')
            .limit(1),
        ),
    )
    .innerJoin('invoices', 'invoices.id', 'last.invoice_id')
    .select([
      'own.product_key',
      'invoices.id as invoiceId',
      'invoices.company_id as companyId',
      'invoices.number',
      'invoices.issue_date as issueDate',
      'last.unit_price as unitValue',
    ])
    .where('own.invoice_id', '=', invoiceId)
    .execute();
  return new Map(rows.map(({ product_key, ...price }) => [product_key, price]));
}

export async function readInvoice(db: Db, scope: CompanyScope, id: string): Promise<InvoiceDetail> {
  const row = await findInvoice(db, scope, id);
  const document = readStoredXml(await findPackedXml(db, row.batch_id, row.access_key));
  const events = (await findEvents(db, scope.networkId, [row.access_key])).get(row.access_key) ?? [];
  const lastPrices = await findLastPrices(db, scope, id);

  const items = document.items.map((item) => {
    const last = lastPrices.get(productKeyOf(document, item) ?? '');
    const [price, lastPrice] = [Number(item.unitPrice), Number(last?.unitValue)];
    return {
      description: item.description,
      ncm: item.ncm,
      qty: item.quantity,
      unitValue: item.unitPrice,
      lastPrice: last ? { ...last, change: fractionOf(price - lastPrice, lastPrice) } : null,
    };
  });
  return {
    ...toListItem(row),
    taxes: taxesOf(document),
    items,
    xmlStored: true,
    document: { ...document, status: row.status },
    warnings: warningsOf(document),
    timeline: timelineOf(
      document,
      events.filter((event) => appliesTo(event, subjectOf(row))),
    ),
  };
}

export async function downloadInvoice(db: Db, scope: CompanyScope, id: string): Promise<Download> {
  const { batch_id, access_key } = await findInvoice(db, scope, id);
  const xml = unpackXml(await findPackedXml(db, batch_id, access_key));
  return new Download(`${access_key}.xml`, `application/xml; charset=${encodingOfXml(xml)}`, xml);
}
