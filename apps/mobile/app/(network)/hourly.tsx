import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QuietPeriod } from '@/components/data/QuietPeriod';
import { HourlySales } from '@/components/hourly/HourlySales';
import { DataScreen } from '@/components/layout/DataScreen';
import { useHourlyReport } from '@/hooks/reports/useSalesReports';

export default function HourlyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DataScreen title={t('menu.rows.hourly')} query={useHourlyReport()} width="wide">
      {(report) => (report.terminals.length === 0 ? <QuietPeriod /> : <HourlySales report={report} />)}
    </DataScreen>
  );
}
