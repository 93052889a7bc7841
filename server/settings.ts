import { existsSync } from 'node:fs';
import { z } from 'zod';

/** Several times the answers from a whole day's drive, all sent with one tap. */
const DEFAULT_ITEMS_PER_MINUTE = 600;

/** Refuses an @ after the host: a piece of the password would be taken for the host, and shown in errors. */
const POSTGRES_ADDRESS = /^postgres(ql)?:\/\/[^/?#]*([/?][^@#]*)?$/;
const EXAMPLE_ADDRESS = 'postgres://user:password@localhost:5432/feedback';

const list = z.string().transform((text) => text.split(',').map((entry) => entry.trim()));

export const databaseSettings = z.object({
  DATABASE_URL: z
    .string(`is not set. Give PostgreSQL's address, such as ${EXAMPLE_ADDRESS}`)
    .regex(
      POSTGRES_ADDRESS,
      `must look like ${EXAMPLE_ADDRESS}, with any / ? # @ in its parts percent-encoded`,
    ),
});

export const serverSettings = databaseSettings.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a whole number from 0 to 65535').int().min(0).max(65535).default(3000),
  RATE_LIMIT_PER_MINUTE: z.coerce
    .number('must be a whole number above 0')
    .int()
    .positive()
    .default(DEFAULT_ITEMS_PER_MINUTE),
  TRUSTED_PROXIES: list
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges')))
    .optional(),
});

export type ServerSettings = z.infer<typeof serverSettings>;

/** What the environment leaves unset may come from .env. Node's own flag for this prints a line without one. */
export function loadEnvironment(): NodeJS.Dict<string> {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

/** An empty variable counts as unset. An error names the variable, but never its value. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, env: NodeJS.Dict<string>): Settings {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('; '));
}
