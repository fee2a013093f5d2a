import { companyNameOf, type EstablishmentType } from '@ffm/models';
import type { Db } from '../../database/schema';
import type { CompanyScope } from '../../http/scope';

export interface ReportedCompany {
  id: string;
  name: string;
  type: EstablishmentType;
  active: boolean;
}

export const compareNames = new Intl.Collator('pt-BR', { numeric: true }).compare;

/** By name. */
export async function loadCompanies(db: Db, { companyIds }: CompanyScope): Promise<ReportedCompany[]> {
  const rows = await db
    .selectFrom('companies')
    .select(['id', 'legal_name as legalName', 'trade_name as tradeName', 'establishment_type as type', 'active'])
    .where('id', 'in', companyIds)
    .execute();
  return rows
    .map((row) => ({ id: row.id, name: companyNameOf(row), type: row.type, active: row.active === 1 }))
    .sort((a, b) => compareNames(a.name, b.name));
}
