import { fakeAlerts } from './alerts';
import { fakeSales } from './sales';
import { fakeSession } from './session';
import { freshWorld, world } from './world';

/** What every test starts with. A subject's own tests add their handlers with `backend.on`. */
export function installFakes() {
  Object.assign(world, freshWorld());
  fakeAlerts();
  fakeSales();
  fakeSession();
}
