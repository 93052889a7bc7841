import { parseArgs } from 'node:util';
import { z } from 'zod';
import { HAZARD_TYPES } from '../../src/hazards/hazard.ts';
import { LANGUAGES } from '../../src/i18n/language.ts';

export const USAGE = `Usage: npm run -s replay -- DRIVE... [options]

Plays GPX or CSV drives through the watch and prints what it does.

  --trafikverket FILE          a saved reply; repeat it for each object type
  --smhi FILE                  a saved warnings list
  --fintraffic-messages FILE   saved traffic announcements
  --fintraffic-stations FILE   a saved station list
  --fintraffic-readings FILE   saved station readings
  --roads FILE                 a road pack
  --start manual|auto          press Start at the first fix (default), or begin Armed
  --off TYPE,TYPE              any of ${HAZARD_TYPES.join(', ')}
  --offline-after SECONDS      cut the network this long after the first fix
  --lang en|sv                 the phone's language (default en)
  --json                       one JSON object a line`;

const text = { type: 'string' } as const;

const choices = z.object({
  start: z.enum(['manual', 'auto']).default('manual'),
  lang: z.enum(LANGUAGES).default('en'),
  off: z
    .array(z.string())
    .transform((lists) => lists.flatMap((list) => list.split(',')).map((type) => type.trim()))
    .pipe(z.array(z.enum(HAZARD_TYPES)))
    .default([]),
  'offline-after': z.coerce.number().nonnegative().optional(),
  trafikverket: z.array(z.string()).default([]),
  smhi: z.string().optional(),
  'fintraffic-messages': z.string().optional(),
  'fintraffic-stations': z.string().optional(),
  'fintraffic-readings': z.string().optional(),
  roads: z.string().optional(),
  json: z.boolean().default(false),
  help: z.boolean().default(false),
});

export type CommandLine = z.infer<typeof choices> & { drives: string[] };

export function readCommandLine(): CommandLine {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      ...Object.fromEntries(Object.keys(choices.shape).map((name) => [name, text])),
      trafikverket: { ...text, multiple: true },
      off: { ...text, multiple: true },
      json: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  const { data, error } = choices.safeParse(values);
  if (error) throw new Error(`--${String(error.issues[0]?.path[0])}: ${error.issues[0]?.message}`);
  if (positionals.length === 0 && !data.help)
    throw new Error('Name at least one drive. --help lists the options.');
  return { ...data, drives: positionals };
}
