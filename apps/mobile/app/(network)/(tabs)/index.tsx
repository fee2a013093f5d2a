import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataScreen } from '@/components/layout/DataScreen';
import { AppText } from '@/components/ui/AppText';
import { useFormat } from '@/hooks/core/useFormat';
import { useDashboard } from '@/hooks/dashboard/useDashboard';

export default function SalesDashboard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <DataScreen title={t('menu.tabs.dashboard')} query={useDashboard()} width="wide">
      {({ total }) => (
        <AppText testID="dashboard-total" variant="display">
          {format.money(total)}
        </AppText>
      )}
    </DataScreen>
  );
}
