import { amountSchema, type ImportProblem, type NfeDocument, type NfeEvent } from '@ffm/models';
import { readNfeFile, refusalOf, warningsOf, type NfeRefusal } from '@ffm/nfe';
import { expandUpload, MAX_DOCUMENTS } from '../files/zip';
import { ApiError } from '../http/api-error';
import type { UploadedFile } from '../imports/importer';
import { describeCopy, eventsOf, packXml, type InvoiceCopy } from './copies';

export interface Place {
  file: string;
  line: number | null;
}

export interface UploadedInvoice extends Place {
  copy: InvoiceCopy;
  recipientCnpj: string | null;
  events: NfeEvent[];
  packedXml: Uint8Array;
  warnings: ImportProblem[];
}

export interface UploadedEvent extends Place {
  event: NfeEvent;
}

export interface InvoiceUpload {
  invoices: UploadedInvoice[];
  events: UploadedEvent[];
  /** One for each document that cannot be imported. */
  errors: ImportProblem[];
}

export function problemAt({ file, line }: Place, { code, message, values }: Omit<NfeRefusal, 'line'>): ImportProblem {
  return { file, line, code, message, values };
}

function refuseCopy({ model }: NfeDocument, { totalValue, taxes }: InvoiceCopy): NfeRefusal | undefined {
  if (model === '65') return refusalOf('invoice_is_nfce');
  const fits = [totalValue, ...Object.values(taxes)].every((amount) => amountSchema.safeParse(amount ?? '0').success);
  return fits ? undefined : refusalOf('invoice_amount_too_large');
}

/**
 * Reads every file of an upload, keeping little of each so that 5,000 invoices fit in memory.
 * What it keeps is cloned, since a piece of a text would otherwise keep the whole text alive.
 */
export async function readInvoiceUpload(uploaded: UploadedFile[]): Promise<InvoiceUpload> {
  const { files, errors } = await expandUpload(uploaded);
  const invoices: UploadedInvoice[] = [];
  const events: UploadedEvent[] = [];

  for (const { name: file, open } of files) {
    const bytes = await open();
    const read = readNfeFile(bytes);
    const count = read.documents.length + read.events.length + read.refusals.length;
    if (invoices.length + events.length + errors.length + count > MAX_DOCUMENTS) {
      throw new ApiError('too_many_documents');
    }

    for (const { line, model, ...refusal } of structuredClone(read.refusals)) {
      errors.push(problemAt({ file, line }, model === '65' ? refusalOf('invoice_is_nfce') : refusal));
    }
    for (const { event, line } of structuredClone(read.events)) events.push({ file, line, event });
    for (const { document, line: lineInFile, ownXml } of read.documents) {
      const place = { file, line: count > 1 ? lineInFile : null };
      const copy = describeCopy(document);
      const refusal = refuseCopy(document, copy);
      if (refusal) {
        errors.push(problemAt(place, refusal));
        continue;
      }
      const kept = structuredClone({
        ...place,
        copy,
        recipientCnpj: document.recipient?.cnpj ?? null,
        events: eventsOf(document),
        warnings: warningsOf(document).map((warning) => ({ ...place, ...warning })),
      });
      invoices.push({ ...kept, packedXml: packXml(ownXml === null ? bytes : Buffer.from(ownXml)) });
    }
  }
  return { invoices, events, errors };
}
