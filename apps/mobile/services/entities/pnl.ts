import { pnlEndpoints } from '@ffm/models';
import { serviceFor } from '@/services/core/client';

export const pnlService = serviceFor(pnlEndpoints);
