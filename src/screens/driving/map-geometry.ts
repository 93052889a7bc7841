import { REACH_M } from '../../ahead/thresholds.ts';
import { boxAround, rulerAt, type LonLat } from '../../geo/geometry.ts';
import type { RoadPack } from '../../roads/road-pack.ts';
import type { Size } from '../parts/use-measured-size.ts';

/** About a kilometre. The roads are traced once for each cell, and only moved and turned within it. */
const CELL_DEG = { lon: 0.02, lat: 0.01 };
/** The car is never further than this from the middle of its cell. */
const CELL_REACH_M = 1300;
/** Room under the car, and above the furthest sign. */
const MARGIN_DP = 28;
/** Bounds the work on a map that is much wider than it is tall. */
const MAX_RADIUS_M = 2 * REACH_M;

type Point = [x: number, y: number];

/** A flat sheet around an origin, in metres east and south of it, as SVG counts. */
export class Sheet {
  private readonly origin: LonLat;
  private readonly metresPerDegree: Point;

  constructor(origin: LonLat) {
    const [lon, lat] = (this.origin = origin);
    const ruler = rulerAt(lat);
    this.metresPerDegree = [ruler.distance(origin, [lon + 1, lat]), ruler.distance(origin, [lon, lat + 1])];
  }

  place([lon, lat]: LonLat): Point {
    const { origin, metresPerDegree } = this;
    return [
      Math.round((lon - origin[0]) * metresPerDegree[0]),
      Math.round((origin[1] - lat) * metresPerDegree[1]),
    ];
  }

  trace(lines: readonly (readonly LonLat[])[]): string {
    return lines.map((line) => `M${line.map((point) => this.place(point).join(' ')).join(' ')}`).join('');
  }

  traceRoads(roads: RoadPack, radiusM: number): string {
    return this.trace(roads.edgesIn(boxAround(this.origin, radiusM + CELL_REACH_M)).map(({ line }) => line));
  }
}

export const cellOf = ([lon, lat]: LonLat): LonLat => [
  Math.round(lon / CELL_DEG.lon) * CELL_DEG.lon,
  Math.round(lat / CELL_DEG.lat) * CELL_DEG.lat,
];

interface Camera {
  /** Where the car is on the screen. */
  carAt: Point;
  metresPerDp: number;
  /** From the car to the furthest corner. */
  radiusM: number;
  /** Puts the sheet on the screen. */
  transform: string;
  toScreen: (onSheet: Point) => Point;
}

/** Looks down on the car, heading up, with the watch's whole reach in view ahead of it. */
export function cameraOver([carX, carY]: Point, courseDeg: number, { width, height }: Size): Camera {
  const carAt: Point = [width / 2, height - MARGIN_DP];
  const metresPerDp = REACH_M / (height - 2 * MARGIN_DP);
  const [sin, cos] = [Math.sin((courseDeg * Math.PI) / 180), Math.cos((courseDeg * Math.PI) / 180)];
  return {
    carAt,
    metresPerDp,
    radiusM: Math.min(Math.hypot(...carAt) * metresPerDp, MAX_RADIUS_M),
    transform: `translate(${carAt.join(' ')}) rotate(${-courseDeg}) scale(${1 / metresPerDp}) translate(${-carX} ${-carY})`,
    toScreen([x, y]) {
      const [right, down] = [(x - carX) / metresPerDp, (y - carY) / metresPerDp];
      return [carAt[0] + right * cos + down * sin, carAt[1] - right * sin + down * cos];
    },
  };
}
