import { rulerAt, type LonLat } from '../geo/geometry.ts';
import type { RoadEdge } from '../roads/road-pack.ts';

/** An edge of the pack, as driven in one direction. */
export interface Link {
  /** Links are decoded afresh from time to time, so they are compared by this. */
  readonly key: number;
  readonly edge: RoadEdge;
  readonly fromNode: number;
  readonly toNode: number;
  readonly line: LonLat[];
  /** How far along the link each point of the line is. */
  readonly offsetsM: readonly number[];
  /** The bearing of each segment. */
  readonly coursesDeg: readonly number[];
  readonly startDeg: number;
  readonly endDeg: number;
  readonly lengthM: number;
}

/** The place on a link that is nearest to a position. */
export interface Foot {
  link: Link;
  alongM: number;
  courseDeg: number;
  /** How far the position is from here: in all, to the east and to the north. */
  awayM: number;
  eastM: number;
  northM: number;
}

export function createLink(edge: RoadEdge, forwards: boolean): Link {
  const line = forwards ? edge.line.slice() : edge.line.slice().reverse();
  const ruler = rulerAt(edge.box[1]);
  const offsetsM = [0];
  const coursesDeg: number[] = [];
  let lengthM = 0;
  for (let i = 1; i < line.length; i++) {
    offsetsM.push((lengthM += ruler.distance(line[i - 1]!, line[i]!)));
    coursesDeg.push(ruler.bearing(line[i - 1]!, line[i]!));
  }
  return {
    key: edge.id * 2 + (forwards ? 0 : 1),
    edge,
    fromNode: forwards ? edge.fromNode : edge.toNode,
    toNode: forwards ? edge.toNode : edge.fromNode,
    line,
    offsetsM,
    coursesDeg,
    startDeg: coursesDeg[0]!,
    endDeg: coursesDeg[coursesDeg.length - 1]!,
    lengthM,
  };
}

/**
 * The foot of a position on each link that passes within the radius, among the segments whose
 * course is wanted. This is the innermost loop of matching, so it allocates nothing for a segment.
 */
export function feetOn(
  links: readonly Link[],
  position: LonLat,
  radiusM: number,
  wanted?: (courseDeg: number) => boolean,
): Foot[] {
  const [lon, lat] = position;
  const ruler = rulerAt(lat);
  const mPerLon = ruler.distance([0, 0], [1, 0]);
  const mPerLat = ruler.distance([0, 0], [0, 1]);
  const feet: Foot[] = [];
  for (const link of links) {
    const { line, offsetsM, coursesDeg } = link;
    let foot: Foot | null = null;
    let limitM = radiusM;
    let x = (line[0]![0] - lon) * mPerLon;
    let y = (line[0]![1] - lat) * mPerLat;
    for (let i = 0; i < coursesDeg.length; i++) {
      const fromX = x;
      const fromY = y;
      const to = line[i + 1]!;
      x = (to[0] - lon) * mPerLon;
      y = (to[1] - lat) * mPerLat;
      if (y > limitM ? fromY > limitM : y < -limitM && fromY < -limitM) continue;
      if (x > limitM ? fromX > limitM : x < -limitM && fromX < -limitM) continue;
      const dx = x - fromX;
      const dy = y - fromY;
      const share = Math.max(0, Math.min(1, -(fromX * dx + fromY * dy) / (dx * dx + dy * dy)));
      const eastM = -fromX - share * dx;
      const northM = -fromY - share * dy;
      const awayM = Math.sqrt(eastM * eastM + northM * northM);
      const courseDeg = coursesDeg[i]!;
      if (awayM > limitM || wanted?.(courseDeg) === false) continue;
      const alongM = offsetsM[i]! * (1 - share) + offsetsM[i + 1]! * share;
      foot = { link, alongM, courseDeg, awayM, eastM, northM };
      limitM = awayM;
    }
    if (foot) feet.push(foot);
  }
  return feet;
}

export const pointOn = (link: Link, alongM: number): LonLat =>
  rulerAt(link.edge.box[1]).along(link.line, alongM);

export const carriesAny = ({ edge }: Link, roadNumbers: readonly string[]): boolean =>
  edge.roadNumbers.some((roadNumber) => roadNumbers.includes(roadNumber));
