import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';
import { SaxesParser } from 'saxes';
import { Refused } from './refusal';

export const MAX_XML_BYTES = 5 * 1024 * 1024;
const MAX_DEPTH = 32;

export interface XmlNode {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  /** Empty in an element that holds others. */
  text: string;
  children: XmlNode[];
  parent: XmlNode | undefined;
  line: number;
  /** Where the opening and the closing tag end in the source. */
  openedAt: number;
  closedAt: number;
}

/** The declared encoding is not consulted: issuers often declare one and write another. */
export function encodingOfXml(bytes: Uint8Array): string {
  return getBOMEncoding(bytes) ?? (isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}

export function decodeXml(bytes: Uint8Array): string {
  if (bytes.length > MAX_XML_BYTES) throw new Refused('nfe_too_large');
  const source = legacyHookDecode(bytes, encodingOfXml(bytes)).trim();
  if (source === '') throw new Refused('nfe_empty');
  if (source.startsWith('%PDF')) throw new Refused('nfe_is_pdf');
  if (!source.startsWith('<')) throw new Refused('nfe_not_xml');
  return source;
}

/** Returns the document, whose one child is the root element. */
export function parseXml(source: string): XmlNode {
  const parser = new SaxesParser();
  const nodeOf = (name: string, attributes: XmlNode['attributes'], parent?: XmlNode): XmlNode => ({
    name,
    attributes,
    text: '',
    children: [],
    parent,
    line: parser.line,
    openedAt: parser.position,
    closedAt: 0,
  });
  const document = nodeOf('', {});
  let current = document;
  let depth = 0;
  let hasReadAll = false;

  const addText = (text: string): void => {
    if (current.children.length === 0) current.text += text;
  };
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', ({ name, attributes }) => {
    if (++depth > MAX_DEPTH) throw new Refused('nfe_too_deep', {}, parser.line);
    const node = nodeOf(name.slice(name.indexOf(':') + 1), attributes, current);
    current.children.push(node);
    current = node;
  });
  parser.on('closetag', () => {
    depth--;
    current.closedAt = parser.position;
    current = current.parent ?? document;
  });
  parser.on('doctype', () => {
    throw new Refused('nfe_doctype', {}, parser.line);
  });
  parser.on('error', () => {
    const { line, column } = parser;
    // A bare ampersand also runs to the end of the file, but that file still ends with its root's closing tag.
    const lastTag = source.slice(source.lastIndexOf('<'));
    const isCutOff = hasReadAll && /^<\/(?:[\w-]+:)?(\w+)>$/.exec(lastTag)?.[1] !== (document.children[0]?.name ?? '');
    if (isCutOff) throw new Refused('nfe_cut_off', {}, line);
    throw new Refused('nfe_malformed', { line: String(line), column: String(column) }, line);
  });

  parser.write(source);
  hasReadAll = true;
  parser.close();
  return document;
}
