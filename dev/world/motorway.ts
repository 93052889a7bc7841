import { range } from 'es-toolkit';
import type { LonLat } from '../../src/geo/geometry.ts';
import { at, beside, curveThrough } from './drawing.ts';
import type { Road } from './road.ts';

/** The side of the centre line that each direction keeps to. */
export const EAST = 1;
export const WEST = -1;
type Direction = typeof EAST | typeof WEST;

const CARRIAGEWAY_OFFSET_M = 11;
/** Carriageways have a point at each multiple of this, so ramps and sections must meet them at one. */
const STEP_M = 50;
const RAMP_LENGTH_M = 450;
const RAMP_END_OFFSET_M = 90;
const BRIDGE_END_OFFSET_M = 35;

// prettier-ignore
const CENTRE_LINE = curveThrough(
  at(0, 0), at(3000, 700), at(6500, 400), at(10_000, 1300), at(14_000, 1000), at(18_000, 2200),
  at(22_000, 2700), at(24_500, 2400),
);

/** The place `alongM` from the motorway's western end, and `southM` to the south of its centre line. */
export const byMotorway = (alongM: number, southM: number): LonLat => beside(CENTRE_LINE, alongM, southM);

export const onMotorway = (alongM: number, direction: Direction): LonLat =>
  byMotorway(alongM, direction * CARRIAGEWAY_OFFSET_M);

export function carriageway(ref: string, fromM: number, toM: number): Road {
  const direction = toM > fromM ? EAST : WEST;
  return {
    tags: { highway: 'motorway', oneway: 'yes', maxspeed: '110', ref },
    coordinates: [...range(fromM, toM, direction * STEP_M), toM].map((alongM) =>
      onMotorway(alongM, direction),
    ),
  };
}

/** The ends of a bridge over the motorway, from south to north. */
export const bridgeAt = (alongM: number): [LonLat, LonLat] => [
  byMotorway(alongM, BRIDGE_END_OFFSET_M),
  byMotorway(alongM, -BRIDGE_END_OFFSET_M),
];

/** Where the crossing road of an interchange must pass, from south to north. */
export const crossingAt = (alongM: number): LonLat[] => [
  byMotorway(alongM, RAMP_END_OFFSET_M),
  ...bridgeAt(alongM),
  byMotorway(alongM, -RAMP_END_OFFSET_M),
];

/** One direction's half of a diamond interchange. */
export function rampsAt(alongM: number, direction: Direction): { exit: Road; entry: Road } {
  const tags = { highway: 'motorway_link', oneway: 'yes', maxspeed: '70' };
  const fromCrossing = (reachM: number): LonLat[] =>
    curveThrough(
      byMotorway(alongM, direction * RAMP_END_OFFSET_M),
      byMotorway(alongM + reachM * 0.2, direction * RAMP_END_OFFSET_M * 0.85),
      byMotorway(alongM + reachM * 0.65, direction * RAMP_END_OFFSET_M * 0.3),
      onMotorway(alongM + reachM, direction),
    );
  return {
    exit: { tags, coordinates: fromCrossing(-direction * RAMP_LENGTH_M).reverse() },
    entry: { tags, coordinates: fromCrossing(direction * RAMP_LENGTH_M) },
  };
}
