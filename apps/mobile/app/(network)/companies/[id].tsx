import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CompanyRecord } from '@/components/companies/CompanyRecord';

export default function OneCompany(): ReactElement {
  return <CompanyRecord id={useLocalSearchParams<{ id: string }>().id} />;
}
