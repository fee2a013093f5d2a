import { groupBy, type Locale } from '@ffm/models';
import type { Db } from '../database/schema';

/** An active member, and what they see right now. */
export interface Viewer {
  userId: string;
  locale: Locale;
  sees(companyId: string): boolean;
}

/** What `resolveScope` tells of one member, for many at once: those named, or the whole network. By user id. */
export async function viewersOf(db: Db, networkId: string, userIds?: string[]): Promise<Map<string, Viewer>> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .leftJoin('membership_companies', 'membership_companies.membership_id', 'memberships.id')
    .select(['users.id', 'locale', 'role', 'all_companies', 'company_id'])
    .where('memberships.network_id', '=', networkId)
    .where('status', '=', 'active')
    .$if(userIds !== undefined, (query) => query.where('memberships.user_id', 'in', userIds ?? []))
    .execute();
  const viewers = new Map<string, Viewer>();
  for (const [userId, grants] of groupBy(rows, (row) => row.id)) {
    const [{ locale, role, all_companies }] = grants;
    const seesAll = role === 'admin' || all_companies === 1;
    const listed = new Set(grants.map((grant) => grant.company_id));
    viewers.set(userId, { userId, locale, sees: (companyId) => seesAll || listed.has(companyId) });
  }
  return viewers;
}
