import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/units.ts';
import { START_MS, station } from '../support/scene.ts';
import { at, eastwards, line, northwards, startCar } from './drives.ts';

const roadWithBridge = (fromM, toM) => [
  line({ ref: '55' }, ...northwards(-3000, fromM)),
  line({ ref: '55', bridge: 'yes' }, ...northwards(fromM, toM)),
  line({ ref: '55' }, ...northwards(toM, 8000)),
];

/** Too warm to fire by itself, and just cold enough for a bridge. */
const chilly = (eastM, more = {}) =>
  station(0, {
    id: `at ${eastM}`,
    position: at(eastM, 2000),
    roadTempC: 3,
    airTempC: 3,
    dewPointC: 0,
    ...more,
  });
const mild = (eastM, more = {}) => chilly(eastM, { roadTempC: 3.1, ...more });

const WARNING = ['Freezing risk on a bridge in 1.5 kilometres.'];

test.each([
  ['a station 2 °C from firing', [chilly(5000)], WARNING],
  ['a station a little warmer', [mild(5000)], []],
  ['a cold but dry station', [chilly(5000, { roadTempC: 0, dewPointC: -8 })], []],
  ['a station 14.9 km away', [chilly(14_900)], WARNING],
  ['a station 15.1 km away', [chilly(15_100)], []],
  ['a mild station nearer than a chilly one', [chilly(5000), mild(3000)], []],
  ['a stale reading', [chilly(5000, { measuredAtMs: START_MS - 61 * MINUTE_MS })], []],
  [
    'a nearer station that is stale',
    [chilly(5000), mild(3000, { measuredAtMs: START_MS - 61 * MINUTE_MS })],
    WARNING,
  ],
  [
    'a nearer station that goes stale on the way',
    [chilly(5000), mild(3000, { measuredAtMs: START_MS - 59.8 * MINUTE_MS })],
    WARNING,
  ],
  ['a nearer station with no road temperature', [chilly(5000), mild(3000, { roadTempC: null })], WARNING],
  ['a nearer station with a broken sensor', [mild(5000), chilly(3000, { roadTempC: -40 })], []],
])('a bridge is judged by the nearest usable station: %s', async (_, stations, heard) => {
  const car = await startCar(roadWithBridge(2000, 2060), [], stations);
  await car.drive(northwards(0, 2500));
  expect(car.heard).toEqual(heard);
});

test.each([
  [17, []],
  [20, WARNING],
])('a bridge counts from 20 m: %i m', async (lengthM, heard) => {
  const car = await startCar(roadWithBridge(2000, 2000 + lengthM), [], [chilly(5000)]);
  await car.drive(northwards(0, 2500));
  expect(car.heard).toEqual(heard);
});

test('a bridge that spans tiles is one hazard, the same from both ends, and names its station', async () => {
  const sighted = [];
  for (const way of [northwards(0, 500), northwards(5000, 4500)]) {
    const car = await startCar(roadWithBridge(1000, 4000), [], [chilly(5000)]);
    await car.drive(way);
    sighted.push(...car.view.sightings.map(({ hazard }) => hazard));
  }
  expect(sighted).toMatchObject([
    { id: expect.stringContaining('bridge'), stationId: 'at 5000', validToMs: START_MS + 60 * MINUTE_MS },
    { id: sighted[0].id },
  ]);
});

test('a bridge is silent for the road that passes under it', async () => {
  const roads = [
    line({ ref: '55' }, ...northwards(0, 5000)),
    line({ ref: '600', bridge: 'yes' }, ...eastwards(-40, 40, 2000)),
    line({ ref: '600' }, ...eastwards(40, 3000, 2000)),
  ];
  const car = await startCar(roads, [], [chilly(5000)]);
  await car.drive(northwards(0, 2500));
  expect(car.heard).toEqual([]);
  await car.drive(eastwards(3000, 1000, 2000));
  expect(car.heard).toEqual(WARNING);
});

test('a new reading changes the verdict on a bridge that is already in sight', async () => {
  const car = await startCar(roadWithBridge(2000, 2060), [], [mild(5000)]);
  await car.drive(northwards(-500, 0), 15);
  expect(car.view.sightings).toEqual([]);
  car.scene.source.stations = [chilly(5000)];
  await car.drive(northwards(0, 1000), 15);
  expect(car.view.sightings).toHaveLength(1);
});
