import type { Breakdown } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SalesSummary } from '@/components/data/SalesSummary';
import { ValueRow } from '@/components/data/ValueRow';
import { useFormat } from '@/hooks/core/useFormat';

export function BreakdownSummary({ breakdown }: { breakdown: Breakdown }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <SalesSummary figures={breakdown}>
      <ValueRow label={t('dashboard.breakdown.companies')} value={format.number(breakdown.companies.length)} />
    </SalesSummary>
  );
}
