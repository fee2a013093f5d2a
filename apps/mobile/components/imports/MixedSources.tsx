import type { MixedSourceDay } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { IconLine, RecordCard } from '@/components/data/RecordCard';
import { ValueRow } from '@/components/data/ValueRow';
import { ListScreen } from '@/components/layout/ListScreen';
import { Notice } from '@/components/ui/Notice';
import { EmptyState } from '@/components/ui/States';
import { useFormat } from '@/hooks/core/useFormat';
import { useMixedSourceDays } from '@/hooks/imports/useImports';

export function MixedSourceNotice(): ReactElement | null {
  const { t } = useTranslation();
  const count = useMixedSourceDays().data?.count;
  if (!count) return null;
  return (
    <Notice tone="warning" text={t('imports.mixed.notice', { count })}>
      <AppButton
        variant="outline"
        label={t('imports.mixed.open')}
        onPress={() => router.push('/imports/two-sources')}
      />
    </Notice>
  );
}

export function MixedSourceList(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('imports.mixed.title')}
      filter={false}
      query={useMixedSourceDays()}
      items={({ items }) => items}
      keyOf={({ companyId, date }) => companyId + date}
      renderItem={(day) => <MixedDayCard day={day} />}
      header={({ items, count }) =>
        count > 0 && (
          <>
            <Notice text={t('imports.mixed.advice')} />
            {count > items.length && <Notice text={t('imports.mixed.latest', { shown: items.length, count })} />}
          </>
        )
      }
      empty={<EmptyState icon="checkmark-circle-outline" title={t('imports.mixed.none')} />}
    />
  );
}

function MixedDayCard({ day }: { day: MixedSourceDay }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <RecordCard title={day.companyName}>
      <IconLine icon="calendar-outline" text={format.date(day.date)} />
      {day.sources.map(({ kind, sales, total }, index) => (
        <ValueRow
          key={index}
          label={t('imports.mixed.source', { source: t(`imports.mixed.sources.${kind}`), count: sales })}
          value={format.money(total)}
        />
      ))}
    </RecordCard>
  );
}
