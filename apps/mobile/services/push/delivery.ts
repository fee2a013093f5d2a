import { healthEndpoint, INSTALLATION_PREFIX, SCRIPTED_STEPS, type DevicePlatform } from '@ffm/models';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';
import { call } from '@/services/core/client';
import { alertService } from '@/services/entities/alerts';
import { hideBanner } from '@/stores/alerts';
import { useDemo } from '@/stores/demo';
import { Arrivals } from './arrivals';
import type { PushGateway } from './gateway';
import { createScriptedGateway } from './scriptedGateway';
import { endBursts } from './showAlerts';
import { createSocketGateway } from './socketGateway';
import { readPushToken } from './systemAlerts';
import { randomId } from '@/utils/randomId';

const INSTALLATION_KEY = 'ffm.installation';
const DEMO_PACE_MS = 45_000;

async function installationId(): Promise<string> {
  const id = (await AsyncStorage.getItem(INSTALLATION_KEY)) ?? INSTALLATION_PREFIX + randomId();
  await AsyncStorage.setItem(INSTALLATION_KEY, id);
  return id;
}

function createDemoGateway(): PushGateway {
  return createScriptedGateway({
    steps: SCRIPTED_STEPS,
    everyMs: DEMO_PACE_MS,
    write: async (step) => (await alertService.playScript({ body: { step } })).items,
  });
}

/** Registers this device and listens. Returns the function that stops listening, and leaves it registered. */
export function startDelivery(userId: string): () => void {
  const arrivals = new Arrivals(userId);
  const [socket, demo] = [createSocketGateway(), createDemoGateway()];
  const removeHandlers = [socket, demo].map((gateway) => gateway.onMessage((message) => arrivals.hear(message)));
  const appState = AppState.addEventListener('change', endBursts);

  async function register(): Promise<void> {
    const token = (await readPushToken()) ?? (await installationId());
    socket.register(token, Platform.OS as DevicePlatform);
    const { isDemo } = await call(healthEndpoint);
    useDemo.setState({ isDemo });
    if (isDemo) demo.register(token, Platform.OS as DevicePlatform);
  }
  register().catch(() => undefined);

  return () => {
    removeHandlers.forEach((remove) => remove());
    appState.remove();
    arrivals.stop();
    hideBanner();
    useDemo.setState({ isDemo: false });
  };
}

/** After a sign-out, or a session that the server ended. */
export function endDelivery(): Promise<void> {
  return createSocketGateway().unregister();
}
