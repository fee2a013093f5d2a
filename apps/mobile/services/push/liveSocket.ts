import { HEARTBEAT_MS, LIVE_PATH, liveCloseCodes, type LiveAuth, type LiveMessage } from '@ffm/models';
import { AppState } from 'react-native';
import { serverAddress } from '@/services/core/serverAddress';
import { reloadMe } from '@/services/core/session';
import { accessToken } from '@/services/core/tokens';
import { useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import type { PushHandler } from './gateway';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;
const SILENCE_MS = HEARTBEAT_MS + 10_000;

/** Keeps one socket open for the chosen network, resuming after the last alert that it heard. */
export class LiveSocket {
  private socket?: WebSocket;
  /** The next attempt while there is no socket, and the limit on silence while there is one. */
  private timer?: ReturnType<typeof setTimeout>;
  /** Changes at every hang-up, so that an abandoned attempt does nothing more. */
  private attempt = 0;
  private failures = 0;
  private heardAt = 0;
  private isWaiting = false;
  private cursor?: string;
  private refusedToken?: string;
  private readonly subscriptions: (() => void)[];

  constructor(
    /** Runs before the first connection, and again until it succeeds. Answers the cursor to start from. */
    private readonly prepare: () => Promise<string>,
    private readonly handler: PushHandler,
  ) {
    const appState = AppState.addEventListener('change', (state) => state === 'active' && this.revive());
    this.subscriptions = [
      () => appState.remove(),
      useConnection.subscribe(({ online }) => online && this.revive()),
      useSession.subscribe(({ networkId, status }, before) => {
        if (status === 'signedIn' && networkId !== before.networkId) void this.connect();
      }),
    ];
    void this.connect();
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.hangUp();
  }

  /** Timers stand still while a phone sleeps, and its socket may have died unnoticed. */
  private revive(): void {
    if (this.isWaiting || (this.socket && Date.now() - this.heardAt > SILENCE_MS)) void this.connect();
  }

  private hangUp(): void {
    this.attempt++;
    this.isWaiting = false;
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  private retry(): void {
    this.hangUp();
    this.isWaiting = true;
    // Spread out, so that a restarted server is not met by every phone at once.
    const delay = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);
    this.timer = setTimeout(() => void this.connect(), delay);
  }

  private async connect(): Promise<void> {
    this.hangUp();
    const { attempt } = this;
    try {
      const after = this.cursor ?? (await this.prepare());
      if (attempt !== this.attempt) return;
      this.cursor = after;
      const token = await accessToken(this.refusedToken);
      if (attempt !== this.attempt) return;
      this.open({ type: 'auth', accessToken: token, networkId: useSession.getState().networkId, after });
    } catch {
      if (attempt === this.attempt) this.retry();
    }
  }

  private open(auth: LiveAuth): void {
    const socket = (this.socket = new WebSocket(`${serverAddress()?.replace(/^http/i, 'ws')}/api${LIVE_PATH}`));
    this.expectMore();
    socket.onopen = () => socket.send(JSON.stringify(auth));
    socket.onmessage = ({ data }) => this.hear(JSON.parse(data as string) as LiveMessage);
    socket.onclose = ({ code }) => {
      this.retry();
      if (code !== liveCloseCodes.accessEnded) return;
      // The token expired, or the session or the membership ended. A refresh and the profile tell which.
      this.refusedToken = auth.accessToken;
      reloadMe().catch(() => undefined);
    };
  }

  private expectMore(): void {
    this.heardAt = Date.now();
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.retry(), SILENCE_MS);
  }

  private hear(message: LiveMessage): void {
    this.expectMore();
    // Being let in is not yet health: a server in trouble may close right after it.
    if (message.type !== 'ready') this.failures = 0;
    if (message.type === 'notification') this.cursor = message.cursor;
    if (message.type === 'ready') this.cursor = String(Math.min(Number(this.cursor), Number(message.cursor)));
    this.handler(message);
  }
}
