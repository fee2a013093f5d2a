import { z } from 'zod';
import { idSchema, type Topic } from './fields';
import { inboxCursorSchema, type InboxAlert } from './notifications';

/** The WebSocket's path, below `/api`. */
export const LIVE_PATH = '/live';

/** The server sends a heartbeat this often, so a client that hears nothing for longer has lost the connection. */
export const HEARTBEAT_MS = 25_000;

export const liveCloseCodes = {
  restarting: 1012,
  badMessage: 4400,
  accessEnded: 4401,
  authTimeout: 4408,
  tooManySockets: 4429,
} as const;

/** The client's first and only message. When the token expires the socket closes, and the client resumes. */
export const liveAuthSchema = z.object({
  type: z.literal('auth'),
  accessToken: z.string(),
  networkId: idSchema.nullish(),
  after: inboxCursorSchema.nullish(),
});
export type LiveAuth = z.infer<typeof liveAuthSchema>;

export type LiveMessage =
  /** `cursor` is the newest alert at the moment of connecting: those up to it are resent ones. */
  | { type: 'ready'; cursor: string }
  | { type: 'notification'; cursor: string; notification: InboxAlert }
  /** `companyIds` is empty when the change is not about particular companies. */
  | { type: 'changed'; topics: Topic[]; companyIds: string[] }
  | { type: 'heartbeat' };
