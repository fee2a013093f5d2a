import type { Breakdown, Dashboard, EstablishmentType } from '@ffm/models';
import { useReport } from '@/hooks/core/useReport';
import type { Loaded } from '@/hooks/core/useServerData';
import { dashboardService } from '@/services/entities/dashboard';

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
  return useReport({
    name: 'companySales',
    topics: ['sales', 'targets'],
    params: companyId,
    load: async (filter) => {
      const query = { ...filter, companyIds: companyId };
      const [dashboard, breakdown] = await Promise.all([
        dashboardService.get({ query }),
        dashboardService.breakdown({ query }),
      ]);
      return { dashboard, breakdown };
    },
  });
}
