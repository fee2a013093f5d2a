import { groupBy, type AlertSubject, type Centavos, type InboxAlert, type Locale } from '@ffm/models';
import { sql } from 'kysely';
import type { Db, Tables } from '../database/schema';
import { toInstant } from '../local-time';
import { viewersOf } from './audience';
import type { AlertFacts, CompanyFigures } from './facts';
import { wordAlert } from './wording';

export type NotificationRow = Tables['notifications'];

type NamedFigures = CompanyFigures & { name: string };

interface StoredAlert {
  id: string;
  facts: AlertFacts;
  figures: NamedFigures[];
  aboutCompanies: boolean;
  common: Pick<InboxAlert, 'networkId' | 'networkName' | 'undone' | 'createdAt'>;
}

type AlertView = Omit<InboxAlert, 'cursor' | 'readAt'>;

/** An import's alert may be about hundreds of companies, so they are read as one JSON text and named apart. */
async function loadFigures(db: Db, alertIds: string[]): Promise<Map<string, NamedFigures[]>> {
  const rows = await db
    .selectFrom('alert_companies')
    .select([
      'alert_id',
      sql<string>`string_agg('["' || company_id || '",' || count || ',' || total || ']', ',')`.as('list'),
    ])
    .where('alert_id', 'in', alertIds)
    .groupBy('alert_id')
    .execute();
  const lists = rows.map((row) => [row.alert_id, JSON.parse(`[${row.list}]`) as [string, number, Centavos][]] as const);
  const companyIds = new Set<string>();
  for (const [, list] of lists) for (const [companyId] of list) companyIds.add(companyId);
  const companies = await db
    .selectFrom('companies')
    .select((eb) => ['id', eb.fn.coalesce('trade_name', 'legal_name').as('name')])
    .where('id', 'in', [...companyIds])
    .execute();
  const names = new Map(companies.map(({ id, name }) => [id, name]));
  return new Map(
    lists.map(([alertId, list]) => [
      alertId,
      list.map(([companyId, count, total]) => ({ companyId, count, total, name: names.get(companyId) ?? '' })),
    ]),
  );
}

async function loadAlerts(db: Db, ids: string[]): Promise<Map<string, StoredAlert>> {
  const alerts = await db
    .selectFrom('alerts')
    .innerJoin('networks', 'networks.id', 'alerts.network_id')
    .leftJoin('import_batches', 'import_batches.id', 'alerts.batch_id')
    .select([
      'alerts.id',
      'alerts.network_id',
      'networks.name',
      'facts',
      'about_companies',
      'alerts.created_at',
      'status',
    ])
    .where('alerts.id', 'in', ids)
    .execute();
  const figuresByAlert = await loadFigures(db, ids);
  return new Map(
    alerts.map((row) => [
      row.id,
      {
        id: row.id,
        facts: JSON.parse(row.facts) as AlertFacts,
        figures: figuresByAlert.get(row.id) ?? [],
        aboutCompanies: row.about_companies === 1,
        common: {
          networkId: row.network_id,
          networkName: row.name,
          undone: row.status === 'undone',
          createdAt: toInstant(row.created_at),
        },
      },
    ]),
  );
}

const importScreens = { sales: 'dashboard', ledger: 'transactions', invoice: 'invoices' } as const;

function destinationOf(facts: AlertFacts): Pick<AlertSubject, 'screen' | 'recordId'> {
  switch (facts.type) {
    case 'sales_target_reached':
      return { screen: 'dashboard', recordId: null };
    case 'invoice_received':
    case 'invoice_cancelled':
      return facts.invoice ? { screen: 'invoice', recordId: facts.invoice.id } : { screen: 'invoices', recordId: null };
    case 'delivery_cancelled':
      return { screen: 'delivery', recordId: null };
    case 'import_finished':
      return { screen: importScreens[facts.kind], recordId: null };
  }
}

function viewOf({ id, facts, common }: StoredAlert, seen: NamedFigures[], locale: Locale): AlertView {
  const companyIds = seen.map(({ companyId }) => companyId);
  const wording = wordAlert(locale, facts, {
    companyNames: seen.map(({ name }) => name),
    count: seen.reduce((sum, { count }) => sum + count, 0),
    total: seen.reduce((sum, { total }) => sum + total, 0),
  });
  return {
    id,
    type: facts.type,
    ...wording,
    companyId: companyIds.length > 1 ? null : (companyIds[0] ?? null),
    subject: { ...destinationOf(facts), companyIds, period: facts.period },
    ...common,
  };
}

/** Words each row for its reader, from the companies that they see now. A row that they may not see is left out. */
export async function describeAlerts<Row extends NotificationRow>(db: Db, rows: Row[]): Promise<Map<Row, InboxAlert>> {
  const described = new Map<Row, InboxAlert>();
  if (rows.length === 0) return described;

  const alerts = await loadAlerts(db, [...new Set(rows.map((row) => row.alert_id))]);
  // Readers with one language and the same companies share a wording.
  const views = new Map<string, AlertView>();
  for (const [networkId, ofNetwork] of groupBy(rows, (row) => row.network_id)) {
    const viewers = await viewersOf(db, networkId, [...new Set(ofNetwork.map((row) => row.user_id))]);
    for (const row of ofNetwork) {
      const [alert, viewer] = [alerts.get(row.alert_id), viewers.get(row.user_id)];
      if (!alert || !viewer) continue;
      const seen = alert.figures.filter(({ companyId }) => viewer.sees(companyId));
      if (alert.aboutCompanies && seen.length === 0) continue;

      const key = [alert.id, viewer.locale, ...seen.map(({ companyId }) => companyId)].join();
      const view = views.get(key) ?? viewOf(alert, seen, viewer.locale);
      views.set(key, view);
      const readAt = row.read_at === null ? null : toInstant(row.read_at);
      described.set(row, { ...view, cursor: String(row.position), readAt });
    }
  }
  return described;
}

/** The same, as a list in the order of the rows. */
export async function listAlerts(db: Db, rows: NotificationRow[]): Promise<InboxAlert[]> {
  const described = await describeAlerts(db, rows);
  return rows.flatMap((row) => described.get(row) ?? []);
}
