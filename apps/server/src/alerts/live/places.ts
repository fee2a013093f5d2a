import { liveCloseCodes } from '@ffm/models';
import type { WebSocket } from 'ws';

/** The sockets of one process. Those that have said nothing give way, so that they cannot keep users out. */
export class SocketPlaces {
  private readonly open = new Set<WebSocket>();
  /** Oldest first. */
  private readonly silent = new Set<WebSocket>();

  constructor(private readonly capacity: number) {}

  /** Answers whether the socket got a place, which it keeps until it closes. */
  admit(socket: WebSocket): boolean {
    if (this.open.size >= this.capacity) {
      const [oldest] = this.silent;
      if (!oldest) return false;
      this.free(oldest);
      oldest.removeAllListeners('message').close(liveCloseCodes.authTimeout);
    }
    this.open.add(socket);
    this.silent.add(socket);
    socket.once('message', () => this.silent.delete(socket)).once('close', () => this.free(socket));
    return true;
  }

  private free(socket: WebSocket): void {
    this.open.delete(socket);
    this.silent.delete(socket);
  }
}
