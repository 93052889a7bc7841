import Flatbush from 'flatbush';
import type { Box } from '../geo/geometry.ts';
import type { Hazard, HazardGeometry } from '../hazards/hazard.ts';
import { boxOf } from './lines.ts';
import { oncePer } from './once-per.ts';
import { linesOf } from './outline.ts';

const boundsOf = oncePer((geometry: HazardGeometry) => boxOf(linesOf(geometry)));

export function indexHazards(hazards: readonly Hazard[]): (box: Box) => Hazard[] {
  if (hazards.length === 0) return () => [];
  const index = new Flatbush(hazards.length);
  for (const { geometry } of hazards) index.add(...boundsOf(geometry));
  index.finish();
  return (box) => index.search(...box).map((position) => hazards[position]!);
}
