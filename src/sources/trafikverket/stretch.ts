import { z } from 'zod';
import type { Hazard, HazardGeometry } from '../../hazards/hazard.ts';
import { parseRoadNumbers } from '../../hazards/road-number.ts';
import type { RecordFormat } from '../records.ts';
import { freeText, joinTexts, peek, providerId } from '../values.ts';
import { swedishTimeMs } from './swedish-time.ts';
import { wktGeometry } from './wkt.ts';

export const ROAD_CONDITION = { name: 'RoadCondition', namespace: 'Road.TrafficInfo', version: '1.3' };
const ID_PREFIX = 'trafikverket:condition:';

export const toProviderId = (id: string): string => id.slice(ID_PREFIX.length);

export interface SlipperyStretch {
  id: string;
  hazard: Omit<Hazard, 'geometry'>;
  /** Differs whenever the line may have been redrawn. */
  lineVersion: string;
  /** Null unless the reply came with it. */
  line: HazardGeometry | null;
}

/** One of the fixed stretches that Trafikverket reports on all year. */
export type Stretch = SlipperyStretch | { id: string; hazard: null };

/** "Is" is ice only as a word or in these compounds: "fläckvis" means patchy and "dis" haze. */
const ICE =
  /(^|[^a-zåäö])(blank|glans|svart|tunn)?is(ig[at]?|halka|fläck(ar)?|belag[dt]|bildning|(väg)?bana|gata)?($|[^a-zåäö])/i;
const SNOW_OR_FROST = /snö|modd|slask|frost|underkyl/i;
const FREE_OF = /(is|snö|frost)fri/i;
const SLIPPERY = /^(fläckvis |svår )?halka$/i;
const RISK_OF = /risk/i;

const namesIceOrSnow = (phrase: string): boolean =>
  (ICE.test(phrase) || SNOW_OR_FROST.test(phrase)) && !FREE_OF.test(phrase);

const CODE = { normal: 1, difficultOrRisk: 2, veryDifficult: 3 };

const phrases = z
  .array(z.string())
  .nullish()
  .transform((list) => list ?? []);

const identity = z.object({ Id: providerId, Deleted: z.boolean().nullish() });

const condition = z.object({
  ConditionCode: z.int().min(CODE.normal),
  ConditionText: freeText,
  ConditionInfo: phrases,
  Warning: phrases,
  Cause: phrases,
});
type Condition = z.infer<typeof condition>;

const details = z.object({
  RoadNumber: freeText,
  LocationText: freeText,
  StartTime: swedishTimeMs.nullish(),
  EndTime: swedishTimeMs.nullish(),
  ModifiedTime: freeText,
  Geometry: z.object({ WGS84: wktGeometry.optional(), ModifiedTime: freeText }).optional(),
});

/** Null for a road that needs no warning. */
function judge(wire: Condition): Pick<Hazard, 'evidence' | 'severity'> | null {
  const { ConditionCode: code, ConditionText = '', ConditionInfo, Warning, Cause } = wire;
  const state = [ConditionText, ...ConditionInfo, ...Warning];
  const reported = state.some(
    (phrase) => !RISK_OF.test(phrase) && (namesIceOrSnow(phrase) || SLIPPERY.test(phrase)),
  );
  if (reported || code > CODE.difficultOrRisk) {
    return { evidence: { kind: 'reported' }, severity: code === CODE.veryDifficult ? 3 : 2 };
  }
  // A cause is weather that may make the road slippery, not the state of the road.
  const atRisk = code === CODE.difficultOrRisk || [...state, ...Cause].some(namesIceOrSnow);
  return atRisk ? { evidence: { kind: 'risk' }, severity: 1 } : null;
}

function readStretch(raw: unknown): Stretch {
  const { Id, Deleted } = identity.parse(raw);
  const id = `${ID_PREFIX}${Id}`;
  if (Deleted) return { id, hazard: null };
  const state = condition.parse(raw);
  const verdict = judge(state);
  if (!verdict) return { id, hazard: null };
  const wire = details.parse(raw);
  const words = joinTexts(
    [state.ConditionText, ...state.ConditionInfo, ...state.Warning, ...state.Cause],
    ', ',
  );
  return {
    id,
    hazard: {
      id,
      type: 'slippery',
      roadNumber: parseRoadNumbers(wire.RoadNumber)[0] ?? null,
      bearingDeg: null,
      ...verdict,
      description: joinTexts([words, wire.LocationText]),
      validFromMs: wire.StartTime ?? null,
      validToMs: wire.EndTime ?? null,
      source: 'roadAuthority',
      stationId: null,
    },
    lineVersion: wire.Geometry?.ModifiedTime ?? wire.ModifiedTime ?? '',
    line: wire.Geometry?.WGS84 ?? null,
  };
}

export const stretchFormat: RecordFormat<Stretch> = {
  idPrefix: ID_PREFIX,
  peekId: (raw) => peek(raw, 'Id'),
  read: readStretch,
};
