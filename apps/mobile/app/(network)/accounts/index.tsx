import { groupBy } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/layout/ListScreen';
import { CategoryCard } from '@/components/ledger/CategoryCard';
import { Notice } from '@/components/ui/Notice';
import { EmptyState } from '@/components/ui/States';
import { useCan } from '@/hooks/core/useAccess';
import { useChart } from '@/hooks/ledger/useChart';

export default function ChartScreen(): ReactElement {
  const { t } = useTranslation();
  const editable = useCan('editCatalog');
  return (
    <ListScreen
      title={t('menu.rows.accounts')}
      filter={false}
      query={useChart()}
      header={() => !editable && <Notice text={t('ledger.chart.readOnly')} />}
      items={({ items }) => [...groupBy(items, ({ level1, level2 }) => `${level1} ${level2}`)]}
      searchIn={([, accounts]) => accounts.flatMap(({ level2, code, name }) => [level2, code, name])}
      keyOf={([key]) => key}
      renderItem={([, accounts]) => <CategoryCard accounts={accounts} editable={editable} />}
      empty={<EmptyState icon="book-outline" title={t('ledger.chart.empty')} text={t('ledger.chart.emptyText')} />}
      add={editable && { label: t('ledger.chart.add'), onPress: () => router.push('/accounts/create') }}
    />
  );
}
