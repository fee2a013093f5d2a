import { companyEndpoints } from '@ffm/models';
import { serviceFor } from '@/services/core/client';

export const companyService = serviceFor(companyEndpoints);
