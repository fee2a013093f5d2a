import type { SalesFigures } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryBox } from '@/components/data/SummaryBox';
import { ValueRow } from '@/components/data/ValueRow';
import { useFormat } from '@/hooks/core/useFormat';

export function SalesSummary({ figures }: { figures: SalesFigures }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <SummaryBox>
      <ValueRow label={t('reports.sales')} value={format.money(figures.total)} strong />
      <ValueRow label={t('reports.tickets')} value={format.number(figures.tickets)} />
      <ValueRow label={t('reports.averageTicket')} value={format.money(figures.averageTicket)} />
    </SummaryBox>
  );
}
