import type { Breakdown } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareChart } from '@/components/charts/ShareChart';
import { Columns } from '@/components/layout/Columns';
import { TitledCard } from '@/components/ui/Card';

/** What was sold, and how it was paid for. */
export function MixCards({ breakdown: { segments, paymentMethods } }: { breakdown: Breakdown }): ReactElement {
  const { t } = useTranslation();
  return (
    <Columns>
      <TitledCard testID="by-segment" icon="grid-outline" title={t('dashboard.breakdown.bySegment')}>
        <ShareChart slices={segments.map(({ segment, total }) => ({ label: segment, value: total }))} />
      </TitledCard>
      <TitledCard testID="by-payment" icon="card-outline" title={t('dashboard.breakdown.byPaymentMethod')}>
        <ShareChart
          slices={paymentMethods.map(({ paymentMethod, total }) => ({
            label: t(`common.paymentMethods.${paymentMethod}`),
            value: total,
          }))}
        />
      </TitledCard>
    </Columns>
  );
}
