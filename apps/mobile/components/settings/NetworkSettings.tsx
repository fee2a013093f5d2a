import type { Network } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/data/Section';
import { MenuRow } from '@/components/ui/MenuRow';
import { useLeaving } from '@/hooks/networks/useNetworkChanges';
import { useOnline } from '@/stores/connection';

export function NetworkSettings({ name }: Network): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const leave = useLeaving(name);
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
