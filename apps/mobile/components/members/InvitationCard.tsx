import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useAcceptance, type Invitation } from '@/hooks/members/useInvitation';
import { useSignOut } from '@/hooks/settings/useAccount';
import { useSession } from '@/stores/session';

/** What the invite is for, and the next step for whoever holds it. */
export function InvitationCard({ token, networkName, email, role }: Invitation): ReactElement {
  const { t } = useTranslation();
  const signedInAs = useSession(({ status, me }) => (status === 'signedIn' ? me?.user.email : undefined));
  const accept = useAcceptance(token);
  const signOut = useSignOut();
  return (
    <>
      <AppText variant="heading" align="center">
        {t('members.join.invited', { network: networkName })}
      </AppText>
      <AppText variant="small" color="soft" align="center">
        {t('members.join.details', { role: t(`common.roles.${role}`), email })}
      </AppText>
      {signedInAs === email && (
        <AppButton label={t('members.join.accept')} busy={accept.busy} onPress={accept.attempt} />
      )}
      {signedInAs === undefined && (
        <>
          <AppButton label={t('auth.register')} onPress={() => router.push('/register')} />
          <AppButton variant="outline" label={t('auth.haveAccount')} onPress={() => router.push('/sign-in')} />
        </>
      )}
      {signedInAs !== undefined && signedInAs !== email && (
        <>
          <Notice tone="warning" text={t('members.join.otherAccount', { email: signedInAs })} />
          <AppButton variant="outline" label={t('auth.signOut')} onPress={signOut.attempt} />
        </>
      )}
    </>
  );
}
