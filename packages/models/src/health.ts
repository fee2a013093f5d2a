import { z } from 'zod';
import { endpoint } from './endpoint';

export const healthEndpoint = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Answer 200 once the server and its database are ready',
  access: 'public',
  response: z.object({ status: z.literal('ok'), isDemo: z.boolean() }),
});
