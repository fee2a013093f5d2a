import type { LiveMessage } from '@ffm/models';
import type { WebSocket } from 'ws';
import type { Session } from '../../http/callers';

const MAX_UNSENT_BYTES = 1024 * 1024;

/** A signed-in socket. */
export class Connection {
  /** The last alert that it was sent, or was not meant to see. */
  position = 0;
  /** Set while a long backlog waits for the client to take what was sent so far. */
  isDraining = false;
  private answeredPing = true;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly socket: WebSocket,
    readonly session: Session,
    /** The network whose changes it hears. Alerts come from all of the user's networks. */
    readonly networkId: string | undefined,
  ) {
    socket.on('pong', () => (this.answeredPing = true));
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(message: LiveMessage): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) return this.socket.terminate();
    this.lastWrite = new Promise((written) => this.socket.send(JSON.stringify(message), written));
  }

  async drain(): Promise<void> {
    this.isDraining = true;
    await this.lastWrite;
    this.isDraining = false;
  }

  /** A ping queues behind the messages, so this drops a reader that is a whole beat behind, as well as a dead one. */
  beat(): void {
    if (!this.answeredPing) return this.socket.terminate();
    this.answeredPing = false;
    this.socket.ping();
    // Browsers and phones hide pings from the app.
    this.send({ type: 'heartbeat' });
  }

  close(code: number): void {
    this.socket.close(code);
  }
}
