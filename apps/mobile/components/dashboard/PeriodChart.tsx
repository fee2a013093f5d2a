import type { Dashboard, SalesChart } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SeriesChart, type ChartPoint } from '@/components/charts/SeriesChart';
import { AppText } from '@/components/ui/AppText';
import { useFormat } from '@/hooks/core/useFormat';
import { isZero, openPoints } from '@/utils/dashboard';
import type { Format } from '@/utils/format';

const A_WEEK = 7;

function namesOf(
  { date, hour }: SalesChart['points'][number],
  { grain, points }: SalesChart,
  format: Format,
): Pick<ChartPoint, 'label' | 'title'> {
  if (hour !== null) return { label: `${hour}h`, title: format.hour(hour) };
  if (grain === 'month') {
    return {
      label: format.datePattern(date, points.length > 12 ? 'MMM/YY' : 'MMM'),
      title: format.datePattern(date, 'MMM YYYY'),
    };
  }
  const weekday = format.datePattern(date, 'ddd');
  return { label: points.length <= A_WEEK ? weekday : format.day(date), title: `${weekday} ${format.day(date)}` };
}

/** The period's sales as bars, under the baseline's as a line. */
export function PeriodChart({
  dashboard: { chart, baseline },
  height,
}: {
  dashboard: Dashboard;
  height?: number;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const points = openPoints(chart);
  const compared = points.some(({ baselineTotal }) => !isZero(baselineTotal));
  return (
    <>
      <SeriesChart
        name={t(`dashboard.chart.${chart.grain}`)}
        comparedName={compared ? format.range(baseline) : undefined}
        points={points.map((point) => ({
          ...namesOf(point, chart, format),
          value: point.total,
          compared: compared ? point.baselineTotal : null,
          comparedTitle:
            point.baselineDate && point.hour === null
              ? namesOf({ ...point, date: point.baselineDate }, chart, format).title
              : undefined,
        }))}
        height={height}
      />
      {!isZero(chart.noTime.total) && (
        <AppText variant="caption" color="soft">
          {t('dashboard.chart.noTime', { amount: format.money(chart.noTime.total) })}
        </AppText>
      )}
    </>
  );
}
