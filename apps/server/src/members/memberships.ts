import { can, type Member, type MemberAccess } from '@ffm/models';
import type { Selectable } from 'kysely';
import type { Db, Tables } from '../database/schema';
import { ApiError, orNotFound } from '../http/api-error';
import { resolveScope, seesAll, type Scope } from '../http/scope';
import { toInstant } from '../local-time';
import { byName } from '../text-order';
import { defineWrite, type Writing } from '../workers/tasks';

export type Membership = Selectable<Tables['memberships']>;

export interface MemberTarget {
  scope: Scope;
  id: string;
}

/** The pending and active members, or just the one with `id`. */
export async function listMembers(db: Db, { networkId }: Scope, id?: string): Promise<Member[]> {
  const rows = await db
    .selectFrom('memberships')
    .leftJoin('users', 'users.id', 'memberships.user_id')
    .selectAll('memberships')
    .select('users.display_name')
    .where('network_id', '=', networkId)
    .where('status', '!=', 'revoked')
    .$if(id !== undefined, (query) => query.where('memberships.id', '=', id ?? ''))
    .execute();
  const companyIds = new Map(rows.map((row) => [row.id, [] as string[]]));
  const grants = db
    .selectFrom('membership_companies')
    .selectAll()
    .where('membership_id', 'in', [...companyIds.keys()]);
  for (const grant of await grants.execute()) companyIds.get(grant.membership_id)?.push(grant.company_id);
  return rows
    .map((row) => ({
      id: row.id,
      email: row.invited_email,
      displayName: row.display_name,
      role: row.role,
      status: row.status,
      allCompanies: row.all_companies === 1,
      companyIds: companyIds.get(row.id) ?? [],
      inviteExpiresAt: row.invite_expires_at === null ? null : toInstant(row.invite_expires_at),
    }))
    .sort(byName((member) => member.displayName ?? member.email));
}

export async function readMember(db: Db, { scope, id }: MemberTarget): Promise<Member> {
  return orNotFound((await listMembers(db, scope, id))[0]);
}

export async function findMembership(
  db: Db,
  networkId: string,
  match: Partial<Pick<Membership, 'id' | 'user_id' | 'invited_email' | 'status'>>,
): Promise<Membership | undefined> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where((eb) => eb.and({ ...match, network_id: networkId }))
    .where('status', '!=', 'revoked')
    .executeTakeFirst();
}

/** Checked again under the network's lock, so that an admin who is being revoked cannot slip in one last grant. */
export async function requireStillAdmin(tx: Db, { userId, networkId }: Scope): Promise<void> {
  if (!can(await resolveScope(tx, userId, networkId), 'administer')) throw new ApiError('forbidden');
}

/** An admin whose account is waiting to be deleted does not count. */
export async function hasAnotherAdmin(db: Db, membership: Pick<Membership, 'id' | 'network_id'>): Promise<boolean> {
  const another = await db
    .selectFrom('memberships')
    .leftJoin('deletion_requests', 'deletion_requests.user_id', 'memberships.user_id')
    .select('memberships.id')
    .where('network_id', '=', membership.network_id)
    .where('memberships.id', '!=', membership.id)
    .where('memberships.status', '=', 'active')
    .where('role', '=', 'admin')
    .where('deletion_requests.id', 'is', null)
    .executeTakeFirst();
  return another !== undefined;
}

/** What must come first when a member stops being an admin. */
async function stepDown(tx: Db, membership: Membership): Promise<void> {
  if (membership.role !== 'admin' || membership.status !== 'active') return;
  if (!(await hasAnotherAdmin(tx, membership))) throw new ApiError('last_admin');
  await tx
    .deleteFrom('memberships')
    .where('network_id', '=', membership.network_id)
    .where('status', '=', 'pending')
    .where('invited_by', '=', membership.user_id)
    .execute();
}

export function announceMembership({ publish }: Writing, networkId: string, userId?: string | null): void {
  if (userId) publish({ type: 'accessChanged', userIds: [userId] });
  publish({ type: 'changed', networkId, topics: ['members'], companyIds: [] });
}

/** An empty list is the admin's choice of all companies. */
export async function grantCompanies(
  { tx, insertMany }: Writing,
  { scope, id }: MemberTarget,
  companyIds: string[],
): Promise<void> {
  if (!seesAll(scope, companyIds)) throw new ApiError('not_found');
  await tx
    .updateTable('memberships')
    .set({ all_companies: companyIds.length === 0 ? 1 : 0 })
    .where('id', '=', id)
    .execute();
  await tx.deleteFrom('membership_companies').where('membership_id', '=', id).execute();
  await insertMany(
    'membership_companies',
    [...new Set(companyIds)].map((company_id) => ({ network_id: scope.networkId, membership_id: id, company_id })),
  );
}

export const updateMember = defineWrite(
  'members.update',
  async (writing, { change, ...target }: MemberTarget & { change: Partial<MemberAccess> }): Promise<Member> => {
    const { tx } = writing;
    const { scope, id } = target;
    await requireStillAdmin(tx, scope);
    const membership = orNotFound(await findMembership(tx, scope.networkId, { id }));
    const role = change.role ?? membership.role;
    if (role !== 'admin') await stepDown(tx, membership);
    await tx.updateTable('memberships').set({ role }).where('id', '=', id).execute();
    const companyIds = role === 'admin' ? [] : change.companyIds;
    if (companyIds) await grantCompanies(writing, target, companyIds);
    announceMembership(writing, scope.networkId, membership.user_id);
    return readMember(tx, target);
  },
);

async function endMembership(writing: Writing, membership: Membership): Promise<void> {
  const { tx } = writing;
  await stepDown(tx, membership);
  await tx
    .updateTable('memberships')
    .set({ status: 'revoked', all_companies: 0, invite_hash: null, invite_expires_at: null })
    .where('id', '=', membership.id)
    .execute();
  await tx.deleteFrom('membership_companies').where('membership_id', '=', membership.id).execute();
  announceMembership(writing, membership.network_id, membership.user_id);
}

export const revokeMember = defineWrite('members.revoke', async (writing, { scope, id }: MemberTarget) => {
  await requireStillAdmin(writing.tx, scope);
  await endMembership(writing, orNotFound(await findMembership(writing.tx, scope.networkId, { id })));
});

export const leaveNetwork = defineWrite('members.leave', async (writing, { scope }: { scope: Scope }) =>
  endMembership(writing, orNotFound(await findMembership(writing.tx, scope.networkId, { user_id: scope.userId }))),
);
