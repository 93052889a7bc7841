// The server imports this file and is installed without the app's packages, so it needs only zod.
import { z } from 'zod';
import { HAZARD_TYPES } from '../hazards/hazard.ts';

/** Several times the longest id that a provider uses, and well within an index entry. */
const MAX_ID_LENGTH = 256;

/** Wide enough for a phone whose clock is wrong. */
const FIRST_YEAR = 2000;
const LAST_YEAR = 2099;

/** Any letters, but no control or invisible characters, line breaks or traces of a broken encoding. */
const PRINTABLE = /^[^\p{Cc}\p{Cf}\p{Cs}\p{Zl}\p{Zp}\uFFFD]*$/u;

const id = z
  .string()
  .max(MAX_ID_LENGTH)
  .regex(/\S/, 'Must not be blank')
  .regex(PRINTABLE, 'Must hold only printable characters');

const instant = z.iso.datetime({ offset: true, abort: true }).refine((text) => {
  const year = new Date(text).getUTCFullYear();
  return year >= FIRST_YEAR && year <= LAST_YEAR;
}, `Must be in the years ${FIRST_YEAR} to ${LAST_YEAR}`);

const warningAnswer = z
  .strictObject({
    kind: z.literal('warning'),
    hazardId: id.optional(),
    stationId: id.optional(),
    spokenAt: instant,
    answer: z.enum(['correct', 'wrong']),
  })
  .refine(
    ({ hazardId, stationId }) => (hazardId === undefined) !== (stationId === undefined),
    'Give either hazardId or stationId',
  );

const missedHazard = z.strictObject({
  kind: z.literal('missed'),
  type: z.enum(HAZARD_TYPES),
  occurredAt: instant,
  nearestStationId: id.optional(),
});

/** All that the app can send, and all that the server accepts. */
export const payloadSchema = z.discriminatedUnion('kind', [warningAnswer, missedHazard]);

export type Payload = z.infer<typeof payloadSchema>;
