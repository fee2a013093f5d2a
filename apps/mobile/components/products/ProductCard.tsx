import { productSortSchema, type ProductSales, type ProductSort, type ProductsReport } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordCard } from '@/components/data/RecordCard';
import { SummaryBox } from '@/components/data/SummaryBox';
import { ValueRow } from '@/components/data/ValueRow';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useCan } from '@/hooks/core/useAccess';
import { useFormat } from '@/hooks/core/useFormat';

interface Props {
  product: ProductSales;
  rank: number;
  sort: ProductSort;
}

export function ProductCard({ product, rank, sort }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const editable = useCan('editCatalog');
  const hasCost = product.marketingCogs !== null;
  const figures: Record<ProductSort, string> = {
    quantity: format.decimal(product.quantity),
    revenue: format.money(product.revenue),
    marketingCogs: hasCost ? format.money(product.marketingCogs) : t('products.noCost'),
    margin: hasCost ? format.percent(product.margin) : t('products.noCost'),
  };
  return (
    <RecordCard
      title={`${rank}. ${product.name}`}
      aside={editable && <Icon name="create-outline" />}
      onPress={editable ? () => router.push(`/products/${product.productId}`) : undefined}
    >
      <AppText variant="caption" color="soft" numberOfLines={1}>
        {t('products.sku', { sku: product.sku })}
      </AppText>
      {productSortSchema.options.map((figure) => (
        <ValueRow
          key={figure}
          label={t(`products.figures.${figure}`)}
          value={figures[figure]}
          strong={figure === sort}
        />
      ))}
    </RecordCard>
  );
}

export function ProductTotals({ totals }: Pick<ProductsReport, 'totals'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const anyCost = totals.withoutCost < totals.products;
  return (
    <SummaryBox>
      <ValueRow label={t('products.sold')} value={format.number(totals.products)} />
      <ValueRow label={t('products.figures.revenue')} value={format.money(totals.revenue)} strong />
      <ValueRow
        label={t('products.figures.marketingCogs')}
        value={anyCost ? format.money(totals.marketingCogs) : t('products.noCost')}
      />
      {anyCost && totals.withoutCost > 0 && (
        <AppText variant="caption" color="soft">
          {t('products.withoutCost', { count: totals.withoutCost })}
        </AppText>
      )}
    </SummaryBox>
  );
}
