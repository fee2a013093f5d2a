import {
  errorCatalog,
  groupBy,
  MAX_LISTED_PROBLEMS,
  toCentavos,
  toMoney,
  type Centavos,
  type ErrorCode,
  type ImportProblem,
  type ImportTally,
  type PreviewedEvent,
  type PreviewedInvoice,
} from '@ffm/models';
import { raiseImportFinished, raiseInvoiceAlerts, type AlertedInvoice } from '../alerts/raise';
import type { Db } from '../database/schema';
import { ApiError } from '../http/api-error';
import type { Scope } from '../http/scope';
import type { Importer } from '../imports/importer';
import type { Writing } from '../workers/tasks';
import { standingOf } from './copies';
import { eventRow, findEvents } from './events';
import { bucketOf, findCopies, settleInvoices, type InvoiceChange } from './store';
import { repeats, Triage, type AcceptedEvent, type AcceptedInvoice } from './triage';
import { readInvoiceUpload, type InvoiceUpload } from './upload';

/** The accepted documents, duplicates included: they keep an invoice when the batch that first brought it is undone. */
interface InvoicePayload extends Pick<InvoiceUpload, 'invoices' | 'events'> {
  rowsFailed: number;
}

const EARLY_EVENT = {
  code: 'invoice_event_early',
  message: 'The invoice of this event is not imported yet. The event applies once it is',
};

/** Each document that would change something, with what it adds to its company's purchases. */
function additionsOf(triage: Triage): { companyId?: string; date?: string; total: Centavos }[] {
  const invoices = triage.invoices
    .filter(({ outcome }) => outcome !== 'duplicate')
    .map(({ uploaded: { copy }, companyId, leads }) => {
      const counts = leads && bucketOf(copy, copy.ownStatus) === 'purchase';
      const stays = triage.statusAfter(copy.accessKey) === 'authorized';
      return { companyId, date: copy.issueDate, total: counts && stays ? toCentavos(copy.totalValue) : 0 };
    });
  const events = triage.events
    .filter(({ isDuplicate }) => !isDuplicate)
    .map(({ lead }) => ({ companyId: lead?.companyId, date: lead?.issueDate, total: 0 }));
  return [...invoices, ...events];
}

function sumOf(additions: { total: Centavos }[]): Centavos {
  return additions.reduce((sum, { total }) => sum + total, 0);
}

function tallyOf(triage: Triage, rowsFailed: number): ImportTally {
  const additions = additionsOf(triage);
  const dates = additions.flatMap(({ date }) => date ?? []).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return {
    rowsOk: additions.length,
    rowsFailed,
    rowsDuplicate: triage.invoices.length + triage.events.length - additions.length,
    rowsIgnored: 0,
    total: toMoney(sumOf(additions)),
    period: from && to ? { from, to } : null,
  };
}

function toPreviewed(triage: Triage, { uploaded, companyId, outcome }: AcceptedInvoice): PreviewedInvoice {
  const { issueOrder, ownStatus, prices, ...fields } = uploaded.copy;
  return { ...fields, companyId, outcome, file: uploaded.file, status: triage.statusAfter(fields.accessKey) };
}

function toPreviewedEvent({ held: { accessKey, kind, text }, lead }: AcceptedEvent): PreviewedEvent {
  if (!lead) return { accessKey, kind, text, invoice: null };
  const { companyId, number, series, issuerName, issueDate, totalValue } = lead;
  return { accessKey, kind, text, invoice: { companyId, number, series, issuerName, issueDate, totalValue } };
}

/** With nothing to import, the first cause is the answer. */
function refuseUpload(errors: ImportProblem[], { rowsDuplicate, rowsFailed }: ImportTally): ApiError {
  const [problem] = errors;
  if (!problem) return new ApiError('invoice_duplicate');
  const code = problem.code === 'xml_too_large' ? 'nfe_too_large' : problem.code;
  const { message, values } = problem;
  const details = { message, values, problem, rowsDuplicate, rowsFailed, errors: errors.slice(0, MAX_LISTED_PROBLEMS) };
  return new ApiError(code in errorCatalog ? (code as ErrorCode) : 'file_unusable', details);
}

async function storeDocuments(
  writing: Writing,
  scope: Scope,
  batchId: string,
  triage: Triage,
): Promise<InvoiceChange[]> {
  const { networkId } = scope;
  const bestCopies = [...groupBy(triage.invoices, ({ uploaded }) => uploaded.copy.accessKey).values()].map((copies) =>
    copies.reduce((best, next) => (standingOf(next.uploaded.copy) > standingOf(best.uploaded.copy) ? next : best)),
  );
  const events = [...triage.invoices.flatMap(({ embedded }) => embedded), ...triage.events.map(({ held }) => held)];

  await writing.insertMany(
    'invoice_copies',
    bestCopies.map(({ uploaded: { copy, packedXml }, companyId }) => ({
      network_id: networkId,
      batch_id: batchId,
      access_key: copy.accessKey,
      company_id: companyId,
      standing: standingOf(copy),
      supplied_at: writing.now,
      xml: packedXml,
    })),
  );
  await writing.insertMany(
    'invoice_events',
    events.map((event) => eventRow(networkId, batchId, event)),
  );
  // An invoice that arrived after the preview may have added a company.
  await writing.insertMany(
    'import_batch_companies',
    [...triage.companyIds].map((companyId) => ({ network_id: networkId, batch_id: batchId, company_id: companyId })),
    { key: ['batch_id', 'company_id'] },
  );

  const copies = new Map(bestCopies.map(({ uploaded: { copy } }) => [copy.accessKey, copy]));
  const keys = [...copies.keys(), ...events.map(({ accessKey }) => accessKey)];
  return settleInvoices(writing, networkId, keys, { batchId, copies });
}

async function raiseAlerts(writing: Writing, scope: Scope, batchId: string, changes: InvoiceChange[]): Promise<void> {
  const received: AlertedInvoice[] = [];
  const cancelled: AlertedInvoice[] = [];
  for (const { before, after } of changes) {
    if (!after) continue;
    const { id, company_id: companyId, number, issuer_name: issuerName, issue_date: issueDate, total } = after;
    const invoice = { id, companyId, number, issuerName, issueDate, total };
    if (after.status === 'cancelled' && before?.status !== 'cancelled') cancelled.push(invoice);
    else if (!before) received.push(invoice);
  }
  await raiseInvoiceAlerts(writing, scope, 'invoice_received', { batchId, invoices: received });
  await raiseInvoiceAlerts(writing, scope, 'invoice_cancelled', { batchId, invoices: cancelled });
}

function publishChange(writing: Writing, { networkId }: Scope, companyIds: string[]): void {
  if (companyIds.length > 0) writing.publish({ type: 'changed', networkId, topics: ['invoices'], companyIds });
}

async function keysSuppliedBy(db: Db, batchId: string, table: 'invoice_copies' | 'invoice_events'): Promise<string[]> {
  const rows = await db.selectFrom(table).select('access_key').distinct().where('batch_id', '=', batchId).execute();
  return rows.map((row) => row.access_key);
}

export const invoiceImporter: Importer<InvoicePayload> = {
  async inspect(db, scope, { files }) {
    const upload = await readInvoiceUpload(files);
    const triage = await Triage.of(db, scope, upload);
    const errors = [...upload.errors, ...triage.errors];
    const tally = tallyOf(triage, errors.length);
    if (tally.rowsOk === 0) throw refuseUpload(errors, tally);

    const warnings: ImportProblem[] = [
      ...triage.invoices.flatMap(({ uploaded, outcome }) => (outcome === 'duplicate' ? [] : uploaded.warnings)),
      ...triage.events.flatMap(({ uploaded: { file, line }, lead }) => (lead ? [] : { file, line, ...EARLY_EVENT })),
    ];
    return {
      tally,
      findings: {
        errors,
        warnings,
        invoices: triage.invoices.map((invoice) => toPreviewed(triage, invoice)),
        events: triage.events.filter(({ isDuplicate }) => !isDuplicate).map(toPreviewedEvent),
      },
      companyIds: [...triage.companyIds],
      payload: {
        invoices: triage.invoices.map(({ uploaded }) => uploaded),
        events: triage.events.map(({ uploaded }) => uploaded),
        rowsFailed: errors.length,
      },
    };
  },

  async commit(writing, scope, { batchId, fileName, fileCount, payload }) {
    const triage = await Triage.of(writing.tx, scope, payload);
    const [refused] = triage.errors;
    if (refused)
      throw new ApiError(refused.code === 'invoice_recipient_inactive' ? 'company_inactive' : 'preview_outdated');
    const tally = tallyOf(triage, payload.rowsFailed);
    if (tally.rowsOk === 0) throw new ApiError('invoice_duplicate');

    await raiseAlerts(writing, scope, batchId, await storeDocuments(writing, scope, batchId, triage));
    const figures = [...groupBy(additionsOf(triage), ({ companyId }) => companyId)].flatMap(([companyId, own]) =>
      companyId ? { companyId, count: own.length, total: sumOf(own) } : [],
    );
    await raiseImportFinished(writing, scope, {
      kind: 'invoice',
      batchId,
      fileName,
      fileCount,
      period: tally.period,
      figures,
    });
    publishChange(writing, scope, [...triage.companyIds]);
    return tally;
  },

  async undoEffect(db, { networkId }, batchId) {
    const copies = await findCopies(db, networkId, await keysSuppliedBy(db, batchId, 'invoice_copies'));
    const stays = [...copies.values()].map((supplied) => supplied.length > 1);
    const events = await findEvents(db, networkId, await keysSuppliedBy(db, batchId, 'invoice_events'));
    for (const ofOneKey of events.values()) {
      const others = ofOneKey.filter((event) => event.batchId !== batchId);
      const own = ofOneKey.filter((event) => event.batchId === batchId && !event.isEmbedded);
      for (const event of own) stays.push(others.some((other) => repeats(other, event)));
    }
    const kept = stays.filter(Boolean).length;
    return { kept, removed: stays.length - kept };
  },

  async undo(writing, scope, batchId) {
    const { tx } = writing;
    let keys: string[] = [];
    for (const table of ['invoice_copies', 'invoice_events'] as const) {
      keys = keys.concat(await keysSuppliedBy(tx, batchId, table));
      await tx.deleteFrom(table).where('batch_id', '=', batchId).execute();
    }
    const changes = await settleInvoices(writing, scope.networkId, keys);
    // Undoing a correction letter changes no row of `invoices`, but does change a timeline.
    const own = await tx
      .selectFrom('import_batch_companies')
      .select('company_id')
      .where('batch_id', '=', batchId)
      .execute();
    const touched = [...own, ...changes.flatMap(({ after }) => after ?? [])].map((row) => row.company_id);
    publishChange(writing, scope, [...new Set(touched)]);
  },
};
