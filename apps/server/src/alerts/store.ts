import { groupBy } from '@ffm/models';
import { newId } from '../ids';
import type { Tables } from '../database/schema';
import type { Writing } from '../workers/tasks';
import { viewersOf } from './audience';
import type { AlertFacts, CompanyFigures } from './facts';

export interface NewAlert {
  facts: AlertFacts;
  figures: CompanyFigures[];
  batchId?: string;
  /** Narrows the readers, who are otherwise all that see one of the companies. */
  isFor?(userId: string): boolean;
}

type AddressedAlert = NewAlert & { id: string; userIds: string[] };

async function address({ tx }: Writing, networkId: string, alerts: NewAlert[]): Promise<AddressedAlert[]> {
  const viewers = [...(await viewersOf(tx, networkId)).values()];
  const mutedRows = await tx
    .selectFrom('muted_alerts')
    .selectAll()
    .where(
      'user_id',
      'in',
      viewers.map(({ userId }) => userId),
    )
    .execute();
  const muted = new Set(mutedRows.map(({ user_id, type }) => `${user_id} ${type}`));

  return alerts.flatMap((alert) => {
    const { facts, figures, isFor = () => true } = alert;
    const userIds = viewers
      .filter(({ sees }) => figures.length === 0 || figures.some(({ companyId }) => sees(companyId)))
      .map(({ userId }) => userId)
      .filter((userId) => isFor(userId) && !muted.has(`${userId} ${facts.type}`));
    return userIds.length > 0 ? { ...alert, id: newId(), userIds } : [];
  });
}

/**
 * Numbers each user's new alerts. Their counter stays locked until the commit, so whichever network or process writes,
 * a reader who sees position n has been able to see all before it.
 */
async function placeInInboxes(
  { tx, insertMany }: Writing,
  networkId: string,
  alertsByUser: Map<string, { id: string }[]>,
): Promise<void> {
  // In one order everywhere, so that two networks with members in common wait for each other instead of deadlocking.
  const userIds = [...alertsByUser.keys()].sort();
  await insertMany(
    'inboxes',
    userIds.map((userId) => ({ user_id: userId, last_position: alertsByUser.get(userId)?.length ?? 0 })),
    { key: ['user_id'], add: ['last_position'] },
  );
  const inboxes = await tx.selectFrom('inboxes').selectAll().where('user_id', 'in', userIds).execute();
  await insertMany(
    'notifications',
    inboxes.flatMap(({ user_id, last_position }) =>
      (alertsByUser.get(user_id) ?? []).map(({ id: alert_id }, index, all): Tables['notifications'] => ({
        network_id: networkId,
        user_id,
        position: last_position - all.length + index + 1,
        alert_id,
        read_at: null,
      })),
    ),
  );
}

async function queueForRelay(
  { tx, insertMany, now }: Writing,
  networkId: string,
  alertsByUser: Map<string, { id: string }[]>,
): Promise<void> {
  const devices = await tx
    .selectFrom('devices')
    .select(['id', 'user_id'])
    .where('user_id', 'in', [...alertsByUser.keys()])
    .where('relayed', '=', 1)
    .execute();
  await insertMany(
    'relay_outbox',
    devices.flatMap((device) =>
      (alertsByUser.get(device.user_id) ?? []).map(({ id: alert_id }) => ({
        id: newId(),
        network_id: networkId,
        alert_id,
        device_id: device.id,
        attempts: 0,
        due_at: now,
      })),
    ),
  );
}

/** Writes alerts in the transaction of their cause. */
export async function storeAlerts(writing: Writing, networkId: string, alerts: NewAlert[]): Promise<void> {
  const addressed = alerts.length > 0 ? await address(writing, networkId, alerts) : [];
  if (addressed.length === 0) return;

  await writing.insertMany(
    'alerts',
    addressed.map(({ id, batchId, facts, figures }) => ({
      id,
      network_id: networkId,
      batch_id: batchId ?? null,
      facts: JSON.stringify(facts),
      about_companies: figures.length > 0 ? 1 : 0,
      created_at: writing.now,
    })),
  );
  await writing.insertMany(
    'alert_companies',
    addressed.flatMap(({ id, figures }) =>
      figures.map(({ companyId, count, total }) => ({
        network_id: networkId,
        alert_id: id,
        company_id: companyId,
        count,
        total,
      })),
    ),
  );

  const copies = addressed.flatMap(({ id, userIds }) => userIds.map((userId) => ({ id, userId })));
  const alertsByUser = groupBy(copies, (copy) => copy.userId);
  await placeInInboxes(writing, networkId, alertsByUser);
  await queueForRelay(writing, networkId, alertsByUser);
  writing.publish({ type: 'notified', userIds: [...alertsByUser.keys()] });
}
