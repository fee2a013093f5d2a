import { productCostsSchema, type Product } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MoneyField } from '@/components/form/Fields';
import { FormScreen } from '@/components/layout/FormScreen';
import { AppText } from '@/components/ui/AppText';
import { Pile } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useSaveCosts } from '@/hooks/products/useProducts';
import { showToast } from '@/stores/overlays';
import { goBack } from '@/utils/navigation';

/** An emptied field clears its cost. */
const typedCost = z
  .string()
  .transform((text) => text || null)
  .pipe(productCostsSchema.shape.unitCost.unwrap());
const costFormSchema = z.object({ unitCost: typedCost, marketingCost: typedCost });

export function CostForm({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveCosts(product.productId);
  const form = useSchemaForm(costFormSchema, {
    unitCost: product.unitCost ?? '',
    marketingCost: product.marketingCost ?? '',
  });
  return (
    <FormScreen
      title={t('products.costs')}
      form={form}
      onSubmit={async (costs) => {
        await save.run(costs);
        showToast(t('common.saved'));
        goBack();
      }}
    >
      <Pile gap="xs">
        <AppText variant="heading">{product.name}</AppText>
        <AppText variant="small" color="soft">
          {t('products.sku', { sku: product.sku })}
        </AppText>
      </Pile>
      <MoneyField
        control={form.control}
        name="unitCost"
        label={t('products.unitCost')}
        hint={t('products.unitCostHint')}
      />
      <MoneyField
        control={form.control}
        name="marketingCost"
        label={t('products.marketingCost')}
        hint={t('products.marketingCostHint')}
      />
      <Notice text={t('products.costsApply')} />
    </FormScreen>
  );
}
