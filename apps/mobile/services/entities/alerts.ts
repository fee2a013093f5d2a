import { deviceEndpoints, notificationEndpoints } from '@ffm/models';
import { serviceFor } from '@/services/core/client';

export const alertService = serviceFor(notificationEndpoints);
export const deviceService = serviceFor(deviceEndpoints);
