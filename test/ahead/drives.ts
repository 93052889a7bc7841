// Drives on small invented networks, through the whole app. Places are [metres east, metres north].
import { range } from 'es-toolkit';
import { bearingDeg, rulerAt } from '../../src/geo/geometry.ts';
import { packFromLines } from '../../tools/roads/pack-from-lines.ts';
import { at } from '../roads/lines.ts';
import { hazard, openScene } from '../support/scene.ts';

export { at, line } from '../roads/lines.ts';

const ruler = rulerAt(at(0, 0)[1]);
const through = (places) => places.map((place) => at(...place));

export const point = (type, place, more = {}) =>
  hazard(type, 0, { id: type, geometry: { type: 'Point', coordinates: at(...place) }, ...more });

export const ice = (places, more = {}) =>
  hazard('slippery', 0, {
    id: 'ice',
    geometry: { type: 'MultiLineString', coordinates: [through(places)] },
    ...more,
  });

export const area = (...rings) =>
  hazard('slippery', 0, {
    id: 'area',
    geometry: { type: 'MultiPolygon', coordinates: [rings.map(through)] },
  });

/** Places on a circle, from one bearing round to another. */
export const arc = ([eastM, northM], radiusM, fromDeg, toDeg, stepDeg = 15) =>
  [...range(fromDeg, toDeg, Math.sign(toDeg - fromDeg) * stepDeg), toDeg].map((deg) => [
    eastM + Math.round(radiusM * Math.sin((deg * Math.PI) / 180)),
    northM + Math.round(radiusM * Math.cos((deg * Math.PI) / 180)),
  ]);

/** One for each second, without their times. */
export function fixesThrough(places, kmh = 80) {
  const path = through(places);
  const speedMps = kmh / 3.6;
  return range(1, Math.floor(ruler.lineDistance(path) / speedMps) + 1).map((second) => {
    const position = ruler.along(path, second * speedMps);
    const courseDeg = bearingDeg(ruler.along(path, second * speedMps - 1), position);
    return { position, speedMps, courseDeg, accuracyM: 5 };
  });
}

/** `roads` is a list of lines, the bytes of a pack, or null for no map. */
export async function startCar(roads, hazards, stations = []) {
  const pack = Array.isArray(roads) ? packFromLines(roads) : roads;
  const scene = await openScene({ hazards, stations, platform: { loadRoadPack: async () => pack } });
  const warnings = [];
  scene.watch.speaking.subscribe((phrase) => {
    if (phrase?.kind === 'warning') warnings.push(phrase);
  });
  await scene.start();
  return {
    scene,
    warnings,
    get heard() {
      return warnings.map(({ text }) => text);
    },
    get warnedOf() {
      return warnings.map((warning) => warning.hazard.id);
    },
    /** What the Driving screen works from. */
    get view() {
      return scene.watch.road.get();
    },
    /** `alter` gives the fields that the phone gets wrong in each fix. */
    async drive(places, kmh = 80, alter = () => ({})) {
      for (const [second, fix] of fixesThrough(places, kmh).entries())
        await scene.phone.travelTo({ ...fix, atMs: scene.nowMs + 1000, ...alter(fix, second) });
    },
  };
}

export const northwards = (fromM, toM, eastM = 0) => [
  [eastM, fromM],
  [eastM, toM],
];

export const eastwards = (fromM, toM, northM = 0) => [
  [fromM, northM],
  [toM, northM],
];
