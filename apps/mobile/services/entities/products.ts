import { productEndpoints } from '@ffm/models';
import { serviceFor } from '@/services/core/client';

export const productService = serviceFor(productEndpoints);
