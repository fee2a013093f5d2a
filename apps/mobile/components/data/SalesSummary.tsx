import type { SalesFigures } from '@ffm/models';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryBox } from '@/components/data/SummaryBox';
import { ValueRow } from '@/components/data/ValueRow';
import { useFormat } from '@/hooks/core/useFormat';

export function SalesSummary({ figures, children }: { figures: SalesFigures; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <SummaryBox>
      <ValueRow label={t('dashboard.totalSales')} value={format.money(figures.total)} strong />
      <ValueRow label={t('dashboard.tickets')} value={format.number(figures.tickets)} />
      <ValueRow label={t('dashboard.averageTicket')} value={format.money(figures.averageTicket)} />
      {children}
    </SummaryBox>
  );
}
