import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { watchOwedSignOuts } from '@/services/core/owedSignOuts';
import { startApp, watchServer } from '@/services/core/startup';
import { useSession } from '@/stores/session';
import { fontAssets } from '@/styles/fontAssets';

void SplashScreen.preventAutoHideAsync();

/** True once the fonts and the saved session are loaded. Until then the splash screen stays. */
export function useStartup(): boolean {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const status = useSession((session) => session.status);
  const ready = status !== 'starting' && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (status === 'starting') void startApp();
    if (status === 'signedIn') return watchServer();
  }, [status]);

  useEffect(() => {
    if (!ready) return;
    void SplashScreen.hideAsync();
    return watchOwedSignOuts();
  }, [ready]);

  return ready;
}
