import { groupBy, toCentavos, toMoney, type DailyReport } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SeriesChart } from '@/components/charts/SeriesChart';
import { AppText } from '@/components/ui/AppText';
import { TitledCard } from '@/components/ui/Card';
import { Pile, Row } from '@/components/ui/Flex';
import { useFormat } from '@/hooks/core/useFormat';
import { space, themedStyles } from '@/styles/theme';

type Day = DailyReport['days'][number];

/** With more, a day's bar is too thin to see, so the chart draws months. The list keeps every day. */
const MAX_DAILY_BARS = 92;

export function DailyChart({ days }: { days: Day[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const byDay = days.length <= MAX_DAILY_BARS;
  const points = byDay
    ? days.map(({ date, total }) => ({ label: format.day(date), title: format.date(date), value: total }))
    : [...groupBy(days, ({ date }) => date.slice(0, 7)).values()].map((month) => ({
        label: format.datePattern(month[0].date, 'MMM YY'),
        value: toMoney(month.reduce((sum, { total }) => sum + toCentavos(total), 0)),
      }));
  return (
    <TitledCard title={t(byDay ? 'bi.byDay' : 'bi.byMonth')} icon="bar-chart-outline">
      <SeriesChart name={t('reports.sales')} points={points} />
    </TitledCard>
  );
}

export function DayRow({ day }: { day: Day }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row accessible style={useStyles().row}>
      <Pile gap="none" grow>
        <AppText variant="small" strong>
          {format.date(day.date)}
        </AppText>
        <AppText variant="caption" color="soft">
          {`${format.datePattern(day.date, 'dddd')} · ${t('dashboard.ticketCount', { count: day.tickets, figure: format.number(day.tickets) })}`}
        </AppText>
      </Pile>
      <AppText variant="small" strong figures>
        {format.money(day.total)}
      </AppText>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingBottom: space.md, borderBottomWidth: 1, borderColor: palette.border },
}));
