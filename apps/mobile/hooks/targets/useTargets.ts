import { targetSpanSchema, type Company, type Money, type SalesTarget, type TargetSpan } from '@ffm/models';
import { useServerData, type Loaded } from '@/hooks/core/useServerData';
import { useWrite, type Write } from '@/hooks/core/useWrite';
import { companyService } from '@/services/entities/companies';
import { targetService } from '@/services/entities/targets';

export type TargetAmounts = Record<TargetSpan, Money | null>;

export interface CompanyTargets extends TargetAmounts {
  company: Company;
}

function amountOf(targets: SalesTarget[], companyId: string, span: TargetSpan): Money | null {
  return targets.find((target) => target.companyId === companyId && target.span === span)?.amount ?? null;
}

/** Every active company, with or without targets. */
export function useTargets(): Loaded<CompanyTargets[]> {
  return useServerData({
    name: 'targets',
    topics: ['targets', 'companies'],
    async load() {
      const [companies, { items }] = await Promise.all([companyService.list(), targetService.list()]);
      return companies.items
        .filter(({ active }) => active)
        .map((company) => ({
          company,
          day: amountOf(items, company.id, 'day'),
          month: amountOf(items, company.id, 'month'),
        }));
    },
  });
}

export function useSaveTargets(companyId: string): Write<TargetAmounts, void> {
  return useWrite(['targets'], async (amounts: TargetAmounts) => {
    for (const span of targetSpanSchema.options)
      await targetService.set({ body: { companyId, span, amount: amounts[span] } });
  });
}
