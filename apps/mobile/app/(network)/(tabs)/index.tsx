import type { ReactElement } from 'react';
import { AlertBell } from '@/components/alerts/AlertBell';
import { DashboardCards } from '@/components/dashboard/DashboardCards';
import { DataScreen } from '@/components/layout/DataScreen';
import { useNetwork } from '@/hooks/core/useAccess';
import { useDashboard } from '@/hooks/dashboard/useDashboard';

export default function SalesDashboard(): ReactElement {
  return (
    <DataScreen title={useNetwork().name} query={useDashboard()} actions={<AlertBell />} width="wide">
      {(dashboard) => <DashboardCards dashboard={dashboard} />}
    </DataScreen>
  );
}
