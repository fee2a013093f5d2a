import type { InvoiceParts } from './contents';
import type { XmlNode } from './xml';

const NFE_NAMESPACE = 'http://www.portalfiscal.inf.br/nfe';
const MAX_NAMESPACES = 16;

function escapeAttribute(value: string): string {
  return value.replace(/[&<"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function isInside(element: XmlNode, outer: XmlNode): boolean {
  return element.openedAt > outer.openedAt && element.closedAt < outer.closedAt;
}

/** The element around `body` if it has the expected name, which keeps an invoice's signature with it. */
function wrapperOf(body: XmlNode, name: string): XmlNode {
  const { parent } = body;
  return parent?.name === name && parent.children.filter((node) => node.name === body.name).length === 1
    ? parent
    : body;
}

/**
 * Cuts one invoice and its replies out of a lot, character for character. A lot may hold other companies'
 * invoices, so it is never kept or handed out whole.
 */
export function standaloneXml(source: string, { invoice, protocols, exchanges }: InvoiceParts): string {
  const signed = wrapperOf(invoice, 'NFe');
  const replies = [...protocols.map((body) => wrapperOf(body, 'protNFe')), ...exchanges.map(({ element }) => element)];
  const elements = [signed, ...replies.filter((reply) => !isInside(reply, signed))];

  const inherited: Record<string, string> = { xmlns: NFE_NAMESPACE, versao: invoice.attributes.versao ?? '4.00' };
  for (let ancestor = signed.parent; ancestor; ancestor = ancestor.parent) {
    for (const [name, value] of Object.entries(ancestor.attributes)) {
      if (name.startsWith('xmlns:')) inherited[name] ??= value;
    }
  }
  const attributes = Object.entries(inherited)
    .slice(0, MAX_NAMESPACES)
    .map(([name, value]) => ` ${name}="${escapeAttribute(value)}"`);
  const cut = elements.map(({ openedAt, closedAt }) => source.slice(source.lastIndexOf('<', openedAt - 1), closedAt));
  return `<?xml version="1.0" encoding="UTF-8"?><nfeProc${attributes.join('')}>${cut.join('')}</nfeProc>`;
}
