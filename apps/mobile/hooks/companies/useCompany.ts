import { companyNameOf, type Company, type CompanyDetail, type CompanyFields, type Terminal } from '@ffm/models';
import { useTranslation } from 'react-i18next';
import { useServerData, type Loaded } from '@/hooks/core/useServerData';
import { useWrite, type Write } from '@/hooks/core/useWrite';
import { companyService, terminalService } from '@/services/entities/companies';
import { askToConfirm, showToast } from '@/stores/overlays';
import { goBack } from '@/utils/navigation';

export type CompanyWithTerminals = CompanyDetail & { terminals: Terminal[] };

export function useCompany(id: string): Loaded<CompanyWithTerminals> {
  return useServerData({
    name: 'company',
    topics: ['companies'],
    params: id,
    load: async () => {
      const params = { id };
      const [company, { items }] = await Promise.all([
        companyService.get({ params }),
        terminalService.list({ params }),
      ]);
      return { ...company, terminals: items };
    },
  });
}

/** Sales reports name companies and terminals, and group by establishment type. */
export function useCompanyWrite<Input = void, Result = unknown>(
  save: (input: Input) => Promise<Result>,
): Write<Input, Result> {
  return useWrite(['companies', 'sales'], save);
}

/** Asks first. A company with data is deactivated instead, once its name is typed. */
export function useCompanyRemoval(id: string): Write<void, void> {
  const { t } = useTranslation();
  return useCompanyWrite(async () => {
    const company = await companyService.get({ params: { id } });
    const name = companyNameOf(company);
    const question = company.hasData
      ? {
          title: t('companies.deactivateTitle', { name }),
          text: t('companies.deactivateText'),
          confirmLabel: t('companies.deactivate'),
          typeToConfirm: { label: t('companies.typeName', { name }), expected: name },
        }
      : {
          title: t('companies.removeTitle', { name }),
          text: t('companies.removeText'),
          confirmLabel: t('common.delete'),
        };
    if (!(await askToConfirm({ ...question, danger: true }))) return;
    const query = { confirmName: company.hasData ? name : undefined };
    if (!(await companyService.remove({ params: { id }, query })).deleted) return;
    showToast(t('companies.removed'));
    goBack();
  });
}

/** Without an id it adds a company. */
export function useCompanySave(id: string | undefined): Write<CompanyFields, Company> {
  return useCompanyWrite((body: CompanyFields) =>
    id ? companyService.update({ params: { id }, body }) : companyService.create({ body }),
  );
}

export function useReactivation(id: string): Write<void, Company> {
  return useCompanyWrite(() => companyService.update({ params: { id }, body: { active: true } }));
}
