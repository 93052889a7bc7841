import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  inventedFintrafficMessage,
  inventedFintrafficReading,
  inventedFintrafficStation,
} from '../../dev/providers/invented-fintraffic.ts';
import { inventedSmhiWarning } from '../../dev/providers/invented-smhi.ts';
import {
  inventedCamera,
  inventedMeasurepoint,
  inventedRoadCondition,
  inventedSituation,
} from '../../dev/providers/invented-trafikverket.ts';
import { LocalProviders } from '../../dev/providers/local-providers.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/units.ts';
import {
  answeredWith,
  BOX,
  ENDPOINTS,
  FEED_IDS,
  FeedUnderTest,
  trafikverketReply,
  twoOfEach,
} from './harness.ts';

const IDS = [1, 2, 3];
const BOXES = [BOX, [23, 65, 28.5, 67.5]];
/** In the first box, in both, in the second, and in neither. */
const PLACES = [
  [22, 65.5],
  [24, 66],
  [28, 66],
  [21, 63],
];

/** A provider's record at a place. At level 0 it is still listed, but no longer a hazard. */
const BUILDERS = {
  situations: (id, at, level) =>
    inventedSituation({ id: `${id}`, at, kind: ['closure', 'animal', 'accident'][level] }),
  roadConditions: (id, at, level) =>
    inventedRoadCondition({ id: `${id}`, line: [at, [at[0], at[1] + 0.1]], code: level + 1 }),
  measurepoints: (id, at, level, measuredAtMs) =>
    inventedMeasurepoint({
      id: `${id}`,
      name: 'Frostmyra',
      at,
      measuredAtMs,
      roadTempC: 2 - 2 * level,
      dewPointC: 0,
    }),
  cameras: (id, at, level) => ({
    ...inventedCamera({ id: `${id}`, at, lensDeg: 90 * level }),
    Deleted: level === 0,
  }),
  smhiWarnings: (id, at, level) =>
    inventedSmhiWarning({
      id,
      outline: [at, [25, 68], [26, 68]],
      level: ['MESSAGE', 'YELLOW', 'RED'][level],
    }),
  fintrafficMessages: (id, coordinates, level) =>
    inventedFintrafficMessage({
      id: `${id}`,
      geometry: { type: 'Point', coordinates },
      phrases: ['Poroja tiellä'],
      kind: ['ended', 'general', 'accident report'][level],
    }),
  fintrafficReadings: (id, _, level, measuredAtMs) =>
    inventedFintrafficReading({ id, measuredAtMs, values: { KELI_1: [1, 5, 7][level] } }),
};

const FAULTS = ['unreachable', 'dropMidBody', 'quota', 'wrongShape', 'cutOff', 'errorUnder200', 'retired'];

const rarely = (arbitrary, usual) => fc.oneof({ arbitrary: fc.constant(usual), weight: 4 }, arbitrary);

/** What happens between one refresh and the next. */
const interval = fc.record({
  edits: fc.array(
    fc.record({
      id: fc.constantFrom(...IDS),
      place: fc.constantFrom(...PLACES),
      level: fc.constantFrom(2, 1, 0, 'removed'),
    }),
    { maxLength: 3 },
  ),
  pauseMs: rarely(fc.constantFrom(5 * HOUR_MS, 25 * HOUR_MS, 9 * DAY_MS), 5 * MINUTE_MS),
  newBox: rarely(fc.constantFrom(...BOXES), null),
  relaunch: rarely(fc.constant(true), false),
  faultByRequest: rarely(
    fc.array(fc.option(fc.constantFrom(...FAULTS), { freq: 2, nil: undefined }), { maxLength: 3 }),
    [],
  ),
});

describe.each(FEED_IDS)('the cache of %s', (feedId) => {
  const endpoint = ENDPOINTS[feedId];

  it('equals a full fetch after any changes, moves, failures, pauses and relaunches', async () => {
    const property = fc.asyncProperty(
      fc.array(interval, { minLength: 8, maxLength: 12 }),
      async (intervals) => {
        const providers = new LocalProviders({
          fintrafficStations: IDS.map((id) =>
            inventedFintrafficStation({ id, name: 'vt4_Kemi', at: PLACES[id] }),
          ),
        });
        const published = new Map();
        let faults = [];
        const fetch = (url, request) => {
          providers.faults = { all: faults.shift() };
          return providers.fetch(url, request);
        };
        const feed = new FeedUnderTest(feedId, { fetch });

        for (const { edits, pauseMs, newBox, relaunch, faultByRequest } of intervals) {
          for (const { id, place, level } of edits) {
            if (level === 'removed') published.delete(id);
            else published.set(id, BUILDERS[endpoint](id, place, level, feed.nowMs));
          }
          providers.records[endpoint] = [...published.values()];
          feed.nowMs += pauseMs;
          if (pauseMs > DAY_MS) providers.forgetDeletions();
          feed.box = newBox ?? feed.box;
          if (relaunch) feed.relaunch();

          faults = [...faultByRequest];
          const complete = await feed.refresh().then(
            ({ extent }) => extent !== 'cutOff',
            () => false,
          );
          faults = [];
          expect(complete || faultByRequest.some(Boolean)).toBe(true);
          if (!complete) continue;

          const fresh = Object.assign(new FeedUnderTest(feedId, { fetch }), {
            box: feed.box,
            nowMs: feed.nowMs,
          });
          await fresh.refresh();
          expect(Object.fromEntries(feed.cache.held)).toEqual(Object.fromEntries(fresh.cache.held));
        }
      },
    );
    await fc.assert(property, { seed: 6, numRuns: endpoint === 'roadConditions' ? 100 : 20 });
  });
});

describe.each([
  ['trafikverket.situations', 'Situation'],
  ['trafikverket.roadConditions', 'RoadCondition'],
  ['trafikverket.weather', 'WeatherMeasurepoint'],
  ['trafikverket.cameras', 'TrafficSafetyCamera'],
])('%s from a saved reply that ignores the query', (feedId, typeName) => {
  it.each([undefined, { LASTCHANGEID: '7000000000000000001' }])(
    'keeps the very same hazards at every refresh, with INFO %j',
    async (INFO) => {
      const feed = answeredWith(
        feedId,
        trafikverketReply({ [typeName]: twoOfEach()[ENDPOINTS[feedId]], INFO }),
      );
      await feed.refresh();
      const first = feed.hazards;
      await feed.refresh();
      await feed.refresh();
      expect(feed.hazards.map((hazard) => first.indexOf(hazard))).toEqual([0, 1]);
      expect(feed.exchanges).toHaveLength(3);
    },
  );
});
