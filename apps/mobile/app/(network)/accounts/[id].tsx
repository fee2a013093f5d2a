import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Allowed } from '@/components/layout/Allowed';
import { WhenLoaded } from '@/components/layout/DataScreen';
import { Screen } from '@/components/layout/Screen';
import { AccountForm } from '@/components/ledger/AccountForm';
import { EmptyState } from '@/components/ui/States';
import { useChart } from '@/hooks/ledger/useChart';

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t('ledger.chart.edit');
  return (
    <Allowed to="editCatalog">
      <WhenLoaded title={title} query={useChart()}>
        {({ items }) => {
          const account = items.find((candidate) => candidate.id === id);
          return account ? (
            <AccountForm key={JSON.stringify(account)} stored={account} />
          ) : (
            <Screen title={title}>
              <EmptyState icon="book-outline" title={t('common.errors.not_found')} />
            </Screen>
          );
        }}
      </WhenLoaded>
    </Allowed>
  );
}
