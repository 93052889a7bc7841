import type { Fix } from '../geo/fix.ts';
import type { LonLat } from '../geo/geometry.ts';
import type { Hazard, Station } from '../hazards/hazard.ts';

export interface Sighting {
  hazard: Hazard;
  /** Along the road when the road is known. 0 on a stretch or in an area. */
  distanceM: number;
  /** Where the car will meet the hazard. On a stretch or in an area, that is where the car is. */
  meetsAt: LonLat;
  /** The car's way is in doubt and there is time to find out: show the hazard, but do not speak it yet. */
  tentative?: boolean;
}

export interface Outlook {
  /** Each hazard ahead within 3 km, once, nearest first. */
  sightings: Sighting[];
  /** The numbers of the road that the car is on. Empty when unknown. */
  roadNumbers: readonly string[];
  /** The continuation of the car's road, for the map. Worked out only when called. */
  roadAhead: () => LonLat[][];
}

/** Turns fixes into "these hazards lie ahead, this far". Lifetimes, filters and repeats are the watch's. */
export interface Lookout {
  /** Replaces all that is known. Objects that it has seen before cost almost nothing. */
  update(hazards: readonly Hazard[], stations: readonly Station[]): void;
  /** Takes usable fixes in time order. Speed and course are null only until they can be derived. */
  look(fix: Fix): Outlook;
  /** The hazards with any part within the radius, in any direction. */
  near(position: LonLat, radiusM: number): Hazard[];
  /** Forgets where the car has been. */
  reset(): void;
}
