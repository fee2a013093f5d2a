import { DELETION_WAIT_DAYS, type DeletionRequest, type Network } from '@ffm/models';
import type { SelectQueryBuilder } from 'kysely';
import { requireSamePassword } from '../auth/credentials';
import { forgetAttemptsOn } from '../auth/throttle';
import { readUser, type UserRow } from '../auth/users';
import type { Db, Tables } from '../database/schema';
import { eraseNetwork } from '../database/erase-network';
import { ApiError } from '../http/api-error';
import { newId } from '../ids';
import { DAY_MS } from '../local-time';
import { announceMembership, hasAnotherAdmin } from '../members/memberships';
import { listNetworks } from '../networks/networks';
import type { Services } from '../services';
import { defineWrite, type Writing } from '../workers/tasks';
import { findOpenDeletion, toDeletionRequest } from './deletion-requests';

interface Ties {
  /** The user is their sole member, so they go too. */
  sole: Network[];
  /** They have other members, and would be left with no admin. */
  dependent: Network[];
  others: Network[];
}

export async function tiesOf(db: Db, userId: string): Promise<Ties> {
  const ties: Ties = { sole: [], dependent: [], others: [] };
  for (const network of await listNetworks(db, userId)) {
    const members = await db
      .selectFrom('memberships')
      .select(['id', 'network_id', 'user_id'])
      .where('network_id', '=', network.id)
      .where('status', '=', 'active')
      .execute();
    const own = members.find((member) => member.user_id === userId);
    if (members.length === 1) ties.sole.push(network);
    else if (own && network.role === 'admin' && !(await hasAnotherAdmin(db, own))) ties.dependent.push(network);
    else ties.others.push(network);
  }
  return ties;
}

/** Holds the user's networks still, refuses to strand one, and voids the invites that the user sent. */
async function prepareToGo({ tx, lock }: Writing, userId: string): Promise<Ties> {
  for (const { id } of await listNetworks(tx, userId)) await lock(id);
  const ties = await tiesOf(tx, userId);
  if (ties.dependent.length > 0) throw new ApiError('last_admin');
  await tx.deleteFrom('memberships').where('status', '=', 'pending').where('invited_by', '=', userId).execute();
  return ties;
}

async function eraseUser(writing: Writing, user: UserRow, { sole, others }: Ties): Promise<void> {
  const { tx } = writing;
  for (const { id } of sole) await eraseNetwork(tx, id);
  await tx.deleteFrom('memberships').where('invited_email', '=', user.email).execute();
  await forgetAttemptsOn(tx, user.email);
  await tx.updateTable('deletion_requests').set({ status: 'done' }).where('user_id', '=', user.id).execute();
  await tx.deleteFrom('users').where('id', '=', user.id).execute();
  for (const { id } of others) announceMembership(writing, id);
  writing.publish({ type: 'accessChanged', userIds: [user.id] });
}

export const requestDeletion = defineWrite(
  'me.requestDeletion',
  async (writing, user: UserRow): Promise<DeletionRequest> => {
    const { tx, now } = writing;
    await requireSamePassword(tx, user);
    const open = await findOpenDeletion(tx, user.id);
    if (open) return open;

    const ties = await prepareToGo(writing, user.id);
    const waits = ties.sole.length > 0;
    const request: Tables['deletion_requests'] = {
      id: newId(),
      user_id: user.id,
      status: waits ? 'open' : 'done',
      requested_at: now,
      due_at: waits ? now + DELETION_WAIT_DAYS * DAY_MS : now,
    };
    await tx.insertInto('deletion_requests').values(request).execute();
    if (!waits) await eraseUser(writing, user, ties);
    return toDeletionRequest(request);
  },
);

export const cancelDeletion = defineWrite('me.cancelDeletion', async ({ tx }, { userId }: { userId: string }) => {
  await tx.deleteFrom('deletion_requests').where('user_id', '=', userId).execute();
});

function dueRequests(db: Db): SelectQueryBuilder<Tables, 'deletion_requests', { id: string; user_id: string | null }> {
  return db
    .selectFrom('deletion_requests')
    .select(['id', 'user_id'])
    .where('status', '=', 'open')
    .where('due_at', '<=', Date.now());
}

const carryOutDeletion = defineWrite('me.carryOutDeletion', async (writing, { id }: { id: string }) => {
  // It may have been cancelled, or carried out by another process, since it was listed.
  const request = await dueRequests(writing.tx).where('id', '=', id).executeTakeFirst();
  if (!request?.user_id) return;
  const user = await readUser(writing.tx, request.user_id);
  await eraseUser(writing, user, await prepareToGo(writing, user.id));
});

export async function carryOutDueDeletions({ db, run, log }: Services): Promise<void> {
  for (const { id } of await dueRequests(db).execute()) {
    await run(carryOutDeletion, { id }).catch((err: unknown) => log.error({ err, request: id }, 'deletion failed'));
  }
}
