import type { Transaction, TransactionPage } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLine, RecordCard } from '@/components/data/RecordCard';
import { SummaryBox } from '@/components/data/SummaryBox';
import { ValueRow } from '@/components/data/ValueRow';
import { AppText } from '@/components/ui/AppText';
import { useFormat } from '@/hooks/core/useFormat';

export function TransactionCard({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, description, accountCode, accountName, amount, direction, source } = transaction;
  const isCredit = direction === 'credit';
  return (
    <RecordCard
      testID="transaction"
      title={description || accountName}
      aside={
        <AppText color={isCredit ? 'success' : 'text'} strong figures>
          {format.money(isCredit ? amount : `-${amount}`)}
        </AppText>
      }
      onPress={() => router.push(`/transactions/${id}`)}
    >
      <IconLine
        icon="calendar-outline"
        text={[format.date(transaction.date), t(`ledger.directions.${direction}`), t(`ledger.sources.${source}`)].join(
          ' · ',
        )}
      />
      <IconLine icon="book-outline" text={`${accountCode} ${accountName}`} />
      <IconLine icon="business-outline" text={transaction.companyName} />
    </RecordCard>
  );
}

export function TransactionTotals({ page }: { page: TransactionPage }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <SummaryBox>
      <ValueRow label={t('ledger.list.credit')} value={format.money(page.credits)} />
      <ValueRow label={t('ledger.list.debit')} value={format.money(page.debits)} />
      <ValueRow
        label={t('ledger.list.total', { count: page.count, written: format.number(page.count) })}
        value={format.money(page.total)}
        strong
      />
    </SummaryBox>
  );
}
