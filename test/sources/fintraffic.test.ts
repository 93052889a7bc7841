import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  inventedFintrafficMessage,
  inventedFintrafficReading,
  inventedFintrafficStation,
} from '../../dev/providers/invented-fintraffic.ts';
import { reachesFinland } from '../../src/sources/fintraffic/coverage.ts';
import { DAY_MS, HOUR_MS } from '../../src/units.ts';
import { boxToAskAbout } from '../../src/watch/privacy-box.ts';
import { at, NOW_MS, OUTLINE, refreshed } from './harness.ts';

describe('a Finnish traffic message', () => {
  const withMessage = (facts) =>
    refreshed('fintraffic.messages', {
      fintrafficMessages: [
        inventedFintrafficMessage({
          id: 'GUID1',
          geometry: { type: 'Point', coordinates: at(0) },
          phrases: ['Onnettomuus'],
          ...facts,
        }),
      ],
    });

  it.each([
    ['accident report', [], ['accident reported']],
    ['PRELIMINARY_ACCIDENT_REPORT', ['Onnettomuus'], ['accident reported']],
    ['general', ['Onnettomuus, jossa mukana raskas ajoneuvo'], ['accident reported']],
    ['accident report', ['Mustaa jäätä tiellä'], ['accident reported', 'slippery reported']],
    [null, ['Hirviä tiellä'], ['animal reported']],
    ['general', ['Eläimiä tiellä'], ['animal reported']],
    ['unconfirmed observation', ['Poroja tiellä'], ['animal risk']],
    ['general', ['Erittäin huono ajokeli'], ['slippery reported']],
    ['general', ['Tiet ovat jäisiä ja märkiä'], ['slippery reported']],
    ['general', ['Jäätävää sadetta'], ['slippery reported']],
    ['general', ['Lumisohjoa tiellä'], ['slippery reported']],
    ['general', ['Lumi- ja jääpolannetta tiellä'], ['slippery reported']],
    ['general', ['Märät tienpinnat saattavat jäätyä'], ['slippery risk']],
    ['general', ['Tiet ovat jäätymässä', 'Uutta lunta tiellä'], ['slippery reported']],
    ['general', ['Jäätie auki', 'Kevyen liikenteen väylät ovat jäisiä'], []],
    ['general', ['Onnettomuuspaikka on raivattu'], []],
    ['ended', ['Onnettomuus'], []],
    ['retracted', ['Onnettomuus'], []],
  ])('of the kind %s with %j gives %j', async (kind, phrases, expected) => {
    const { hazards } = await withMessage({ kind, phrases, title: 'Hirviä tiellä, Hirvensalo.' });
    expect(hazards.map(({ type, evidence }) => `${type} ${evidence.kind}`)).toEqual(expected);
  });

  it('has a road number and times, but no bearing', async () => {
    expect((await withMessage({ road: 4, fromMs: NOW_MS, toMs: NOW_MS + HOUR_MS })).hazards).toMatchObject([
      {
        id: 'fintraffic:message:GUID1:accident',
        roadNumber: '4',
        bearingDeg: null,
        validFromMs: NOW_MS,
        validToMs: NOW_MS + HOUR_MS,
        source: 'neighbourAgency',
      },
    ]);
  });

  it('is malformed, not harmless, when its phrases are missing', async () => {
    const feed = await withMessage({});
    delete feed.records.fintrafficMessages[0].properties.announcements[0].features;
    await expect(feed.refresh()).rejects.toMatchObject({ kind: 'unreadable' });
  });

  it('can cover a region, or no place at all', async () => {
    const regional = await withMessage({
      phrases: ['Huono ajokeli'],
      geometry: { type: 'Polygon', coordinates: [OUTLINE] },
    });
    expect(regional.hazards).toMatchObject([{ type: 'slippery', geometry: { type: 'MultiPolygon' } }]);
    expect((await withMessage({ geometry: null })).hazards).toEqual([]);
  });

  it("is asked for with the box clamped to what the service accepts, and only that box's ETag", async () => {
    const feed = await withMessage({});
    feed.box = [18, 68, 24, 71.5];
    await feed.refresh();
    await feed.refresh();
    const [, { url, request }, repeated] = feed.exchanges;
    expect(new URL(url).search).toBe('?xMin=20&yMin=68&xMax=24&yMax=71');
    expect(feed.feed.boxSent(feed.box)).toEqual([20, 68, 24, 71]);
    expect(request.headers).toEqual({ 'Digitraffic-User': 'RoadSafetyVoiceAlert/1' });
    expect(repeated.status).toBe(304);
  });
});

describe('a Finnish weather station', () => {
  const reading = (values, measuredAtMs = NOW_MS) =>
    inventedFintrafficReading({ id: 1, measuredAtMs, values });
  const withReading = (data, name = 'vt29_Tornio_Keksitty') =>
    refreshed('fintraffic.weather', {
      fintrafficStations: [inventedFintrafficStation({ id: 1, name, at: at(0) })],
      fintrafficReadings: [data],
    });
  const COLD_AND_DRY = { ILMA: -4, TIE_1: -5, KASTEPISTE: -12 };

  it.each([
    ['vt29_Tornio_Keksitty', 'Tornio Keksitty', '29'],
    ['st921_Tornio_Keksityn_mutka', 'Tornio Keksityn mutka', '921'],
    ['vt4_Kemi_Keksitty_OptX2', 'Kemi Keksitty', '4'],
    ['Kemi_Keksitty_R', 'Kemi Keksitty', null],
  ])('named %s is spoken as %s', async (raw, name, roadNumber) => {
    expect((await withReading(reading({}), raw)).stations).toMatchObject([
      { id: 'fintraffic:station:1', name, roadNumber, position: at(0) },
    ]);
  });

  it.each([
    [{ TIE_2: -1, KASTEPISTE: -1 }, 1],
    [{ ILMA: 0, TIE_1: -45, TIE_2: -1, KASTEPISTE: -1 }, 1],
    [{ ...COLD_AND_DRY, KELI_1: 1, KELI_2: 7 }, 1],
    [{ ...COLD_AND_DRY, VAROITUS_1: 3 }, 1],
    [{ ...COLD_AND_DRY, SATEEN_OLOMUOTO_PWDXX: 11 }, 1],
    [{ SATEEN_OLOMUOTO_PWDXX: 19 }, 1],
    [{ ...COLD_AND_DRY, KELI_1: 0, KELI_2: 21, VAROITUS_1: 0, SATEEN_OLOMUOTO_PWDXX: 7 }, 0],
    [{ TIE_1: 3, KASTEPISTE: 3, VAROITUS_1: 4 }, 0],
    [{ TIE_1_DERIVAATTA: -2, KASTEPISTE: 3 }, 0],
    [{}, 0],
  ])('reading %j gives %i warnings', async (values, count) => {
    expect((await withReading(reading(values))).hazards).toHaveLength(count);
  });

  it('ignores a sensor that has stopped or is marked faulty', async () => {
    const sensorValues = [
      ...reading({ TIE_1: 3, KASTEPISTE: 0 }).sensorValues,
      ...reading({ KELI_1: 7 }, NOW_MS - 8 * HOUR_MS).sensorValues,
      { ...reading({ TIE_2: -3 }).sensorValues[0], reliability: 'FAULTY' },
    ];
    expect((await withReading({ id: 1, sensorValues })).stations).toMatchObject([
      { roadTempC: 3, iceReported: false, measuredAtMs: NOW_MS },
    ]);
  });

  it('is listed once a day, across launches', async () => {
    const feed = await withReading(reading(COLD_AND_DRY));
    for (const laterMs of [HOUR_MS, DAY_MS]) {
      feed.relaunch();
      feed.nowMs = NOW_MS + laterMs;
      await feed.refresh();
    }
    expect(feed.exchanges.map(({ url, status }) => `${url.split('/').pop()} ${status}`)).toEqual([
      'stations 200',
      'data 200',
      'data 304',
      'stations 200',
      'data 200',
    ]);
  });

  it('still gets readings while the list fails', async () => {
    const feed = await withReading(reading(COLD_AND_DRY));
    feed.nowMs += DAY_MS;
    feed.providers.faults = { fintrafficStations: 'serverError' };
    feed.records.fintrafficReadings = [reading({ KELI_1: 7 }, feed.nowMs)];
    await feed.refresh();
    expect(feed.hazards).toHaveLength(1);
  });
});

describe('where Fintraffic is asked', () => {
  /** The boxes that a car can have here: that of its own cell, and those kept from cells around it. */
  const boxesAt = ([lon, lat]) =>
    range(-2, 3).flatMap((east) =>
      range(-2, 3).map((north) =>
        boxToAskAbout([lon, lat], boxToAskAbout([lon + east / 2, lat + north / 2], null)),
      ),
    );

  it.each(
    Object.entries({
      Hanko: [22.95, 59.82],
      Korpo: [21.56, 60.16],
      Kustavi: [21.25, 60.55],
      Pori: [21.45, 61.6],
      Replot: [21.07, 63.22],
      Jakobstad: [22.6, 63.68],
      Kalajoki: [23.8, 64.24],
      Hailuoto: [24.56, 65.04],
      Haparanda: [24.13, 65.83],
      Pajala: [23.37, 67.21],
      Karesuando: [22.48, 68.44],
      Kilpisjärvi: [20.73, 69.11],
      Nuorgam: [27.9, 70.08],
      Ilomantsi: [31.5, 62.9],
      Helsinki: [24.94, 60.17],
    }),
  )('asks in %s', (_, position) => {
    expect(boxesAt(position).filter((box) => !reachesFinland(box))).toEqual([]);
  });

  it('never asks from a cell in or around Stockholm and Uppsala', () => {
    const cells = range(32, 39).flatMap((lon) => range(114, 124).map((lat) => [lon / 2, lat / 2]));
    expect(cells.filter((cell) => reachesFinland(boxToAskAbout(cell, null)))).toEqual([]);
  });

  it.each(
    Object.entries({
      Kapellskär: [19.07, 59.72],
      Örnsköldsvik: [18.72, 63.29],
      Umeå: [20.26, 63.83],
      Skellefteå: [20.95, 64.75],
    }),
  )('does not ask across the sea from %s', (_, position) => {
    expect(reachesFinland(boxToAskAbout(position, null))).toBe(false);
  });
});
