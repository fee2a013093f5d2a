import type { DateRange, FilterQuery, LocalDate } from '@ffm/models';
import { useEffect } from 'react';
import { useConnection } from '@/stores/connection';
import { changeFilter, defaultFilter, useFilters, type FilterState } from '@/stores/filter';
import { useSession } from '@/stores/session';
import { localDateAt } from '@/utils/format';
import { rangeOf } from '@/utils/periods';
import { useUtcOffsets } from './useAccess';
import { useCompanies } from './useCompanies';
import { useToday } from './useToday';

export interface Filter extends FilterState {
  range: DateRange;
  /** As the API takes it. */
  query: FilterQuery;
  change: (change: Partial<FilterState>) => void;
}

/** Offline past midnight, the presets stay on the day of the saved figures, and the filter bar shows those dates. */
function useFilterDay(): LocalDate {
  const today = useToday();
  const offsets = useUtcOffsets();
  const lastAnswerAt = useConnection((state) => state.lastAnswerAt);
  return lastAnswerAt ? localDateAt(lastAnswerAt, offsets) : today;
}

/** The one filter that every data screen shares. */
export function useFilter(): Filter {
  const owner = useSession(({ me, networkId }) => `${me?.user.id}:${networkId}`);
  const state = useFilters(({ byOwner }) => byOwner[owner] ?? defaultFilter);
  const range = rangeOf(state.period, useFilterDay());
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
