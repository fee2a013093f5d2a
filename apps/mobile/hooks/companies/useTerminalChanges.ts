import type { Terminal, TerminalFields } from '@ffm/models';
import { useTranslation } from 'react-i18next';
import type { Write } from '@/hooks/core/useWrite';
import { terminalService } from '@/services/entities/companies';
import { askToConfirm, showToast } from '@/stores/overlays';
import { goBack } from '@/utils/navigation';
import { useCompanyWrite } from './useCompany';

/** Without an id it adds a terminal to the company. */
export function useTerminalSave(companyId: string, id: string | undefined): Write<TerminalFields, Terminal> {
  return useCompanyWrite((body: TerminalFields) =>
    id ? terminalService.update({ params: { id }, body }) : terminalService.create({ params: { id: companyId }, body }),
  );
}

/** Restores an archived terminal. Any other it removes, after asking. */
export function useTerminalStanding({ id, label, archived }: Terminal): Write<void, void> {
  const { t } = useTranslation();
  return useCompanyWrite(async () => {
    if (archived) return terminalService.update({ params: { id }, body: { archived: false } }).then(goBack);
    const title = t('companies.removeTitle', { name: label });
    const text = t('companies.terminals.removeText');
    if (!(await askToConfirm({ title, text, confirmLabel: t('common.delete'), danger: true }))) return;
    const { deleted } = await terminalService.remove({ params: { id } });
    showToast(t(deleted ? 'companies.terminals.removed' : 'companies.terminals.wasArchived'));
    goBack();
  });
}
