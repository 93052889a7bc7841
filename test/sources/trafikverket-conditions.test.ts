import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { inventedRoadCondition } from '../../dev/providers/invented-trafikverket.ts';
import { LocalProviders } from '../../dev/providers/local-providers.ts';
import { at, FeedUnderTest, refreshed } from './harness.ts';

const FEED = 'trafikverket.roadConditions';
const LINE = [at(0), at(20_000)];
const stretch = (facts = {}, fields = {}) => ({
  ...inventedRoadCondition({ id: '1', line: LINE, code: 4, ...facts }),
  ...fields,
});
const withStretches = (...roadConditions) => refreshed(FEED, { roadConditions });

const asksForLines = ({ body }) => body.includes('<INCLUDE>Geometry.WGS84');
/** The ids whose lines were asked for since the last call. */
const linesAskedFor = (feed) =>
  feed.exchanges
    .splice(0)
    .filter(({ request }) => asksForLines(request))
    .flatMap(({ request }) => /<IN name="Id" value="(.*?)"/.exec(request.body)[1].split(','));

describe('what a road condition means', () => {
  it.each([
    [1, { ConditionInfo: ['Torrt'] }, 'silent'],
    [1, { ConditionInfo: ['fläckvis Våt'], Cause: ['Dis', 'Dimma'] }, 'silent'],
    [1, { ConditionInfo: ['Is- och snöfritt'] }, 'silent'],
    [1, { LocationText: 'Is - Snöberga', Measure: ['Ishyvling', 'Halkbekämpning'] }, 'silent'],
    [1, { ConditionInfo: ['fläckvis Is'] }, 'reported'],
    [1, { ConditionInfo: ['PACKAD SNÖ'] }, 'reported'],
    [1, { ConditionInfo: ['Moddsträngar'] }, 'reported'],
    [1, { ConditionInfo: ['Våt'], Cause: ['Underkylt regn'] }, 'risk'],
    [2, {}, 'risk'],
    [2, { ConditionInfo: ['fläckvis Våt'] }, 'risk'],
    [2, { ConditionInfo: ['Våt'], Warning: ['Risk för halka'], Cause: ['Frost'] }, 'risk'],
    [2, { Warning: ['Risk för ishalka'] }, 'risk'],
    [2, { Warning: ['Halka'] }, 'reported'],
    [2, { ConditionInfo: ['is med bart i hjulspår'] }, 'reported'],
    [2, { ConditionInfo: ['lössnö'] }, 'reported'],
    [3, {}, 'reported'],
    [4, { ConditionText: undefined }, 'reported'],
  ])('code %i with %j is %s', async (code, fields, expected) => {
    const { hazards } = await withStretches(stretch({ code }, fields));
    expect(hazards[0]?.evidence.kind ?? 'silent').toBe(expected);
  });

  it('ranks a risk below ice, and ice below a very difficult road', async () => {
    const { hazards } = await withStretches(...[2, 4, 3].map((code) => stretch({ id: `${code}`, code })));
    expect(hazards.map(({ severity }) => severity)).toEqual([1, 2, 3]);
  });

  it('gives the whole of a stretch that crosses the edge of the box', async () => {
    const line = [
      [21.2, 65],
      [21.7, 65.1],
    ];
    expect((await withStretches(stretch({ line, road: 'E 4' }))).hazards).toMatchObject([
      {
        id: 'trafikverket:condition:1',
        type: 'slippery',
        roadNumber: 'E4',
        geometry: { coordinates: [line] },
      },
    ]);
  });
});

describe('what road conditions cost', () => {
  it('fetches a line only when its stretch turns slippery or is redrawn', async () => {
    const feed = await withStretches(stretch(), stretch({ id: '2', code: 1 }));
    expect(linesAskedFor(feed)).toEqual(['1']);

    feed.records.roadConditions = [
      stretch({ code: 3 }, { ModifiedTime: '2027-01-12T06:00:00Z' }),
      stretch({ id: '2' }),
    ];
    feed.relaunch();
    feed.box = [22, 64.5, 27.5, 67];
    await feed.refresh();
    expect(linesAskedFor(feed)).toEqual(['2']);

    feed.records.roadConditions[0] = stretch({ line: [at(0), at(30_000)] });
    await feed.refresh();
    expect(linesAskedFor(feed)).toEqual(['1']);
  });

  it('gets nothing when nothing has changed', async () => {
    const feed = await withStretches(stretch());
    expect(await feed.refresh()).toMatchObject({ extent: 'changes', records: [] });
    expect(feed.hazards).toHaveLength(1);
  });

  it('gets all lines in the end over a link that manages only one batch in each attempt', async () => {
    const providers = new LocalProviders({ roadConditions: range(70).map((id) => stretch({ id: `${id}` })) });
    let batches = 0;
    const feed = new FeedUnderTest(FEED, {
      fetch: (url, request) =>
        asksForLines(request) && ++batches % 2 === 0
          ? Promise.reject(new Error())
          : providers.fetch(url, request),
    });
    await expect(feed.refresh()).rejects.toThrow();
    await expect(feed.refresh()).rejects.toThrow();
    await feed.refresh();
    expect(feed.hazards).toHaveLength(70);
    expect(linesAskedFor(feed)).toHaveLength(70);
  });
});

describe('a stretch whose line cannot be read', () => {
  const lineless = stretch({ id: '2' }, { Geometry: { WGS84: 'LINESTRING (' } });

  it('is logged, and tried again at the next refresh', async () => {
    const feed = await withStretches(stretch(), lineless);
    expect(feed.hazards).toHaveLength(1);
    expect(feed.skipped).toEqual(['trafikverket:condition:2 Geometry: No readable line']);
    await feed.refresh();
    expect(linesAskedFor(feed)).toEqual(['1', '2', '2']);
  });

  it('is a failure, not a quiet road, when no slippery stretch can be placed', async () => {
    await expect(withStretches(stretch({ code: 1 }), lineless)).rejects.toMatchObject({ kind: 'unreadable' });
  });
});
