import { companyEndpoints, terminalEndpoints } from '@ffm/models';
import { serviceFor } from '@/services/core/client';

export const companyService = serviceFor(companyEndpoints);
export const terminalService = serviceFor(terminalEndpoints);
