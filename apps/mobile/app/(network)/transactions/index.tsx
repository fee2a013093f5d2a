import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NothingImported } from '@/components/data/NothingImported';
import { ListScreen } from '@/components/layout/ListScreen';
import { TransactionCard, TransactionTotals } from '@/components/ledger/TransactionCard';
import { TransactionFilters } from '@/components/ledger/TransactionFilters';
import { useTransactionList, type Narrowing } from '@/hooks/ledger/useTransactions';

export default function TransactionsScreen(): ReactElement {
  const { t } = useTranslation();
  const opened = useLocalSearchParams<{ accountId?: string }>();
  const [narrowing, setNarrowing] = useState<Narrowing>({ accountId: opened.accountId });
  const { accountId } = narrowing;
  return (
    <ListScreen
      title={t('menu.rows.transactions')}
      query={useTransactionList(narrowing)}
      toolbar={<TransactionFilters value={narrowing} onChange={setNarrowing} />}
      header={(page) => page.count > 0 && <TransactionTotals page={page} ofAccount={accountId !== undefined} />}
      items={({ items }) => items}
      keyOf={({ id }) => id}
      renderItem={(transaction) => <TransactionCard transaction={transaction} />}
      empty={
        <NothingImported
          kind="ledger"
          icon="swap-vertical-outline"
          title={t('ledger.empty')}
          text={t('ledger.list.emptyText')}
        />
      }
      add={{
        label: t('ledger.entry.add'),
        onPress: () => router.push({ pathname: '/transactions/create', params: accountId ? { accountId } : {} }),
      }}
    />
  );
}
