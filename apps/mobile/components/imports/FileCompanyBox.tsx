import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectBox } from '@/components/form/SelectBox';
import { useCompanyChoices } from '@/hooks/core/useCompanies';

const BY_CNPJ = '';

interface Props {
  companyId: string | undefined;
  onChange: (companyId: string | undefined) => void;
}

/** Names one company for a whole file, in place of a CNPJ column. */
export function FileCompanyBox({ companyId, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { choices } = useCompanyChoices();
  return (
    <SelectBox
      label={t('imports.company.label')}
      options={[{ value: BY_CNPJ, label: t('imports.company.byCnpj') }, ...choices.filter(({ active }) => active)]}
      value={companyId ?? BY_CNPJ}
      onChange={(value) => onChange(value === BY_CNPJ ? undefined : value)}
    />
  );
}
