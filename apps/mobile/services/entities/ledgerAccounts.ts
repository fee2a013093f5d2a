import { ledgerAccountEndpoints } from '@ffm/models';
import { serviceFor } from '@/services/core/client';

export const ledgerAccountService = serviceFor(ledgerAccountEndpoints);
