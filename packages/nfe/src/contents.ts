import { keyWrittenOn } from './document';
import { child, text } from './fields';
import { Refused, type RefusalCode } from './refusal';
import { keyOfExchange, type Exchange } from './replies';
import type { XmlNode } from './xml';

/** An `infNFe`, with the replies in the same file that are about it. */
export interface InvoiceParts {
  invoice: XmlNode;
  protocols: XmlNode[];
  exchanges: Exchange[];
}

export interface Contents {
  invoices: InvoiceParts[];
  /** Events whose invoice is in another file. */
  exchanges: Exchange[];
}

/** Documents that are picked by mistake, by an element that gives each away. */
const MISTAKES: [RegExp, RefusalCode][] = [
  [/CTe|^cte/, 'nfe_is_cte'],
  [/mdfe/i, 'nfe_is_mdfe'],
  [/nfs_?e|^(inf)?(dps|rps)$|LoteRps/i, 'nfe_is_nfse'],
  [/^CFe/, 'nfe_is_cfe'],
  [/^res(NFe|Evento)$/, 'nfe_is_summary'],
  [/^infInut$/, 'nfe_is_voiding'],
  [/^protNFe$/, 'nfe_is_protocol'],
];

/** Cancellations had elements of their own before they became events. */
function exchangeIn(element: XmlNode): Exchange | undefined {
  const body = (side: XmlNode | undefined): XmlNode | undefined => child(side, 'infEvento') ?? child(side, 'infCanc');
  switch (element.name) {
    case 'procEventoNFe':
      return { element, request: body(child(element, 'evento')), reply: body(child(element, 'retEvento')) };
    case 'procCancNFe':
      return { element, request: body(child(element, 'cancNFe')), reply: body(child(element, 'retCancNFe')) };
    case 'evento':
    case 'cancNFe':
      return body(element) && { element, request: body(element), reply: undefined };
    case 'retEvento':
    case 'retCancNFe':
      return body(element) && { element, request: undefined, reply: body(element) };
  }
  return undefined;
}

/** Finds the invoices, protocols and events under any wrapper, and gives each reply to its invoice. */
export function findContents(document: XmlNode): Contents {
  const invoices: InvoiceParts[] = [];
  const protocols: XmlNode[] = [];
  const exchanges: Exchange[] = [];

  function visit(element: XmlNode): void {
    const exchange = exchangeIn(element);
    if (exchange?.request || exchange?.reply) exchanges.push(exchange);
    else if (element.name === 'infNFe' && isInvoice(element))
      invoices.push({ invoice: element, protocols: [], exchanges: [] });
    else if (element.name === 'infProt') protocols.push(element);
    else if (element.name !== 'Signature') element.children.forEach(visit);
  }
  visit(document);
  // The events of a CT-e or an MDF-e look like ours, but name no NF-e.
  if (invoices.length === 0 && !exchanges.some(keyOfExchange)) {
    throw new Refused(mistakeIn(document) ?? 'nfe_unknown_xml');
  }

  const byKey = new Map(invoices.map((parts) => [keyWrittenOn(parts.invoice), parts]));
  const enclosing = enclosingInvoices(invoices);
  const ownerOf = (reply: XmlNode, key: string | null): InvoiceParts | undefined => {
    const around = enclosing(reply);
    if (!around) return key === null ? undefined : byKey.get(key);
    // Inside one invoice, a reply about another key counts for nothing.
    return key === null || key === keyWrittenOn(around.invoice) ? around : undefined;
  };

  for (const protocol of protocols) ownerOf(protocol, text(protocol, 'chNFe'))?.protocols.push(protocol);
  const loose: Exchange[] = [];
  for (const exchange of exchanges) {
    const owner = ownerOf(exchange.element, keyOfExchange(exchange));
    if (owner) owner.exchanges.push(exchange);
    else if (!enclosing(exchange.element)) loose.push(exchange);
  }
  return { invoices, exchanges: loose };
}

/** A CT-e lists the invoices that it carries in elements of the same name. */
function isInvoice(element: XmlNode): boolean {
  return element.parent?.name === 'NFe' || child(element, 'ide') !== undefined;
}

function mistakeIn(element: XmlNode): RefusalCode | undefined {
  let code = MISTAKES.find(([pattern]) => pattern.test(element.name))?.[1];
  for (const inner of element.children) code ??= mistakeIn(inner);
  return code;
}

/** Looks up the invoice that an element is inside: the only one under its nearest ancestor that holds any. */
function enclosingInvoices(invoices: InvoiceParts[]): (element: XmlNode) => InvoiceParts | undefined {
  const onlyInvoiceUnder = new Map<XmlNode, InvoiceParts | undefined>();
  for (const parts of invoices) {
    for (let ancestor = parts.invoice.parent; ancestor; ancestor = ancestor.parent) {
      onlyInvoiceUnder.set(ancestor, onlyInvoiceUnder.has(ancestor) ? undefined : parts);
    }
  }
  return (element) => {
    let ancestor = element.parent;
    while (ancestor && !onlyInvoiceUnder.has(ancestor)) ancestor = ancestor.parent;
    return ancestor && onlyInvoiceUnder.get(ancestor);
  };
}
