import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyForm } from '@/components/companies/CompanyForm';
import { WhenLoaded } from '@/components/layout/DataScreen';
import { useCompany } from '@/hooks/companies/useCompany';

export default function EditCompany(): ReactElement {
  const { t } = useTranslation();
  const query = useCompany(useLocalSearchParams<{ id: string }>().id);
  return (
    <WhenLoaded title={t('companies.edit')} query={query}>
      {(company) => <CompanyForm company={company} />}
    </WhenLoaded>
  );
}
