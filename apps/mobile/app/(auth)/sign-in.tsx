import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { BiometricUnlock } from '@/components/auth/BiometricUnlock';
import { PasswordForm } from '@/components/auth/PasswordForm';
import { AppButton } from '@/components/buttons/AppButton';
import { useBiometricUnlock } from '@/hooks/auth/useBiometrics';
import { useAuthOptions } from '@/hooks/auth/useServer';
import { useSession } from '@/stores/session';

export default function SignIn(): ReactElement {
  const { t } = useTranslation();
  const { status, expired } = useSession();
  const [wantsPassword, setWantsPassword] = useState(false);
  const fellBack = useBiometricUnlock().triesLeft <= 0;
  if (status === 'locked' && !fellBack && !wantsPassword) {
    return (
      <AuthFrame>
        <BiometricUnlock onUsePassword={() => setWantsPassword(true)} />
      </AuthFrame>
    );
  }
  const notice = expired ? t('auth.expired') : fellBack ? t('auth.biometrics.fellBack') : undefined;
  return (
    <AuthFrame footer={<WaysIn />}>
      <PasswordForm notice={notice} />
    </AuthFrame>
  );
}

function WaysIn(): ReactElement {
  const { t } = useTranslation();
  const { registrationOpen } = useAuthOptions();
  return (
    <>
      {registrationOpen && (
        <AppButton variant="outline" label={t('auth.register')} onPress={() => router.push('/register')} />
      )}
      <AppButton variant="plain" label={t('auth.haveInvite')} onPress={() => router.push('/invite')} />
    </>
  );
}
