import { companyNameOf, maskCnpj, type Company } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { IconLine, RecordCard } from '@/components/data/RecordCard';
import { ListScreen } from '@/components/layout/ListScreen';
import { EmptyState } from '@/components/ui/States';
import { StatusPill } from '@/components/ui/StatusPill';
import { useCompanies } from '@/hooks/core/useCompanies';

export function CompanyList(): ReactElement {
  const { t } = useTranslation();
  const query = useCompanies();
  const count = query.data?.items.length ?? 0;
  const add = { label: t('companies.add'), onPress: () => router.push('/companies/create') };
  return (
    <ListScreen
      title={t('menu.rows.companies')}
      filter={false}
      query={query}
      items={({ items }) => items}
      searchIn={({ legalName, tradeName, cnpj }) => [legalName, tradeName, cnpj]}
      keyOf={({ id }) => id}
      renderItem={(company) => <CompanyCard {...company} />}
      add={count > 0 && add}
      empty={
        <EmptyState icon="business-outline" title={t('companies.emptyTitle')} text={t('companies.emptyText')}>
          <AppButton icon="add" writes {...add} />
        </EmptyState>
      }
    />
  );
}

function CompanyCard(company: Company): ReactElement {
  const { t } = useTranslation();
  const type = t(`common.establishmentTypes.${company.establishmentType}`);
  return (
    <RecordCard
      title={companyNameOf(company)}
      aside={
        company.active ? <StatusPill tone="info" label={type} /> : <StatusPill label={t('companies.deactivated')} />
      }
      onPress={() => router.push(`/companies/${company.id}`)}
    >
      {company.tradeName ? <IconLine icon="business-outline" text={company.legalName} /> : null}
      <IconLine icon="document-text-outline" text={`${maskCnpj(company.cnpj)} · ${company.segment}`} />
    </RecordCard>
  );
}
