import type { LedgerAccount, LedgerAccountInput } from '@ffm/models';
import { useTranslation } from 'react-i18next';
import type { Choice } from '@/components/ui/SegmentedControl';
import { useServerData, type Loaded } from '@/hooks/core/useServerData';
import { useWrite, type Write } from '@/hooks/core/useWrite';
import { ledgerAccountService } from '@/services/entities/ledgerAccounts';
import { showToast } from '@/stores/overlays';

export function useChart(): Loaded<{ items: LedgerAccount[] }> {
  return useServerData({ name: 'chart', topics: ['ledger'], load: () => ledgerAccountService.list() });
}

export function useAccountChoices(): (Choice & Pick<LedgerAccount, 'archived' | 'sign'>)[] {
  const { t } = useTranslation();
  return (useChart().data?.items ?? []).map(({ id, code, name, level1, level2, archived, sign }) => ({
    value: id,
    label: name,
    detail: [code, t(`ledger.groups.${level1}`), level2, ...(archived ? [t('ledger.chart.archived')] : [])].join(' · '),
    archived,
    sign,
  }));
}

/** With no id, it adds an account. */
export function useSaveAccount(id?: string): Write<LedgerAccountInput, LedgerAccount> {
  return useWrite(['ledger'], (body: LedgerAccountInput) =>
    id ? ledgerAccountService.update({ params: { id }, body }) : ledgerAccountService.create({ body }),
  );
}

export function useRestoreAccount(id: string): Write<void, LedgerAccount> {
  return useWrite(['ledger'], () => ledgerAccountService.update({ params: { id }, body: { archived: false } }));
}

export function useRemoveAccount(id: string): Write<void, void> {
  const { t } = useTranslation();
  return useWrite(['ledger'], async () => {
    const { deleted } = await ledgerAccountService.remove({ params: { id } });
    showToast(t(deleted ? 'ledger.chart.deleted' : 'ledger.chart.archivedInstead'));
  });
}
