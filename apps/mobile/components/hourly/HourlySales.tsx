import { toCentavos, type HourlyReport } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SeriesChart } from '@/components/charts/SeriesChart';
import { SummaryBox } from '@/components/data/SummaryBox';
import { ValueRow } from '@/components/data/ValueRow';
import { TitledCard } from '@/components/ui/Card';
import { useFormat } from '@/hooks/core/useFormat';
import { TerminalTable } from './TerminalTable';

export function HourlySales({ report }: { report: HourlyReport }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const points = report.slots.map(({ hour, total }) => ({
    label: t('reports.hourly.hour', { hour }),
    title: t('reports.hourly.slot', { hour, next: hour + 1 }),
    value: total,
  }));
  const [busiest] = points
    .filter(({ value }) => toCentavos(value) > 0)
    .sort((a, b) => toCentavos(b.value) - toCentavos(a.value));
  return (
    <>
      <SummaryBox>
        <ValueRow label={t('reports.sales')} value={format.money(report.total)} strong />
        {busiest && (
          <ValueRow label={t('reports.hourly.busiest', { slot: busiest.title })} value={format.money(busiest.value)} />
        )}
        {toCentavos(report.noTime.total) !== 0 && (
          <ValueRow label={t('reports.hourly.noTimeSales')} value={format.money(report.noTime.total)} />
        )}
      </SummaryBox>
      <TitledCard title={t('reports.hourly.byHour')} icon="time-outline">
        <SeriesChart name={t('reports.sales')} points={points} />
      </TitledCard>
      <TitledCard title={t('reports.hourly.byTerminal')} icon="desktop-outline">
        <TerminalTable terminals={report.terminals} />
      </TitledCard>
    </>
  );
}
