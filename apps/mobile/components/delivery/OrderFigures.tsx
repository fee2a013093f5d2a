import { deliveryStatusSchema, type DeliveryFigures, type DeliveryStatus } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '@/components/data/ValueRow';
import { Pile, Row } from '@/components/ui/Flex';
import { StatusPill } from '@/components/ui/StatusPill';
import { useFormat } from '@/hooks/core/useFormat';
import type { Tone } from '@/styles/theme';
import { NO_FIGURE } from '@/utils/format';

const tones: Record<DeliveryStatus, Tone> = {
  received: 'info',
  preparing: 'warning',
  dispatched: 'info',
  delivered: 'success',
  cancelled: 'danger',
};

export function OrderFigures({ figures, byStatus }: { figures: DeliveryFigures; byStatus?: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, orders, statuses, averagePrepMinutes: minutes } = figures;
  return (
    <Pile gap="sm">
      <ValueRow label={t('delivery.value')} value={format.money(value)} strong />
      <ValueRow label={t('delivery.orders')} value={format.number(orders)} />
      <ValueRow
        label={t('delivery.averagePrep')}
        value={minutes === null ? NO_FIGURE : t('delivery.minutes', { minutes: format.number(minutes) })}
      />
      {byStatus && (
        <Row wrap>
          {deliveryStatusSchema.options.map((status) => (
            <StatusPill
              key={status}
              tone={statuses[status] > 0 ? tones[status] : 'neutral'}
              label={`${t(`delivery.statuses.${status}`)}: ${format.number(statuses[status])}`}
            />
          ))}
        </Row>
      )}
    </Pile>
  );
}
