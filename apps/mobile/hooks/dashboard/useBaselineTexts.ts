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
  if (!comparable) return { against: t('dashboard.baseline.tooEarly', { dates }) };
  if (!hasComparison(baseline)) {
    // Early in the day the baseline may have had no sale yet, though the chart shows its later ones.
    const hour = range.from === range.to ? cut?.hour : undefined;
    return {
      against: t(`dashboard.baseline.${hour ? 'nothingByHour' : 'nothingBefore'}`, {
        dates,
        time: format.hour(hour ?? 0),
      }),
    };
  }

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
