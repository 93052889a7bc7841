import { parseRoadNumbers } from '../../src/hazards/road-number.ts';
import type { Road } from './road.ts';

export type Tags = Partial<Record<string, string>>;

/** In Finland `ref` holds the national number (4), which Fintraffic reports, and `int_ref` holds E 75. */
const NUMBER_KEYS = ['ref', 'nat_ref', 'int_ref'];

/** Every tag that this file reads. */
export const ROAD_KEYS = ['highway', 'area', 'junction', 'oneway', 'bridge', 'tunnel', ...NUMBER_KEYS];

const PUBLIC_ROAD =
  /^((motorway|trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|road)$/;
const FORWARDS = /^(yes|true|1)$/;
const BACKWARDS = /^(-1|reverse)$/;

/** Whether a way is a road or street for cars. A `ref` on a driveway or a track is no road number. */
export const isPublicRoad = (tags: Tags): boolean =>
  PUBLIC_ROAD.test(tags.highway ?? '') && tags.area !== 'yes';

const isSet = (value: string | undefined): boolean => value !== undefined && value !== 'no';

/** A public road as the pack keeps it, or null if it is neither numbered, a ramp nor a roundabout. */
export function roadOf(tags: Tags, nodes: number[]): Road | null {
  const { highway = '', junction } = tags;
  const circular = junction === 'roundabout' || junction === 'circular';
  const kind = circular ? 'roundabout' : highway.endsWith('_link') ? 'ramp' : 'road';
  const roadNumbers = [
    ...new Set(NUMBER_KEYS.flatMap((key) => (tags[key] ? parseRoadNumbers(tags[key]) : []))),
  ];
  if (kind === 'road' && roadNumbers.length === 0) return null;

  const direction = tags.oneway ?? (highway === 'motorway' || junction === 'roundabout' ? 'yes' : 'no');
  const backwards = BACKWARDS.test(direction);
  const oneWay = backwards || FORWARDS.test(direction);
  return {
    traits: { roadNumbers, kind, oneWay, bridge: isSet(tags.bridge), tunnel: isSet(tags.tunnel) },
    nodes: backwards ? nodes.toReversed() : nodes,
  };
}
