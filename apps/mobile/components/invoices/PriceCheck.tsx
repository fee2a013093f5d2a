import type { InvoiceDetail, LastPrice, NfeItem } from '@ffm/models';
import { joinPresent, trimDecimal } from '@ffm/nfe/danfe';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChangePill } from '@/components/data/ChangePill';
import { IconLine, RecordCard } from '@/components/data/RecordCard';
import { ValueRow } from '@/components/data/ValueRow';
import { AppText } from '@/components/ui/AppText';
import { Pile } from '@/components/ui/Flex';
import { EmptyState } from '@/components/ui/States';
import { useCompanyChoices } from '@/hooks/core/useCompanies';
import { useFormat } from '@/hooks/core/useFormat';
import { space } from '@/styles/theme';
import { NO_FIGURE } from '@/utils/format';
import { PaneList, type PaneProps } from './PaneList';
import { SMALLEST_CHANGE } from '@/utils/format';

interface Comparison {
  item: NfeItem;
  lastPrice: LastPrice | null;
}

export function countPriceRises({ items }: InvoiceDetail): number {
  return items.filter(({ lastPrice }) => (lastPrice?.change ?? 0) >= SMALLEST_CHANGE).length;
}

/** The steepest rise first, and last the items with nothing to compare. Empty when no item has. */
function comparisonsOf({ items, document }: InvoiceDetail): Comparison[] {
  const all = document.items.map((item, index) => ({ item, lastPrice: items[index]?.lastPrice ?? null }));
  const compared = all.filter(({ lastPrice }) => lastPrice);
  compared.sort((a, b) => (b.lastPrice?.change ?? 0) - (a.lastPrice?.change ?? 0));
  return compared.length > 0 ? [...compared, ...all.filter(({ lastPrice }) => !lastPrice)] : [];
}

function PriceCard({ item, lastPrice, company }: Comparison & { company?: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const priceOf = (price: string | null): string =>
    price ? `R$\u00a0${format.decimal(trimDecimal(price))}${item.unit ? ` / ${item.unit}` : ''}` : NO_FIGURE;
  return (
    <View style={styles.card}>
      <RecordCard
        testID="price-card"
        title={item.description}
        aside={typeof lastPrice?.change === 'number' && <ChangePill change={lastPrice.change} riseIsBad />}
        onPress={lastPrice ? () => router.push(`/invoices/${lastPrice.invoiceId}`) : undefined}
      >
        <Pile gap="xs">
          <ValueRow label={t('invoices.prices.now')} value={priceOf(item.unitPrice)} />
          {lastPrice && (
            <ValueRow
              label={t('invoices.prices.before', { date: format.date(lastPrice.issueDate) })}
              value={priceOf(lastPrice.unitValue)}
            />
          )}
          <IconLine
            icon={lastPrice ? 'document-text-outline' : 'time-outline'}
            text={
              lastPrice
                ? joinPresent([t('invoices.invoiceNumbered', { number: lastPrice.number }), company], ' · ')
                : t('invoices.prices.first')
            }
          />
        </Pile>
      </RecordCard>
    </View>
  );
}

export function PriceCheck({ invoice, header, refresh }: PaneProps & { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation();
  const { nameOf } = useCompanyChoices();
  const comparisons = useMemo(() => comparisonsOf(invoice), [invoice]);
  return (
    <PaneList
      refresh={refresh}
      header={
        <>
          {header}
          {comparisons.length > 0 && (
            <AppText variant="small" color="soft">
              {t('invoices.prices.explanation')}
            </AppText>
          )}
        </>
      }
      data={comparisons}
      renderItem={({ item }) => <PriceCard {...item} company={nameOf(item.lastPrice?.companyId ?? '')} />}
      ListEmptyComponent={
        <EmptyState icon="pricetags-outline" title={t('invoices.prices.empty')} text={t('invoices.prices.emptyText')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.md },
});
