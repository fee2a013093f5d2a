import { feedKeyEndpoints } from '@ffm/models';
import { serviceFor } from '@/services/core/client';

export const feedKeyService = serviceFor(feedKeyEndpoints);
