import type { Network } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { IconButton } from '@/components/buttons/IconButton';
import { IconLine, RecordCard } from '@/components/data/RecordCard';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/States';
import { StatusPill } from '@/components/ui/StatusPill';
import { chooseNetwork, useSession } from '@/stores/session';
import { goHome } from '@/utils/navigation';

function open({ id }: Network): void {
  chooseNetwork(id);
  goHome();
}

export default function NetworkPicker(): ReactElement {
  const { t } = useTranslation();
  const { me, networkId } = useSession();
  const networks = me?.networks ?? [];
  const isEmpty = networks.length === 0;
  return (
    <Screen
      title={t('networks.title')}
      subtitle={me?.user.email}
      width="form"
      back={networkId !== null}
      actions={
        <IconButton icon="settings-outline" label={t('menu.rows.settings')} onPress={() => router.push('/settings')} />
      }
    >
      <ScrollBody width="form">
        {isEmpty && (
          <EmptyState icon="git-network-outline" title={t('networks.emptyTitle')} text={t('networks.emptyText')} />
        )}
        {networks.map((network) => (
          <RecordCard
            key={network.id}
            title={network.name}
            aside={network.id === networkId && <StatusPill tone="success" label={t('networks.current')} />}
            onPress={() => open(network)}
          >
            <IconLine icon="person-outline" text={t(`common.roles.${network.role}`)} />
          </RecordCard>
        ))}
        <AppButton
          variant={isEmpty ? 'filled' : 'outline'}
          icon="add"
          label={t('networks.create')}
          onPress={() => router.push('/networks/create')}
          writes
        />
        <AppButton variant="plain" label={t('auth.haveInvite')} onPress={() => router.push('/invite')} writes />
      </ScrollBody>
    </Screen>
  );
}
