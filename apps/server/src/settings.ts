import { BlockList, isIP } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';

/** A mistake that the operator can fix, so its message is shown without a stack trace. */
export class OperatorError extends Error {}

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// address' }).optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// address' }).optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TLS_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected IP addresses or ranges')))
    .optional(),
  ALLOW_REGISTRATION: z.stringbool().default(true),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// address' }).optional(),
  MAIL_FROM: z.string().optional(),
  PUSH_RELAY_URL: z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// address' }).optional(),
  PUSH_RELAY_AUTHORIZATION: z.string().optional(),
  PUSH_RELAY_IOS_TOPIC: z.string().optional(),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(10).default(3000),
  MAX_SOCKETS: z.coerce.number().int().min(1).default(10_000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export interface RelaySettings {
  url: string;
  /** The Authorization header, for a proxy in front of the relay. */
  authorization?: string;
  /** The bundle identifier of the operator's iOS build. */
  iosTopic?: string;
}

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  /** Where users reach the server, with no trailing slash. Links are built from it, never from the Host header. */
  publicUrl: string;
  tls?: { certFile: string; keyFile: string };
  /** The addresses of the proxies that end TLS in front of the server. */
  tlsProxy?: string[];
  allowRegistration: boolean;
  mail?: { smtpUrl: string; from: string };
  pushRelay?: RelaySettings;
  requestsPerMinute: number;
  maxSockets: number;
  logLevel: string;
  /** Set by the demo command alone. */
  isDemo: boolean;
}

const loopback = new BlockList();
loopback.addSubnet('127.0.0.0', 8);
loopback.addAddress('::1', 'ipv6');

export function isLoopback(host: string): boolean {
  return host === 'localhost' || loopback.check(host, isIP(host) === 6 ? 'ipv6' : 'ipv4');
}

function conflictIn(env: z.infer<typeof environmentSchema>): string | undefined {
  const isExposed = !isLoopback(env.HOST) || env.TLS_PROXY !== undefined;
  if (!env.TLS_CERT_FILE !== !env.TLS_KEY_FILE) return 'Set TLS_CERT_FILE and TLS_KEY_FILE together.';
  if (!env.SMTP_URL !== !env.MAIL_FROM) return 'Set SMTP_URL and MAIL_FROM together.';
  if (env.PUSH_RELAY_URL && new URL(env.PUSH_RELAY_URL).username) {
    return 'Move the credentials in PUSH_RELAY_URL to PUSH_RELAY_AUTHORIZATION.';
  }
  if (isExposed && !env.TLS_CERT_FILE && !env.TLS_PROXY) {
    return `HOST ${env.HOST} is reachable from other machines. Set TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXY.`;
  }
  if (isExposed && !env.PUBLIC_URL?.startsWith('https:')) return 'Set PUBLIC_URL to the https address that users open.';
  return undefined;
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!parsed.success) throw new OperatorError(`A setting is not valid.\n${z.prettifyError(parsed.error)}`);
  const env = parsed.data;
  const conflict = conflictIn(env);
  if (conflict) throw new OperatorError(conflict);

  const tls =
    env.TLS_CERT_FILE && env.TLS_KEY_FILE ? { certFile: env.TLS_CERT_FILE, keyFile: env.TLS_KEY_FILE } : undefined;
  const hostInUrl = isIP(env.HOST) === 6 ? `[${env.HOST}]` : env.HOST;
  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, '') ?? `${tls ? 'https' : 'http'}://${hostInUrl}:${env.PORT}`,
    tls,
    tlsProxy: env.TLS_PROXY,
    allowRegistration: env.ALLOW_REGISTRATION,
    mail: env.SMTP_URL && env.MAIL_FROM ? { smtpUrl: env.SMTP_URL, from: env.MAIL_FROM } : undefined,
    pushRelay: env.PUSH_RELAY_URL
      ? { url: env.PUSH_RELAY_URL, authorization: env.PUSH_RELAY_AUTHORIZATION, iosTopic: env.PUSH_RELAY_IOS_TOPIC }
      : undefined,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    maxSockets: env.MAX_SOCKETS,
    logLevel: env.LOG_LEVEL,
    isDemo: false,
  };
}
