import { networkEndpoints } from '@ffm/models';
import { route, type Route } from '../http/route';
import { leaveNetwork } from '../members/memberships';
import { createNetwork } from './networks';

export const networkRoutes: Route[] = [
  route(networkEndpoints.create, ({ run, session, body }) => run(createNetwork, { ...body, userId: session.userId })),
  route(networkEndpoints.leave, ({ run, scope }) => run(leaveNetwork, { scope })),
];
