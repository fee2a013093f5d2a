import type { ImportBatch } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/data/AmountCard';
import { SummaryBox } from '@/components/data/SummaryBox';
import { ValueRow } from '@/components/data/ValueRow';
import { AppText } from '@/components/ui/AppText';
import { Pile } from '@/components/ui/Flex';
import { StatusPill } from '@/components/ui/StatusPill';
import { useFormat } from '@/hooks/core/useFormat';

export function useUploadName(firstName: string, fileCount: number): string {
  const { t } = useTranslation();
  return fileCount > 1 ? t('imports.andMore', { name: firstName, count: fileCount - 1 }) : firstName;
}

export function BatchStatus({ batch: { status } }: { batch: ImportBatch }): ReactElement {
  const { t } = useTranslation();
  return <StatusPill label={t(`imports.statuses.${status}`)} tone={status === 'committed' ? 'success' : 'neutral'} />;
}

/** The sum and the counts of a preview or of a batch. */
export function Tally({ batch }: { batch: ImportBatch }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, status, total, period, rowsOk, rowsDuplicate, rowsIgnored, rowsFailed } = batch;
  const unit = kind === 'invoice' ? 'documents' : 'rows';
  return (
    <SummaryBox>
      <Pile gap="none">
        <AppText variant="small" color="soft">
          {t(`imports.tally.total.${kind}`)}
        </AppText>
        <Amount testID="import-total" variant="headline" amount={total} isVoid={status === 'undone'} />
      </Pile>
      {period && <ValueRow label={t('imports.tally.period')} value={format.range(period)} />}
      <ValueRow
        label={t(`imports.tally.${status === 'previewed' ? 'ready' : 'saved'}.${unit}`)}
        value={format.number(rowsOk)}
      />
      {rowsDuplicate > 0 && <ValueRow label={t('imports.tally.duplicates')} value={format.number(rowsDuplicate)} />}
      {rowsIgnored > 0 && <ValueRow label={t(`imports.tally.ignored.${kind}`)} value={format.number(rowsIgnored)} />}
      {rowsFailed > 0 && (
        <ValueRow label={t('imports.tally.failed')} value={format.number(rowsFailed)} color="danger" />
      )}
      {kind === 'invoice' && (
        <AppText variant="caption" color="soft">
          {t('imports.tally.onlyPurchases')}
        </AppText>
      )}
    </SummaryBox>
  );
}
