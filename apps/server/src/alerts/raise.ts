import {
  groupBy,
  monthOf,
  type Centavos,
  type DateRange,
  type ImportKind,
  type LocalDate,
  type TargetSpan,
} from '@ffm/models';
import type { CompanyScope, Scope } from '../http/scope';
import { localTimeOf } from '../local-time';
import type { Writing } from '../workers/tasks';
import type { CompanyFigures } from './facts';
import { storeAlerts, type NewAlert } from './store';

// Each of these is called inside the transaction of its cause, which holds the network's lock.

export type { CompanyFigures };

/** Reads what companies have sold in a period, including what this transaction added. */
export type SalesTotals = (companyIds: string[], period: DateRange) => Promise<Map<string, Centavos>>;

export interface SalesAdded {
  /** The companies and days whose totals may have risen. */
  days: { companyId: string; date: LocalDate }[];
  totalsOf: SalesTotals;
  batchId?: string;
}

/** Costs one indexed read when no target is waiting, and none when the sales are of another month. */
export async function raiseTargetsReached(
  writing: Writing,
  { networkId, timeZone }: CompanyScope,
  { days, totalsOf, batchId }: SalesAdded,
): Promise<void> {
  const today = localTimeOf(writing.now, timeZone).date;
  const periods: Record<TargetSpan, DateRange> = { day: { from: today, to: today }, month: monthOf(today) };
  const companiesIn = ({ from, to }: DateRange): Set<string> =>
    new Set(days.flatMap(({ companyId, date }) => (date >= from && date <= to ? companyId : [])));
  const risen = { day: companiesIn(periods.day), month: companiesIn(periods.month) };
  if (risen.month.size === 0) return;

  const targets = await writing.tx
    .selectFrom('targets')
    .selectAll()
    .where('company_id', 'in', [...risen.month])
    .execute();
  const alerts: NewAlert[] = [];
  for (const span of ['day', 'month'] as const) {
    const period = periods[span];
    const waiting = targets.filter(
      (target) => target.span === span && target.reached_in !== period.from && risen[span].has(target.company_id),
    );
    if (waiting.length === 0) continue;

    const totals = await totalsOf(
      waiting.map((target) => target.company_id),
      period,
    );
    for (const { company_id: companyId, amount } of waiting) {
      const total = totals.get(companyId) ?? 0;
      if (total < amount) continue;
      await writing.tx
        .updateTable('targets')
        .set({ reached_in: period.from })
        .where('company_id', '=', companyId)
        .where('span', '=', span)
        .execute();
      alerts.push({
        facts: { type: 'sales_target_reached', span, target: amount, period: { from: period.from, to: today } },
        figures: [{ companyId, count: 1, total }],
        batchId,
      });
    }
  }
  await storeAlerts(writing, networkId, alerts);
}

export interface AlertedInvoice {
  id: string;
  companyId: string;
  number: string;
  issuerName: string;
  issueDate: LocalDate;
  total: Centavos;
}

/** One alert for each company, to all who see it but the uploader. */
export function raiseInvoiceAlerts(
  writing: Writing,
  scope: Scope,
  type: 'invoice_received' | 'invoice_cancelled',
  { batchId, invoices }: { batchId: string; invoices: AlertedInvoice[] },
): Promise<void> {
  const alerts = [...groupBy(invoices, (invoice) => invoice.companyId)].map(([companyId, own]): NewAlert => {
    const [{ id, number, issuerName, issueDate }] = own;
    const dates = own.map((invoice) => invoice.issueDate).sort();
    return {
      facts: {
        type,
        invoice: own.length === 1 ? { id, number, issuerName } : null,
        period: { from: dates[0] ?? issueDate, to: dates.at(-1) ?? issueDate },
      },
      figures: [{ companyId, count: own.length, total: own.reduce((sum, { total }) => sum + total, 0) }],
      batchId,
      isFor: (userId) => userId !== scope.userId,
    };
  });
  return storeAlerts(writing, scope.networkId, alerts);
}

export interface CancelledOrder {
  companyId: string;
  platform: string;
  externalId: string;
  /** The day on which it was placed. */
  date: LocalDate;
  value: Centavos;
}

/** Takes the orders that have just turned cancelled, so that each is told once. */
export function raiseDeliveriesCancelled(
  writing: Writing,
  scope: CompanyScope,
  orders: CancelledOrder[],
): Promise<void> {
  return storeAlerts(
    writing,
    scope.networkId,
    orders.map(({ companyId, platform, externalId, date, value }) => ({
      facts: { type: 'delivery_cancelled', platform, externalId, period: { from: date, to: date } },
      figures: [{ companyId, count: 1, total: value }],
    })),
  );
}

export interface FinishedImport {
  kind: ImportKind;
  batchId: string;
  fileName: string;
  fileCount: number;
  period: DateRange | null;
  /** One for each company: the sales, entries or documents that the batch added, and their total. */
  figures: CompanyFigures[];
}

/** To the uploader and, for sales, to all who see one of its companies. */
export function raiseImportFinished(
  writing: Writing,
  scope: Scope,
  { kind, batchId, fileName, fileCount, period, figures }: FinishedImport,
): Promise<void> {
  const alertFor = (isUploader: boolean): NewAlert => ({
    facts: { type: 'import_finished', kind, period, fileName: isUploader ? fileName : null, otherFiles: fileCount - 1 },
    figures,
    batchId,
    isFor: (userId) => (userId === scope.userId) === isUploader,
  });
  const tellsOthers = kind === 'sales' && figures.length > 0;
  return storeAlerts(writing, scope.networkId, tellsOthers ? [alertFor(true), alertFor(false)] : [alertFor(true)]);
}
