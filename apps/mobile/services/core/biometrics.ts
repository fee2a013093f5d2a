import * as LocalAuthentication from 'expo-local-authentication';
import { AppState } from 'react-native';
import { i18n } from '@/locales';
import { meService } from '@/services/entities/accounts';
import { hideToast, showToast, useOverlays } from '@/stores/overlays';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { forgetSession } from './tokens';
import { tokenVault } from './tokenVault';

export const BIOMETRIC_TRIES = 3;
const LOCK_AFTER_MS = 5 * 60_000;

const DISMISSALS = ['user_cancel', 'system_cancel', 'app_cancel', 'timeout'];
const DEAD_ENDS = ['lockout', 'not_enrolled', 'not_available', 'passcode_not_set', 'user_fallback'];

export async function hasBiometrics(): Promise<boolean> {
  return (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync();
}

async function checkBiometrics(): Promise<LocalAuthentication.LocalAuthenticationResult> {
  try {
    return await LocalAuthentication.authenticateAsync({
      promptMessage: i18n.t('auth.biometrics.prompt'),
      cancelLabel: i18n.t('common.cancel'),
      fallbackLabel: i18n.t('auth.biometrics.usePassword'),
      // The fallback is the account's password, not the phone's passcode.
      disableDeviceFallback: true,
    });
  } catch {
    return { success: false, error: 'unknown' };
  }
}

/** Opens the stored session. It asks nothing of the server, so it works offline. */
export async function unlockWithBiometrics(): Promise<void> {
  const result = await checkBiometrics();
  const { status, biometricFailures } = useSession.getState();
  if (status !== 'locked') return;
  if (result.success) {
    if (await tokenVault.read()) useSession.setState({ status: 'signedIn', biometricFailures: 0 });
    else await forgetSession({ expired: true });
  } else if (!DISMISSALS.includes(result.error)) {
    useSession.setState({
      biometricFailures: DEAD_ENDS.includes(result.error) ? BIOMETRIC_TRIES : biometricFailures + 1,
    });
  }
}

/** Turning it on takes one passed check, so that nobody is locked behind a sensor that does not know them. */
export async function setBiometricLock(wanted: boolean): Promise<void> {
  const on = wanted && (await checkBiometrics()).success;
  const { me } = useSession.getState();
  if (!me) return;
  if (wanted && !on) showToast(i18n.t('auth.biometrics.notConfirmed'), { tone: 'warning' });
  usePreferences.setState({ biometricsDeclinedBy: on ? null : me.user.id });
  useSession.setState({ biometricLock: on });
  // The lock is this device's own, so it holds even when the server cannot be told.
  if (on !== me.user.biometricEnabled)
    await meService.update({ body: { biometricEnabled: on } }).catch(() => undefined);
}

/** Locks an app that comes back after a while in the background. Returns the function that stops watching. */
export function lockAfterAbsence(): () => void {
  let leftAt: number | undefined;
  const watching = AppState.addEventListener('change', (state) => {
    if (state === 'background') leftAt ??= Date.now();
    if (state !== 'active') return;
    const away = Date.now() - (leftAt ?? Date.now());
    leftAt = undefined;
    // A clock that was set back must not keep the app open.
    if (away >= 0 && away < LOCK_AFTER_MS) return;
    useOverlays.getState().question?.answer(false);
    hideToast();
    useSession.setState({ status: 'locked' });
  });
  return () => watching.remove();
}
