import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/data/Section';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { DeviceSettings } from '@/components/settings/DeviceSettings';
import { NetworkSettings } from '@/components/settings/NetworkSettings';
import { OpenDeletion } from '@/components/settings/OpenDeletion';
import { MenuRow } from '@/components/ui/MenuRow';
import { useSignOut } from '@/hooks/settings/useAccount';
import { activeNetworkOf, useSession } from '@/stores/session';

export default function Settings(): ReactElement {
  const { t } = useTranslation();
  const me = useSession((session) => session.me);
  const network = useSession(activeNetworkOf);
  const signOut = useSignOut();
  return (
    <Screen title={t('menu.rows.settings')} subtitle={me?.user.email} width="form">
      <ScrollBody width="form">
        {me?.deletionRequest && <OpenDeletion {...me.deletionRequest} />}
        <DeviceSettings />
        {network && <NetworkSettings {...network} />}
        <Section title={t('menu.sections.account')}>
          <MenuRow
            icon="key-outline"
            label={t('settings.password.title')}
            onPress={() => router.push('/settings/password')}
          />
          <MenuRow icon="log-out-outline" label={t('auth.signOut')} onPress={() => signOut.attempt()} />
          {!me?.deletionRequest && (
            <MenuRow
              danger
              icon="trash-outline"
              label={t('settings.deletion.title')}
              onPress={() => router.push('/settings/delete')}
            />
          )}
        </Section>
      </ScrollBody>
    </Screen>
  );
}
