import { hash } from 'node:crypto';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import {
  INVOICE_TAXES,
  toCentavos,
  toMoney,
  type InvoiceKind,
  type InvoiceStatus,
  type InvoiceTaxes,
  type LocalDate,
  type Money,
  type NfeDocument,
  type NfeEvent,
  type NfeItem,
} from '@ffm/models';
import { readNfeFile, statusOfProtocol } from '@ffm/nfe';

const MAX_NAME_LENGTH = 120;
/** CFOPs of bonus goods and free samples, whose stated price nobody paid. */
const FREE_GOODS = /^\d91[01]$/;

/** What is kept of one copy of an invoice, besides its XML. */
export interface InvoiceCopy {
  accessKey: string;
  number: string;
  series: string;
  issuerCnpj: string;
  issuerName: string;
  issueDate: LocalDate;
  issueOrder: string;
  totalValue: Money;
  taxes: InvoiceTaxes;
  itemCount: number;
  kind: InvoiceKind;
  isTest: boolean;
  /** What its protocol says, before any event. */
  ownStatus: InvoiceStatus;
  /** Unit prices by `productKeyOf`. */
  prices: Map<string, string>;
}

export function shortHash(...parts: string[]): string {
  return hash('sha256', parts.join('\n'), 'base64url').slice(0, 16);
}

function issuerCnpjOf({ issuer }: NfeDocument): string {
  return issuer.cnpj ?? issuer.cpf ?? '';
}

/** Null for an item that the price check leaves out. */
export function productKeyOf(document: NfeDocument, { code, unit, cfop, unitPrice }: NfeItem): string | null {
  const isPaid = /[1-9]/.test(unitPrice ?? '') && !FREE_GOODS.test(cfop ?? '');
  return code && isPaid ? shortHash(issuerCnpjOf(document), code, unit?.toUpperCase() ?? '') : null;
}

/** Sorts times as issuers write them. One with no offset is taken to be in Brasília's. */
export function momentOf(writtenTime: string): number {
  const moment = Date.parse(/T[\d:.]+$/.test(writtenTime) ? `${writtenTime}-03:00` : writtenTime);
  return Number.isNaN(moment) ? Date.parse(writtenTime.slice(0, 10)) : moment;
}

export function taxesOf({ totals }: NfeDocument): InvoiceTaxes {
  const entries = INVOICE_TAXES.map((tax) => [tax, totals[tax] && toMoney(toCentavos(totals[tax]))]);
  return Object.fromEntries(entries) as InvoiceTaxes;
}

function kindOf({ purpose, direction }: NfeDocument): InvoiceKind {
  if (purpose === '4') return 'return';
  return direction === 'in' ? 'entry' : 'purchase';
}

export function describeCopy(document: NfeDocument): InvoiceCopy {
  const prices = new Map<string, string>();
  for (const item of document.items) {
    const productKey = productKeyOf(document, item);
    if (productKey && item.unitPrice && !prices.has(productKey)) prices.set(productKey, item.unitPrice);
  }
  const second = String(Math.floor(momentOf(document.issuedAt) / 1000));
  return {
    accessKey: document.accessKey,
    number: String(Number(document.number)),
    series: String(Number(document.series)),
    issuerCnpj: issuerCnpjOf(document),
    issuerName: (document.issuer.name ?? '').slice(0, MAX_NAME_LENGTH),
    issueDate: document.issueDate,
    issueOrder: second.padStart(10, '0') + document.number.padStart(9, '0'),
    totalValue: toMoney(toCentavos(document.totals.invoice)),
    taxes: taxesOf(document),
    itemCount: document.items.length,
    kind: kindOf(document),
    isTest: document.isTest,
    ownStatus: statusOfProtocol(document.protocol?.code ?? '') ?? 'unconfirmed',
    prices,
  };
}

/** A copy with a protocol outranks one without, and a production protocol outranks a test one. */
export function standingOf({ ownStatus, isTest }: Pick<InvoiceCopy, 'ownStatus' | 'isTest'>): number {
  if (ownStatus === 'unconfirmed') return 0;
  return isTest ? 1 : 2;
}

/** A cancellation written over the protocol becomes an event, so that it holds whichever copy supplies the fields. */
export function eventsOf({ accessKey, isTest, status, protocol, events }: NfeDocument): NfeEvent[] {
  if (status !== 'cancelled' || events.some(({ kind }) => kind === 'cancellation')) return events;
  const reply = statusOfProtocol(protocol?.code ?? '') === 'cancelled' ? protocol : null;
  const cancellation: NfeEvent = {
    accessKey,
    kind: 'cancellation',
    type: '110111',
    sequence: 1,
    isTest,
    description: reply?.reason ?? null,
    text: null,
    occurredAt: reply?.receivedAt ?? null,
    protocolNumber: reply?.number ?? null,
    recipientCnpj: null,
  };
  return [...events, cancellation];
}

export function packXml(bytes: Uint8Array): Uint8Array {
  // Copied, since zlib's result is a view that would keep its whole working buffer alive.
  return new Uint8Array(deflateRawSync(bytes, { level: 3 }));
}

export function unpackXml(packed: Uint8Array): Buffer {
  return inflateRawSync(packed);
}

export function readStoredXml(packed: Uint8Array): NfeDocument {
  const [stored] = readNfeFile(unpackXml(packed)).documents;
  if (!stored) throw new Error('A stored invoice cannot be read');
  return stored.document;
}
