import { z } from 'zod';

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Write it as postgres://user:password@host/database')
    .optional(),
  TRUST_PROXY: z.string().optional(),
  S3_URL: z.url({ protocol: /^https?$/ }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  RATE_LIMITS: z.enum(['on', 'off']).default('on'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
});

const hasWholeS3 = (config) =>
  new Set([!config.S3_URL, !config.S3_ACCESS_KEY_ID, !config.S3_SECRET_ACCESS_KEY]).size === 1;
const settings = environment.refine(hasWholeS3, 'Give S3_URL, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY together.');

export function readConfig(env = process.env) {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`Check the settings:\n${z.prettifyError(error)}`);
  return data;
}
