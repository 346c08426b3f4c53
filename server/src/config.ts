import { isIPv4 } from 'node:net';
import { z } from 'zod';
import { ConfigurationError } from './ConfigurationError.js';
import { readDatabaseUrl } from './database/databaseUrl.js';
import type { AppAssociation } from './features/appAssociation/router.js';
import { formatIssues } from './formatIssues.js';
import type { TlsFiles } from './http/httpServer.js';

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  tlsFiles: TlsFiles | null;
  trustedProxies: string[];
  logLevel: string;
  appAssociation: AppAssociation;
}

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform(list => list.split(',').map(item => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

const envSchema = z.object({
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: createListSchema(
    z
      .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected an IP address or CIDR range')
      .refine(range => !range.endsWith('/0'), 'A /0 range would let any client pose as the proxy'),
  ),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  APPLE_APP_IDS: createListSchema(
    z.string().regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'Expected <team ID>.<bundle ID>'),
  ),
  ANDROID_APPLICATION_ID: z.string().default('com.tagbeam.app'),
  ANDROID_CERT_FINGERPRINTS: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'Expected a SHA-256 fingerprint, as in AB:CD:...'),
  ),
});

function getTlsFiles(certFile?: string, keyFile?: string): TlsFiles | null {
  if (certFile && keyFile) {
    return { certFile, keyFile };
  }
  if (certFile || keyFile) {
    throw new ConfigurationError('TLS_CERT_FILE and TLS_KEY_FILE must be set together.');
  }
  return null;
}

function isLoopbackHost(host: string): boolean {
  return host === 'localhost' || host === '::1' || (isIPv4(host) && host.startsWith('127.'));
}

export function readConfig(env: NodeJS.ProcessEnv): Config {
  const nonEmptyEntries = Object.entries(env).filter(([, value]) => value !== '');
  const { data: settings, error } = envSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) {
    throw new ConfigurationError(formatIssues(error));
  }

  const tlsFiles = getTlsFiles(settings.TLS_CERT_FILE, settings.TLS_KEY_FILE);
  const isEncrypted = tlsFiles !== null || settings.TRUSTED_PROXIES.length > 0;
  if (!isEncrypted && !isLoopbackHost(settings.HOST)) {
    throw new ConfigurationError(
      `HOST=${settings.HOST} would serve plain HTTP to the network. ` +
        'Set TLS_CERT_FILE and TLS_KEY_FILE, or list your TLS proxy in TRUSTED_PROXIES.',
    );
  }

  return {
    databaseUrl: readDatabaseUrl(env),
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    tlsFiles,
    trustedProxies: settings.TRUSTED_PROXIES,
    logLevel: settings.LOG_LEVEL,
    appAssociation: {
      appleAppIds: settings.APPLE_APP_IDS,
      androidApplicationId: settings.ANDROID_APPLICATION_ID,
      androidCertFingerprints: settings.ANDROID_CERT_FINGERPRINTS,
    },
  };
}
