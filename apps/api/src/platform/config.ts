import { DEFAULT_API_PORT } from '@rural-cargo/shared';
import { z } from 'zod';
import { OperatorError } from './errors';

/** `api` has the stand-ins; `demo` adds sample data and scripted drivers; `production` has none. */
export type Mode = 'production' | 'api' | 'demo';

const PLAN_FORMAT = 'Use id:days:rupees, with commas between plans, as in month:30:299';

const plans = z
  .string()
  .regex(/^[\w-]+:[1-9]\d{0,3}:\d{1,6}(\s*,\s*[\w-]+:[1-9]\d{0,3}:\d{1,6})*$/, PLAN_FORMAT)
  .transform((list) =>
    list.split(',').map((plan) => {
      const [id = '', days, price] = plan.trim().split(':');
      return { id, days: Number(days), price: Number(price) };
    }),
  );

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(DEFAULT_API_PORT),
  HOST: z.string().default('127.0.0.1'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Use postgres://…' }).optional(),
  DATABASE_POOL: z.coerce.number().int().min(2).default(10),
  SEARCH_ROUTES_MB: z.coerce.number().min(0).default(320),
  DATA_DIR: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Use addresses or ranges')))
    .default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).optional(),
  TAX_PERCENT: z.coerce.number().min(0).max(50).default(0),
  PLANS: plans.prefault('month:30:299,quarter:90:799,year:365:2499'),
  SIGN_IN_SMS_PER_DAY: z.coerce.number().int().min(1).default(20_000),
});

export type Config = z.infer<typeof settingsSchema> & { mode: Mode; standIns: boolean };

export type Environment = Record<string, string | undefined>;

/** Reads settings, and names every one that is missing or wrong. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.infer<Schema> {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new OperatorError(['These settings are missing or wrong:', ...lines].join('\n'));
}

export function loadConfig(mode: Mode, environment: Environment): Config {
  const settings = readSettings(settingsSchema, environment);
  if (mode === 'production' && !settings.DATABASE_URL) {
    throw new OperatorError('DATABASE_URL is missing: production needs PostgreSQL.');
  }
  return { ...settings, mode, standIns: mode !== 'production' };
}
