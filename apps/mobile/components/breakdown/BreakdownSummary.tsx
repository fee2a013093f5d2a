import type { Breakdown } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryBox } from '@/components/data/SummaryBox';
import { ValueRow } from '@/components/data/ValueRow';
import { useFormat } from '@/hooks/core/useFormat';

export function BreakdownSummary({ breakdown }: { breakdown: Breakdown }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <SummaryBox>
      <ValueRow label={t('dashboard.totalSales')} value={format.money(breakdown.total)} strong />
      <ValueRow label={t('dashboard.tickets')} value={format.number(breakdown.tickets)} />
      <ValueRow label={t('dashboard.averageTicket')} value={format.money(breakdown.averageTicket)} />
      <ValueRow label={t('dashboard.breakdown.companies')} value={format.number(breakdown.companies.length)} />
    </SummaryBox>
  );
}
