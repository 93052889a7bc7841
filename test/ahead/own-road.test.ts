import { describe, expect, test } from 'vitest';
import { arc, eastwards, ice, line, northwards, point, startCar } from './drives.ts';

const road = (ref, places, tags = {}) => line({ ref, ...tags }, ...places);
const ramp = (...places) => line({ highway: 'motorway_link', oneway: 'yes' }, ...places);
const on = (roadNumber, more = {}) => ({ roadNumber, ...more });

const MAIN = road('55', [[0, 0], ...northwards(2000, 8000)]);

describe('along one road', () => {
  test('a hazard round a bend is announced by its distance along the road', async () => {
    const bend = [[0, 0], ...arc([200, 2000], 200, 270, 450), [400, 0]];
    const car = await startCar([road('55', bend)], [point('accident', [400, 1500], on('55'))]);
    await car.drive(northwards(0, 1550));
    expect(car.heard).toEqual([]);
    await car.drive(northwards(1550, 1700));
    expect(car.heard).toEqual(['Accident in 1.5 kilometres.']);
  });

  test('a hairpin bend between two junctions does not end the road', async () => {
    const hairpin = [[0, 0], [0, 1950], ...arc([30, 2000], 30, 270, 450), [60, 1950], [60, 1500]];
    const sideRoads = [road('600', eastwards(0, -900, 1950)), road('601', eastwards(60, 900, 1950))];
    const car = await startCar(
      [road('55', hairpin), ...sideRoads],
      [point('accident', [60, 1800], on('55'))],
    );
    await car.drive(northwards(0, 700));
    expect(car.heard).toEqual([]);
    await car.drive(northwards(700, 900));
    expect(car.heard).toEqual(['Accident in 1.5 kilometres.']);
  });

  test('the road is followed across the sides of tiles, for 3 km and no further', async () => {
    const car = await startCar([MAIN], [point('animal', [0, 3900]), point('accident', [0, 4100])]);
    await car.drive(northwards(0, 1001), 72);
    expect(car.view.roadNumbers).toEqual(['55']);
    expect(car.view.sightings).toMatchObject([
      { hazard: { id: 'animal' }, distanceM: expect.closeTo(2900, -1) },
    ]);
    expect(car.view.roadAhead().length).toBeGreaterThan(2);
  });

  test('nothing behind the car is spoken, until it makes a U-turn', async () => {
    const car = await startCar([MAIN], [point('accident', [0, 1000]), point('animal', [0, 4000])]);
    await car.drive(northwards(1010, 2000));
    expect(car.heard).toEqual([]);
    await car.drive(arc([-5, 2000], 5, 90, -90, 45), 12);
    await car.drive(northwards(2000, 1800, -5));
    expect(car.warnedOf).toEqual(['accident']);
    expect(car.view.sightings.map(({ hazard }) => hazard.id)).toEqual(['accident']);
  });

  test('of a camera pair, each direction hears only its own', async () => {
    const car = await startCar(
      [MAIN],
      [
        point('camera', [8, 2000], on('55', { id: 'northbound', bearingDeg: 5 })),
        point('camera', [-8, 2030], on('55', { id: 'southbound', bearingDeg: 185 })),
      ],
    );
    await car.drive(northwards(1000, 3000));
    expect(car.warnedOf).toEqual(['northbound']);
    await car.drive(northwards(3000, 1000));
    expect(car.warnedOf).toEqual(['northbound', 'southbound']);
  });

  test('a wait at a light, with the position wandering, does not lose the road', async () => {
    const car = await startCar([MAIN], [point('accident', [0, 3000])]);
    await car.drive(northwards(0, 500));
    await car.drive(
      [
        [0, 500],
        [25, 490],
        [-10, 480],
        [0, 500],
      ],
      2,
    );
    expect(car.view).toMatchObject({ roadNumbers: ['55'], sightings: [{ tentative: false }] });
  });

  test('after a tunnel without GPS, the road is found again within three fixes', async () => {
    const car = await startCar(
      [MAIN, road('600', northwards(0, 8000, 60))],
      [point('accident', [0, 4500], on('55')), point('animal', [60, 4500], on('600'))],
    );
    await car.drive(northwards(0, 1000));
    await car.scene.wait(135);
    await car.drive(northwards(4000, 4070));
    expect(car.warnedOf).toEqual(['accident']);
    await car.drive(northwards(4070, 5000));
    expect(car.warnedOf).toEqual(['accident']);
  });
});

describe('beside other roads', () => {
  test.each([50, 200, 600])('hazards on a parallel road %i m away are heard only there', async (gapM) => {
    const car = await startCar(
      [MAIN, road('600', northwards(0, 8000, gapM))],
      [
        point('accident', [gapM, 2000], on('600')),
        point('freezeRisk', [gapM, 2500]),
        ice(northwards(1000, 1500, gapM), on('600')),
      ],
    );
    await car.drive(northwards(0, 4500));
    expect(car.heard).toEqual([]);
    await car.drive([[0, 4500], ...northwards(4500, 0, gapM)]);
    expect(car.warnedOf).toEqual(['freezeRisk', 'accident', 'ice']);
  });

  test('hazards on a flyover are heard on it, and not beneath it', async () => {
    const flyover = eastwards(-2000, 2000, 3000);
    const car = await startCar(
      [MAIN, road('600', flyover)],
      [point('accident', [0, 3000], on('600')), ice(eastwards(-500, 500, 3000))],
    );
    await car.drive(northwards(1000, 3500));
    expect(car.heard).toEqual([]);
    await car.drive(flyover);
    expect(car.warnedOf).toEqual(['ice', 'accident']);
  });

  test('an accident in a crossroads is heard on both roads, and one up the side road is not', async () => {
    const car = await startCar(
      [MAIN, road('600', [[-2000, 2000], ...eastwards(0, 2000, 2000)])],
      [point('accident', [6, 2000], on('600')), point('animal', [100, 2000], on('600'))],
    );
    await car.drive(northwards(0, 3000));
    expect(car.warnedOf).toEqual(['accident']);
  });

  test.each([
    ['a side street', 45, 40],
    ['a railway', 50, 160],
  ])('%s beside the road hears nothing of it', async (_, gapM, kmh) => {
    const car = await startCar(
      [MAIN],
      [
        point('accident', [0, 2000], on('55')),
        ice(northwards(500, 1500), on('55')),
        point('camera', [5, 2500], { bearingDeg: 0 }),
      ],
    );
    await car.drive(northwards(0, 3000, gapM), kmh);
    expect(car.heard).toEqual([]);
    await car.drive(northwards(0, 3000));
    expect(car.warnedOf).toEqual(['ice', 'accident', 'camera']);
  });

  test('crossing an icy road is silent, and turning into it is not', async () => {
    const car = await startCar([MAIN], [ice(northwards(0, 8000), on('55'))]);
    await car.drive(eastwards(-500, 500, 3000), 40);
    expect(car.heard).toEqual([]);
    await car.drive([...eastwards(500, 0, 3000), [0, 3090]], 40);
    expect(car.heard).toEqual(['Slippery road here.']);
  });

  test.each([
    ['a numbered road', [MAIN, road('600', eastwards(0, 3000, 2000))]],
    ['a street that is not in the pack', [MAIN]],
  ])('turning off into %s clears the hazard beyond the turn', async (_, roads) => {
    const car = await startCar(roads, [point('camera', [0, 2600], on('55', { bearingDeg: 0 }))]);
    await car.drive(northwards(1000, 2000), 50);
    expect(car.view.sightings).toHaveLength(1);
    await car.drive(eastwards(0, 60, 2000), 50);
    expect(car.view.sightings).toEqual([]);
    expect(car.heard).toEqual([]);
  });
});

describe('on a motorway', () => {
  const carriageway = (ref, ...places) => road(ref, places, { highway: 'motorway' });
  const EXIT = [
    [0, 2000],
    [15, 2200],
    [60, 2400],
    [150, 2500],
  ];
  const ENTRY = [
    [150, 2500],
    [60, 2600],
    [15, 2800],
    [0, 3000],
  ];
  const MOTORWAY = [
    carriageway('E 4;E 20', ...northwards(0, 2000), ...northwards(3000, 5000)),
    carriageway('E 4;E 20', ...northwards(5000, 0, -30)),
    carriageway('E 4', ...northwards(5000, 9000)),
    carriageway('E 20', [0, 5000], [100, 5400], [2000, 7000]),
    ramp(...EXIT),
    ramp(...ENTRY),
    road('263', [[-2000, 2500], ...eastwards(150, 2000, 2500)]),
  ];

  test('a hazard on the other carriageway is heard, unless it has a bearing', async () => {
    const car = await startCar(MOTORWAY, [
      point('animal', [-30, 1800], on('E4')),
      ice(northwards(4500, 3900, -30), on('E4')),
      point('accident', [-30, 1900], on('E4', { bearingDeg: 180 })),
      point('camera', [-15, 1500], on('E4', { bearingDeg: 180 })),
    ]);
    await car.drive(northwards(0, 4000), 110);
    expect(car.heard).toEqual(['Animals on the road in 1.5 kilometres.', 'Slippery road in 1.5 kilometres.']);
  });

  test('a shared road hears of both its numbers, and after they part only of its own', async () => {
    const car = await startCar(MOTORWAY, [
      point('animal', [0, 4000], on('E20')),
      point('accident', [2000, 7000], on('E20')),
      point('camera', [0, 7000], on('E4')),
    ]);
    await car.drive(northwards(2000, 8000), 110);
    expect(car.warnedOf).toEqual(['animal', 'camera']);
  });

  const BEYOND_THE_EXIT = [point('accident', [0, 3560], on('E4')), point('animal', [700, 2500], on('263'))];

  test('a car that takes the exit hears of the road that it comes to, not of the motorway', async () => {
    const car = await startCar(MOTORWAY, BEYOND_THE_EXIT);
    await car.drive([[0, 1000], ...EXIT, [600, 2500]]);
    expect(car.warnedOf).toEqual(['animal']);
  });

  test('a car that passes the exit keeps the hazard on screen, and hears of it a moment later', async () => {
    const car = await startCar(MOTORWAY, BEYOND_THE_EXIT);
    await car.drive(northwards(1000, 2100));
    expect(car.view.sightings).toMatchObject([{ hazard: { id: 'accident' }, tentative: true }]);
    await car.drive(northwards(2100, 2300));
    expect(car.warnedOf).toEqual(['accident']);
  });

  test('a station that stands by a ramp is heard on the motorway too', async () => {
    const car = await startCar(MOTORWAY, [point('freezeRisk', [45, 2300])]);
    await car.drive(northwards(0, 1000), 110);
    expect(car.heard).toEqual(['Freezing risk in 1.5 kilometres.']);
  });

  test('a hazard just after the merge is heard while still on the ramp', async () => {
    const car = await startCar(MOTORWAY, [
      point('accident', [0, 3100], on('E4')),
      point('animal', [0, 2300], on('E4')),
    ]);
    await car.drive(eastwards(1000, 150, 2500), 60);
    expect(car.heard).toEqual([]);
    await car.drive(ENTRY.slice(0, 2), 60);
    expect(car.warnedOf).toEqual(['accident']);
  });
});

describe('where the number breaks off', () => {
  const ring = (fromDeg, toDeg) => arc([0, 2000], 25, fromDeg, toDeg);
  const ROUNDABOUT = [
    line({ junction: 'roundabout' }, ...ring(360, 0)),
    road('55', northwards(0, 1975)),
    road('55', northwards(2025, 5000)),
    road('600', eastwards(25, 3000, 2000)),
  ];
  const HAZARDS = [
    point('accident', [0, 2100], on('55')),
    point('animal', [500, 2000], on('600')),
    point('camera', [0, 1900], on('55', { bearingDeg: 180 })),
  ];

  test('the road goes on through a roundabout, but neither sideways nor back', async () => {
    const car = await startCar(ROUNDABOUT, HAZARDS);
    await car.drive(northwards(0, 1975));
    await car.drive([...ring(180, 0), [0, 2200]], 25);
    expect(car.heard).toEqual(['Accident in 1.5 kilometres.']);
  });

  test('another exit is heard of once it is taken', async () => {
    const car = await startCar(ROUNDABOUT, HAZARDS);
    await car.drive([[0, 1800], ...ring(180, 90), [70, 2000]], 25);
    expect(car.warnedOf).toEqual(['accident', 'animal']);
  });

  test.each([
    [
      'takes another number',
      [road('55', northwards(0, 2000)), road('72', northwards(2000, 5000))],
      [0, 2100],
    ],
    [
      'goes on after a staggered crossing',
      [
        road('55', northwards(0, 2000)),
        road('72', [...eastwards(-900, 0, 2000), ...eastwards(100, 900, 2000)]),
        road('55', northwards(2000, 5000, 100)),
      ],
      [100, 2050],
    ],
  ])('where the road %s, a hazard just beyond is heard late but in time', async (_, roads, place) => {
    const car = await startCar(roads, [point('accident', place)]);
    await car.drive(northwards(0, 1500));
    expect(car.heard).toEqual([]);
    await car.drive(northwards(1500, 1900));
    expect(car.heard).toEqual(['Accident in 400 metres.']);
  });
});

describe('a stretch on the map', () => {
  test.each([
    ['the way it is drawn', northwards(0, 2000)],
    ['against the way it is drawn', northwards(8000, 6000)],
  ])('is announced before it begins, driven %s', async (_, way) => {
    const car = await startCar([MAIN], [ice(northwards(3000, 5000, 10), on('55'))]);
    await car.drive(way, 90);
    expect(car.heard).toEqual(['Slippery road in 1.5 kilometres.']);
    expect(car.view.sightings[0].distanceM).toBeCloseTo(1000, -2);
  });

  test('is at distance 0 from its start to its end, and gone after it', async () => {
    const car = await startCar([MAIN], [ice(northwards(500, 5000), on('55'))]);
    await car.drive(northwards(0, 550));
    const distancesM = new Set();
    await car.drive(northwards(550, 4990), 80, () => void distancesM.add(car.view.sightings[0]?.distanceM));
    expect([...distancesM]).toEqual([0]);
    await car.drive(northwards(4990, 5060));
    expect(car.view.sightings).toEqual([]);
  });
});
