import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Period } from '@/utils/periods';
import { savedAs } from './saved';

export interface FilterState {
  /** Empty means all that the user may see. */
  companyIds: string[];
  period: Period;
}

export const defaultFilter: FilterState = { companyIds: [], period: { preset: 'today' } };

interface Filters {
  /** By user and network. */
  byOwner: Record<string, FilterState>;
}

export const useFilters = create<Filters>()(persist((): Filters => ({ byOwner: {} }), savedAs('filters')));

export function changeFilter(owner: string, change: Partial<FilterState>): void {
  useFilters.setState(({ byOwner }) => ({
    byOwner: { ...byOwner, [owner]: { ...defaultFilter, ...byOwner[owner], ...change } },
  }));
}
