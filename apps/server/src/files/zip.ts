import type { ImportProblem } from '@ffm/models';
import { MAX_XML_BYTES } from '@ffm/nfe';
import { crc32, inflateRawSync } from 'node:zlib';
import { fromBufferPromise, getFileNameLowLevel, type Entry, type ZipFile } from 'yauzl';
import { ApiError } from '../http/api-error';
import type { UploadedFile } from '../imports/importer';
import { Fault } from './problems';

export const MAX_DOCUMENTS = 5000;
export const MAX_UNPACKED_BYTES = 200 * 1024 * 1024;
/** The uploaded ZIP is the first level. */
export const MAX_ZIP_DEPTH = 3;
/** Of any kind, and counted each time a ZIP is listed. Leaves room for each document's PDF and folder. */
const MAX_ENTRIES = 20 * MAX_DOCUMENTS;

const [STORED, DEFLATED] = [0, 8];

/** What is left of one upload's limits. It is charged for what really unpacks, never for a declared size. */
export class UnpackingBudget {
  bytes = MAX_UNPACKED_BYTES;
  private entries = MAX_ENTRIES;

  spendBytes(count: number): void {
    this.bytes -= count;
    if (this.bytes < 0) throw new ApiError('unpacked_too_large');
  }

  spendEntries(count: number): void {
    this.entries -= count;
    if (this.entries < 0) throw new ApiError('too_many_documents');
  }
}

export interface ZipEntry {
  path: string;
  unpack(maxBytes?: number): Promise<Buffer | Fault>;
  /** For an entry that has unpacked soundly, and has been charged for. */
  unpackAgain(): Promise<Buffer>;
}

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
}

export function asBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Lists a ZIP without unpacking it; null when its directory cannot be read. */
export async function listZip(bytes: Uint8Array, budget: UnpackingBudget): Promise<ZipEntry[] | null> {
  const buffer = asBuffer(bytes);
  const entries: ZipEntry[] = [];
  try {
    // Paths are only shown, never written to, so one that yauzl would refuse need not stop the rest.
    const zip = await fromBufferPromise(buffer, { decodeStrings: false, validateEntrySizes: false });
    budget.spendEntries(zip.entryCount);
    for await (const entry of zip.eachEntry()) {
      entries.push({
        path: getFileNameLowLevel(entry.generalPurposeBitFlag, entry.fileNameRaw, entry.extraFields, false),
        unpack: (maxBytes = Infinity) => unpackEntry(buffer, zip, entry, maxBytes, budget),
        unpackAgain: () => unpackEntry(buffer, zip, entry, Infinity, new UnpackingBudget()) as Promise<Buffer>,
      });
    }
  } catch (error) {
    if (error instanceof ApiError) throw error;
    return null;
  }
  return entries;
}

async function unpackEntry(
  archive: Buffer,
  zip: ZipFile,
  entry: Entry,
  maxBytes: number,
  budget: UnpackingBudget,
): Promise<Buffer | Fault> {
  const method = entry.compressionMethod;
  if (entry.isEncrypted() || (method !== STORED && method !== DEFLATED)) return new Fault('zip_entry_locked');
  const maxOutputLength = Math.min(maxBytes, budget.bytes) + 1;
  let bytes: Buffer;
  try {
    const { fileDataStart } = await zip.readLocalFileHeaderPromise(entry, { minimal: true });
    const packed = archive.subarray(fileDataStart, fileDataStart + entry.compressedSize);
    bytes = method === STORED ? packed : inflateRawSync(packed, { maxOutputLength });
  } catch (error) {
    const overflowed = (error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE';
    // zlib does not say how much a damaged entry had unpacked, so it is charged at a generous ratio for XML.
    budget.spendBytes(overflowed ? maxOutputLength : Math.min(maxBytes, entry.compressedSize * 20));
    return new Fault(overflowed ? 'xml_too_large' : 'zip_entry_damaged');
  }
  budget.spendBytes(bytes.length);
  if (bytes.length > maxBytes) return new Fault('xml_too_large');
  return crc32(bytes) === entry.crc32 ? bytes : new Fault('zip_entry_damaged');
}

/** Office and OpenDocument files are ZIPs of XML too, but are not archives to the user. */
export function isOfficeFile(entries: ZipEntry[]): boolean {
  return entries.some(({ path }) => path === '[Content_Types].xml' || path === 'META-INF/manifest.xml');
}

interface ExpandedFile {
  /** A file from a ZIP is named "archive.zip/folder/file.xml". */
  name: string;
  /** Unpacks it anew, so that only one file at a time takes up memory. */
  open(): Promise<Uint8Array>;
}

export interface Expansion {
  files: ExpandedFile[];
  /** One for each file that could not be had. Each counts as a failed document. */
  errors: ImportProblem[];
}

/**
 * Replaces each ZIP of an upload by the XML files inside it, and passes over its other files.
 * Any other uploaded file comes through as it is. Throws past the limits of the whole upload.
 */
export async function expandUpload(uploaded: UploadedFile[], budget = new UnpackingBudget()): Promise<Expansion> {
  const files: ExpandedFile[] = [];
  const errors: ImportProblem[] = [];
  const found = (): number => files.length + errors.length;

  function add(name: string, content: ExpandedFile['open'] | Fault): void {
    if (content instanceof Fault) errors.push(content.at(name, null));
    else files.push({ name, open: content });
    if (found() > MAX_DOCUMENTS) throw new ApiError('too_many_documents');
  }

  async function addArchive(name: string, entries: ZipEntry[] | null, depth: number): Promise<void> {
    if (!entries) return add(name, new Fault('zip_damaged'));
    for (const entry of entries) {
      const path = `${name}/${entry.path}`;
      // macOS adds a "._" twin of every file, holding its attributes.
      if (/(^|\/)\._/.test(entry.path)) continue;
      if (/\.xml$/i.test(entry.path)) {
        const xml = await entry.unpack(MAX_XML_BYTES);
        add(path, xml instanceof Fault ? xml : entry.unpackAgain);
      }
      if (!/\.zip$/i.test(entry.path)) continue;
      const inner = depth < MAX_ZIP_DEPTH ? await entry.unpack() : new Fault('zip_too_deep');
      if (inner instanceof Fault) add(path, inner);
      else await addArchive(path, await listZip(inner, budget), depth + 1);
    }
  }

  for (const { name, bytes } of uploaded) {
    const entries = isZip(bytes) ? await listZip(bytes, budget) : undefined;
    if (entries === undefined || (entries && isOfficeFile(entries))) {
      budget.spendBytes(bytes.length);
      add(name, bytes.length > MAX_XML_BYTES ? new Fault('xml_too_large') : () => Promise.resolve(bytes));
      continue;
    }
    const foundBefore = found();
    await addArchive(name, entries, 1);
    if (found() === foundBefore) add(name, new Fault('zip_without_xml'));
  }
  return { files, errors };
}
