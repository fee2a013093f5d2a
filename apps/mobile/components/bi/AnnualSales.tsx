import { toCentavos, type AnnualComparison, type Money } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SeriesChart } from '@/components/charts/SeriesChart';
import { ChangePill } from '@/components/data/ChangePill';
import { QuietPeriod } from '@/components/data/QuietPeriod';
import { ValueRow } from '@/components/data/ValueRow';
import { AppText } from '@/components/ui/AppText';
import { Card, TitledCard } from '@/components/ui/Card';
import { Pile, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/core/useFormat';
import { useToday } from '@/hooks/core/useToday';
import { hasSales, SideBySide } from './Comparison';

export function AnnualSales({ report }: { report: AnnualComparison }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  if (!hasSales(report.a) && !hasSales(report.b)) return <QuietPeriod />;

  const labels = { a: String(report.yearA), b: String(report.yearB) };
  const thisYear = today.slice(0, 4);
  const months = report.months.map(({ month, a, b, delta }) => {
    const startIn = (year: string): string => `${year}-${String(month).padStart(2, '0')}-01`;
    // A month that has not come has no figure, rather than a fall of 100%.
    const shown = (year: string, total: Money): Money | null =>
      startIn(year) > today && toCentavos(total) === 0 ? null : total;
    const title = format.datePattern(startIn(thisYear), 'MMMM');
    return {
      label: format.datePattern(startIn(thisYear), 'MMM'),
      title: title.charAt(0).toUpperCase() + title.slice(1),
      value: shown(labels.b, b),
      compared: shown(labels.a, a),
      delta,
      isEmpty: toCentavos(a) === 0 && toCentavos(b) === 0,
    };
  });

  return (
    <>
      <SideBySide labels={labels} comparison={report} />
      {(labels.a === thisYear || labels.b === thisYear) && (
        <Notice text={t('bi.yearUnderWay', { year: thisYear, day: format.day(today) })} />
      )}
      <TitledCard title={t('bi.byMonth')} icon="bar-chart-outline">
        <SeriesChart name={labels.b} comparedName={labels.a} points={months} />
      </TitledCard>
      <Card>
        {months.map(({ title, value, compared, delta, isEmpty }) => (
          <Pile key={title} gap="xs">
            <Row>
              <AppText strong grow>
                {title}
              </AppText>
              {value !== null && compared !== null && !isEmpty && <ChangePill change={delta} />}
            </Row>
            <ValueRow label={labels.a} value={format.money(compared)} />
            <ValueRow label={labels.b} value={format.money(value)} />
          </Pile>
        ))}
      </Card>
    </>
  );
}
