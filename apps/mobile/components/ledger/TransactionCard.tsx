import type { Transaction, TransactionPage } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountCard } from '@/components/data/AmountCard';
import { SummaryBox } from '@/components/data/SummaryBox';
import { ValueRow } from '@/components/data/ValueRow';
import { AppText } from '@/components/ui/AppText';
import { StatusPill } from '@/components/ui/StatusPill';
import { useFormat } from '@/hooks/core/useFormat';

export function TransactionCard({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, description, accountCode, accountName, amount, direction, source } = transaction;
  const isCredit = direction === 'credit';
  return (
    <AmountCard
      testID="transaction"
      title={description || accountName}
      aside={<StatusPill label={t(`ledger.directions.${direction}`)} tone={isCredit ? 'success' : 'neutral'} />}
      lines={[
        ['book-outline', `${accountCode} ${accountName} · ${t(`ledger.sources.${source}`)}`],
        ['business-outline', transaction.companyName],
      ]}
      date={format.date(transaction.date)}
      amount={isCredit ? amount : `-${amount}`}
      color={isCredit ? 'success' : 'text'}
      onPress={() => router.push(`/transactions/${id}`)}
    />
  );
}

/** `ofAccount` names the account, which the filter's chip has no room for. */
export function TransactionTotals({ page, ofAccount }: { page: TransactionPage; ofAccount: boolean }): ReactElement {
  const [first] = page.items;
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <SummaryBox>
      {ofAccount && first && <AppText role="heading" strong>{`${first.accountCode} ${first.accountName}`}</AppText>}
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
