import type { Network } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/data/Section';
import { MenuRow } from '@/components/ui/MenuRow';
import { useWrite } from '@/hooks/core/useWrite';
import { reloadMe } from '@/services/core/session';
import { networkService } from '@/services/entities/accounts';
import { useOnline } from '@/stores/connection';
import { askToConfirm } from '@/stores/overlays';
import { goHome } from '@/utils/navigation';

export function NetworkSettings({ name }: Network): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const leave = useWrite([], async () => {
    const question = { title: t('settings.leave.title', { name }), text: t('settings.leave.text') };
    if (!(await askToConfirm({ ...question, confirmLabel: t('settings.leave.confirm'), danger: true }))) return;
    await networkService.leave();
    await reloadMe();
    goHome();
  });
  return (
    <Section title={t('menu.sections.network')}>
      <MenuRow
        icon="git-network-outline"
        label={t('menu.rows.networks')}
        detail={name}
        onPress={() => router.push('/networks')}
      />
      <MenuRow
        icon="exit-outline"
        label={t('settings.leave.row')}
        disabled={!online || leave.busy}
        onPress={() => leave.attempt()}
      />
    </Section>
  );
}
