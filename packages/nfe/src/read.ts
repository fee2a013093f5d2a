import type { NfeDocument, NfeEvent } from '@ffm/models';
import { findContents, type InvoiceParts } from './contents';
import { readDocument } from './document';
import { child, modelOfKey, text } from './fields';
import { Refused, type NfeRefusal } from './refusal';
import { applyEvent, applyProtocol, keyOfExchange, readEvent } from './replies';
import { standaloneXml } from './standalone';
import { decodeXml, parseXml } from './xml';

export interface ReadDocument {
  document: NfeDocument;
  line: number;
  /** For one of several in a file: this invoice and its replies, as a file of their own. */
  ownXml: string | null;
}

/** What one file holds. At least one of the lists has something in it. */
export interface NfeFile {
  documents: ReadDocument[];
  /** Registered events whose invoice is not in the file. The others are in their document's `events`. */
  events: { event: NfeEvent; line: number }[];
  /** One for the whole file, or one for each invoice or event that cannot be used. `model` is 55 or 65 where known. */
  refusals: (NfeRefusal & { model: string | null })[];
}

function attempt(step: () => void, onRefusal?: (refusal: NfeRefusal) => void): void {
  try {
    step();
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    onRefusal?.(error.refusal);
  }
}

function readInvoice({ invoice, protocols, exchanges }: InvoiceParts): NfeDocument {
  const document = readDocument(invoice);
  for (const protocol of protocols) applyProtocol(document, protocol);
  // An event that was not registered changes nothing, and is no reason to refuse its invoice.
  for (const exchange of exchanges) attempt(() => applyEvent(document, readEvent(exchange, document)));
  return document;
}

/** Reads the NF-e, NFC-e and events in a file of any layout, wrapper, namespace prefix or ordinary encoding. */
export function readNfeFile(bytes: Uint8Array): NfeFile {
  const file: NfeFile = { documents: [], events: [], refusals: [] };
  const refuseAs = (model: string | null) => (refusal: NfeRefusal) => file.refusals.push({ ...refusal, model });

  attempt(() => {
    const source = decodeXml(bytes);
    const { invoices, exchanges } = findContents(parseXml(source));
    const isShared = invoices.length + exchanges.length > 1;

    for (const parts of invoices) {
      attempt(
        () => {
          const document = readInvoice(parts);
          const ownXml = isShared ? standaloneXml(source, parts) : null;
          file.documents.push({ document, line: parts.invoice.line, ownXml });
        },
        refuseAs(text(child(parts.invoice, 'ide'), 'mod')),
      );
    }
    for (const exchange of exchanges) {
      attempt(
        () => file.events.push({ event: readEvent(exchange), line: exchange.element.line }),
        refuseAs(modelOfKey(keyOfExchange(exchange) ?? '') || null),
      );
    }
  }, refuseAs(null));
  return file;
}
