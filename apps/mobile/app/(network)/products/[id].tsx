import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Allowed } from '@/components/layout/Allowed';
import { WhenLoaded } from '@/components/layout/DataScreen';
import { CostForm } from '@/components/products/CostForm';
import { useProduct } from '@/hooks/products/useProducts';

export default function ProductCostsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Allowed to="editCatalog">
      <WhenLoaded title={t('products.costs')} query={useProduct(id)}>
        {(product) => <CostForm key={JSON.stringify(product)} product={product} />}
      </WhenLoaded>
    </Allowed>
  );
}
