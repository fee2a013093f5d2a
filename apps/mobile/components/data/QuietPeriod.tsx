import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/States';

export function QuietPeriod(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('dashboard.empty.quietPeriod')}
      text={t('dashboard.empty.quietPeriodText')}
    />
  );
}
