import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createLookout } from '../../src/ahead/lookout.ts';
import { area, at, eastwards, ice, northwards, point } from './drives.ts';

function lookoutOver(...hazards) {
  const lookout = createLookout(null);
  lookout.update(hazards, []);
  return lookout;
}

const distancesFrom = (lookout, place, courseDeg = 0) =>
  lookout
    .look({ atMs: 0, position: at(...place), speedMps: 20, courseDeg, accuracyM: 5 })
    .sightings.map(({ distanceM }) => Math.round(distanceM));

const square = (halfM) => [
  [-halfM, -halfM],
  [halfM, -halfM],
  [halfM, halfM],
  [-halfM, halfM],
  [-halfM, -halfM],
];

describe('a point', () => {
  test.each([
    ['straight ahead', [0, 2990], [2990]],
    ['beyond 3 km', [0, 3010], []],
    ['29° to the side', [485, 875], [1000]],
    ['31° to the side', [-515, 857], []],
    ['behind', [0, -100], []],
  ])('%s', (_, place, distancesM) => {
    expect(distancesFrom(lookoutOver(point('animal', place)), [0, 0])).toEqual(distancesM);
  });

  test('with a bearing concerns traffic within 60° of it', () => {
    const seen = (bearingDeg) =>
      distancesFrom(lookoutOver(point('camera', [0, 400], { bearingDeg })), [0, 0]);
    expect([301, 59, 61, 180].map(seen)).toEqual([[400], [400], [], []]);
  });

  test('needs a course, and the nearest comes first', () => {
    const lookout = lookoutOver(point('accident', [0, 900]), point('animal', [0, 300]));
    expect(distancesFrom(lookout, [0, 0], null)).toEqual([]);
    expect(distancesFrom(lookout, [0, 0])).toEqual([300, 900]);
  });
});

describe('a stretch', () => {
  const lookout = lookoutOver(ice(northwards(1000, 30_000)));

  test.each([
    ['is ahead before its start', [0, 0], 0, [1000]],
    ['is ahead before its other end', [0, 30_500], 180, [500]],
    ['is here far from any of its points', [15, 15_000], 180, [0]],
    ['is gone after its end', [0, 30_100], 0, []],
    ['is not ahead of a car that will cross it', [-500, 1100], 90, []],
    ['is not here for a car that crosses it', [0, 15_000], 90, []],
    ['is not on a road 200 m beside it', [200, 29_000], 0, []],
  ])('%s', (_, place, courseDeg, distancesM) => {
    expect(distancesFrom(lookout, place, courseDeg)).toEqual(distancesM);
  });

  test('of no length is met like a point, from any side', () => {
    expect(distancesFrom(lookoutOver(ice(eastwards(500, 500))), [0, 0], 90)).toEqual([500]);
  });
});

describe('an area', () => {
  test('is here inside it, with or without a course, but not in a hole or outside', () => {
    const lookout = lookoutOver(area(square(5000), square(1000)));
    const northsM = [-6000, -4000, -3000, 0, 500, 1001, 5001];
    expect(northsM.map((northM) => distancesFrom(lookout, [0, northM], null))).toEqual([
      [],
      [0],
      [0],
      [],
      [],
      [0],
      [],
    ]);
  });

  test('of 14,000 corners is right wherever the car goes next', async () => {
    const corners = range(14_000).map((i) => (i / 14_000) * 2 * Math.PI);
    const lookout = lookoutOver(
      area(corners.map((angle) => [9000.5 * Math.sin(angle), 9000.5 * Math.cos(angle)])),
    );
    const metres = fc.integer({ min: -100, max: 100 }).map((hundreds) => hundreds * 100);
    await fc.assert(
      fc.property(metres, metres, (eastM, northM) => {
        expect(distancesFrom(lookout, [eastM, northM])).toEqual(
          Math.hypot(eastM, northM) < 9000.5 ? [0] : [],
        );
      }),
      { seed: 1 },
    );
  });
});

test('a hazard is near when any part of it is', () => {
  const lookout = lookoutOver(
    point('animal', [0, -9900]),
    point('accident', [8000, 8000]),
    ice(eastwards(-40_000, 40_000, 9000)),
    ice(
      [
        [0, 20_000],
        [20_000, 0],
      ],
      { id: 'far ice' },
    ),
    area(square(60_000)),
  );
  expect(
    lookout
      .near(at(0, 0), 10_000)
      .map(({ id }) => id)
      .sort(),
  ).toEqual(['animal', 'area', 'ice']);
});

test('each update replaces all that was known, however little it changes', async () => {
  const lookout = lookoutOver();
  let hazards = range(100).map((i) => point('animal', [0, i * 10], { id: `${i}` }));
  await fc.assert(
    fc.property(fc.array(fc.nat(99)), fc.nat(99), (edited, withdrawn) => {
      hazards = hazards.map((hazard, i) => (edited.includes(i) ? { ...hazard } : hazard));
      const current = hazards.toSpliced(withdrawn, 1);
      lookout.update(current, []);
      const found = lookout.near(at(0, 0), 5000);
      expect(found).toHaveLength(current.length);
      expect(current.filter((hazard) => !found.includes(hazard))).toEqual([]);
    }),
    { seed: 1 },
  );
});
