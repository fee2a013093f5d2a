import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WhenLoaded } from '@/components/layout/DataScreen';
import { TransactionForm } from '@/components/ledger/TransactionForm';
import { useChart } from '@/hooks/ledger/useChart';

export default function NewTransactionScreen(): ReactElement {
  const { t } = useTranslation();
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  return (
    <WhenLoaded title={t('ledger.entry.new')} query={useChart()}>
      {() => <TransactionForm accountId={accountId} />}
    </WhenLoaded>
  );
}
