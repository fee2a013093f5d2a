import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { BIOMETRIC_TRIES, unlockWithBiometrics } from '@/services/core/biometrics';
import { useSession } from '@/stores/session';

export function BiometricUnlock({ onUsePassword }: { onUsePassword: () => void }): ReactElement {
  const { t } = useTranslation();
  const name = useSession(({ me }) => me?.user.displayName);
  const failures = useSession(({ biometricFailures }) => biometricFailures);
  useEffect(() => void unlockWithBiometrics(), []);
  return (
    <>
      <AppText variant="heading" align="center">
        {t('auth.biometrics.greeting', { name })}
      </AppText>
      {failures > 0 && (
        <Notice tone="danger" text={t('auth.biometrics.triesLeft', { count: BIOMETRIC_TRIES - failures })} />
      )}
      <AppButton icon="finger-print" label={t('auth.biometrics.unlock')} onPress={unlockWithBiometrics} />
      <AppButton variant="plain" label={t('auth.biometrics.usePassword')} onPress={onUsePassword} />
    </>
  );
}
