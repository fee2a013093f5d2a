import type { NfeDocument, NfeEvent } from '@ffm/models';
import { checkAccessKey, child, text, type Group } from './fields';
import { statusOfProtocol } from './protocol-codes';
import { Refused } from './refusal';
import type { XmlNode } from './xml';

const CANCELLATION_CODES = ['101', '151', '155'];
const REGISTERED_CODES = [...CANCELLATION_CODES, '135', '136'];
const CANCELLATION = '110111';

function kindOfEvent(type: string): NfeEvent['kind'] {
  if (type === CANCELLATION || type === '110112') return 'cancellation';
  if (type === '110110') return 'correction';
  return type.startsWith('2102') ? 'statement' : 'other';
}

/** What the issuer asked and what the tax authority replied. A file may hold either alone. */
export interface Exchange {
  /** The element that holds both, or else the one that is there. */
  element: XmlNode;
  request: Group;
  reply: Group;
}

export function keyOfExchange({ request, reply }: Exchange): string | null {
  return text(request, 'chNFe') ?? text(reply, 'chNFe');
}

/** Throws unless the reply registers this very request. `invoice` fills in what a nested reply leaves out. */
export function readEvent(exchange: Exchange, invoice?: NfeDocument): NfeEvent {
  const { element, request, reply } = exchange;
  const either = (name: string): string | null => text(reply, name) ?? text(request, name);
  const differs = (name: string): boolean => either(name) !== (text(request, name) ?? either(name));

  const code = text(reply, 'cStat');
  if (code === null || differs('chNFe') || differs('tpEvento')) {
    throw new Refused('nfe_event_unregistered', {}, element.line);
  }
  if (!REGISTERED_CODES.includes(code)) {
    throw new Refused('nfe_event_rejected', { reply: `${code} ${text(reply, 'xMotivo') ?? ''}`.trim() }, element.line);
  }
  const type = either('tpEvento') ?? (CANCELLATION_CODES.includes(code) ? CANCELLATION : null);
  if (type === null || !/^\d{6}$/.test(type))
    throw new Refused('nfe_field_missing', { field: 'tpEvento' }, element.line);

  const details = child(request, 'detEvento') ?? request;
  const [sequence, environment] = [either('nSeqEvento') ?? '', either('tpAmb')];
  return {
    accessKey: checkAccessKey(either('chNFe') ?? invoice?.accessKey ?? '', element.line),
    kind: kindOfEvent(type),
    type,
    sequence: /^\d{1,3}$/.test(sequence) ? Number(sequence) : 1,
    isTest: environment === null ? (invoice?.isTest ?? false) : environment === '2',
    description: text(details, 'descEvento') ?? text(reply, 'xEvento'),
    text: text(details, 'xCorrecao') ?? text(details, 'xJust'),
    occurredAt: text(request, 'dhEvento') ?? text(reply, 'dhRegEvento') ?? text(reply, 'dhRecbto'),
    protocolNumber: text(reply, 'nProt'),
    recipientCnpj: text(reply, 'CNPJDest'),
  };
}

/** A cancellation outranks the other replies, but the protocol shown stays the one that authorized. */
export function applyProtocol(invoice: NfeDocument, reply: XmlNode): void {
  const code = text(reply, 'cStat') ?? '';
  const status = statusOfProtocol(code);
  const eventType = text(reply, 'tpEvento');
  if (!status || (eventType && kindOfEvent(eventType) !== 'cancellation')) return;

  if (!invoice.protocol || status !== 'cancelled') {
    const receivedAt = text(reply, 'dhRecbto') ?? text(reply, 'dhRegEvento');
    invoice.protocol = { number: text(reply, 'nProt'), receivedAt, code, reason: text(reply, 'xMotivo') };
  }
  if (invoice.status !== 'cancelled') invoice.status = status;
  // The test environment authorizes nothing real, whatever the invoice says of itself.
  if (text(reply, 'tpAmb') === '2') invoice.isTest = true;
}

export function applyEvent(invoice: NfeDocument, event: NfeEvent): void {
  if (event.isTest !== invoice.isTest) return;
  invoice.events.push(event);
  if (event.kind === 'cancellation') invoice.status = 'cancelled';
}
