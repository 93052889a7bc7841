import { range } from 'es-toolkit';
import { bearingDeg, rulerAt, type Box, type LonLat } from '../geo/geometry.ts';
import type { Hazard } from '../hazards/hazard.ts';
import type { Line } from './lines.ts';
import { oncePer } from './once-per.ts';
import { piecesIn } from './outline.ts';
import { PROBE_SPACING_M } from './thresholds.ts';

/** A point by which a hazard is placed on the map. A stretch has a row of them. */
export interface Probe {
  position: LonLat;
  /** Which way the stretch runs here, and how much of it lies between this probe and its neighbours. */
  run: { courseDeg: number; beforeM: number; afterM: number } | null;
}

const probeAt = oncePer((position: LonLat): Probe => ({ position, run: null }));

const probesAlong = oncePer((piece: Line): Probe[] => {
  const line = [...piece];
  const ruler = rulerAt(line[0]![1]);
  const lengthM = ruler.lineDistance(line);
  if (lengthM === 0) return [];
  const gaps = Math.ceil(lengthM / PROBE_SPACING_M);
  const gapM = lengthM / gaps;
  return range(gaps + 1).map((i) => {
    const position = ruler.along(line, i * gapM);
    const courseDeg =
      i < gaps
        ? bearingDeg(position, ruler.along(line, i * gapM + 1))
        : bearingDeg(ruler.along(line, lengthM - 1), position);
    return { position, run: { courseDeg, beforeM: i > 0 ? gapM : 0, afterM: i < gaps ? gapM : 0 } };
  });
});

/** A hazard's probes within the box. An area has none. */
export function probesIn({ geometry }: Hazard, box: Box): Probe[] {
  if (geometry.type === 'MultiPolygon') return [];
  const probes =
    geometry.type === 'Point'
      ? [probeAt(geometry.coordinates)]
      : piecesIn(geometry, box).flatMap(probesAlong);
  return probes.filter(
    ({ position }) =>
      position[0] >= box[0] && position[1] >= box[1] && position[0] <= box[2] && position[1] <= box[3],
  );
}
