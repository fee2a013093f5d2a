import type { Network, networkEndpoints, ParsedRequestOf } from '@ffm/models';
import { readUser } from '../auth/users';
import type { Db } from '../database/schema';
import { ApiError, orNotFound } from '../http/api-error';
import { newId } from '../ids';
import { seedChart } from '../ledger/chart';
import { utcOffsetsOf } from '../local-time';
import { requireNoOpenDeletion } from '../me/deletion-requests';
import { byName } from '../text-order';
import { defineWrite } from '../workers/tasks';

export async function listNetworks(db: Db, userId: string): Promise<Network[]> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('networks', 'networks.id', 'memberships.network_id')
    .select(['networks.id', 'name', 'holding_cnpj as holdingCnpj', 'role', 'all_companies', 'time_zone as timeZone'])
    .where('user_id', '=', userId)
    .where('status', '=', 'active')
    .execute();
  return rows
    .map(({ all_companies, ...network }) => ({
      ...network,
      allCompanies: all_companies === 1,
      utcOffsets: utcOffsetsOf(network.timeZone),
    }))
    .sort(byName(({ name }) => name));
}

function canonicalTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw new ApiError('unknown_time_zone');
  }
}

type NewNetwork = ParsedRequestOf<typeof networkEndpoints.create>['body'] & { userId: string };

export const createNetwork = defineWrite(
  'networks.create',
  async (writing, { userId, name, holdingCnpj, timeZone }: NewNetwork): Promise<Network> => {
    const { tx, now } = writing;
    const user = await readUser(tx, userId);
    await requireNoOpenDeletion(tx, userId);
    const id = newId();
    await tx
      .insertInto('networks')
      .values({
        id,
        name,
        holding_cnpj: holdingCnpj,
        time_zone: canonicalTimeZone(timeZone),
        created_by: userId,
        created_at: now,
      })
      .execute();
    await tx
      .insertInto('memberships')
      .values({
        id: newId(),
        network_id: id,
        user_id: userId,
        invited_email: user.email,
        role: 'admin',
        all_companies: 1,
        status: 'active',
        created_at: now,
      })
      .execute();
    await seedChart(writing, id, user.locale);
    writing.publish({ type: 'accessChanged', userIds: [userId] });
    return orNotFound((await listNetworks(tx, userId)).find((network) => network.id === id));
  },
);
