import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './api-error';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

/** Serves the app's web build. The app routes by itself, so every page is its index. */
export async function serveWebApp(app: FastifyInstance, webDir: string | undefined): Promise<void> {
  if (webDir) {
    await app.register(serveFiles, {
      root: webDir,
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        response.setHeader('cache-control', NAMED_BY_CONTENT.test(path) ? 'max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isPage = ['GET', 'HEAD'].includes(request.method) && !/^\/(api|_expo|assets)(\/|$)/.test(request.url);
    if (!webDir || !isPage) throw new ApiError('not_found');
    return reply.sendFile('index.html');
  });
}
