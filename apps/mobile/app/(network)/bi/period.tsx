import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasSales } from '@/components/bi/Comparison';
import { SalesSummary } from '@/components/data/SalesSummary';
import { QuietPeriod } from '@/components/data/QuietPeriod';
import { ValueRow } from '@/components/data/ValueRow';
import { DataScreen } from '@/components/layout/DataScreen';
import { Card, TitledCard } from '@/components/ui/Card';
import { useFormat } from '@/hooks/core/useFormat';
import { usePeriodReport } from '@/hooks/reports/useSalesReports';

export default function PeriodScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <DataScreen title={t('bi.titles.period')} back query={usePeriodReport()}>
      {(report) => (
        <>
          <SalesSummary figures={report} />
          {hasSales(report) ? (
            <>
              <Card>
                <ValueRow label={t('bi.dailyAverage')} value={format.money(report.dailyAverage)} />
                <ValueRow label={t('bi.refunds')} value={format.money(report.refunds)} />
              </Card>
              <TitledCard title={t('bi.byChannel')} icon="storefront-outline">
                <ValueRow label={t('bi.counter')} value={format.money(report.channels.counter)} />
                <ValueRow label={t('bi.delivery')} value={format.money(report.channels.delivery)} />
              </TitledCard>
            </>
          ) : (
            <QuietPeriod />
          )}
        </>
      )}
    </DataScreen>
  );
}
