import type { Fix } from '../geo/fix.ts';
import { SECOND_MS } from '../units.ts';
import type { Sighting } from './outlook.ts';
import * as limits from './thresholds.ts';

/** What lies ahead if the car is on one particular road, and the chance that it is. */
export interface Possibility {
  sightings: Sighting[];
  chance: number;
}

interface Tally {
  sighting: Sighting;
  chance: number;
  /** The part of that chance in which the road's number leads to the hazard. */
  plainChance: number;
}

function tallyByHazard(likeliestFirst: Possibility[]): Tally[] {
  const tallies = new Map<string, Tally>();
  for (const { sightings, chance } of likeliestFirst) {
    for (const sighting of sightings) {
      const tally = tallies.get(sighting.hazard.id) ?? { sighting, chance: 0, plainChance: 0 };
      tally.chance += chance;
      if (!sighting.tentative) tally.plainChance += chance;
      tallies.set(sighting.hazard.id, tally);
    }
  }
  return [...tallies.values()];
}

/** Holds a hazard back while it is unclear whether the car will meet it, but never until it is too late. */
export class Doubt {
  private sightedSinceMs = new Map<string, number>();
  private lastFixAtMs = -Infinity;
  private lastGapMs = Infinity;

  weigh(likeliestFirst: Possibility[], { atMs, speedMps }: Fix): Sighting[] {
    const earlier = this.sightedSinceMs;
    this.sightedSinceMs = new Map();
    // Where fixes are sparse, the next one would come too late. One long gap is only a tunnel.
    const gapMs = atMs - this.lastFixAtMs;
    const sparse = Number.isFinite(gapMs) && Math.min(gapMs, this.lastGapMs) > limits.SPARSE_FIXES_MS;
    this.lastFixAtMs = atMs;
    this.lastGapMs = gapMs;

    const lastCallM = ((speedMps ?? 0) * limits.LAST_CALL_MS) / SECOND_MS;
    return tallyByHazard(likeliestFirst)
      .filter(({ chance }) => chance >= limits.POSSIBLE_CHANCE)
      .map(({ sighting, plainChance }) => {
        const sinceMs = Math.min(atMs, earlier.get(sighting.hazard.id) ?? atMs);
        this.sightedSinceMs.set(sighting.hazard.id, sinceMs);
        const canWait =
          !sparse && (sighting.distanceM > lastCallM || atMs - sinceMs < limits.SHORTEST_DOUBT_MS);
        return { ...sighting, tentative: plainChance < limits.SURE_CHANCE && canWait };
      });
  }
}
