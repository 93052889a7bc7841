import type { Sighting } from '../ahead/outlook.ts';
import { distanceM, rulerAt, type LonLat } from '../geo/geometry.ts';
import type { Hazard } from '../hazards/hazard.ts';
import * as limits from './thresholds.ts';

/** The hazards that one phrase stands for. */
interface Chain {
  spoken: Hazard;
  members: Hazard[];
  spokenAtOdometerM: number;
}

export const isAboutIce = ({ type }: Pick<Hazard, 'type'>): boolean =>
  type === 'slippery' || type === 'freezeRisk';

/** An area says too little about any one place to stand for a hazard in it, and a bridge is only a guess. */
const canMerge = ({ type, geometry, evidence }: Hazard): boolean =>
  type !== 'camera' &&
  geometry.type !== 'MultiPolygon' &&
  evidence.kind !== 'bridge' &&
  evidence.kind !== 'official';

const isWorse = (hazard: Hazard, than: Hazard): boolean =>
  hazard.severity > than.severity || (hazard.evidence.kind === 'reported' && than.evidence.kind === 'risk');

const mayShareRoad = (a: Hazard, b: Hazard): boolean =>
  !a.roadNumber || !b.roadNumber || a.roadNumber === b.roadNumber;

function isCloseTo({ geometry }: Hazard, point: LonLat): boolean {
  if (geometry.type === 'Point') return distanceM(point, geometry.coordinates) <= limits.MERGE_GAP_M;
  return (
    geometry.type === 'MultiLineString' &&
    geometry.coordinates.some(
      (line) => distanceM(point, rulerAt(point[1]).pointOnLine(line, point).point) <= limits.MERGE_GAP_M,
    )
  );
}

/** What the driver has been told on this trip. Times are on the steady clock. */
export class Repeats {
  private readonly toldIds = new Set<string>();
  /** `position` becomes null once the car has been far enough away. */
  private readonly cameras = new Map<string, { spokenAtMs: number; position: LonLat | null }>();
  private chains: Chain[] = [];
  private iceSpokenAtMs = -Infinity;

  /** Takes only an id and a type, since a resumed trip's hazards may have cleared since. */
  noteSpoken(hazard: Pick<Hazard, 'id' | 'type'> & Partial<Hazard>, spokenAtMs: number): void {
    if (isAboutIce(hazard)) this.iceSpokenAtMs = spokenAtMs;
    if (hazard.type === 'camera') {
      const position = hazard.geometry?.type === 'Point' ? hazard.geometry.coordinates : null;
      this.cameras.set(hazard.id, { spokenAtMs, position });
    } else {
      this.toldIds.add(hazard.id);
    }
  }

  noteMerged(hazardId: string): void {
    this.toldIds.add(hazardId);
  }

  startChain(spoken: Hazard, odometerM: number): void {
    this.chains = this.chains.filter((chain) => odometerM - chain.spokenAtOdometerM <= limits.MERGE_REACH_M);
    if (canMerge(spoken)) this.chains.push({ spoken, members: [spoken], spokenAtOdometerM: odometerM });
  }

  noteCarAt(position: LonLat, nowMs: number): void {
    for (const [id, camera] of this.cameras) {
      if (camera.position && distanceM(position, camera.position) > limits.CAMERA_LEFT_M)
        camera.position = null;
      if (!camera.position && nowMs - camera.spokenAtMs >= limits.CAMERA_REPEAT_MS) this.cameras.delete(id);
    }
  }

  isNews({ id, evidence }: Hazard, nowMs: number): boolean {
    if (this.toldIds.has(id) || this.cameras.has(id)) return false;
    return evidence.kind !== 'bridge' || nowMs - this.iceSpokenAtMs >= limits.BRIDGE_QUIET_MS;
  }

  /** Lets an earlier phrase stand for this hazard too, if it can. */
  merge({ hazard, distanceM: aheadM, meetsAt }: Sighting, odometerM: number): boolean {
    if (!canMerge(hazard)) return false;
    const chain = this.chains.find(
      ({ spoken, members, spokenAtOdometerM }) =>
        spoken.type === hazard.type &&
        !isWorse(hazard, spoken) &&
        odometerM + aheadM - spokenAtOdometerM <= limits.MERGE_REACH_M &&
        members.every((member) => mayShareRoad(member, hazard)) &&
        members.some((member) => isCloseTo(member, meetsAt)),
    );
    if (!chain) return false;
    chain.members.push(hazard);
    this.noteMerged(hazard.id);
    return true;
  }
}
