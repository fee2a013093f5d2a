import { router } from 'expo-router';
import { activeNetworkOf, useSession } from '@/stores/session';

/** Opens the first screen that the session allows. */
export function goHome(): void {
  const session = useSession.getState();
  const start = activeNetworkOf(session) ? '/' : '/networks';
  router.dismissTo(session.status === 'signedIn' ? start : '/sign-in');
}

/** A screen opened by a link or a reload has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else goHome();
}
