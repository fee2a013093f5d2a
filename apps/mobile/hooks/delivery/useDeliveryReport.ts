import type { DeliveryReport } from '@ffm/models';
import { useReport } from '@/hooks/core/useReport';
import type { Loaded } from '@/hooks/core/useServerData';
import { deliveryService } from '@/services/entities/delivery';

export function useDeliveryReport(): Loaded<DeliveryReport> {
  return useReport({ name: 'delivery', topics: ['delivery'], load: (query) => deliveryService.report({ query }) });
}
