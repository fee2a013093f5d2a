import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useBiometricUnlock } from '@/hooks/auth/useBiometrics';
import { useSession } from '@/stores/session';

export function BiometricUnlock({ onUsePassword }: { onUsePassword: () => void }): ReactElement {
  const { t } = useTranslation();
  const name = useSession(({ me }) => me?.user.displayName);
  const { triesLeft, hasFailed, unlock } = useBiometricUnlock();
  useEffect(() => void unlock(), [unlock]);
  return (
    <>
      <AppText variant="heading" align="center">
        {t('auth.biometrics.greeting', { name })}
      </AppText>
      {hasFailed && <Notice tone="danger" text={t('auth.biometrics.triesLeft', { count: triesLeft })} />}
      <AppButton icon="finger-print" label={t('auth.biometrics.unlock')} onPress={unlock} />
      <AppButton variant="plain" label={t('auth.biometrics.usePassword')} onPress={onUsePassword} />
    </>
  );
}
