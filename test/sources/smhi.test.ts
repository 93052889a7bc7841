import { describe, expect, it } from 'vitest';
import { inventedSmhiWarning } from '../../dev/providers/invented-smhi.ts';
import { HOUR_MS } from '../../src/units.ts';
import { at, NOW_MS, OUTLINE, refreshed } from './harness.ts';

const warning = (facts = {}, areaFields = {}) =>
  inventedSmhiWarning({ id: 7, outline: OUTLINE, ...facts }, areaFields);
const withWarnings = (...smhiWarnings) => refreshed('smhi.warnings', { smhiWarnings });
const coded = (event, area) => ({
  ...warning({}, { eventDescription: { sv: 'Väder', code: area } }),
  event: { sv: 'Väder', code: event },
});

describe('an SMHI warning', () => {
  it("keeps SMHI's own label and unedited text, in both languages", async () => {
    const text = { sv: 'Första raden.\nAndra raden.', en: 'First line.\nSecond line.' };
    const { hazards } = await withWarnings(
      warning({ level: 'ORANGE', text }, { areaName: { sv: 'Provlän' } }),
    );
    expect(hazards).toMatchObject([
      { id: 'smhi:warning:7', type: 'slippery', severity: 2, source: 'weather', validToMs: null },
    ]);
    expect(hazards[0].evidence).toEqual({
      kind: 'official',
      issuer: 'SMHI',
      label: { sv: 'Orange varning, Plötslig ishalka', en: 'Orange warning, Black ice' },
      text: {
        sv: `Provlän\n\nHändelsebeskrivning\n${text.sv}`,
        en: `Provlän\n\nDescription of incident\n${text.en}`,
      },
    });
  });

  it.each([
    ['SNOW', 'OTHER', 1],
    ['WIND', 'WIND_SNOW', 1],
    ['OTHER', 'ICE', 1],
    ['WIND_MOUNTAINS_SNOW', 'OTHER', 1],
    ['WIND', 'WIND', 0],
    ['WIND_SEA', 'GALE_LOW', 0],
    ['ICE_ACCRETION', 'SEVERE_ICE_ACCRETION', 0],
    ['ICE_ACCRETION', 'ICE', 0],
  ])('of %s with an area of %s gives %i hazards', async (event, area, count) => {
    expect((await withWarnings(coded(event, area))).hazards).toHaveLength(count);
  });

  it('counts from yellow up, area by area', async () => {
    const warningAreas = ['MESSAGE', 'YELLOW', 'RED'].flatMap(
      (level, id) => warning({ id, level }).warningAreas,
    );
    const { hazards, skipped } = await withWarnings({ ...warning(), warningAreas });
    expect(hazards.map(({ severity }) => severity)).toEqual([1, 3]);
    expect(skipped).toEqual([]);
  });

  it('begins and ends on time while the list is unchanged', async () => {
    const feed = await withWarnings(warning({ fromMs: NOW_MS + HOUR_MS, toMs: NOW_MS + 2 * HOUR_MS }));
    const counts = [feed.hazards.length];
    for (const hours of [1, 2]) {
      feed.nowMs = NOW_MS + hours * HOUR_MS;
      await feed.refresh();
      counts.push(feed.hazards.length);
    }
    expect(counts).toEqual([0, 1, 0]);
    expect(feed.exchanges.map(({ status }) => status)).toEqual([200, 304, 304]);
  });
});

describe("an SMHI warning's area", () => {
  const ring = [...OUTLINE, OUTLINE[0]];
  const hole = [at(10, 10), at(10, 90), at(90, 90), at(10, 10)];
  const feature = (type, coordinates) => ({ type: 'Feature', geometry: { type, coordinates } });
  const collection = (...features) => ({ type: 'FeatureCollection', features });

  it.each([
    ['a polygon with a hole', feature('Polygon', [ring, hole]), 'MultiPolygon', [[ring, hole]]],
    ['a polygon given as one bare ring', feature('Polygon', ring), 'MultiPolygon', [[ring]]],
    ['a polygon left open', feature('Polygon', [OUTLINE]), 'MultiPolygon', [[ring]]],
    ['several polygons', feature('MultiPolygon', [[ring], [hole]]), 'MultiPolygon', [[ring], [hole]]],
    ['a line', feature('LineString', OUTLINE), 'MultiLineString', [OUTLINE]],
    [
      'a collection of lines',
      collection(feature('LineString', OUTLINE), feature('LineString', hole)),
      'MultiLineString',
      [OUTLINE, hole],
    ],
    [
      'a collection of polygons',
      collection(feature('Polygon', [ring]), feature('Polygon', [hole])),
      'MultiPolygon',
      [[ring], [hole]],
    ],
  ])('is one hazard when it is %s', async (_, area, type, coordinates) => {
    const { hazards } = await withWarnings(warning({}, { area }));
    expect(hazards.map(({ geometry }) => geometry)).toEqual([{ type, coordinates }]);
  });
});
