import { authEndpoints, inviteEndpoints, meEndpoints, memberEndpoints, networkEndpoints } from '@ffm/models';
import { serviceFor } from '@/services/core/client';

export const signInService = serviceFor(authEndpoints);
export const meService = serviceFor(meEndpoints);
export const networkService = serviceFor(networkEndpoints);
export const memberService = serviceFor(memberEndpoints);
export const inviteService = serviceFor(inviteEndpoints);
