import { z } from 'zod';

const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' });

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const proxyListSchema = z
  .string()
  .refine(
    (list) =>
      list === '' || list.split(',').every((entry) => proxyAddressSchema.safeParse(entry.trim()).success),
    'must be a comma-separated list of IP addresses or CIDR ranges',
  );

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must be an email address').includes('@'),
  UPLOAD_DIRECTORY: z.string('must be a directory path').min(1),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().min(1).default('0.0.0.0'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  TRUST_PROXY: proxyListSchema.default(''),
});

export abstract class Config {
  abstract readonly databaseUrl: string;
  abstract readonly uploadDirectory: string;
  abstract readonly port: number;
  abstract readonly host: string;
  abstract readonly rateLimitPerMinute: number;
  /** Comma-separated addresses or CIDR ranges of the reverse proxies; empty when there is none. */
  abstract readonly trustedProxies: string;
  abstract readonly smtpUrl: string;
  abstract readonly mailFrom: string;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const settings = parseSettings(environmentSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    uploadDirectory: settings.UPLOAD_DIRECTORY,
    port: settings.PORT,
    host: settings.HOST,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    trustedProxies: settings.TRUST_PROXY,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
  };
}

/** For commands, which need no other setting. */
export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseSettings(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function createSettingsError(messages: string[]): Error {
  return new Error(['Invalid settings:', ...messages].join('\n  '));
}

function parseSettings<Settings>(schema: z.ZodType<Settings>, environment: NodeJS.ProcessEnv): Settings {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw createSettingsError(
      result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`),
    );
  }
  return result.data;
}
