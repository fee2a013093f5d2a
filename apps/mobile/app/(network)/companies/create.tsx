import type { ReactElement } from 'react';
import { CompanyForm } from '@/components/companies/CompanyForm';

export default function NewCompany(): ReactElement {
  return <CompanyForm />;
}
