import type { Invite } from '@ffm/models';
import * as Clipboard from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { AppButton } from '@/components/buttons/AppButton';
import { Section } from '@/components/data/Section';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useNetwork } from '@/hooks/core/useAccess';
import { useFormat } from '@/hooks/core/useFormat';
import { showToast } from '@/stores/overlays';
import { goBack } from '@/utils/navigation';

export function InviteReady({
  email,
  mailed,
  inviteUrl: url,
  inviteToken: code,
  inviteExpiresAt,
}: Invite): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const message = t('members.ready.message', { network: useNetwork().name, url, code });
  const canShare = Platform.OS !== 'web' || 'share' in navigator;
  // A browser reports a dismissed share sheet as an error.
  const share = (): void => void Share.share({ message }).catch(() => undefined);
  const copy = async (): Promise<void> => {
    if (await Clipboard.setStringAsync(url)) showToast(t('members.ready.copied'));
  };
  return (
    <Screen title={t('members.ready.title')} width="form">
      <ScrollBody width="form">
        <Notice
          tone={mailed ? 'success' : 'info'}
          text={t(mailed ? 'members.ready.mailed' : 'members.ready.notMailed', { email })}
        />
        <Section title={t('members.ready.link')}>
          <AppText variant="small" selectable testID="invite-link">
            {url}
          </AppText>
        </Section>
        <Section title={t('members.ready.code')}>
          <AppText variant="heading" selectable>
            {code}
          </AppText>
        </Section>
        <AppText variant="small" color="soft">
          {t('members.ready.rules', { date: inviteExpiresAt && format.dateTime(inviteExpiresAt) })}
        </AppText>
        {canShare && <AppButton icon="share-outline" label={t('members.ready.share')} onPress={share} />}
        <AppButton
          variant={canShare ? 'outline' : 'filled'}
          icon="copy-outline"
          label={t('members.ready.copy')}
          onPress={copy}
        />
        <AppButton variant="plain" label={t('members.ready.done')} onPress={goBack} />
      </ScrollBody>
    </Screen>
  );
}
