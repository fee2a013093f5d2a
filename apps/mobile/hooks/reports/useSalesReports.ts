import type {
  AnnualComparison,
  DailyReport,
  DateRange,
  HourlyReport,
  PeriodComparison,
  PeriodReport,
} from '@ffm/models';
import { useReport } from '@/hooks/core/useReport';
import type { Loaded } from '@/hooks/core/useServerData';
import { salesReportService } from '@/services/entities/salesReports';

export function useHourlyReport(): Loaded<HourlyReport> {
  return useReport({ name: 'hourly', topics: ['sales'], load: (query) => salesReportService.hourly({ query }) });
}

export function useAnnualComparison(years: { yearA: string; yearB: string }): Loaded<AnnualComparison> {
  return useReport({
    name: 'bi-annual',
    topics: ['sales'],
    params: years,
    load: ({ companyIds }) => salesReportService.annual({ query: { companyIds, ...years } }),
  });
}

export function usePeriodComparison(a: DateRange, b: DateRange): Loaded<PeriodComparison> {
  return useReport({
    name: 'bi-between',
    topics: ['sales'],
    params: { a, b },
    load: ({ companyIds }) => salesReportService.between({ query: { companyIds, ...a, fromB: b.from, toB: b.to } }),
  });
}

export function usePeriodReport(): Loaded<PeriodReport> {
  return useReport({ name: 'bi-period', topics: ['sales'], load: (query) => salesReportService.period({ query }) });
}

export function useDailyReport(): Loaded<DailyReport> {
  return useReport({ name: 'bi-daily', topics: ['sales'], load: (query) => salesReportService.daily({ query }) });
}
