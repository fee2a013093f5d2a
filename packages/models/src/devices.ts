import { z } from 'zod';
import { endpoint } from './endpoint';
import { lineSchema } from './fields';
import { inboxCursorSchema } from './notifications';

export const devicePlatformSchema = z.enum(['ios', 'android', 'web']);
export type DevicePlatform = z.infer<typeof devicePlatformSchema>;

/** Marks a device token that only names an installation, so that no relay can push to it. */
export const INSTALLATION_PREFIX = 'installation:';

const deviceRegistrationSchema = z.object({
  inboxToken: z.string().describe('Reads the inbox and nothing else, for as long as the session lasts'),
  cursor: inboxCursorSchema.describe('The newest alert so far'),
  relayed: z.boolean().describe("Whether the operator's relay pushes to this device"),
});

export const deviceEndpoints = {
  register: endpoint({
    method: 'PUT',
    path: '/devices',
    summary: "Store the push token, or the installation id, of this session's device",
    access: 'user',
    body: z.object({ token: lineSchema(1024), platform: devicePlatformSchema }),
    response: deviceRegistrationSchema,
  }),
  unregister: endpoint({
    method: 'DELETE',
    path: '/devices',
    summary: "Forget this session's device",
    access: 'user',
  }),
};
