import { describe, expect, test } from 'vitest';
import { createLookout } from '../../src/ahead/lookout.ts';
import { rulerAt } from '../../src/geo/geometry.ts';
import { openRoadPack } from '../../src/roads/open-road-pack.ts';
import { packFromLines } from '../../tools/roads/pack-from-lines.ts';
import { at, eastwards, fixesThrough, ice, line, northwards, point, startCar } from './drives.ts';

const road = (ref, places) => line({ ref }, ...places);

const ON_55 = [
  point('accident', [0, 2000], { roadNumber: '55' }),
  point('camera', [6, 2500], { roadNumber: '55', bearingDeg: 0 }),
  ice(northwards(4000, 5000), { roadNumber: '55' }),
];
const ALL_IN_GOOD_TIME = [
  'Accident in 1.5 kilometres.',
  'Speed camera in 500 metres.',
  'Slippery road in 1.5 kilometres.',
];
const TRUE_MAP = [road('55', northwards(0, 6000))];

describe('a map that is wrong still warns', () => {
  test.each([
    ['the road is missing', [road('600', northwards(0, 6000, 400))]],
    ['the road is missing, and another crosses at the hazard', [road('600', eastwards(-900, 900, 2000))]],
    ['the road has been renumbered', [road('272', northwards(0, 6000))]],
    [
      'the road has swapped numbers with its neighbour',
      [road('600', northwards(0, 6000)), road('55', northwards(0, 6000, 70))],
    ],
    [
      'the road is marked one-way, the other way',
      [line({ ref: '55', oneway: '-1' }, ...northwards(0, 6000))],
    ],
    ['the map is 15 m off', [road('55', northwards(0, 6000, 15))]],
    ['the map is 30 m off', [road('55', northwards(0, 6000, 30))]],
    ['the road has been moved 60 m', [road('55', northwards(0, 6000, 60))]],
    ['the map ends before the hazards', [road('55', northwards(0, 1200))]],
    [
      'a piece before the hazards is missing',
      [road('55', northwards(0, 300)), road('55', northwards(1900, 6000))],
    ],
    ['the pack is of another place', [road('55', northwards(0, 6000, 90_000))]],
  ])('%s', async (_, roads) => {
    const car = await startCar(roads, ON_55);
    await car.drive(northwards(0, 4000));
    expect(car.heard).toEqual(ALL_IN_GOOD_TIME);
  });

  test('a new bypass rejoins the mapped road just before the hazard', async () => {
    const oldRoad = [
      [0, 0],
      [0, 300],
      [900, 700],
      [900, 1500],
      [0, 1950],
      [0, 6000],
    ];
    const car = await startCar([road('55', oldRoad)], ON_55);
    await car.drive(northwards(0, 1750));
    expect(car.warnedOf).toEqual(['accident']);
  });

  test('the pack is damaged, wherever that is', async () => {
    const sound = packFromLines(TRUE_MAP);
    const coverage = new Set();
    for (let index = sound.length - 1; index >= 0; index -= index > sound.length - 80 ? 6 : 60) {
      const car = await startCar(sound.with(index, sound[index] ^ 0xff), ON_55);
      const known = [];
      for (const fromM of [0, 1500, 3000]) {
        await car.drive(northwards(fromM, fromM + 1000));
        known.push(car.view.roadNumbers.length);
        await car.drive(northwards(fromM + 1000, fromM + 1500));
      }
      coverage.add(known.join(''));
      expect(car.heard).toEqual(ALL_IN_GOOD_TIME);
    }
    expect([...coverage]).toEqual(expect.arrayContaining(['011', '101', '110', '000']));
  });

  test.each(['edgesIn', 'edgesAt', 'covers'])('the pack throws in %s', (method) => {
    const pack = openRoadPack(packFromLines(TRUE_MAP));
    pack[method] = () => {
      throw new Error('A staged fault.');
    };
    const lookout = createLookout(pack);
    lookout.update(ON_55.slice(0, 1), []);
    for (const [second, fix] of fixesThrough(northwards(500, 700)).entries()) {
      const { sightings } = lookout.look({ ...fix, atMs: second * 1000 });
      expect(sightings.filter(({ tentative }) => !tentative)).toHaveLength(1);
    }
  });
});

describe('poor positions still warn', () => {
  const jitter = ({ position }, second) =>
    rulerAt(position[1]).offset(position, 9 * Math.sin(second * 2.4), 6 * Math.sin(second * 1.7));

  test.each([
    ['jitter far beyond the stated accuracy', (fix, second) => ({ position: jitter(fix, second) })],
    [
      'jitter, with no speed, course or accuracy',
      (fix, second) => ({ position: jitter(fix, second), speedMps: null, courseDeg: null, accuracyM: null }),
    ],
    [
      'fixes 45 m off that say so',
      ({ position }) => ({ position: [at(45, 0)[0], position[1]], accuracyM: 45 }),
    ],
  ])('%s', async (_, alter) => {
    const car = await startCar(TRUE_MAP, ON_55);
    await car.drive(northwards(0, 4000), 90, alter);
    expect(car.warnedOf).toEqual(['accident', 'camera', 'ice']);
    expect(Math.min(...car.warnings.map(({ distanceM }) => distanceM))).toBeGreaterThan(400);
  });

  test.each([0, 120, 240, 360, 480])('one fix in 25 s, the first %i m along', async (firstM) => {
    const car = await startCar(TRUE_MAP, ON_55.slice(0, 1));
    for (let northM = firstM; northM < 2000; northM += 625) {
      await car.drive(northwards(northM, northM + 30), 90);
      await car.scene.wait(24);
    }
    expect(car.warnings.map(({ distanceM }) => distanceM > 400)).toEqual([true]);
  });

  test.each([20, 50, 120])('a station %i m from the centre line', async (asideM) => {
    const car = await startCar(TRUE_MAP, [point('freezeRisk', [asideM, 2000])]);
    await car.drive(northwards(0, 1000));
    expect(car.heard).toEqual(['Freezing risk in 1.5 kilometres.']);
  });

  test('between two roads that GPS cannot tell apart, the warning waits but comes in time', async () => {
    const car = await startCar([...TRUE_MAP, road('600', northwards(0, 6000, 0.01))], ON_55.slice(0, 1));
    await car.drive(northwards(0, 1500));
    expect(car.heard).toEqual([]);
    await car.drive(northwards(1500, 2000));
    expect(car.heard).toEqual(['Accident in 400 metres.']);
  });
});

test('a hazard that names an unmapped road is silent on a road with another number', async () => {
  const car = await startCar(TRUE_MAP, [point('accident', [200, 2000], { roadNumber: '999' })]);
  await car.drive(northwards(0, 2500));
  expect(car.heard).toEqual([]);
  await car.drive(northwards(0, 1000, 200));
  expect(car.warnedOf).toEqual(['accident']);
});
