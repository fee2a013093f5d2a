import {
  maskCnpj,
  toMoney,
  unmaskCnpj,
  type ImportProblem,
  type InvoiceStatus,
  type PreviewedEvent,
  type PreviewedInvoice,
} from '@ffm/models';
import { modelOfKey, refusalOf, type NfeRefusal } from '@ffm/nfe';
import type { Db } from '../database/schema';
import type { Scope } from '../http/scope';
import { standingOf } from './copies';
import { appliesTo, covers, findEvents, isSameEvent, statusOf, type HeldEvent } from './events';
import { findInvoices } from './store';
import { problemAt, type InvoiceUpload, type Place, type UploadedEvent, type UploadedInvoice } from './upload';

interface Company {
  id: string;
  cnpj: string;
  active: number;
}

/** The copy that supplies an invoice's fields: the stored one, or one of this upload that outranks it. */
interface Lead extends NonNullable<PreviewedEvent['invoice']> {
  isTest: boolean;
  ownStatus: InvoiceStatus;
}

export interface AcceptedInvoice {
  uploaded: UploadedInvoice;
  companyId: string;
  outcome: PreviewedInvoice['outcome'];
  /** Whether it outranks every earlier copy. */
  leads: boolean;
  embedded: HeldEvent[];
}

export interface AcceptedEvent {
  uploaded: UploadedEvent;
  held: HeldEvent;
  isDuplicate: boolean;
  /** Its invoice, if the uploader can see one. */
  lead: Lead | undefined;
}

/** Decides what each document of an upload would do, as if they were stored one after the other. */
export class Triage {
  readonly invoices: AcceptedInvoice[] = [];
  readonly events: AcceptedEvent[] = [];
  readonly errors: ImportProblem[] = [];
  /** Every company that the accepted documents touch. */
  readonly companyIds = new Set<string>();

  private constructor(
    private readonly scope: Scope,
    private readonly companies: Company[],
    private readonly leads: Map<string, Lead>,
    private readonly heldEvents: Map<string, HeldEvent[]>,
  ) {}

  static async of(db: Db, scope: Scope, upload: Pick<InvoiceUpload, 'invoices' | 'events'>): Promise<Triage> {
    const keys = [...upload.invoices.map(({ copy }) => copy), ...upload.events.map(({ event }) => event)].map(
      ({ accessKey }) => accessKey,
    );
    const companies = await db
      .selectFrom('companies')
      .select(['id', 'cnpj', 'active'])
      .where('id', 'in', scope.companyIds)
      .execute();
    const leads = new Map<string, Lead>();
    for (const [key, row] of await findInvoices(db, scope.networkId, keys)) {
      const { company_id: companyId, issue_date: issueDate, issuer_name: issuerName, number, series } = row;
      const heading = { companyId, number, series, issuerName, issueDate, totalValue: toMoney(row.total) };
      leads.set(key, { ...heading, ownStatus: row.own_status, isTest: row.is_test === 1 });
    }

    const triage = new Triage(scope, companies, leads, await findEvents(db, scope.networkId, keys));
    // Invoices go first, so that the order of the files does not matter to their events.
    for (const invoice of upload.invoices) triage.report(invoice, triage.takeInvoice(invoice));
    for (const event of upload.events) triage.report(event, triage.takeEvent(event));
    return triage;
  }

  /** The status that an accepted invoice would have once the whole upload is stored. */
  statusAfter(accessKey: string): InvoiceStatus {
    const lead = this.leads.get(accessKey);
    return lead ? statusOf(lead, this.heldEvents.get(accessKey)) : 'unconfirmed';
  }

  private report(place: Place, refusal: NfeRefusal | undefined): void {
    if (refusal) this.errors.push(problemAt(place, refusal));
  }

  private companyWith(cnpj: string): Company | undefined {
    const unmasked = unmaskCnpj(cnpj);
    return this.companies.find((company) => company.cnpj === unmasked);
  }

  private companyOf(lead: Lead | undefined): Company | undefined {
    return lead && this.companies.find(({ id }) => id === lead.companyId);
  }

  private eventsOf(accessKey: string): HeldEvent[] {
    const held = this.heldEvents.get(accessKey) ?? [];
    this.heldEvents.set(accessKey, held);
    return held;
  }

  private takeInvoice(uploaded: UploadedInvoice): NfeRefusal | undefined {
    const { copy, recipientCnpj } = uploaded;
    // Scope comes before duplicates, so that a refusal never tells what another company has imported.
    if (recipientCnpj === null) return refusalOf('invoice_recipient_missing');
    const company = this.companyWith(recipientCnpj);
    if (!company) return refusalOf('invoice_recipient_unknown', { cnpj: maskCnpj(recipientCnpj) });
    const stored = this.leads.get(copy.accessKey);
    if (stored && !this.companyOf(stored)) return refusalOf('invoice_key_taken');

    const leads = !stored || standingOf(copy) > standingOf(stored);
    const lead = leads ? { ...copy, companyId: company.id } : stored;
    const held = this.eventsOf(copy.accessKey);
    const embedded = uploaded.events.map((event): HeldEvent => ({ ...event, reach: [company.id], isEmbedded: true }));
    const news = embedded.filter(
      (event) => appliesTo(event, lead) && !held.some((other) => isSameEvent(event, other) && appliesTo(other, lead)),
    );

    const outcome = stored ? (leads || news.length > 0 ? 'update' : 'duplicate') : 'new';
    const cancels = outcome === 'update' && news.some(({ kind }) => kind === 'cancellation');
    if (!company.active && outcome !== 'duplicate' && !cancels) {
      return refusalOf('invoice_recipient_inactive', { cnpj: maskCnpj(company.cnpj) });
    }

    this.leads.set(copy.accessKey, lead);
    for (const event of embedded) held.push(event);
    this.companyIds.add(company.id).add(stored?.companyId ?? company.id);
    this.invoices.push({ uploaded, companyId: company.id, outcome, leads, embedded });
    return undefined;
  }

  private takeEvent(uploaded: UploadedEvent): NfeRefusal | undefined {
    const { recipientCnpj, ...event } = uploaded.event;
    // An invoice outside the uploader's scope is treated exactly like one that has not arrived.
    const stored = this.leads.get(event.accessKey);
    const lead = this.companyOf(stored) && stored;
    const company = this.companyOf(lead) ?? (recipientCnpj === null ? undefined : this.companyWith(recipientCnpj));

    if (lead && lead.isTest !== event.isTest) return refusalOf('invoice_event_environment');
    if (!lead && modelOfKey(event.accessKey) === '65') return refusalOf('invoice_is_nfce');
    if (!company && recipientCnpj) return refusalOf('invoice_recipient_unknown', { cnpj: maskCnpj(recipientCnpj) });

    const ownReach = this.scope.allCompanies ? null : this.scope.companyIds;
    const held: HeldEvent = { ...event, reach: company ? [company.id] : ownReach, isEmbedded: false };
    const others = this.eventsOf(event.accessKey);
    const isDuplicate = others.some(
      (other) => repeats(other, held) && (lead !== undefined || covers(ownReach, other.reach)),
    );
    if (company && !company.active && !isDuplicate && event.kind !== 'cancellation') {
      return refusalOf('invoice_recipient_inactive', { cnpj: maskCnpj(company.cnpj) });
    }

    others.push(held);
    if (company) this.companyIds.add(company.id);
    this.events.push({ uploaded, held, isDuplicate, lead });
    return undefined;
  }
}

/** Whether `other` is an event file that already does all that `event` does. A reply inside an invoice never is. */
export function repeats(other: HeldEvent, event: HeldEvent): boolean {
  return !other.isEmbedded && isSameEvent(event, other) && covers(other.reach, event.reach);
}
