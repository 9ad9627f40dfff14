import { fileURLToPath } from 'node:url';
import { LIMITS, MAX_BACKUP_BYTES } from '@tallybag/common';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 16;
// Shorter than the app's request timeout, so that the app can name the cause.
const MAIL_TIMEOUT_MS = 12_000;
const TRANSFER_IDLE_TIMEOUT_MS = 20_000;
const WEB_DIRECTORY = fileURLToPath(new URL('../../client/dist', import.meta.url));

export class ConfigError extends Error {}

function isWebhookSecret(secret) {
  try {
    new Webhook(secret);
    return true;
  } catch {
    return false;
  }
}

function isSmtpUrl(text) {
  return /^smtps?:\/\//.test(text) && URL.canParse(text);
}

function isProxyList(text) {
  const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
  return text.split(',').every((proxy) => proxySchema.safeParse(proxy.trim()).success);
}

const requiredSchema = z.string('is required');
const secretSchema = requiredSchema.min(
  MIN_SECRET_LENGTH,
  `must have at least ${MIN_SECRET_LENGTH} characters`,
);
const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http(s):// URL' });
// "1" is rejected: it usually means a hop count, and must not be parsed as trusting every sender.
const trustProxySchema = z.union([
  z.stringbool({ truthy: ['true'], falsy: ['false'] }),
  z.string().refine(isProxyList, 'must be true, false, or a list of IP addresses and CIDR ranges'),
]);
const positiveIntegerSchema = z.coerce.number().int().positive();

const environmentSchema = z.object({
  DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: requiredSchema.refine(isSmtpUrl, 'must be an smtp:// or smtps:// URL'),
  MAIL_FROM: requiredSchema.includes('@', 'must contain an email address'),
  AUTH_SECRET: secretSchema,
  BILLING_WEBHOOK_SECRET: secretSchema.refine(
    isWebhookSecret,
    'must be base64, with an optional whsec_ prefix',
  ),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: trustProxySchema.default(false),
  BILLING_CHECKOUT_URL: httpUrlSchema.nullable().default(null),
  BILLING_PORTAL_URL: httpUrlSchema.nullable().default(null),
  AI_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(120),
  SPEECH_MODEL_DIRECTORY: z.string().nullable().default(null),
  SIGN_IN_REQUESTS_PER_IP: positiveIntegerSchema.default(300),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Validates the environment variables. Throws a ConfigError that names every invalid one. */
export function parseConfig(environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data: settings, error } = environmentSchema.safeParse(
    Object.fromEntries(nonEmptyEntries),
  );
  if (error) {
    const lines = error.issues.map((issue) => `  ${issue.path[0]}: ${issue.message}`);
    throw new ConfigError(['Invalid settings (see .env.example):', ...lines].join('\n'));
  }
  return {
    databaseUrl: settings.DATABASE_URL,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    authSecret: settings.AUTH_SECRET,
    billingWebhookSecret: settings.BILLING_WEBHOOK_SECRET,
    host: settings.HOST,
    port: settings.PORT,
    trustProxy: settings.TRUST_PROXY,
    billingCheckoutUrl: settings.BILLING_CHECKOUT_URL,
    billingPortalUrl: settings.BILLING_PORTAL_URL,
    aiRequestsPerMinute: settings.AI_REQUESTS_PER_MINUTE,
    speechModelDirectory: settings.SPEECH_MODEL_DIRECTORY,
    signInRequestsPerIp: settings.SIGN_IN_REQUESTS_PER_IP,
    logLevel: settings.LOG_LEVEL,
    mailTimeoutMs: MAIL_TIMEOUT_MS,
    transferIdleTimeoutMs: TRANSFER_IDLE_TIMEOUT_MS,
    aiTimeoutMs: LIMITS.aiTimeoutMs,
    maxExportBytes: MAX_BACKUP_BYTES,
    webDirectory: WEB_DIRECTORY,
  };
}
