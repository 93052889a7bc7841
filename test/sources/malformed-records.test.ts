import { set } from 'es-toolkit/compat';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LocalProviders } from '../../dev/providers/local-providers.ts';
import { verticesOf } from '../../dev/providers/wire.ts';
import { SourceError } from '../../src/sources/road-data-source.ts';
import { HOUR_MS, MINUTE_MS } from '../../src/units.ts';
import {
  answeredWith,
  ENDPOINTS,
  FEED_IDS,
  FeedUnderTest,
  refreshed,
  trafikverketReply,
  twoOfEach,
} from './harness.ts';

describe.each([
  ['trafikverket.situations', 'Deviation.0.StartTime'],
  ['trafikverket.roadConditions', 'ConditionCode'],
  ['trafikverket.weather', 'Observation.Surface.Temperature.Value'],
  ['trafikverket.cameras', 'Geometry.WGS84'],
  ['smhi.warnings', 'warningAreas.0.area'],
  ['fintraffic.messages', 'geometry.coordinates'],
  ['fintraffic.weather', 'sensorValues.0.value'],
])('%s with a bad %s', (feedId, path) => {
  const damage = (records, index) => set(records[ENDPOINTS[feedId]][index], path, 'near 23.91 65.81');

  it('skips that record alone, and names it without quoting the value', async () => {
    const records = twoOfEach();
    damage(records, 0);
    const { hazards, skipped } = await refreshed(feedId, records);
    expect(hazards).toMatchObject([{ id: expect.stringContaining(':2') }]);
    expect(skipped).toEqual([expect.stringMatching(/^\w+:\w+:1 \S+: /)]);
    expect(skipped[0]).not.toContain('65.8');
  });

  it('keeps the hazard that was held, though only a camera for ever', async () => {
    const feed = await refreshed(feedId, twoOfEach());
    damage(feed.records, 0);
    const holdsIt = () => feed.hazards.some(({ id }) => id.includes(':1'));
    await feed.refresh();
    expect(feed.skipped).toHaveLength(1);
    expect(holdsIt()).toBe(true);
    for (let hour = 0; hour < 12; hour++) {
      feed.nowMs += HOUR_MS;
      await feed.refresh();
    }
    expect(holdsIt()).toBe(feedId === 'trafikverket.cameras');
  });

  it('fails when every record has it', async () => {
    const feed = await refreshed(feedId, twoOfEach());
    for (const index of [0, 1]) damage(feed.records, index);
    await expect(feed.refresh()).rejects.toMatchObject({ kind: 'unreadable', skipped: { length: 2 } });
  });
});

it('keeps a hazard for a quarter of an hour when a record that may be it has lost its id', async () => {
  const feed = await refreshed('trafikverket.situations', twoOfEach());
  delete feed.records.situations[0].Deviation[0].Id;
  const counts = [];
  for (const minutes of [0, 14, 1]) {
    feed.nowMs += minutes * MINUTE_MS;
    await feed.refresh();
    counts.push(feed.hazards.length);
  }
  expect(counts).toEqual([2, 2, 1]);
});

it.each([
  ['a flood of records', `[${'0,'.repeat(100_000)}0]`, 'tooLarge'],
  ['a flood of malformed records', `[${'0,'.repeat(20_000)}0]`, 'unreadable'],
  ['endless nesting', `${'['.repeat(100_000)}${']'.repeat(100_000)}`, 'unreadable'],
  [
    'an endless line',
    JSON.stringify([{ Id: '1', Geometry: { WGS84: `POINT (${'1'.repeat(2_000_000)}` } }]),
    'unreadable',
  ],
])('refuses %s', async (_, list, kind) => {
  const reply = JSON.stringify(trafikverketReply({ TrafficSafetyCamera: null })).replace('null', list);
  await expect(answeredWith('trafikverket.cameras', reply).refresh()).rejects.toMatchObject({ kind });
});

describe.each(FEED_IDS)('%s with damaged replies', (feedId) => {
  const pathsIn = (value) =>
    typeof value === 'object' && value !== null
      ? Object.entries(value).flatMap(([key, inner]) => [
          [key],
          ...pathsIn(inner).map((path) => [key, ...path]),
        ])
      : [];

  const oddValue = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(
      undefined,
      null,
      '',
      -1e308,
      [[]],
      '__proto__',
      'constructor',
      'POINT (NaN 1)',
      'POLYGON ((1 1))',
      '2027-02-30T25:00:00Z',
      '0000-01-01T00:00',
    ),
  );
  const replaceValues = fc
    .array(fc.tuple(fc.nat(), oddValue), { minLength: 1, maxLength: 4 })
    .map((edits) => (text) => {
      const json = JSON.parse(text);
      for (const [where, value] of edits) {
        const paths = pathsIn(json);
        set(json, paths[where % paths.length], structuredClone(value));
      }
      return JSON.stringify(json);
    });
  const spliceText = fc.tuple(fc.nat(), fc.nat(40), fc.string({ maxLength: 3 })).map(
    ([where, length, insert]) =>
      (text) =>
        text.slice(0, where % text.length) + insert + text.slice((where % text.length) + length),
  );

  function expectSound({ hazards, stations }) {
    for (const { geometry, validFromMs, validToMs, bearingDeg, severity } of hazards) {
      const vertices = verticesOf(geometry.coordinates);
      expect(vertices.length).toBeGreaterThan(0);
      expect(vertices.every(([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90)).toBe(true);
      expect([validFromMs ?? 0, validToMs ?? 0, bearingDeg ?? 0, severity].every(Number.isFinite)).toBe(true);
    }
    for (const { position, measuredAtMs, roadTempC } of stations) {
      expect([...position, measuredAtMs, roadTempC ?? 0].every(Number.isFinite)).toBe(true);
    }
  }

  it('gives sound hazards or a source error, and nothing else', async () => {
    const damages = fc.array(fc.oneof(replaceValues, replaceValues, spliceText, fc.constant(String)), {
      minLength: 4,
      maxLength: 4,
    });
    const property = fc.asyncProperty(damages, async (damageByRequest) => {
      const providers = new LocalProviders(twoOfEach());
      let requests = 0;
      const feed = new FeedUnderTest(feedId, {
        fetch: async (url, request) =>
          new Response(damageByRequest[requests++ % 4](await (await providers.fetch(url, request)).text())),
      });
      for (let refresh = 0; refresh < 3; refresh++) {
        await feed.refresh().catch((error) => expect(error).toBeInstanceOf(SourceError));
        expectSound(feed);
      }
    });
    await fc.assert(property, { seed: 6, numRuns: 100 });
  });
});
