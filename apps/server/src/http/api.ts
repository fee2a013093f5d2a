import compress, { type FastifyCompressOptions } from '@fastify/compress';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { errorBodySchema, importEndpoints, type Access, type Endpoint } from '@ffm/models';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import type { Engine } from '../database/engine';
import type { Db } from '../database/schema';
import type { Services } from '../services';
import { ApiError } from './api-error';
import { identifyCaller, type Caller } from './callers';
import { Download, type Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    /** Every route below /api declares one. */
    access?: Access;
  }
}

const COMPRESSION: FastifyCompressOptions = {
  encodings: ['gzip'],
  // The quickest level gains nearly as much on JSON, and an answer that fits one packet gains nothing.
  zlibOptions: { level: 1 },
  threshold: 1400,
  syncThreshold: 64 * 1024,
  globalDecompression: false,
};

/** The compressed size of an answer can give away a token in it. Only writes hand out tokens. */
function mayCompress(endpoint: Endpoint): boolean {
  return endpoint.method === 'GET' || endpoint === importEndpoints.preview;
}

function schemaOf({ path, summary, access, params, query, body, response }: Endpoint): FastifySchema {
  return {
    summary,
    description: `Access: ${access}`,
    tags: [path.split('/')[1] ?? ''],
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(response && { 200: response }), '4xx': errorBodySchema },
  };
}

/** Whose calls a request counts against, and that caller's share of the configured rate. */
function allowanceOf({ caller, ip }: FastifyRequest): { key: string; share: number } {
  if (caller?.session) return { key: `user ${caller.session.userId}`, share: 1 };
  if (caller?.scope && 'keyId' in caller.scope) return { key: `feed ${caller.scope.keyId}`, share: 20 };
  return { key: `address ${normalizeIP(ip)}`, share: 0.2 };
}

function send(reply: FastifyReply, answer: unknown): FastifyReply {
  if (answer === undefined) return reply.status(204).send();
  if (!(answer instanceof Download)) return reply.send(answer);
  return reply
    .type(answer.contentType)
    .header('content-disposition', `attachment; filename="${answer.fileName.replace(/[^\w.-]/g, '_')}"`)
    .send(Buffer.from(answer.bytes));
}

/** Serves the routes, each behind the access and the shapes that its endpoint declares. */
export async function serveRoutes(
  api: FastifyInstance,
  routes: Route[],
  services: Services,
  engine: Engine,
): Promise<void> {
  api.decorateRequest('caller', null);
  api.addHook('onRoute', ({ config, url }) => {
    if (!config?.access) throw new Error(`${url} declares no access`);
  });
  await api.register(rateLimit, {
    hook: 'preParsing',
    timeWindow: 60_000,
    keyGenerator: (request) => allowanceOf(request).key,
    max: (request) => Math.ceil(allowanceOf(request).share * services.settings.requestsPerMinute),
    errorResponseBuilder: () => new ApiError('too_many_requests'),
  });
  // Counted apart, so that a till with a revoked key does not keep its neighbours from signing in.
  const countRefusal = api.rateLimit({ keyGenerator: ({ ip }) => normalizeIP(ip) });
  // Before the body is read, so that a stranger's upload is refused at once.
  api.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    try {
      request.caller = await identifyCaller(services.db, request.routeOptions.config.access ?? 'administer', request);
    } catch (error) {
      if (error instanceof ApiError) await countRefusal.call(api, request, reply);
      throw error;
    }
  });
  await api.register(compress, COMPRESSION);

  for (const { endpoint, handle, bodyLimit } of routes) {
    api.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(endpoint),
      config: { access: endpoint.access },
      bodyLimit,
      compress: mayCompress(endpoint) ? undefined : false,
      async handler(request, reply) {
        const { params, query, body, caller } = request;
        const call = (db: Db): Promise<unknown> =>
          handle({ ...services, ...caller, db, params, query, body, request, reply } as never);
        return send(reply, await (endpoint.method === 'GET' ? engine.snapshot(call) : call(services.db)));
      },
    });
  }
}
