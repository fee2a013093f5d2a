import { fractionOf, monthOf, toCentavos, type AnnualComparison, type Money } from '@ffm/models';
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
      // A month under way would read as a fall against a whole one.
      isOver: [labels.a, labels.b].every((year) => monthOf(startIn(year)).to < today),
      centavos: { a: toCentavos(a), b: toCentavos(b) },
    };
  });
  const over = months.filter(({ isOver }) => isOver);
  const sumOf = (side: 'a' | 'b'): number => over.reduce((sum, { centavos }) => sum + centavos[side], 0);
  const last = over.at(-1);
  const change = last && {
    label: over.length === months.length ? t('bi.change') : t('bi.changeUpTo', { month: last.label }),
    delta: fractionOf(sumOf('b') - sumOf('a'), sumOf('a')),
  };

  return (
    <>
      <SideBySide labels={labels} figures={report} change={change} />
      {over.length < months.length && (
        <Notice text={t('bi.yearUnderWay', { year: thisYear, day: format.day(today) })} />
      )}
      <TitledCard title={t('bi.byMonth')} icon="bar-chart-outline">
        <SeriesChart name={labels.b} comparedName={labels.a} points={months} />
      </TitledCard>
      <Card>
        {months.map(({ title, value, compared, delta, isOver, centavos }) => (
          <Pile key={title} gap="xs">
            <Row>
              <AppText strong grow>
                {title}
              </AppText>
              {isOver && (centavos.a !== 0 || centavos.b !== 0) && <ChangePill change={delta} />}
            </Row>
            <ValueRow label={labels.a} value={format.money(compared)} />
            <ValueRow label={labels.b} value={format.money(value)} />
          </Pile>
        ))}
      </Card>
    </>
  );
}
