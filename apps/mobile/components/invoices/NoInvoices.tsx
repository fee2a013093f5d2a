import { addDays } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { EmptyState } from '@/components/ui/States';
import { useCan } from '@/hooks/core/useAccess';
import { useFilter } from '@/hooks/core/useFilter';
import { useToday } from '@/hooks/core/useToday';

/** The empty list. `onShowAll` is given when a search or a status narrows it. */
export function NoInvoices({ onShowAll }: { onShowAll?: () => void }): ReactElement {
  const { t } = useTranslation();
  const advice = useCan('import') ? 'invoices.empty.importer' : 'invoices.empty.reader';
  const { range, change } = useFilter();
  const to = useToday();
  const from = addDays(to, -365);
  return (
    <EmptyState
      icon={onShowAll ? 'search' : 'document-text-outline'}
      title={t(onShowAll ? 'invoices.empty.noMatch' : 'invoices.empty.title')}
      text={t(onShowAll ? 'invoices.empty.noMatchText' : advice)}
    >
      {(range.from > from || range.to < to) && (
        <AppButton
          variant="outline"
          label={t('invoices.empty.widen')}
          onPress={() => change({ period: { preset: 'custom', from, to } })}
        />
      )}
      {onShowAll && <AppButton variant="plain" label={t('invoices.empty.clear')} onPress={onShowAll} />}
    </EmptyState>
  );
}
