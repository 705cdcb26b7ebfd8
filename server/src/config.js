import { z } from 'zod';

export const isLoopback = (url) => ['localhost', '127.0.0.1', '[::1]'].includes(url.hostname);

const isPrivateChannel = (url) => url.protocol === 'https:' || isLoopback(url);

const openIdProvider = z.strictObject({
  name: z.string().min(1).max(30),
  issuer: z
    .url({ protocol: /^https?$/, abort: true })
    .refine((issuer) => isPrivateChannel(new URL(issuer)), 'An issuer must use https, unless it is on this machine'),
  clientId: z.string().min(1),
});

function parseJson(text, { issues }) {
  try {
    return JSON.parse(text);
  } catch (error) {
    issues.push({ code: 'custom', message: `Write it as JSON: ${error.message}`, input: text });
    return z.NEVER;
  }
}

const A_PORT = 'Give a whole number from 0 to 65535';
const port = z.string().trim().regex(/^\d+$/, A_PORT).transform(Number).pipe(z.number().max(65535, A_PORT));

const host = z.union([z.ipv6(), z.string().regex(/^[\w.-]+$/)]);
const proxy = z.union([z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const isProxyList = (text) => text.split(',').every((entry) => proxy.safeParse(entry.trim()).success);

const isDatabaseUrl = (text) => /^postgres(ql)?:\/\/[^#]*$/.test(text) && URL.canParse(text);

const fingerprints = z
  .string()
  .transform((text) => text.toUpperCase().split(/\s*,\s*/))
  .pipe(
    z.array(z.string().regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'Give 32 pairs such as 14:6D:E9, with colons between')),
  );

const environment = z.object({
  PORT: port.default(4000),
  HOST: z
    .string()
    .refine((text) => host.safeParse(text).success, 'Give a name or an address alone, such as 0.0.0.0')
    .default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .refine(
      isDatabaseUrl,
      'Write it as postgres://user:password@host/database, with # / ? in a password as %23 %2F %3F',
    )
    .optional(),
  TRUST_PROXY: z
    .string()
    .refine(isProxyList, 'Give addresses, ranges such as 10.0.0.0/8, or loopback, with commas between')
    .optional(),
  S3_URL: z.url({ protocol: /^https?$/ }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  OPENID_PROVIDERS: z.string().transform(parseJson).pipe(z.array(openIdProvider)).default([]),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Write it as smtps://user:password@host' }).optional(),
  MAIL_FROM: z.string().includes('@', { error: 'Give an email address' }).optional(),
  OPERATOR_NAME: z.string().default('the club or person who gave you its address'),
  SUPPORT_EMAIL: z.email('Give an email address alone').optional(),
  PAGES_DIR: z.string().optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'Write it as ABCDE12345.org.golfcommunity.app')
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'Write it as org.golfcommunity.app')
    .default('org.golfcommunity.app'),
  ANDROID_CERT_SHA256: fingerprints.optional(),
  RATE_LIMITS: z.enum(['on', 'off']).default('on'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
});

const hasWholeS3 = (config) =>
  new Set([!config.S3_URL, !config.S3_ACCESS_KEY_ID, !config.S3_SECRET_ACCESS_KEY]).size === 1;
const settings = environment
  .refine(hasWholeS3, 'Give S3_URL, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY together.')
  .refine((config) => !config.SMTP_URL === !config.MAIL_FROM, 'Give SMTP_URL and MAIL_FROM together.');

export function readConfig(env = process.env) {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`Check the settings:\n${z.prettifyError(error)}`);
  return data;
}
