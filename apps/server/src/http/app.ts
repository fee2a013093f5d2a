import { readFileSync } from 'node:fs';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Settings } from '../settings';
import { ApiError } from './api-error';
import { answerError } from './errors';
import { acceptJsonBodies } from './json-body';

const MAX_JSON_BYTES = 256 * 1024;

// Node's own list for TLS 1.2 also has CBC and RSA key exchange. TLS 1.3 has neither.
const TLS_RULES = { minVersion: 'TLSv1.2', ciphers: 'ECDHE+AESGCM:ECDHE+CHACHA20' } as const;

/** Logs name the route, never the address, headers or body, any of which may hold a secret. */
function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', async ({ log, method, routeOptions, ip }, { statusCode, elapsedTime }) => {
    const entry = { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime), ip };
    log[statusCode < 400 ? 'debug' : 'info'](entry, 'request');
  });
}

/** A connection that is busy when the server stops would otherwise stay open, idle, and hold up the exit. */
function hangUpWhenClosing(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => void (isClosing = true));
  app.addHook('onResponse', async ({ raw }) => void (isClosing && raw.socket.end()));
}

async function protect(app: FastifyInstance, { publicUrl, tlsProxy }: Settings): Promise<void> {
  await app.register(helmet, {
    hsts: publicUrl.startsWith('https:') && { maxAge: 31_536_000 },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native's styles are written into the page as it runs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  if (!tlsProxy) return;
  app.addHook('onRequest', async ({ protocol, url }) => {
    if (protocol !== 'https' && url !== '/api/health') throw new ApiError('https_required');
  });
}

/** The Fastify app with all that every route shares, and no route yet. */
export async function createApp(settings: Settings, version: string): Promise<FastifyInstance> {
  const app = Fastify({
    https: settings.tls
      ? { ...TLS_RULES, cert: readFileSync(settings.tls.certFile), key: readFileSync(settings.tls.keyFile) }
      : null,
    trustProxy: settings.tlsProxy ?? false,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 600_000,
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: answerError,
    logger: {
      level: settings.logLevel,
      // A driver's error may quote the rows in its other fields.
      serializers: { err: ({ name, message, stack = '' }) => ({ type: name, message, stack }) },
    },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  acceptJsonBodies(app);
  logRequests(app);
  hangUpWhenClosing(app);
  await protect(app, settings);
  await app.register(cookie);
  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      info: { title: 'Franchise Financial Management', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await app.register(swaggerUi, { routePrefix: '/api/docs', uiConfig: { validatorUrl: null } });
  return app;
}
