import { transactionEndpoints } from '@ffm/models';
import { serviceFor } from '@/services/core/client';

export const transactionService = serviceFor(transactionEndpoints);
