import { z } from 'zod';

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be a URL such as ${example}` });
}

const httpUrlSchema = createUrlSchema(/^https?$/, 'https://example.com').transform((url) =>
  url.replace(/\/+$/, ''),
);

const portSchema = z
  .string()
  .refine((text) => /^\d+$/.test(text) && Number(text) <= 65_535, 'must be an integer from 0 to 65535')
  .transform(Number);

const proxyAddressSchema = z
  .union([z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((address) => !address.endsWith('/0'));

const proxyListSchema = z
  .string()
  .refine(
    (list) => list.split(',').every((address) => proxyAddressSchema.safeParse(address.trim()).success),
    'must list IP addresses, CIDR ranges other than /0, loopback, linklocal or uniquelocal, separated by commas',
  );

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must be a URL such as postgres://user:password@host/waypurse'),
  HOST: z.string().min(1, 'must not be empty').default('127.0.0.1'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: httpUrlSchema,
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string('is required').regex(/\S@\S/, 'must contain an e-mail address'),
  ECB_URL: httpUrlSchema.default('https://www.ecb.europa.eu/stats/eurofxref'),
  BDI_URL: z
    .union([z.literal(''), httpUrlSchema], 'must be an http(s) URL, or empty to leave the bank out')
    .default('https://tassidicambio.bancaditalia.it/terzevalute-wf-web/rest/v1.0'),
  TRUST_PROXY: proxyListSchema.default('loopback,uniquelocal'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Parses environment variables. The thrown error names every invalid setting and none of their values. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = settingsSchema.safeParse(environment);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map((issue) => `  ${issue.path.join('.')} ${issue.message}`);
  throw new Error(['Invalid settings:', ...problems].join('\n'));
}
