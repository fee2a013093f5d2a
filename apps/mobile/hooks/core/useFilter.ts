import type { DateRange, FilterQuery } from '@ffm/models';
import { useEffect } from 'react';
import { changeFilter, defaultFilter, useFilters, type FilterState } from '@/stores/filter';
import { useSession } from '@/stores/session';
import { rangeOf } from '@/utils/periods';
import { useCompanies } from './useCompanies';
import { useToday } from './useToday';

export interface Filter extends FilterState {
  range: DateRange;
  /** As the API takes it. */
  query: FilterQuery;
  change: (change: Partial<FilterState>) => void;
}

/** The one filter that every data screen shares. */
export function useFilter(): Filter {
  const owner = useSession(({ me, networkId }) => `${me?.user.id}:${networkId}`);
  const state = useFilters(({ byOwner }) => byOwner[owner] ?? defaultFilter);
  const range = rangeOf(state.period, useToday());
  return {
    ...state,
    range,
    query: { ...range, companyIds: [...state.companyIds].sort().join(',') || undefined },
    change: (change) => changeFilter(owner, change),
  };
}

/** Drops from the filter each company that was deleted or is no longer allowed. */
export function useFilterPruning(): void {
  const { companyIds, change } = useFilter();
  const allowed = useCompanies().data?.items;
  useEffect(() => {
    const kept = companyIds.filter((id) => allowed?.some((company) => company.id === id) ?? true);
    if (kept.length < companyIds.length) change({ companyIds: kept });
  }, [allowed, companyIds, change]);
}
