// Every record in these tests is invented.
import { onTestFinished } from 'vitest';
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
import { addressesAt, LocalProviders } from '../../dev/providers/local-providers.ts';
import { serveOnLoopback } from '../../dev/providers/loopback-server.ts';
import { rulerAt } from '../../src/geo/geometry.ts';
import { isActive } from '../../src/hazards/lifetime.ts';
import { createSources } from '../../src/sources/create-sources.ts';
import { RecordCache } from '../../src/watch/record-cache.ts';
import { meteredFetch } from '../../tools/sources-check/metered-fetch.ts';

export const KEY = 'invented-secret-key';
export const NOW_MS = Date.parse('2027-01-12T06:00:00Z');
/** Around Haparanda, where all three providers are asked. */
export const BOX = [21.5, 64.5, 27, 67];

export const at = (northM, eastM = 0) => rulerAt(65.8).offset([23.9, 65.8], eastM, northM);
export const OUTLINE = [at(0), at(0, 9000), at(9000, 9000), at(9000)];

/** Each feed, and the stand-in's endpoint that it cannot do without. */
export const ENDPOINTS = {
  'trafikverket.situations': 'situations',
  'trafikverket.roadConditions': 'roadConditions',
  'trafikverket.weather': 'measurepoints',
  'trafikverket.cameras': 'cameras',
  'smhi.warnings': 'smhiWarnings',
  'fintraffic.messages': 'fintrafficMessages',
  'fintraffic.weather': 'fintrafficReadings',
};
export const FEED_IDS = Object.keys(ENDPOINTS);

/** Two hazards for each feed. */
export function twoOfEach() {
  const two = (build) => [1, 2].map((id) => build(id, at(id * 1000)));
  const freezing = { measuredAtMs: NOW_MS, roadTempC: -2, airTempC: -1, dewPointC: -2 };
  return {
    situations: two((id, place) =>
      inventedSituation({
        id: `${id}`,
        kind: 'accident',
        at: place,
        line: [place, at(5000)],
        fromMs: NOW_MS,
      }),
    ),
    roadConditions: two((id, place) =>
      inventedRoadCondition({ id: `${id}`, code: 4, info: ['Is'], line: [place, at(5000)] }),
    ),
    measurepoints: two((id, place) =>
      inventedMeasurepoint({ id: `${id}`, name: 'Frostmyra', at: place, ...freezing }),
    ),
    cameras: two((id, place) => inventedCamera({ id: `${id}`, at: place, lensDeg: 180 })),
    smhiWarnings: two((id) => inventedSmhiWarning({ id, outline: OUTLINE, fromMs: NOW_MS })),
    fintrafficMessages: two((id, coordinates) =>
      inventedFintrafficMessage({
        id: `${id}`,
        geometry: { type: 'Point', coordinates },
        phrases: ['Onnettomuus'],
        road: 29,
        fromMs: NOW_MS,
      }),
    ),
    fintrafficStations: two((id, place) =>
      inventedFintrafficStation({ id, name: 'vt29_Tornio_Keksitty', at: place }),
    ),
    fintrafficReadings: two((id) =>
      inventedFintrafficReading({ id, measuredAtMs: NOW_MS, values: { TIE_1: -2, KASTEPISTE: -2 } }),
    ),
  };
}

/** One real feed with the watch's real cache, refreshed by hand. */
export class FeedUnderTest {
  cache = new RecordCache([]);
  memo = null;
  box = BOX;
  nowMs = NOW_MS;
  skipped = [];
  exchanges = [];

  constructor(id, settings) {
    this.id = id;
    this.settings = {
      trafikverketKey: KEY,
      ...settings,
      fetch: meteredFetch(settings.fetch, this.exchanges),
    };
    this.relaunch();
  }

  /** Loses all but what the database would keep. */
  relaunch() {
    this.feed = createSources(this.settings)
      .flatMap(({ feeds }) => feeds)
      .find(({ id }) => id === this.id);
    this.cache = new RecordCache(structuredClone([...this.cache.entries.values()]));
  }

  async refresh(signal = new AbortController().signal) {
    const { box, nowMs, memo, cache } = this;
    const update = await this.feed.fetch({ box, nowMs, signal, memo, held: cache.held });
    cache.apply(update, nowMs);
    this.memo = update.memo;
    this.skipped = update.skipped;
    return update;
  }

  /** The hazards that hold now. */
  get hazards() {
    return [...this.cache.entries.values()]
      .flatMap(({ hazards }) => hazards)
      .filter((hazard) => isActive(hazard, this.nowMs, this.nowMs));
  }

  get stations() {
    return [...this.cache.held.values()].flatMap(({ station }) => station ?? []);
  }
}

/** A feed after its first refresh from stand-ins that hold these records. */
export async function refreshed(feedId, records) {
  const providers = new LocalProviders(records);
  const feed = new FeedUnderTest(feedId, { fetch: providers.fetch });
  await feed.refresh();
  return Object.assign(feed, { providers, records: providers.records });
}

/** The stand-ins behind real HTTP, until the test ends. */
export async function overHttp(records = twoOfEach()) {
  const providers = new LocalProviders(records);
  const server = await serveOnLoopback(providers);
  onTestFinished(() => server.close());
  return { providers, server, settings: { fetch, trafikverketKey: KEY, ...addressesAt(server.origin) } };
}

/** A feed that gets the same reply whatever it asks. */
export const answeredWith = (feedId, reply, status = 200) =>
  new FeedUnderTest(feedId, {
    fetch: async () => new Response(typeof reply === 'string' ? reply : JSON.stringify(reply), { status }),
  });

export const trafikverketReply = (result) => ({ RESPONSE: { RESULT: [result] } });
