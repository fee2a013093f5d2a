import { deliveryEndpoints } from '@ffm/models';
import { serviceFor } from '@/services/core/client';

export const deliveryService = serviceFor(deliveryEndpoints);
