import { meEndpoints, type ProfileChange, type User } from '@ffm/models';
import { confirmPassword } from '../auth/credentials';
import { readUser, toUser } from '../auth/users';
import { route, type Route } from '../http/route';
import { listNetworks } from '../networks/networks';
import { defineWrite } from '../workers/tasks';
import { cancelDeletion, requestDeletion, tiesOf } from './deletion';
import { findOpenDeletion } from './deletion-requests';

const updateProfile = defineWrite(
  'me.updateProfile',
  async ({ tx }, { userId, ...change }: ProfileChange & { userId: string }): Promise<User> => {
    const user = { ...toUser(await readUser(tx, userId)), ...change };
    await tx
      .updateTable('users')
      .set({ display_name: user.displayName, locale: user.locale, biometric_enabled: user.biometricEnabled ? 1 : 0 })
      .where('id', '=', userId)
      .execute();
    return user;
  },
);

export const meRoutes: Route[] = [
  route(meEndpoints.get, async ({ db, session: { userId } }) => ({
    user: toUser(await readUser(db, userId)),
    networks: await listNetworks(db, userId),
    deletionRequest: await findOpenDeletion(db, userId),
  })),
  route(meEndpoints.update, ({ run, session, body }) => run(updateProfile, { ...body, userId: session.userId })),
  route(meEndpoints.deletionEffect, async ({ db, session }) => {
    const { sole, dependent } = await tiesOf(db, session.userId);
    return { needAnotherAdmin: dependent.map(({ name }) => name), deletedWithUser: sole.map(({ name }) => name) };
  }),
  route(meEndpoints.requestDeletion, async (call) =>
    call.run(requestDeletion, await confirmPassword(call, call.session.userId, call.body.password)),
  ),
  route(meEndpoints.cancelDeletion, ({ run, session }) => run(cancelDeletion, { userId: session.userId })),
];
