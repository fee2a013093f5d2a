import type { DateRange, FilterQuery, Grant } from '@ffm/models';
import type { Db } from '../database/schema';
import { ApiError } from './api-error';

/** The companies that a query may touch. Every query of a network's data takes one. */
export interface CompanyScope {
  networkId: string;
  timeZone: string;
  /** Always spelled out, deactivated companies included. Empty means none. */
  companyIds: string[];
}

/** A member's request. */
export interface Scope extends CompanyScope, Grant {
  userId: string;
}

/** A request made with a feed key, which opens one company. */
export interface FeedScope extends CompanyScope {
  keyId: string;
  companyId: string;
}

export interface Filter extends CompanyScope, DateRange {}

/** Reads the membership afresh, so that a revocation or a narrower scope holds at once. */
export async function resolveScope(db: Db, userId: string, networkId: string | undefined): Promise<Scope> {
  const [membership, another] = await db
    .selectFrom('memberships')
    .innerJoin('networks', 'networks.id', 'memberships.network_id')
    .select(['memberships.id', 'network_id', 'role', 'all_companies', 'time_zone'])
    .where('user_id', '=', userId)
    .where('status', '=', 'active')
    .$if(networkId !== undefined, (query) => query.where('network_id', '=', networkId ?? ''))
    .limit(2)
    .execute();
  if (!membership) throw new ApiError('network_forbidden');
  if (another) throw new ApiError('network_required');

  const allCompanies = membership.role === 'admin' || membership.all_companies === 1;
  const companies = allCompanies
    ? db.selectFrom('companies').select('id').where('network_id', '=', membership.network_id)
    : db.selectFrom('membership_companies').select('company_id as id').where('membership_id', '=', membership.id);
  return {
    userId,
    networkId: membership.network_id,
    timeZone: membership.time_zone,
    role: membership.role,
    allCompanies,
    companyIds: (await companies.execute()).map(({ id }) => id),
  };
}

export function seesAll(scope: CompanyScope, companyIds: string[]): boolean {
  const visible = new Set(scope.companyIds);
  return companyIds.every((id) => visible.has(id));
}

/** Narrows a scope to the companies that a query asks for. */
export function filterOf(scope: CompanyScope, { from, to, companyIds }: FilterQuery): Filter {
  const asked = companyIds ? [...new Set(companyIds.split(','))] : scope.companyIds;
  if (!seesAll(scope, asked)) throw new ApiError('company_forbidden');
  return { networkId: scope.networkId, timeZone: scope.timeZone, companyIds: asked, from, to };
}
