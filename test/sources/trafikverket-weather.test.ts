import { describe, expect, it } from 'vitest';
import { inventedMeasurepoint } from '../../dev/providers/invented-trafikverket.ts';
import { DAY_MS, MINUTE_MS } from '../../src/units.ts';
import { at, NOW_MS, refreshed } from './harness.ts';

const point = (facts) =>
  inventedMeasurepoint({ id: '9901', name: 'Frostmyra', at: at(0), measuredAtMs: NOW_MS, ...facts });
const extra = (facts) => point({ id: '9901100', name: '9901 Frostmyra Fjärryta', at: at(10), ...facts });
const withPoints = (...measurepoints) => refreshed('trafikverket.weather', { measurepoints });

describe('a Swedish weather station', () => {
  it('keeps road, air and dew point apart', async () => {
    expect(
      (await withPoints(point({ name: 'Frostmyra GBG', roadTempC: 0, airTempC: 2, dewPointC: -3 }))).stations,
    ).toEqual([
      {
        id: 'trafikverket:station:9901',
        name: 'Frostmyra',
        position: at(0),
        roadNumber: null,
        roadTempC: 0,
        airTempC: 2,
        dewPointC: -3,
        iceReported: false,
        precipitating: false,
        measuredAtMs: NOW_MS,
        source: 'roadAuthority',
      },
    ]);
  });

  it.each([
    ['a cold road at its dew point', { roadTempC: 1, dewPointC: 0 }],
    ['snowfall on a cold, dry road', { roadTempC: -5, dewPointC: -12, precipitation: 'snow' }],
    ['freezing rain', { precipitation: 'freezing_rain' }],
    ['measured ice', { roadTempC: 2, ice: true }],
    ['a road exactly 15 degrees colder than the air', { roadTempC: -14.9, airTempC: 0.1, dewPointC: -5 }],
  ])('warns of %s', async (_, facts) => {
    expect((await withPoints(point(facts))).hazards).toMatchObject([{ type: 'freezeRisk' }]);
  });

  it.each([
    ['the precipitation "no" on a cold, dry road', { roadTempC: -5, dewPointC: -12, precipitation: 'no' }],
    ['a missing road temperature', { airTempC: 0, dewPointC: 0 }],
    ['a missing dew point', { roadTempC: 0.5 }],
    ['a road far colder than the air', { roadTempC: -10.7, airTempC: 12, dewPointC: 8 }],
    ['a road far below the dew point, with no air sensor', { roadTempC: -30, dewPointC: 8 }],
    ['an error code for a temperature', { roadTempC: -99.9, precipitation: 'rain' }],
    ['ice on a summer road', { roadTempC: 19, ice: true }],
    [
      'the last reading of a dead station',
      { roadTempC: -2, dewPointC: -2, measuredAtMs: NOW_MS - 61 * MINUTE_MS },
    ],
  ])('is silent about %s', async (_, facts) => {
    const { hazards, stations } = await withPoints(point(facts));
    expect(stations).toHaveLength(1);
    expect(hazards).toEqual([]);
  });
});

describe('an extra road sensor', () => {
  const main = point({ roadTempC: 2, airTempC: 1, dewPointC: 0 });

  it('makes one station with its parent, which then has the colder road', async () => {
    const { stations, hazards } = await withPoints(extra({ roadTempC: -1 }), main);
    expect(stations).toMatchObject([
      { id: 'trafikverket:station:9901', name: 'Frostmyra', position: at(0), roadTempC: -1, dewPointC: 0 },
    ]);
    expect(hazards).toHaveLength(1);
  });

  it.each([
    ['broken', { roadTempC: -40 }],
    ['dead', { roadTempC: -1, measuredAtMs: NOW_MS - DAY_MS }],
  ])('is ignored when %s', async (_, facts) => {
    expect((await withPoints(main, extra(facts))).stations).toMatchObject([
      { roadTempC: 2, measuredAtMs: NOW_MS },
    ]);
  });

  it("has its parent's id and a speakable name when it comes alone", async () => {
    expect((await withPoints(extra({ roadTempC: -1 }))).stations).toMatchObject([
      { id: 'trafikverket:station:9901', name: 'Frostmyra' },
    ]);
  });

  it('does not clear the warning when its parent turns malformed', async () => {
    const feed = await withPoints(main, extra({ roadTempC: -1 }));
    feed.records.measurepoints[0] = { ...main, Observation: 'down' };
    await feed.refresh();
    expect(feed.skipped).toHaveLength(1);
    expect(feed.hazards).toHaveLength(1);
  });
});
