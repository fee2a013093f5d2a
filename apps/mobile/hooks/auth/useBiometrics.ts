import { useEffect, useState } from 'react';
import { i18n } from '@/locales';
import { hasBiometrics, lockAfterAbsence, setBiometricLock } from '@/services/core/biometrics';
import { askToConfirm } from '@/stores/overlays';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';

/** False with no sensor or no enrolment, and undefined until the device has answered. */
export function useHasBiometrics(): boolean | undefined {
  const [available, setAvailable] = useState<boolean>();
  useEffect(() => {
    hasBiometrics().then(setAvailable, () => setAvailable(false));
  }, []);
  return available;
}

async function offerBiometrics(userId: string): Promise<void> {
  const isSettled = useSession.getState().biometricLock || usePreferences.getState().biometricsDeclinedBy === userId;
  if (isSettled || !(await hasBiometrics().catch(() => false))) return;
  const wanted = await askToConfirm({
    title: i18n.t('auth.biometrics.offerTitle'),
    text: i18n.t('auth.biometrics.offerText'),
    confirmLabel: i18n.t('auth.biometrics.turnOn'),
    cancelLabel: i18n.t('auth.biometrics.notNow'),
  });
  await setBiometricLock(wanted);
}

/** Offers biometric sign-in to a user who has not yet answered, and keeps the lock of one who has it on. */
export function useBiometricGuard(): void {
  const userId = useSession(({ status, me }) => (status === 'signedIn' ? me?.user.id : undefined));
  const locks = useSession(({ biometricLock }) => biometricLock);
  useEffect(() => {
    if (userId) void offerBiometrics(userId);
  }, [userId]);
  useEffect(() => (userId && locks ? lockAfterAbsence() : undefined), [userId, locks]);
}
