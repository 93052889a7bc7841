import { distanceM, type LonLat } from '../../src/geo/geometry.ts';
import type { Drive } from './drive.ts';
import { HAZARDS } from './hazards.ts';
import { EAST, onMotorway } from './motorway.ts';
import { RAMPS, ROADS } from './network.ts';
import type { Road } from './road.ts';
import { driveRoute, type Route } from './route.ts';
import type { StagedHazard } from './staged-hazard.ts';

/** The car counts as passing a hazard when it first comes this close. */
const PASSING_M = 100;

interface Plan extends Route, Pick<Drive, 'name' | 'summary'> {
  silent?: [hazard: StagedHazard, reason: string][];
}

function drive({ name, summary, silent = [], ...route }: Plan): Drive {
  const fixes = driveRoute(route);
  const silences = silent.map(([{ id, line }, reason]) => {
    const passing = fixes.find(({ position }) => distanceM(position, line[0]) < PASSING_M);
    if (!passing) throw new Error(`"${name}" does not pass ${id}.`);
    return { hazardId: id, passedAtMs: passing.atMs, reason };
  });
  return { name, summary, fixes, silences };
}

const pointOf = (road: Road, index: number): LonLat => road.coordinates.at(index) as LonLat;

const {
  eastbound,
  forestRoad,
  hillRoad,
  lakeRoad,
  mainRoad,
  oldRoad,
  roundabout,
  sharedEastbound,
  villageApproach,
} = ROADS;

/** Each has a warning in its first seconds, and lasts long enough to show data going out of date. */
// prettier-ignore
export const DRIVES: [Drive, ...Drive[]] = [
  drive({
    name: 'Winter commute',
    summary: 'Ice, a camera, reindeer, an accident and a freezing weather station.',
    from: pointOf(mainRoad, 1),
    via: [
      mainRoad, roundabout, villageApproach, RAMPS.villageEastbound.entry, eastbound,
      RAMPS.eastEastbound.exit, forestRoad, ROADS.millStreet,
    ],
    to: pointOf(ROADS.millStreet, 9),
  }),
  drive({
    name: 'The road next door',
    summary: 'A parallel road, an oncoming camera and a flyover stay silent, until you drive back along that road.',
    from: onMotorway(2400, EAST),
    via: [sharedEastbound, RAMPS.villageEastbound.exit, villageApproach, roundabout, oldRoad],
    to: pointOf(oldRoad, 1),
    silent: [
      [HAZARDS.parallelAccident, 'The accident is on road 583, which runs beside the motorway.'],
      [HAZARDS.oncomingCamera, 'The camera watches the oncoming carriageway.'],
      [HAZARDS.flyoverAccident, 'The accident is on the road that crosses overhead.'],
    ],
  }),
  drive({
    name: 'Round the lake',
    summary: 'An elk, a bridge that may freeze, and bends by the shore.',
    from: pointOf(lakeRoad, 4),
    via: [lakeRoad, hillRoad],
    to: pointOf(hillRoad, -1),
  }),
];
