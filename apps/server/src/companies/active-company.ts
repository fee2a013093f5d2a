import type { Db } from '../database/schema';
import { ApiError, orNotFound } from '../http/api-error';
import { seesAll, type CompanyScope } from '../http/scope';

/** Refuses a company that is outside the scope, or that takes no new data. */
export async function requireActiveCompany(db: Db, scope: CompanyScope, companyId: string): Promise<void> {
  if (!seesAll(scope, [companyId])) throw new ApiError('not_found');
  const company = await db.selectFrom('companies').select('active').where('id', '=', companyId).executeTakeFirst();
  if (!orNotFound(company).active) throw new ApiError('company_inactive');
}
