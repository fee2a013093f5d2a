import { targetEndpoints } from '@ffm/models';
import { serviceFor } from '@/services/core/client';

export const targetService = serviceFor(targetEndpoints);
