import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { SummaryBox } from '@/components/data/SummaryBox';
import { OrderFigures } from '@/components/delivery/OrderFigures';
import { DataScreen } from '@/components/layout/DataScreen';
import { TitledCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/States';
import { useCan } from '@/hooks/core/useAccess';
import { useDeliveryReport } from '@/hooks/delivery/useDeliveryReport';

export default function DeliveryScreen(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useCan('administer');
  return (
    <DataScreen title={t('menu.rows.delivery')} query={useDeliveryReport()}>
      {(report) =>
        report.orders === 0 ? (
          <EmptyState icon="bicycle-outline" title={t('delivery.empty')} text={t('delivery.emptyText')}>
            {isAdmin && (
              <AppButton
                label={t('menu.rows.feedKeys')}
                icon="key-outline"
                variant="outline"
                onPress={() => router.push('/feed-keys')}
              />
            )}
          </EmptyState>
        ) : (
          <>
            <SummaryBox>
              <OrderFigures figures={report} />
            </SummaryBox>
            {report.platforms.map((figures) => (
              <TitledCard key={figures.platform} title={figures.platform} icon="bicycle-outline">
                <OrderFigures figures={figures} byStatus />
              </TitledCard>
            ))}
          </>
        )
      }
    </DataScreen>
  );
}
