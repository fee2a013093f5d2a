import { companyNameOf, maskCnpj } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { IconButton } from '@/components/buttons/IconButton';
import { Section } from '@/components/data/Section';
import { ValueRow } from '@/components/data/ValueRow';
import { DetailScreen } from '@/components/layout/DataScreen';
import { AppText } from '@/components/ui/AppText';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import {
  useCompany,
  useCompanyRemoval,
  useReactivation,
  type CompanyWithTerminals,
} from '@/hooks/companies/useCompany';

export function CompanyRecord({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useCompany(id);
  const remove = useCompanyRemoval(id);
  const reactivate = useReactivation(id);
  const edit = (): void => router.push(`/companies/edit/${id}`);
  return (
    <DetailScreen
      title={query.data ? companyNameOf(query.data) : t('common.company')}
      width="form"
      query={query}
      actions={query.data && <IconButton icon="create-outline" label={t('companies.edit')} onPress={edit} writes />}
    >
      {(company) => (
        <>
          {!company.active && (
            <Notice tone="warning" text={t('companies.deactivatedText')}>
              <AppButton label={t('companies.reactivate')} busy={reactivate.busy} onPress={reactivate.attempt} writes />
            </Notice>
          )}
          <Section title={t('common.company')}>
            <ValueRow label={t('companies.legalName')} value={company.legalName} />
            {company.tradeName ? <ValueRow label={t('companies.tradeName')} value={company.tradeName} /> : null}
            <ValueRow label={t('companies.cnpj')} value={maskCnpj(company.cnpj)} />
            <ValueRow label={t('companies.segment')} value={company.segment} />
            <ValueRow label={t('companies.type')} value={t(`common.establishmentTypes.${company.establishmentType}`)} />
          </Section>
          <Terminals {...company} />
          {(company.active || !company.hasData) && (
            <AppButton
              variant="danger"
              icon="trash-outline"
              label={t('companies.remove')}
              disabled={remove.busy}
              onPress={remove.attempt}
              writes
            />
          )}
        </>
      )}
    </DetailScreen>
  );
}

function Terminals({ id: companyId, active, terminals }: CompanyWithTerminals): ReactElement {
  const { t } = useTranslation();
  const open = (id?: string): void => router.push({ pathname: '/companies/terminal', params: { companyId, id } });
  return (
    <Section title={t('companies.terminals.title')}>
      {terminals.length === 0 && (
        <AppText variant="small" color="soft">
          {t('companies.terminals.empty')}
        </AppText>
      )}
      {terminals.map(({ id, code, label, archived }) => (
        <MenuRow
          key={id}
          icon={archived ? 'archive-outline' : 'desktop-outline'}
          label={label}
          detail={
            t('companies.terminals.codeLine', { code }) + (archived ? ` · ${t('companies.terminals.archived')}` : '')
          }
          onPress={() => open(id)}
        />
      ))}
      {active && (
        <AppButton variant="outline" icon="add" label={t('companies.terminals.add')} onPress={() => open()} writes />
      )}
    </Section>
  );
}
