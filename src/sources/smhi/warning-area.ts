import { z } from 'zod';
import type { Language } from '../../i18n/language.ts';
import { anyGeoJson } from '../geojson.ts';
import { hazardRecord, type RecordFormat } from '../records.ts';
import type { FeedRecord } from '../road-data-source.ts';
import { freeText, inessential, instantMs, joinTexts, peek, providerId } from '../values.ts';

const ID_PREFIX = 'smhi:warning:';

/** Whole codes, since ICE_ACCRETION and its like are icing on ships. */
const ROAD_CODES = ['SNOW', 'WIND_SNOW', 'WIND_MOUNTAINS_SNOW', 'BLACK_ICE', 'ICE'];
const AT_SEA = /ICE_ACCRETION|_SEA$/;

const SEVERITY_BY_LEVEL = { YELLOW: 1, ORANGE: 2, RED: 3 } as const;
const BELOW_A_WARNING = 'MESSAGE';

/** SMHI's own word after a level, as in "Gul varning". */
const WARNING: Record<Language, string> = { sv: 'varning', en: 'warning' };

const words = z
  .object({ sv: z.string().min(1), en: freeText })
  .transform(({ sv, en }): Record<Language, string> => ({ sv, en: en || sv }));

const sections = inessential(z.array(inessential(z.object({ title: inessential(words), text: words }))));

/** Enough to tell whether the rest is worth reading. */
const heading = z.object({
  event: z.object({ code: z.string() }),
  warningArea: z.object({
    warningLevel: z.object({ code: z.string() }),
    eventDescription: inessential(z.object({ code: z.string() })),
  }),
});

const details = z.object({
  event: words,
  descriptions: sections,
  warningArea: z.object({
    id: providerId,
    approximateStart: instantMs.nullish(),
    approximateEnd: instantMs.nullish(),
    areaName: inessential(words),
    warningLevel: z.object({ code: z.enum(['YELLOW', 'ORANGE', 'RED']) }).and(words),
    eventDescription: inessential(words),
    descriptions: sections,
    area: anyGeoJson,
  }),
});

function concernsRoads({ event, warningArea }: z.infer<typeof heading>): boolean {
  if (warningArea.warningLevel.code === BELOW_A_WARNING || AT_SEA.test(event.code)) return false;
  return ROAD_CODES.includes(event.code) || ROAD_CODES.includes(warningArea.eventDescription?.code ?? '');
}

const inEachLanguage = (write: (language: Language) => string): Record<Language, string> => ({
  sv: write('sv'),
  en: write('en'),
});

/** SMHI's terms forbid changing a warning, so the label and the text are its own words throughout. */
function readWarningArea(raw: unknown): FeedRecord | null {
  if (!concernsRoads(heading.parse(raw))) return null;
  const { event, descriptions = [], warningArea: wire } = details.parse(raw);
  const label = inEachLanguage(
    (language) =>
      `${wire.warningLevel[language]} ${WARNING[language]}, ${(wire.eventDescription ?? event)[language]}`,
  );
  const text = inEachLanguage((language) => {
    const paragraphs = [...descriptions, ...(wire.descriptions ?? [])].map((section) =>
      joinTexts([section?.title?.[language], section?.text[language]]),
    );
    return joinTexts([wire.areaName?.[language], ...paragraphs], '\n\n');
  });
  return hazardRecord({
    id: `${ID_PREFIX}${wire.id}`,
    type: 'slippery',
    geometry: wire.area,
    roadNumber: null,
    bearingDeg: null,
    severity: SEVERITY_BY_LEVEL[wire.warningLevel.code],
    evidence: { kind: 'official', issuer: 'SMHI', label, text },
    description: text.sv,
    validFromMs: wire.approximateStart ?? null,
    validToMs: wire.approximateEnd ?? null,
    source: 'weather',
    stationId: null,
  });
}

/** Level, times and geometry belong to each area of a warning, so an area is a record. */
export const areasOf = (warning: unknown): unknown[] =>
  [peek(warning, 'warningAreas')].flat().map((warningArea) => ({
    event: peek(warning, 'event'),
    descriptions: peek(warning, 'descriptions'),
    warningArea,
  }));

export const warningAreaFormat: RecordFormat<FeedRecord | null> = {
  idPrefix: ID_PREFIX,
  peekId: (raw) => peek(peek(raw, 'warningArea'), 'id'),
  read: readWarningArea,
};
