import { z } from 'zod';

/** A line such as `FEEDBACK_URL=` in .env leaves the setting unset. */
const setting = <Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema>> =>
  z
    .string()
    .optional()
    .transform((text): unknown => text?.trim() || undefined)
    .pipe(schema);

/** Plain HTTP would expose the key or a tester's answers, so it may only reach this very machine. */
const address = z
  .url({ error: 'must be a web address, such as https://example.org/path', abort: true })
  .regex(/^(https:|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/i, 'must begin with https');

const schema = z.object({
  TRAFIKVERKET_KEY: setting(
    z
      .string()
      .regex(/^[\w-]+$/, 'must be the key alone, without spaces or quotes')
      .optional(),
  ),
  TRAFIKVERKET_URL: setting(address.optional()),
  FEEDBACK_URL: setting(address.optional()),
  APP_ID: setting(
    z
      .string()
      // What both stores accept: Apple refuses underscores, and Google hyphens.
      .regex(
        /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
        'must be letters and digits, such as org.example.roadalert',
      )
      .default('org.example.roadalert'),
  ),
  APP_STORE_URL: setting(address.default('https://apps.apple.com/se/')),
});

export type BuildSettings = z.output<typeof schema>;

/** Picks the settings out of an environment. All of them end up in the app, where anyone can read them. */
export function readBuildSettings(environment: unknown): BuildSettings {
  const { data, error } = schema.safeParse(environment);
  if (data) return data;
  const faults = error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`);
  throw new Error(`${faults.join(' ')} See .env.example.`);
}
