import { useEffect, useState } from 'react';
import { i18n } from '@/locales';
import {
  BIOMETRIC_TRIES,
  hasBiometrics,
  lockAfterAbsence,
  setBiometricLock,
  unlockWithBiometrics,
} from '@/services/core/biometrics';
import { askToConfirm } from '@/stores/overlays';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';

/** The switch in Settings. It is hidden with no sensor or no enrolment, unless it is on and must be turned off. */
export function useBiometricSwitch(): { shown: boolean; on: boolean; change: (on: boolean) => Promise<void> } {
  const on = useSession(({ biometricLock }) => biometricLock);
  const [available, setAvailable] = useState(false);
  useEffect(() => {
    hasBiometrics().then(setAvailable, () => undefined);
  }, []);
  return { shown: available || on, on, change: setBiometricLock };
}

export function useBiometricUnlock(): { triesLeft: number; hasFailed: boolean; unlock: () => Promise<void> } {
  const failures = useSession(({ biometricFailures }) => biometricFailures);
  return { triesLeft: BIOMETRIC_TRIES - failures, hasFailed: failures > 0, unlock: unlockWithBiometrics };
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
