import { companyNameOf, maskCnpj, type Company } from '@ffm/models';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Choice } from '@/components/ui/SegmentedControl';
import { companyService } from '@/services/entities/companies';
import { LIVE_REFRESH_MS, useServerData, type Loaded } from './useServerData';

/** The companies that the user may see, deactivated ones included. */
export function useCompanies(): Loaded<{ items: Company[] }> {
  return useServerData({
    name: 'companies',
    topics: ['companies'],
    staleTime: LIVE_REFRESH_MS,
    load: () => companyService.list(),
  });
}

interface CompanyChoices {
  choices: (Choice & { active: boolean })[];
  nameOf: (companyId: string) => string | undefined;
  /** "All companies" for none, the name of one, or a count. */
  summarize: (companyIds: string[]) => string;
}

export function useCompanyChoices(): CompanyChoices {
  const { t } = useTranslation();
  const companies = useCompanies().data?.items;
  return useMemo(() => {
    const choices = (companies ?? []).map((company) => ({
      value: company.id,
      active: company.active,
      label: companyNameOf(company),
      detail: [
        t(`common.establishmentTypes.${company.establishmentType}`),
        maskCnpj(company.cnpj),
        ...(company.active ? [] : [t('filter.deactivated')]),
      ].join(' · '),
    }));
    const nameOf: CompanyChoices['nameOf'] = (id) => choices.find(({ value }) => value === id)?.label;
    const summarize: CompanyChoices['summarize'] = ([first, ...others]) => {
      if (first === undefined) return t('filter.allCompanies');
      return (others.length === 0 && nameOf(first)) || t('filter.companyCount', { count: others.length + 1 });
    };
    return { choices, nameOf, summarize };
  }, [companies, t]);
}
