import { bearingDeg, type LonLat } from '../../src/geo/geometry.ts';
import type { HazardType } from '../../src/hazards/hazard.ts';
import {
  inventedCamera,
  inventedMeasurepoint,
  inventedRoadCondition,
  inventedSituation,
} from '../providers/invented-trafikverket.ts';
import type { ProviderRecords } from '../providers/wire.ts';

/** An invented hazard, before it is dressed up as one of Trafikverket's records. */
export interface StagedHazard {
  /** No id is part of another. */
  id: string;
  type: HazardType;
  road?: string;
  /** A station's or a camera's name, or the report's text. */
  text: string;
  /** Begins at the hazard and follows the traffic concerned. Only a slippery road covers all of it. */
  line: [LonLat, LonLat, ...LonLat[]];
}

/** What Trafikverket would answer at `nowMs` if these hazards were real. */
export function recordsOf(hazards: StagedHazard[], nowMs: number): Partial<ProviderRecords> {
  const ofType = (wanted: HazardType): StagedHazard[] => hazards.filter(({ type }) => type === wanted);
  const freezing = { measuredAtMs: nowMs, roadTempC: -2.4, airTempC: -1.6, dewPointC: -2.1 };
  return {
    situations: (['accident', 'animal'] as const).flatMap((kind) =>
      ofType(kind).map(({ id, road, text, line }) =>
        inventedSituation({ id, kind, road, message: text, at: line[0] }),
      ),
    ),
    roadConditions: ofType('slippery').map(({ id, road, text, line }) =>
      inventedRoadCondition({ id, road, line, place: text, code: 3, info: ['Is'] }),
    ),
    measurepoints: ofType('freezeRisk').map(({ id, text, line }) =>
      inventedMeasurepoint({ id, name: text, at: line[0], ...freezing }),
    ),
    cameras: ofType('camera').map(({ id, road, text, line: [at, ahead] }) =>
      inventedCamera({ id, road, name: text, at, lensDeg: Math.round(bearingDeg(ahead, at)) }),
    ),
  };
}
