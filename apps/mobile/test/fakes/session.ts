import { authEndpoints, companyEndpoints, meEndpoints } from '@ffm/models';
import { backend, refuse } from '../backend';
import { PASSWORD, world } from './world';

let issued = 0;

export function issueTokens() {
  backend.accessToken = `access-${++issued}`;
  return { accessToken: backend.accessToken, refreshToken: `refresh-${issued}` };
}

/** Makes the server answer 401 to the app's tokens, refresh included. */
export function revokeSession() {
  world.sessionRevoked = true;
  backend.accessToken = 'none';
}

export function fakeSession() {
  backend.on(authEndpoints.options, () => ({ registrationOpen: true, mailEnabled: false }));
  backend.on(authEndpoints.login, ({ body }) => {
    if (body.email !== world.user.email || body.password !== PASSWORD) refuse('invalid_credentials');
    world.sessionRevoked = false;
    return { ...issueTokens(), user: world.user };
  });
  backend.on(authEndpoints.refresh, () => (world.sessionRevoked ? refuse('session_expired') : issueTokens()));
  backend.on(authEndpoints.logout, revokeSession);
  backend.on(meEndpoints.get, () => ({ user: world.user, networks: world.networks, deletionRequest: null }));
  backend.on(companyEndpoints.list, () => ({ items: world.companies }));
}
