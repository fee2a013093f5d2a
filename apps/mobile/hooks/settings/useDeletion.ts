import type { DeletionEffect } from '@ffm/models';
import { useTranslation } from 'react-i18next';
import { useServerData, type Loaded } from '@/hooks/core/useServerData';
import { useWrite, type Write } from '@/hooks/core/useWrite';
import { reloadMe, signOut } from '@/services/core/session';
import { meService } from '@/services/entities/accounts';
import { askToConfirm, showToast, type Question } from '@/stores/overlays';
import { goBack } from '@/utils/navigation';

export function useDeletionEffect(): Loaded<DeletionEffect> {
  return useServerData({
    name: 'deletionEffect',
    topics: ['members'],
    offline: false,
    load: () => meService.deletionEffect(),
  });
}

/** Asks first, with `warning`. The name of each network that would go too must be typed. */
export function useDeletionRequest(networkNames: string[], warning: string): Write<{ password: string }, void> {
  const { t } = useTranslation();
  const questions: Pick<Question, 'title' | 'typeToConfirm'>[] = networkNames.map((name) => ({
    title: t('settings.deletion.networkTitle', { name }),
    typeToConfirm: { label: t('companies.typeName', { name }), expected: name },
  }));
  return useWrite([], async (body: { password: string }) => {
    for (const question of questions.length > 0 ? questions : [{ title: t('settings.deletion.confirmTitle') }]) {
      if (!(await askToConfirm({ ...question, text: warning, confirmLabel: t('common.delete'), danger: true }))) return;
    }
    const { status } = await meService.requestDeletion({ body });
    if (status === 'open') return reloadMe().then(goBack);
    await signOut();
    showToast(t('settings.deletion.done'));
  });
}

export function useDeletionCancelling(): Write<void, void> {
  return useWrite([], () => meService.cancelDeletion().then(reloadMe));
}
