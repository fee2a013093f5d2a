import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MixCards } from '@/components/breakdown/MixCards';
import { QuietPeriod } from '@/components/data/QuietPeriod';
import { SalesCard } from '@/components/dashboard/SalesCard';
import { TargetsCard } from '@/components/dashboard/TargetsCard';
import { DataScreen } from '@/components/layout/DataScreen';
import { useCompanySales } from '@/hooks/dashboard/useBreakdown';

export default function CompanySales(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DataScreen
      title={t('dashboard.breakdown.company')}
      query={useCompanySales(id)}
      filter={{ companyId: id }}
      width="wide"
    >
      {({ dashboard, breakdown }) => (
        <>
          <SalesCard dashboard={dashboard} testID="company" />
          {breakdown.companies.length > 0 ? <MixCards breakdown={breakdown} /> : <QuietPeriod />}
          {dashboard.targets.length > 0 && <TargetsCard targets={dashboard.targets} unnamed />}
        </>
      )}
    </DataScreen>
  );
}
