import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasSales } from '@/components/bi/Comparison';
import { DailyChart, DayRow } from '@/components/bi/DailySeries';
import { SalesSummary } from '@/components/data/SalesSummary';
import { QuietPeriod } from '@/components/data/QuietPeriod';
import { ListScreen } from '@/components/layout/ListScreen';
import { useDailyReport } from '@/hooks/reports/useSalesReports';

export default function DailyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('bi.titles.daily')}
      back
      query={useDailyReport()}
      header={(report) => (
        <>
          <SalesSummary figures={report} />
          {hasSales(report) && <DailyChart days={report.days} />}
        </>
      )}
      items={(report) => (hasSales(report) ? [...report.days].reverse() : [])}
      keyOf={({ date }) => date}
      renderItem={(day) => <DayRow day={day} />}
      empty={<QuietPeriod />}
    />
  );
}
