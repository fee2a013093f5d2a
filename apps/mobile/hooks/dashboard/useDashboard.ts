import type { Dashboard } from '@ffm/models';
import { useFilter } from '@/hooks/core/useFilter';
import { useReport } from '@/hooks/core/useReport';
import type { Loaded } from '@/hooks/core/useServerData';
import { dashboardService } from '@/services/entities/dashboard';

/** On the 7th, only this tells the month so far from "7 days". */
export function useBaselinePreset(): 'month' | undefined {
  return useFilter().period.preset === 'month' ? 'month' : undefined;
}

export function useDashboard(): Loaded<Dashboard> {
  const preset = useBaselinePreset();
  return useReport({
    name: 'dashboard',
    topics: ['sales', 'targets'],
    params: preset,
    load: (query) => dashboardService.get({ query: { ...query, preset } }),
  });
}
