import type { Breakdown, Dashboard, EstablishmentType } from '@ffm/models';
import { useReport } from '@/hooks/core/useReport';
import type { Loaded } from '@/hooks/core/useServerData';
import { dashboardService } from '@/services/entities/dashboard';
import { useBaselinePreset } from './useDashboard';

export function useBreakdown(establishmentType: EstablishmentType | undefined): Loaded<Breakdown> {
  return useReport({
    name: 'breakdown',
    topics: ['sales'],
    params: establishmentType,
    load: (filter) => dashboardService.breakdown({ query: { ...filter, establishmentType } }),
  });
}

/** One company over the filter's period. */
export function useCompanySales(companyId: string): Loaded<{ dashboard: Dashboard; breakdown: Breakdown }> {
  const preset = useBaselinePreset();
  return useReport({
    name: 'companySales',
    topics: ['sales', 'targets'],
    params: { companyId, preset },
    load: async (filter) => {
      const query = { ...filter, companyIds: companyId };
      const [dashboard, breakdown] = await Promise.all([
        dashboardService.get({ query: { ...query, preset } }),
        dashboardService.breakdown({ query }),
      ]);
      return { dashboard, breakdown };
    },
  });
}
