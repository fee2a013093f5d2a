import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/ui/StatusPill';
import { useFormat } from '@/hooks/core/useFormat';
import { SMALLEST_CHANGE } from '@/utils/format';

/** A rise or a fall. Null, a change from nothing, reads "new". */
export function ChangePill({
  change,
  riseIsBad = false,
}: {
  change: number | null;
  riseIsBad?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (change === null) return <StatusPill tone="info" label={t('common.new')} />;
  if (Math.abs(change) < SMALLEST_CHANGE) return <StatusPill label={format.change(change)} />;
  return (
    <StatusPill
      tone={(riseIsBad ? change < 0 : change > 0) ? 'success' : 'danger'}

      label={format.change(change)}
    />
  );
}
