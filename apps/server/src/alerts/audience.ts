import { groupBy } from '@ffm/models';
import type { Db } from '../database/schema';

/** An active member, and what they see right now. */
export interface Viewer {
  userId: string;
  sees(companyId: string): boolean;
}

/** Every active member of a network, read at once: what `resolveScope` tells of one. */
export async function viewersOf(db: Db, networkId: string): Promise<Viewer[]> {
  const rows = await db
    .selectFrom('memberships')
    .leftJoin('membership_companies', 'membership_companies.membership_id', 'memberships.id')
    .select(['user_id', 'role', 'all_companies', 'company_id'])
    .where('memberships.network_id', '=', networkId)
    .where('status', '=', 'active')
    .$narrowType<{ user_id: string }>()
    .execute();
  return [...groupBy(rows, (row) => row.user_id)].map(([userId, grants]) => {
    const seesAll = grants.some(({ role, all_companies }) => role === 'admin' || all_companies === 1);
    const listed = new Set(grants.map((grant) => grant.company_id));
    return { userId, sees: (companyId) => seesAll || listed.has(companyId) };
  });
}
