import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TerminalForm } from '@/components/companies/TerminalForm';
import { WhenLoaded } from '@/components/layout/DataScreen';
import { useCompany } from '@/hooks/companies/useCompany';

/** Adds a terminal, or with an `id` edits it. */
export default function OneTerminal(): ReactElement {
  const { t } = useTranslation();
  const { companyId, id } = useLocalSearchParams<{ companyId: string; id?: string }>();
  const query = useCompany(companyId);
  return (
    <WhenLoaded title={t('companies.terminals.title')} query={query}>
      {({ terminals }) => <TerminalForm companyId={companyId} terminal={terminals.find((one) => one.id === id)} />}
    </WhenLoaded>
  );
}
