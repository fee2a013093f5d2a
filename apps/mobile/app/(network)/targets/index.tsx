import { companyNameOf, targetSpanSchema } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordCard } from '@/components/data/RecordCard';
import { ValueRow } from '@/components/data/ValueRow';
import { ListScreen } from '@/components/layout/ListScreen';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { EmptyState } from '@/components/ui/States';
import { useCan } from '@/hooks/core/useAccess';
import { useFormat } from '@/hooks/core/useFormat';
import { useTargets } from '@/hooks/targets/useTargets';

export default function TargetList(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const canEdit = useCan('editTargets');
  return (
    <ListScreen
      title={t('menu.rows.targets')}
      query={useTargets()}
      filter={false}
      header={() => (
        <AppText variant="small" color="soft">
          {t(canEdit ? 'targets.intro' : 'targets.readOnly')}
        </AppText>
      )}
      items={(rows) => rows}
      searchIn={({ company }) => [company.legalName, company.tradeName, company.cnpj]}
      keyOf={({ company }) => company.id}
      renderItem={(row) => (
        <RecordCard
          title={companyNameOf(row.company)}
          aside={canEdit && <Icon name="chevron-forward" size={18} color="soft" />}
          onPress={canEdit ? () => router.push(`/targets/edit/${row.company.id}`) : undefined}
        >
          {targetSpanSchema.options.map((span) => (
            <ValueRow key={span} label={t(`targets.spans.${span}`)} value={format.money(row[span])} />
          ))}
        </RecordCard>
      )}
      empty={<EmptyState icon="flag-outline" title={t('targets.empty.title')} text={t('targets.empty.text')} />}
    />
  );
}
