import { companyFieldsSchema, establishmentTypeSchema, maskCnpj, type CompanyDetail } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField, TextField } from '@/components/form/Fields';
import { FormScreen } from '@/components/layout/FormScreen';
import { useCompanySave } from '@/hooks/companies/useCompany';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { describeCode } from '@/utils/errors';
import { goBack } from '@/utils/navigation';
import { cnpjInput } from '@/utils/typedCnpj';

export function CompanyForm({ company }: { company?: CompanyDetail }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(companyFieldsSchema, {
    legalName: company?.legalName ?? '',
    tradeName: company?.tradeName ?? '',
    cnpj: maskCnpj(company?.cnpj ?? ''),
    segment: company?.segment ?? '',
    establishmentType: company?.establishmentType ?? 'store',
  });
  const { control } = form;
  const save = useCompanySave(company?.id);
  return (
    <FormScreen
      title={t(company ? 'companies.edit' : 'companies.add')}
      form={form}
      onSubmit={(values) => save.run(values).then(goBack)}
      fieldErrors={{ cnpj_taken: 'cnpj', cnpj_fixed: 'cnpj' }}
    >
      <TextField control={control} name="legalName" label={t('companies.legalName')} autoCapitalize="words" />
      <TextField
        control={control}
        name="tradeName"
        label={t('companies.tradeNameOptional')}
        hint={t('companies.tradeNameHint')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="cnpj"
        label={t('companies.cnpj')}
        hint={company?.hasData ? describeCode('cnpj_fixed') : undefined}
        readOnly={company?.hasData}
        {...cnpjInput}
      />
      <TextField control={control} name="segment" label={t('companies.segment')} hint={t('companies.segmentHint')} />
      <SelectField
        control={control}
        name="establishmentType"
        label={t('companies.type')}
        options={establishmentTypeSchema.options.map((value) => ({
          value,
          label: t(`common.establishmentTypes.${value}`),
        }))}
      />
    </FormScreen>
  );
}
