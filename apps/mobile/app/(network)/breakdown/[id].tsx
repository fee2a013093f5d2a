import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MixCards } from '@/components/breakdown/MixCards';
import { QuietPeriod } from '@/components/data/QuietPeriod';
import { SalesCard } from '@/components/dashboard/SalesCard';
import { TargetsCard } from '@/components/dashboard/TargetsCard';
import { DataScreen } from '@/components/layout/DataScreen';
import { useCompanyChoices } from '@/hooks/core/useCompanies';
import { useCompanySales } from '@/hooks/dashboard/useBreakdown';

export default function CompanySales(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const name = useCompanyChoices().nameOf(id);
  return (
    <DataScreen title={name ?? t('common.company')} query={useCompanySales(id)} filter="period" width="wide">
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
