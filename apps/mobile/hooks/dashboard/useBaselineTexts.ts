import type { Baseline } from '@ffm/models';
import { useTranslation } from 'react-i18next';
import { useFilter } from '@/hooks/core/useFilter';
import { useFormat } from '@/hooks/core/useFormat';
import { hasComparison } from '@/utils/dashboard';

interface BaselineTexts {
  /** Which days the changes are measured against, or why there are none. */
  against: string;
  /** The two amounts behind the total's change, and where both were cut. */
  figures?: string;
}

export function useBaselineTexts(baseline: Baseline): BaselineTexts {
  const { t } = useTranslation();
  const format = useFormat();
  const { range } = useFilter();
  const { kind, cut, comparable } = baseline;
  const dates = format.range(baseline);
  if (!hasComparison(baseline))
    return { against: t(`dashboard.baseline.${comparable ? 'nothingBefore' : 'tooEarly'}`, { dates }) };

  const against = t(`dashboard.baseline.${kind}`, { dates, weekday: format.datePattern(baseline.from, 'dddd') });
  const amounts = { current: format.money(baseline.current.total), previous: format.money(baseline.previous.total) };
  if (!cut) return { against, figures: t('dashboard.baseline.whole', amounts) };

  const upToHour = range.from === range.to ? 'upToHour' : 'upToHourOfDay';
  const where = { day: format.day(cut.date), time: format.hour(cut.hour ?? 0) };
  return {
    against,
    figures: t(`dashboard.baseline.${cut.hour === null ? 'upToDay' : upToHour}`, { ...amounts, ...where }),
  };
}
