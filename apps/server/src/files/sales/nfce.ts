import { dateSchema, toCentavos, toScaled, type NfeDocument, type NfeEvent } from '@ffm/models';
import { modelOfKey, readNfeFile } from '@ffm/nfe';
import { ApiError } from '../../http/api-error';
import type { UploadedFile } from '../../imports/importer';
import { QUANTITY_SCALE, type IncomingItem, type IncomingPart } from '../../sales/incoming';
import type { ReadingContext } from '../context';
import { Fault } from '../problems';
import { NFCE_SOURCE, type SaleInFile, type SalesReading } from '../readings';
import type { RowMoment } from '../tables/table-reader';
import { inactiveFault } from '../values/companies';
import { inZone, readClock, splitMoment } from '../values/dates';
import { paymentMethodOf } from '../values/words';
import { expandUpload, MAX_DOCUMENTS, type UnpackingBudget } from '../zip';
import { MAX_PRODUCT_NAME_LENGTH, MAX_SKU_LENGTH } from './rows';

const DELIVERY_PRESENCE = '4';
const MAX_AMOUNT = 10 ** 10;

interface Found {
  file: string;
  line: number;
  accessKey: string;
  /** A sale, live or cancelled; a fault; or null for what counts as ignored. */
  outcome: SaleInFile | Fault | null;
  isEvent: boolean;
}

/** Adds NFC-e files, alone or in ZIPs, as sales. The series is the terminal, and the number is the sale's id. */
export async function readNfceFiles(
  uploaded: UploadedFile[],
  budget: UnpackingBudget,
  context: ReadingContext,
  reading: SalesReading,
): Promise<void> {
  const { files, errors } = await expandUpload(uploaded, budget);
  const found: Found[] = [];
  const warned = new Set<string>();

  for (const { name: file, open } of files) {
    const warn = (fault: Fault): void => {
      const problem = fault.at(file, null);
      if (!warned.has(problem.message)) reading.warnings.push(problem);
      warned.add(problem.message);
    };
    // Cloned, since a piece of a text keeps the whole text in memory.
    const { documents, events, refusals } = structuredClone(readNfeFile(await open()));
    for (const { model: _, ...refusal } of refusals) errors.push({ file, ...refusal });
    for (const { document, line } of documents) {
      const outcome = saleOfDocument(document, line, context, warn);
      found.push({ file, line, accessKey: document.accessKey, outcome, isEvent: false });
    }
    for (const { event, line } of events) {
      found.push({ file, line, accessKey: event.accessKey, outcome: saleOfEvent(event, line, context), isEvent: true });
    }
    if (found.length + errors.length > MAX_DOCUMENTS) throw new ApiError('too_many_documents');
  }

  const sales = found.flatMap(({ outcome, ...rest }) =>
    outcome && !(outcome instanceof Fault) ? [{ ...rest, sale: outcome }] : [],
  );
  const cancelledKeys = new Set(sales.filter(({ sale }) => sale.cancelled).map(({ accessKey }) => accessKey));
  const documentKeys = new Set(sales.filter(({ isEvent }) => !isEvent).map(({ accessKey }) => accessKey));
  for (const { file, accessKey, sale, isEvent } of sales) {
    sale.cancelled = cancelledKeys.has(accessKey);
    if (sale.cancelled) reading.rowsIgnored++;
    // The document knows the sale's day, which its cancellation does not.
    if (!isEvent || !documentKeys.has(accessKey))
      reading.files.push({ name: file, source: NFCE_SOURCE, accessKey, sales: [sale] });
  }
  for (const { file, line, outcome } of found) {
    if (outcome instanceof Fault) errors.push(outcome.at(file, line));
    if (outcome === null) reading.rowsIgnored++;
  }
  reading.errors.push(...errors);
  reading.rowsFailed += errors.length;
}

function saleOfDocument(
  document: NfeDocument,
  line: number,
  context: ReadingContext,
  warn: (fault: Fault) => void,
): SaleInFile | Fault | null {
  if (document.model !== '65') return new Fault('nfce_expected');
  if (document.isTest) warn(new Fault('nfce_test'));
  if (document.isTest || document.status === 'denied') return null;
  const company = context.companies.find(document.issuer.cnpj ?? document.accessKey.slice(6, 20));
  if (company instanceof Fault) return company;
  if (document.status === 'unconfirmed') return new Fault('nfce_unconfirmed');
  const cancelled = document.status === 'cancelled';
  if (!company.active && !cancelled) return inactiveFault(company);
  const moment = localMomentOf(document.issuedAt, context);
  if (moment instanceof Fault) return moment;
  const figures = [
    document.totals.invoice,
    ...document.payments.map(({ value }) => value),
    ...document.items.flatMap(({ quantity, total, discount }) => [quantity, total, discount]),
  ];
  const absurd = figures.find((figure) => !(Number(figure) >= 0 && Number(figure) < MAX_AMOUNT));
  if (absurd) return Fault.quoting('row_amount_invalid', absurd);

  return {
    ...identityIn(document.accessKey),
    ...moment,
    companyId: company.id,
    channel: document.presence === DELIVERY_PRESENCE ? 'delivery' : 'counter',
    parts: partsOf(document, warn),
    items: itemsOf(document),
    cancelled,
    lines: [line],
  };
}

/** A cancellation in a file of its own is dated by when it happened, the nearest that it comes to the sale's day. */
function saleOfEvent(event: NfeEvent, line: number, context: ReadingContext): SaleInFile | Fault | null {
  if (modelOfKey(event.accessKey) !== '65') return new Fault('nfce_expected');
  if (event.isTest || event.kind !== 'cancellation') return null;
  const company = context.companies.find(event.accessKey.slice(6, 20));
  if (company instanceof Fault) return company;
  const moment = localMomentOf(event.occurredAt ?? '', context);
  if (moment instanceof Fault) return moment;
  return {
    ...identityIn(event.accessKey),
    ...moment,
    companyId: company.id,
    channel: 'counter',
    parts: [],
    items: [],
    cancelled: true,
    lines: [line],
  };
}

function identityIn(accessKey: string): Pick<SaleInFile, 'terminal' | 'externalId'> {
  return { terminal: String(Number(accessKey.slice(22, 25))), externalId: String(Number(accessKey.slice(25, 34))) };
}

function localMomentOf(written: string, { timeZone }: ReadingContext): RowMoment | Fault {
  const [date, clockText] = splitMoment(written);
  if (!dateSchema.safeParse(date).success) return Fault.quoting('row_date_invalid', written);
  const clock = readClock(clockText);
  return clock ? inZone(date, clock, timeZone) : { date, secondOfDay: null };
}

/** The payments, brought to the document's total. What they exceed it by is change, which comes out of cash first. */
function partsOf({ payments, totals }: NfeDocument, warn: (fault: Fault) => void): IncomingPart[] {
  const parts = payments.map(({ method, value }): IncomingPart => {
    const paymentMethod = paymentMethodOf(method ?? '99');
    if (!paymentMethod) warn(Fault.quoting('payment_unknown', method ?? ''));
    return { segment: null, paymentMethod: paymentMethod ?? 'other', amount: toCentavos(value ?? '0') };
  });
  let change = parts.reduce((sum, { amount }) => sum + amount, 0) - toCentavos(totals.invoice);
  if (change < 0) return [...parts, { segment: null, paymentMethod: 'other', amount: -change }];
  for (const part of [...parts.filter(({ paymentMethod }) => paymentMethod === 'cash'), ...parts.toReversed()]) {
    const returned = Math.min(change, part.amount);
    part.amount -= returned;
    change -= returned;
  }
  return parts;
}

function itemsOf({ items }: NfeDocument): IncomingItem[] {
  return items.map(({ code, description, quantity, total, discount }) => ({
    sku: (code || description).slice(0, MAX_SKU_LENGTH),
    name: (description || code).slice(0, MAX_PRODUCT_NAME_LENGTH),
    quantity: toScaled(quantity ?? '1', QUANTITY_SCALE),
    revenue: toCentavos(total ?? '0') - toCentavos(discount ?? '0'),
  }));
}
