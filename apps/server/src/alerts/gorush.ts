import type { AlertType, DevicePlatform } from '@ffm/models';
import type { RelaySettings } from '../settings';
import type { Wording } from './wording';

/** Gorush refuses a request with more notifications than its `max_notification`, which is this by default. */
export const MAX_PUSHES_PER_REQUEST = 100;
const RELAY_TIMEOUT_MS = 10_000;

export interface Push extends Wording {
  alertId: string;
  type: AlertType;
  token: string;
  platform: DevicePlatform;
  unread: number;
}

// The tag and the collapse id make the phone replace a copy of the same alert. expo-notifications reads a push's data
// from the key "body" on iOS, and as it comes on Android.
function toGorush({ alertId, type, token, platform, title, body, unread }: Push, { iosTopic }: RelaySettings): object {
  const common = { notif_id: alertId, tokens: [token], title, message: body, priority: 'high', sound: 'default' };
  return platform === 'ios'
    ? {
        ...common,
        platform: 1,
        topic: iosTopic,
        push_type: 'alert',
        collapse_id: alertId,
        'thread-id': type,
        badge: unread,
        data: { body: { alertId } },
      }
    : {
        ...common,
        platform: 2,
        android: { notification: { channel_id: type, tag: alertId } },
        data: { alertId, tag: alertId },
      };
}

/** `unknown`: the request went out and no answer came back, so the relay may have sent the pushes. */
export type RelayOutcome = 'accepted' | 'refused' | 'unknown';

const FAILED_BEFORE_SENDING = /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|UND_ERR_CONNECT_TIMEOUT)$|CERT/;

export async function postToRelay(relay: RelaySettings, pushes: Push[]): Promise<RelayOutcome> {
  try {
    const response = await fetch(relay.url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(relay.authorization && { authorization: relay.authorization }),
      },
      body: JSON.stringify({ notifications: pushes.map((push) => toGorush(push, relay)) }),
      redirect: 'manual',
      signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
    });
    await response.body?.cancel();
    return response.ok ? 'accepted' : 'refused';
  } catch (error) {
    const { cause } = error as { cause?: { code?: string } };
    return FAILED_BEFORE_SENDING.test(cause?.code ?? '') ? 'refused' : 'unknown';
  }
}
