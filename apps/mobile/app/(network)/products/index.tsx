import { productSortSchema, type ProductSort } from '@ffm/models';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NothingImported } from '@/components/data/NothingImported';
import { ListScreen } from '@/components/layout/ListScreen';
import { ProductCard, ProductTotals } from '@/components/products/ProductCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useProductsReport } from '@/hooks/products/useProducts';

export default function ProductsScreen(): ReactElement {
  const { t } = useTranslation();
  const [sort, setSort] = useState<ProductSort>('revenue');
  const sorts = productSortSchema.options.map((value) => ({ value, label: t(`products.sorts.${value}`) }));
  return (
    <ListScreen
      title={t('menu.rows.products')}
      query={useProductsReport(sort)}
      toolbar={<SegmentedControl label={t('products.sortBy')} options={sorts} value={sort} onChange={setSort} />}
      header={({ totals }) => totals.products > 0 && <ProductTotals totals={totals} />}
      items={({ items }) => items}
      keyOf={({ productId }) => productId}
      renderItem={(product, index) => <ProductCard product={product} rank={index + 1} sort={sort} />}
      empty={
        <NothingImported
          kind="sales"
          icon="pricetags-outline"
          title={t('products.empty')}
          text={t('products.emptyText')}
        />
      }
    />
  );
}
