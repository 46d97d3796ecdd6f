import { z } from 'zod';

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const SHA_256_FINGERPRINT = /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/;

function isHttpsOrLoopback(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOST.test(hostname);
}

const requiredTextSchema = z.string('is required').trim().min(1, 'is required');
const commaSeparatedListSchema = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()));

const configSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http(s) URL', abort: true })
    .refine(isHttpsOrLoopback, 'must use https unless its host is loopback')
    .overwrite((url) => url.replace(/\/+$/, '')),
  AGENCY_NAME: requiredTextSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: requiredTextSchema.regex(/\S@\S/, 'must contain an e-mail address'),
  DOCUMENT_DIRECTORY: requiredTextSchema,
  HOST: requiredTextSchema.default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: commaSeparatedListSchema
    .pipe(
      z.array(
        z.union(
          [
            z.enum(['loopback', 'linklocal', 'uniquelocal']),
            z.ipv4(),
            z.ipv6(),
            z.cidrv4(),
            z.cidrv6(),
          ],
          'must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
        ),
      ),
    )
    .prefault('loopback'),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(1200),
  APPLICATION_ID: requiredTextSchema.default('app.openside.agent'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 upper-case letters or digits')
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: commaSeparatedListSchema
    .pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(SHA_256_FINGERPRINT, 'must list SHA-256 fingerprints as 32 colon-separated bytes'),
      ),
    )
    .optional(),
});

export type Config = z.output<typeof configSchema>;

/** Throws an error that names every invalid variable. Values are omitted: some hold passwords. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new Error(`Invalid configuration:\n${lines.join('\n')}`);
}
