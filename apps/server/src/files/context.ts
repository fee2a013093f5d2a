import type { TableChoice, TableKind } from '@ffm/models';
import type { Db } from '../database/schema';
import { orNotFound } from '../http/api-error';
import type { CompanyScope } from '../http/scope';
import type { Upload } from '../imports/importer';
import { loadRememberedChoices } from './remembered-choices';
import { CompanyFinder } from './values/companies';

/** All that reading a file takes from outside it. The choices are keyed by header signature. */
export interface ReadingContext {
  timeZone: string;
  companies: CompanyFinder;
  chosen: Map<string, TableChoice>;
  remembered: Map<string, TableChoice>;
}

export function bySignature(choices: TableChoice[] = []): Map<string, TableChoice> {
  return new Map(choices.map((choice) => [choice.signature, choice]));
}

export async function loadContext(
  db: Db,
  scope: CompanyScope,
  kind: TableKind,
  upload: Upload,
): Promise<ReadingContext> {
  const rows = await db
    .selectFrom('companies')
    .select(['id', 'cnpj', 'active'])
    .where('network_id', '=', scope.networkId)
    .where('id', 'in', scope.companyIds)
    .execute();
  const companies = rows.map((row) => ({ ...row, active: row.active === 1 }));
  const named = upload.companyId ? orNotFound(companies.find(({ id }) => id === upload.companyId)) : undefined;
  return {
    timeZone: scope.timeZone,
    companies: new CompanyFinder(companies, named),
    chosen: bySignature(upload.choices),
    remembered: bySignature(await loadRememberedChoices(db, scope, kind)),
  };
}
