import type { ImportBatch } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountCard } from '@/components/data/AmountCard';
import { ListScreen } from '@/components/layout/ListScreen';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/States';
import { useFormat } from '@/hooks/core/useFormat';
import { useBatches } from '@/hooks/imports/useImports';
import { NO_FIGURE } from '@/utils/format';
import { BatchStatus, useUploadName } from './BatchFacts';
import { MixedSourceNotice } from './MixedSources';
import { StartCard, type StartCardProps } from './StartCard';

export function BatchList(start: StartCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('menu.rows.imports')}
      filter={false}
      query={useBatches()}
      items={({ items }) => items}
      keyOf={({ id }) => id}
      renderItem={(batch) => <BatchCard batch={batch} />}
      header={({ items }) => (
        <>
          <StartCard {...start} />
          <MixedSourceNotice />
          {items.length > 0 && (
            <AppText role="heading" strong>
              {t('imports.past')}
            </AppText>
          )}
        </>
      )}
      empty={<EmptyState icon="file-tray-outline" title={t('imports.none')} text={t('imports.noneHint')} />}
    />
  );
}

function BatchCard({ batch }: { batch: ImportBatch }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, kind, rowsOk, rowsIgnored, total, period, createdAt, createdBy } = batch;
  const onlyCancels = kind === 'sales' && rowsOk === 0 && rowsIgnored > 0;
  const rows = onlyCancels
    ? t('imports.onlyCancellations')
    : t(kind === 'invoice' ? 'imports.documents' : 'imports.rows', { count: rowsOk, number: format.number(rowsOk) });
  return (
    <AmountCard
      testID="batch-card"
      title={useUploadName(batch.fileName, batch.fileCount)}
      aside={<BatchStatus batch={batch} />}
      lines={[
        ['layers-outline', `${t(`imports.kinds.${kind}`)} · ${rows}`],
        ['time-outline', [format.dateTime(createdAt), createdBy].filter(Boolean).join(' · ')],
      ]}
      date={period ? format.range(period) : NO_FIGURE}
      amount={total}
      isVoid={batch.status === 'undone'}
      onPress={() => router.push(`/imports/${id}`)}
    />
  );
}
