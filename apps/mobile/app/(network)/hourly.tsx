import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoSalesInPeriod } from '@/components/data/NothingImported';
import { HourlySales } from '@/components/hourly/HourlySales';
import { DataScreen } from '@/components/layout/DataScreen';
import { useHourlyReport } from '@/hooks/reports/useSalesReports';

export default function HourlyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DataScreen title={t('menu.rows.hourly')} query={useHourlyReport()} width="wide">
      {(report) => (report.terminals.length === 0 ? <NoSalesInPeriod /> : <HourlySales report={report} />)}
    </DataScreen>
  );
}
