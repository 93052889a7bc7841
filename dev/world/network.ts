// Every road, number and place name here is invented.
import type { LonLat } from '../../src/geo/geometry.ts';
import type { TaggedLine } from '../../tools/roads/pack-from-lines.ts';
import { at, curveThrough, ringAround, ruler } from './drawing.ts';
import { bridgeAt, byMotorway, carriageway, crossingAt, EAST, rampsAt, WEST } from './motorway.ts';
import { linesOf, type Road } from './road.ts';

// Distances along the motorway.
const WEST_INTERCHANGE_M = 1500;
const FLYOVER_M = 8000;
const VILLAGE_INTERCHANGE_M = 12_000;
const EAST_INTERCHANGE_M = 22_500;
const MOTORWAY_END_M = 24_500;

const ROUNDABOUT_RADIUS_M = 22;
const VILLAGE = at(11_800, 2700);
const inVillage = (eastM: number, northM: number): LonLat => ruler.offset(VILLAGE, eastM, northM);
const roundaboutArm = (bearingDeg: number): LonLat =>
  ruler.destination(VILLAGE, ROUNDABOUT_RADIUS_M, bearingDeg);

const OLD_ROAD_JUNCTION = byMotorway(WEST_INTERCHANGE_M, 320);
const LAKE_ROAD_JUNCTION = byMotorway(VILLAGE_INTERCHANGE_M, 400);
const RIVER_BRIDGE: [LonLat, LonLat] = [at(10_300, -2500), at(10_190, -2560)];

const road = (tags: Road['tags'], ...places: LonLat[]): Road => ({
  tags,
  coordinates: curveThrough(...places),
});
const street = (name: string, ...places: LonLat[]): Road =>
  road({ highway: 'residential', maxspeed: '30', name }, ...places);

export const RAMPS = {
  westEastbound: rampsAt(WEST_INTERCHANGE_M, EAST),
  westWestbound: rampsAt(WEST_INTERCHANGE_M, WEST),
  villageEastbound: rampsAt(VILLAGE_INTERCHANGE_M, EAST),
  villageWestbound: rampsAt(VILLAGE_INTERCHANGE_M, WEST),
  eastEastbound: rampsAt(EAST_INTERCHANGE_M, EAST),
  eastWestbound: rampsAt(EAST_INTERCHANGE_M, WEST),
};

// prettier-ignore
export const ROADS = {
  // Road 83 shares the motorway as far as the village.
  sharedEastbound: carriageway('E 41;83', 0, VILLAGE_INTERCHANGE_M),
  sharedWestbound: carriageway('E 41;83', VILLAGE_INTERCHANGE_M, 0),
  eastbound: carriageway('E 41', VILLAGE_INTERCHANGE_M, MOTORWAY_END_M),
  westbound: carriageway('E 41', MOTORWAY_END_M, VILLAGE_INTERCHANGE_M),

  /** Runs 70 m from the motorway for 4 km, and then crosses it on a flyover with no ramps. */
  oldRoad: {
    ...road(
      { highway: 'secondary', ref: '583', maxspeed: '70' },
      OLD_ROAD_JUNCTION, byMotorway(2100, 240), byMotorway(2800, 85), byMotorway(3500, 70),
      byMotorway(4300, 70), byMotorway(5100, 75), byMotorway(5900, 70), byMotorway(6700, 85),
      byMotorway(7400, 260), byMotorway(7850, 250), ...bridgeAt(FLYOVER_M), byMotorway(8200, -450),
      at(9100, 2100), at(10_300, 2350), inVillage(-600, 10), inVillage(-300, 0), roundaboutArm(270),
    ),
    bridge: bridgeAt(FLYOVER_M),
  },
  villageApproach: {
    ...road(
      { highway: 'primary', ref: '83', maxspeed: '60' },
      LAKE_ROAD_JUNCTION, ...crossingAt(VILLAGE_INTERCHANGE_M), inVillage(30, -700), inVillage(0, -280),
      roundaboutArm(180),
    ),
    bridge: bridgeAt(VILLAGE_INTERCHANGE_M),
  },
  roundabout: {
    tags: { highway: 'primary', junction: 'roundabout', maxspeed: '30' },
    coordinates: ringAround(VILLAGE, ROUNDABOUT_RADIUS_M),
  },
  mainRoad: road(
    { highway: 'primary', ref: '83', maxspeed: '90' },
    at(5200, 8300), at(6900, 7500), at(8200, 6200), at(9900, 5500), at(11_200, 4300), inVillage(-20, 650),
    inVillage(0, 300), roundaboutArm(0),
  ),
  forestRoad: {
    ...road(
      { highway: 'secondary', ref: '296', maxspeed: '60' },
      at(23_100, 300), at(22_400, 1500), ...crossingAt(EAST_INTERCHANGE_M), at(22_200, 3700),
      at(21_500, 4600), at(21_700, 5700), at(20_700, 6700), at(19_500, 6400), at(18_500, 7300),
      at(17_200, 7000), at(16_700, 5800), at(15_500, 5600), at(14_900, 4400), at(13_700, 4000),
      at(13_100, 2950), inVillage(620, 0), inVillage(320, 0), roundaboutArm(90),
    ),
    bridge: bridgeAt(EAST_INTERCHANGE_M),
  },
  lakeRoad: {
    ...road(
      { highway: 'secondary', ref: '301', maxspeed: '80' },
      LAKE_ROAD_JUNCTION, at(11_950, -300), at(11_500, -1400), at(10_800, -2200), ...RIVER_BRIDGE,
      at(9500, -3200), at(8900, -4400), at(7600, -4900), at(6500, -4300), at(5200, -4800), at(3900, -4200),
      at(3500, -3000), at(2200, -2400), at(1900, -1100), OLD_ROAD_JUNCTION,
    ),
    bridge: RIVER_BRIDGE,
  },
  hillRoad: {
    ...road(
      { highway: 'secondary', ref: '301', maxspeed: '70' },
      OLD_ROAD_JUNCTION, ...crossingAt(WEST_INTERCHANGE_M), at(1300, 1600), at(1900, 3000), at(1400, 4600),
    ),
    bridge: bridgeAt(WEST_INTERCHANGE_M),
  },

  schoolStreet: street('Skolgatan', inVillage(-300, 0), inVillage(-260, 240), inVillage(0, 300)),
  churchStreet: street('Kyrkvägen', inVillage(0, 300), inVillage(270, 260), inVillage(320, 0)),
  millStreet: street('Kvarnvägen', inVillage(620, 0), inVillage(480, -260), inVillage(0, -280)),
  sawmillStreet: street('Sågvägen', inVillage(-600, 10), inVillage(-560, -250), inVillage(-380, -420)),
} satisfies Record<string, Road>;

/** The whole network, as `packFromLines` takes it. */
export const NETWORK: TaggedLine[] = [
  ...Object.values<Road>(ROADS),
  ...Object.values(RAMPS).flatMap(({ exit, entry }) => [exit, entry]),
].flatMap(linesOf);
