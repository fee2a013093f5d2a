import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WhenLoaded } from '@/components/layout/DataScreen';
import { ImportedEntry } from '@/components/ledger/ImportedEntry';
import { TransactionForm } from '@/components/ledger/TransactionForm';
import { useTransaction } from '@/hooks/ledger/useTransactions';

export default function TransactionScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WhenLoaded title={t('ledger.entry.title')} query={useTransaction(id)}>
      {(entry) =>
        entry.source === 'import' ? (
          <ImportedEntry entry={entry} />
        ) : (
          <TransactionForm key={JSON.stringify(entry)} stored={entry} />
        )
      }
    </WhenLoaded>
  );
}
