import { INVITE_DAYS, type Invite, type InviteFields, type InvitePreview } from '@ffm/models';
import { customAlphabet } from 'nanoid';
import { readUser } from '../auth/users';
import type { Db } from '../database/schema';
import { ApiError, orNotFound } from '../http/api-error';
import type { Scope } from '../http/scope';
import { hashToken, newId } from '../ids';
import { DAY_MS } from '../local-time';
import { requireNoOpenDeletion } from '../me/deletion-requests';
import { defineWrite, type Writing } from '../workers/tasks';
import {
  announceMembership,
  findMembership,
  grantCompanies,
  readMember,
  requireStillAdmin,
  type MemberTarget,
} from './memberships';

// 100 random bits that can be read out and typed: no 0, 1, I or O.
const newCodeGroup = customAlphabet('23456789ABCDEFGHJKLMNPQRSTUVWXYZ', 4);

/** A code is the same code in any case, with any separators, or at the end of its link. */
function hashCode(typed: string): string {
  const code = typed.slice(typed.lastIndexOf('#') + 1);
  return hashToken(code.toUpperCase().replace(/[^0-9A-Z]/g, ''));
}

export type IssuedInvite = Omit<Invite, 'inviteUrl' | 'mailed'>;

async function issueCode(writing: Writing, target: MemberTarget): Promise<IssuedInvite> {
  const { tx, now } = writing;
  const { scope, id } = target;
  const inviteToken = Array.from({ length: 5 }, () => newCodeGroup()).join('-');
  await requireNoOpenDeletion(tx, scope.userId);
  await tx
    .updateTable('memberships')
    .set({
      invited_by: scope.userId,
      invite_hash: hashCode(inviteToken),
      invite_expires_at: now + INVITE_DAYS * DAY_MS,
    })
    .where('id', '=', id)
    .execute();
  announceMembership(writing, scope.networkId);
  return { ...(await readMember(tx, target)), inviteToken };
}

export const inviteMember = defineWrite(
  'members.invite',
  async (writing, { scope, email, role, companyIds }: InviteFields & { scope: Scope }): Promise<IssuedInvite> => {
    const { tx, now } = writing;
    await requireStillAdmin(tx, scope);
    const address = { network_id: scope.networkId, invited_email: email };
    if (await findMembership(tx, scope.networkId, { invited_email: email, status: 'active' })) {
      throw new ApiError('already_member');
    }
    await tx
      .deleteFrom('memberships')
      .where((eb) => eb.and(address))
      .execute();
    const id = newId();
    await tx
      .insertInto('memberships')
      .values({ ...address, id, role, all_companies: 0, status: 'pending', created_at: now })
      .execute();
    await grantCompanies(writing, { scope, id }, role === 'admin' ? [] : companyIds);
    return issueCode(writing, { scope, id });
  },
);

export const renewInvite = defineWrite('members.renewInvite', async (writing, target: MemberTarget) => {
  await requireStillAdmin(writing.tx, target.scope);
  const { status } = orNotFound(await findMembership(writing.tx, target.scope.networkId, { id: target.id }));
  if (status !== 'pending') throw new ApiError('already_member');
  return issueCode(writing, target);
});

export async function findInvite(db: Db, token: string): Promise<InvitePreview & { id: string; networkId: string }> {
  const invite = await db
    .selectFrom('memberships')
    .innerJoin('networks', 'networks.id', 'memberships.network_id')
    .select(['memberships.id', 'network_id as networkId', 'name as networkName', 'invited_email as email', 'role'])
    .where('invite_hash', '=', hashCode(token))
    .where('invite_expires_at', '>', Date.now())
    .executeTakeFirst();
  if (!invite) throw new ApiError('invite_invalid');
  return invite;
}

export const acceptInvite = defineWrite(
  'members.acceptInvite',
  async (writing, { userId, token }: { userId: string; token: string }): Promise<{ networkId: string }> => {
    const { tx } = writing;
    await writing.lock((await findInvite(tx, token)).networkId);
    // Read again, because it may have been withdrawn while the lock was awaited.
    const { id, networkId, email } = await findInvite(tx, token);
    if ((await readUser(tx, userId)).email !== email) throw new ApiError('invite_for_another');
    await tx
      .updateTable('memberships')
      .set({ user_id: userId, status: 'active', invite_hash: null, invite_expires_at: null })
      .where('id', '=', id)
      .execute();
    announceMembership(writing, networkId, userId);
    return { networkId };
  },
);
