import { maxBy } from 'es-toolkit';
import { z } from 'zod';
import { HAZARD_TYPES, type Hazard } from '../../hazards/hazard.ts';
import { anyGeoJson } from '../geojson.ts';
import type { RecordFormat } from '../records.ts';
import type { FeedRecord } from '../road-data-source.ts';
import { freeText, inessential, instantMs, joinTexts, peek, providerId } from '../values.ts';

const ID_PREFIX = 'fintraffic:message:';

type Meaning = Pick<Hazard, 'type' | 'severity' | 'evidence'>;

const REPORTED = { kind: 'reported' } as const;
const RISK = { kind: 'risk' } as const;
const ACCIDENT: Meaning = { type: 'accident', severity: 2, evidence: REPORTED };

/**
 * A message has no hazard code, only stock phrases, of which the first match here counts. Titles are never
 * searched, since place names such as Hirvensalo hold the same words.
 */
const MEANING_BY_PHRASE: [RegExp, Meaning | null][] = [
  // Ice roads, and paths for walking and cycling.
  [/^jäätie|kevyen liikenteen/, null],
  [/^onnettomuus($|,)/, ACCIDENT],
  [/(eläimiä|eläin|poroja|hirviä|peuroja) tiellä/, { type: 'animal', severity: 2, evidence: REPORTED }],
  [/^erittäin huono ajokeli/, { type: 'slippery', severity: 3, evidence: REPORTED }],
  // The roads are freezing, or may freeze.
  [/jäätymässä|saattavat jäätyä/, { type: 'slippery', severity: 1, evidence: RISK }],
  // Poor conditions, icy roads, freezing rain; ice, snow, slush, packed snow or oil on the road.
  [
    /^huono ajokeli|ovat jäisiä|jäätävää sadetta|(jäätä|lunta|sohjoa|polannetta|öljyä) tiellä/,
    { type: 'slippery', severity: 2, evidence: REPORTED },
  ],
];

const ACCIDENT_KINDS = ['accident report', 'preliminary accident report'];
const CLOSED_KINDS = ['ended', 'retracted'];
const UNCONFIRMED_KIND = 'unconfirmed observation';

/** Enough to tell whether the rest is worth reading. */
const heading = z.object({
  properties: z
    .object({
      trafficAnnouncementType: z
        .string()
        .nullish()
        .transform((kind) => kind?.toLowerCase().replaceAll('_', ' ') ?? ''),
      announcements: z.array(z.object({ features: z.array(z.object({ name: z.string() })).nullish() })),
    })
    // Were the phrases to be renamed, animals and ice would otherwise go unheard with no sign of it.
    .refine(
      ({ trafficAnnouncementType: kind, announcements }) =>
        [...ACCIDENT_KINDS, ...CLOSED_KINDS].includes(kind) ||
        announcements.every(({ features }) => features !== undefined),
      'No features',
    ),
});

const roadAddress = z.object({ roadAddress: z.object({ road: z.int().positive() }) });

const announcement = z.object({
  title: freeText,
  comment: freeText,
  location: inessential(z.object({ description: freeText })),
  locationDetails: inessential(z.object({ roadAddressLocation: z.object({ primaryPoint: roadAddress }) })),
  timeAndDuration: z.object({ startTime: instantMs.nullish(), endTime: instantMs.nullish() }).nullish(),
});

const details = z.object({
  geometry: anyGeoJson,
  properties: z.object({ situationId: providerId, announcements: z.tuple([announcement], z.unknown()) }),
});

/** The worst meaning of each type: a message can tell of both an accident and the ice behind it. */
function meaningsOf(kind: string, phrases: string[]): Meaning[] {
  const all = phrases.flatMap(
    (phrase) => MEANING_BY_PHRASE.find(([pattern]) => pattern.test(phrase.trim().toLowerCase()))?.[1] ?? [],
  );
  if (ACCIDENT_KINDS.includes(kind)) all.push(ACCIDENT);
  return HAZARD_TYPES.flatMap((type) => {
    const ofType = all.filter((meaning) => meaning.type === type);
    return maxBy(ofType, ({ severity }) => severity) ?? [];
  });
}

function readMessage(raw: unknown): FeedRecord | null {
  const { trafficAnnouncementType: kind, announcements } = heading.parse(raw).properties;
  const phrases = announcements.flatMap(({ features }) => features ?? []).map(({ name }) => name);
  const meanings = CLOSED_KINDS.includes(kind) ? [] : meaningsOf(kind, phrases);
  // A message about no place in particular is well formed, but lies ahead of nobody.
  if (meanings.length === 0 || peek(raw, 'geometry') === null) return null;

  const { geometry, properties } = details.parse(raw);
  const [{ title, comment, location, locationDetails, timeAndDuration }] = properties.announcements;
  const id = `${ID_PREFIX}${properties.situationId}`;
  const hazards = meanings.map(({ type, severity, evidence }): Hazard => ({
    id: `${id}:${type}`,
    type,
    geometry,
    roadNumber: locationDetails?.roadAddressLocation.primaryPoint.roadAddress.road.toString() ?? null,
    // Its direction counts along the road's own addresses, which say nothing of the compass.
    bearingDeg: null,
    severity,
    evidence: kind === UNCONFIRMED_KIND ? RISK : evidence,
    description: joinTexts([title, joinTexts(phrases, '. '), location?.description, comment]),
    validFromMs: timeAndDuration?.startTime ?? null,
    validToMs: timeAndDuration?.endTime ?? null,
    source: 'neighbourAgency',
    stationId: null,
  }));
  return { id, hazards, station: null };
}

export const messageFormat: RecordFormat<FeedRecord | null> = {
  idPrefix: ID_PREFIX,
  peekId: (raw) => peek(peek(raw, 'properties'), 'situationId'),
  read: readMessage,
};
