import { addDays, MAX_RANGE_DAYS, type DateRange, type ImportBatch } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { Section } from '@/components/data/Section';
import { ValueRow } from '@/components/data/ValueRow';
import { DetailScreen } from '@/components/layout/DataScreen';
import { Notice } from '@/components/ui/Notice';
import { useFilter } from '@/hooks/core/useFilter';
import { useFormat } from '@/hooks/core/useFormat';
import { useBatch, useUndo } from '@/hooks/imports/useImports';
import { clearInvoiceSearch } from '@/stores/invoiceSearch';
import { BatchStatus, Tally, useUploadName } from './BatchFacts';

const REPORTS = { sales: '/', ledger: '/transactions', invoice: '/invoices' } as const;

export function BatchScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('imports.batch.title')} width="form" query={useBatch(id)}>
      {(batch) => <BatchDetail batch={batch} />}
    </DetailScreen>
  );
}

function BatchDetail({ batch }: { batch: ImportBatch }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { undo, busy } = useUndo(batch);
  const { kind, status, period } = batch;
  return (
    <>
      {status === 'undone' && <Notice tone="neutral" text={t('imports.batch.undone')} />}
      <Tally batch={batch} />
      {status === 'committed' && period && <ReportLink kind={kind} period={period} />}
      <Section title={t('imports.batch.details')}>
        <ValueRow label={t('imports.batch.status')} value={<BatchStatus batch={batch} />} />
        <ValueRow label={t('imports.batch.file')} value={useUploadName(batch.fileName, batch.fileCount)} />
        <ValueRow label={t('imports.start.kind')} value={t(`imports.kinds.${kind}`)} />
        <ValueRow label={t('imports.batch.when')} value={format.dateTime(batch.createdAt)} />
        <ValueRow label={t('imports.batch.who')} value={batch.createdBy ?? t('imports.batch.deletedUser')} />
      </Section>
      {status === 'committed' && (
        <AppButton
          variant="danger"
          icon="arrow-undo-outline"
          label={t('imports.undo.action')}
          onPress={undo}
          busy={busy}
          writes
        />
      )}
    </>
  );
}

/** Opens the screen that shows what was imported, and offers to move the filter where it would hide some of it. */
function ReportLink({ kind, period }: { kind: ImportBatch['kind']; period: DateRange }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { range, companyIds, change } = useFilter();
  const hidesDays = period.from < range.from || range.to < period.to;

  function open(): void {
    if (kind === 'invoice') clearInvoiceSearch();
    if (kind === 'ledger') router.push(REPORTS[kind]);
    else router.dismissTo(REPORTS[kind]);
  }
  if (!hidesDays && companyIds.length === 0) {
    return <AppButton label={t(`imports.batch.open.${kind}`)} onPress={open} />;
  }

  function showPeriod(): void {
    const earliest = addDays(period.to, 1 - MAX_RANGE_DAYS);
    const from = period.from < earliest ? earliest : period.from;
    change({ period: { preset: 'custom', from, to: period.to }, companyIds: [] });
    open();
  }
  const text = t(hidesDays ? 'imports.batch.outsideFilter' : 'imports.batch.someCompanies', {
    range: format.range(range),
  });
  return (
    <Notice text={text} icon={hidesDays ? 'calendar-outline' : 'business-outline'}>
      <AppButton label={t('imports.batch.showPeriod')} onPress={showPeriod} />
    </Notice>
  );
}
