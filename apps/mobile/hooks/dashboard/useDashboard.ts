import type { Dashboard } from '@ffm/models';
import { useFilter } from '@/hooks/core/useFilter';
import { useReport } from '@/hooks/core/useReport';
import type { Loaded } from '@/hooks/core/useServerData';
import { dashboardService } from '@/services/entities/dashboard';

export function useDashboard(): Loaded<Dashboard> {
  const preset = useFilter().period.preset === 'month' ? 'month' : undefined;
  return useReport({
    name: 'dashboard',
    topics: ['sales', 'targets'],
    params: preset,
    load: (query) => dashboardService.get({ query: { ...query, preset } }),
  });
}
