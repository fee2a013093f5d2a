import type { NetworkFields } from '@ffm/models';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWrite, type Write } from '@/hooks/core/useWrite';
import { reloadMe } from '@/services/core/session';
import { networkService } from '@/services/entities/accounts';
import { askToConfirm } from '@/stores/overlays';
import { useSession } from '@/stores/session';
import { goHome } from '@/utils/navigation';

export function useNetworkCreation(): Write<NetworkFields, void> {
  return useWrite([], async (body: NetworkFields) => {
    const network = await networkService.create({ body });
    // Taken from the answer: a second call could fail, and invite a second network.
    useSession.setState(({ me }) => ({
      me: me && { ...me, networks: [...me.networks.filter(({ id }) => id !== network.id), network] },
      networkId: network.id,
    }));
    goHome();
    router.push('/companies');
  });
}

export function useLeaving(name: string): Write<void, void> {
  const { t } = useTranslation();
  return useWrite([], async () => {
    const question = { title: t('settings.leave.title', { name }), text: t('settings.leave.text') };
    if (!(await askToConfirm({ ...question, confirmLabel: t('settings.leave.confirm'), danger: true }))) return;
    await networkService.leave();
    await reloadMe();
    goHome();
  });
}
