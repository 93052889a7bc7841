import { describe, expect, it } from 'vitest';
import { inventedDeviation, inventedSituation } from '../../dev/providers/invented-trafikverket.ts';
import { HOUR_MS } from '../../src/units.ts';
import { answeredWith, at, NOW_MS, refreshed, trafikverketReply } from './harness.ts';

const FEED = 'trafikverket.situations';
const deviation = (facts = {}, fields = {}) => ({
  ...inventedDeviation({ id: 'SE_1', kind: 'accident', at: at(0), ...facts }),
  ...fields,
});
const withDeviations = (...Deviation) => refreshed(FEED, { situations: [{ Id: 'GUID1', Deviation }] });
const hazardsOf = async (facts, fields) => (await withDeviations(deviation(facts, fields))).hazards;

describe('what a situation means', () => {
  it('gives an accident with its road, times and text', async () => {
    const facts = { road: 'Väg 56', message: 'Två bilar.', fromMs: NOW_MS, toMs: NOW_MS + HOUR_MS };
    expect(await hazardsOf(facts, { SeverityCode: 5, LocationDescriptor: 'Vid Provby' })).toEqual([
      {
        id: 'trafikverket:situation:SE_1',
        type: 'accident',
        geometry: { type: 'Point', coordinates: at(0) },
        roadNumber: '56',
        bearingDeg: null,
        severity: 3,
        evidence: { kind: 'reported' },
        description: 'Två bilar.\nVid Provby',
        validFromMs: NOW_MS,
        validToMs: NOW_MS + HOUR_MS,
        source: 'roadAuthority',
        stationId: null,
      },
    ]);
  });

  it.each([
    ['animal', 'animal'],
    ['slippery', 'slippery'],
    ['oil', 'slippery'],
  ])('reads %s as %s', async (kind, type) => {
    expect(await hazardsOf({ kind })).toMatchObject([{ type }]);
  });

  it('leaves out the closures, roadworks and ferries that come with an accident, whatever their text', async () => {
    const others = ['closure', 'roadworks', 'ferry'].map((kind) =>
      deviation({ id: kind, kind, message: 'Olycka vid viltstängsel, halka.' }),
    );
    const feed = await withDeviations(...others, deviation());
    expect(feed.hazards).toMatchObject([{ type: 'accident' }]);
    expect(feed.skipped).toEqual([]);
  });

  it('knows an accident without a type by its icon, but lets a type overrule the icon', async () => {
    expect(await hazardsOf({}, { MessageTypeValue: undefined, IconId: 'roadAccident' })).toHaveLength(1);
    expect(await hazardsOf({ kind: 'closure' }, { IconId: 'roadAccident' })).toEqual([]);
  });

  it.each([
    ['suspended', {}, { Suspended: true }],
    ['ended', { toMs: NOW_MS - 1 }, {}],
    ['not yet valid', { fromMs: NOW_MS + 1 }, {}],
    ['about potholes', { kind: 'oil' }, { MessageCodeValue: 'roadSurfaceInPoorCondition' }],
  ])('is silent when %s', async (_, facts, fields) => {
    expect(await hazardsOf(facts, fields)).toEqual([]);
  });

  it('is silent when deleted, should the provider send it anyway', async () => {
    const Situation = [true, false].map((Deleted) => ({
      ...inventedSituation({ id: `deleted-${Deleted}`, kind: 'accident', at: at(0) }),
      Deleted,
    }));
    const feed = answeredWith(FEED, trafikverketReply({ Situation }));
    await feed.refresh();
    expect(feed.hazards).toMatchObject([{ id: 'trafikverket:situation:deleted-false' }]);
  });

  it('still warns when only a text or the severity is damaged', async () => {
    expect(await hazardsOf({}, { Message: 7, SeverityCode: 'high', RoadNumber: null })).toMatchObject([
      { severity: 2, roadNumber: null },
    ]);
  });
});

describe('where a situation lies', () => {
  const line = [at(0), at(0, 2000), at(300, 4000)];

  it('covers its whole line, not the point midway along it', async () => {
    const [hazard] = await hazardsOf({ at: line[1], line });
    expect(hazard).toMatchObject({
      geometry: { type: 'MultiLineString', coordinates: [line] },
      bearingDeg: null,
    });
  });

  it('is fetched when only its line reaches into the box', async () => {
    expect(
      await hazardsOf({
        at: [21.3, 65],
        line: [
          [21.1, 65],
          [21.6, 65],
        ],
      }),
    ).toHaveLength(1);
    expect(
      await hazardsOf({
        at: [21.3, 65],
        line: [
          [21.1, 65],
          [21.4, 65],
        ],
      }),
    ).toEqual([]);
  });

  it('concerns traffic that follows its line, when it affects one direction', async () => {
    expect((await hazardsOf({ line, oneDirection: true }))[0].bearingDeg).toBeCloseTo(86, 0);
  });

  it.each([
    ['has no line', undefined],
    ['bends too much for one heading', [at(0), at(1000), at(1000, 300), at(0, 300)]],
    ['is too short to have a heading', [at(0), at(3)]],
  ])('applies both ways when it affects one direction but %s', async (_, line) => {
    expect(await hazardsOf({ line, oneDirection: true })).toMatchObject([{ bearingDeg: null }]);
  });

  it.each([
    ['POINT Z (23.9 65.8 12)', [23.9, 65.8]],
    ['POINT (23.9 65.8 12)', [23.9, 65.8]],
    [
      'LINESTRING (23.9 65.8 1, 24 65.9 2)',
      [
        [
          [23.9, 65.8],
          [24, 65.9],
        ],
      ],
    ],
    [
      'MULTILINESTRING ((23.9 65.8, 24 65.9))',
      [
        [
          [23.9, 65.8],
          [24, 65.9],
        ],
      ],
    ],
  ])('reads %s', async (WGS84, coordinates) => {
    expect((await hazardsOf({}, { Geometry: { Line: { WGS84 } } }))[0].geometry.coordinates).toEqual(
      coordinates,
    );
  });

  it.each([
    'LINESTRING (23.9 65.8',
    'LINESTRING EMPTY',
    'LINESTRING (906494 7327833, 906495 7327834)',
    'LINESTRING (0 0, 0 0)',
  ])('falls back on its point when its line is %s', async (WGS84) => {
    const Geometry = { Point: { WGS84: 'POINT (23.9 65.8)' }, Line: { WGS84 } };
    expect(await hazardsOf({}, { Geometry })).toMatchObject([{ geometry: { type: 'Point' } }]);
  });
});

describe('when a situation holds', () => {
  it.each([
    ['2026-01-12T06:10:00.000+01:00', '2026-01-12T05:10:00Z'],
    ['2026-01-12T06:10:00', '2026-01-12T05:10:00Z'],
    ['2026-07-12T06:10:00.000', '2026-07-12T04:10:00Z'],
    ['2026-03-29T01:59:00', '2026-03-29T00:59:00Z'],
    ['2026-03-29T03:00:00', '2026-03-29T01:00:00Z'],
    ['2026-10-25T01:59:00', '2026-10-24T23:59:00Z'],
    ['2026-10-25T03:00:00', '2026-10-25T02:00:00Z'],
  ])('reads the Swedish time %s as %s', async (StartTime, utc) => {
    expect(await hazardsOf({}, { StartTime })).toMatchObject([{ validFromMs: Date.parse(utc) }]);
  });

  it('follows a daily schedule in Swedish time, across midnight, until its period ends', async () => {
    const Schedule = [
      {
        EndOfPeriod: '2027-01-14T00:00:00+01:00',
        RecurringTimePeriodOfDay: [{ Start: '22:00', End: '06:00' }],
      },
    ];
    const feed = await withDeviations(deviation({ kind: 'animal' }, { Schedule }));
    const expected = {
      '12T21:59': 0,
      '12T22:00': 1,
      '13T05:59': 1,
      '13T06:00': 0,
      '13T23:00': 1,
      '14T00:30': 0,
      '14T23:00': 0,
    };
    for (const [time, count] of Object.entries(expected)) {
      feed.nowMs = Date.parse(`2027-01-${time}+01:00`);
      await feed.refresh();
      expect(feed.hazards, time).toHaveLength(count);
    }
  });
});
