import type { Dashboard } from '@ffm/models';
import { useReport } from '@/hooks/core/useReport';
import type { Loaded } from '@/hooks/core/useServerData';
import { dashboardService } from '@/services/entities/dashboard';

export function useDashboard(): Loaded<Dashboard> {
  return useReport({
    name: 'dashboard',
    topics: ['sales', 'targets'],
    load: (query) => dashboardService.get({ query }),
  });
}
