// An invented straight road from west of Haparanda into Tornio, with the real sources over real HTTP.
import { setImmediate } from 'node:timers/promises';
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
import { trackRefreshes } from '../../dev/providers/pending-refreshes.ts';
import { countryAt } from '../../src/geo/country.ts';
import { rulerAt } from '../../src/geo/geometry.ts';
import { createSources } from '../../src/sources/create-sources.ts';
import { meteredFetch } from '../../tools/sources-check/metered-fetch.ts';
import { openScene, START_MS } from '../support/scene.ts';
import { overHttp } from './harness.ts';

const SPEED_MPS = 25;
/** Kilometres east of the border. */
const km = (east, north = 0) => rulerAt(65.84).offset([24.15, 65.84], east * 1000, north * 1000);

const records = () => ({
  smhiWarnings: [inventedSmhiWarning({ id: 1, outline: [km(-30, -9), km(0, -9), km(0, 9), km(-30, 9)] })],
  situations: [inventedSituation({ id: '1', kind: 'accident', at: km(-11), road: 'E4' })],
  cameras: [
    inventedCamera({ id: '1', at: km(-9), lensDeg: 270 }),
    inventedCamera({ id: '2', at: km(-8.8), lensDeg: 90 }),
  ],
  measurepoints: [
    inventedMeasurepoint({ id: '1', name: 'Frostmyra', at: km(-6), measuredAtMs: START_MS, ice: true }),
  ],
  roadConditions: [inventedRoadCondition({ id: '1', line: [km(-3), km(0)], code: 4, road: 'E 4' })],
  fintrafficMessages: [
    inventedFintrafficMessage({
      id: '1',
      geometry: { type: 'Point', coordinates: km(3) },
      phrases: ['Poroja tiellä'],
      road: 29,
    }),
  ],
  fintrafficStations: [inventedFintrafficStation({ id: 1, name: 'vt29_Tornio_Keksitty', at: km(6) })],
  fintrafficReadings: [inventedFintrafficReading({ id: 1, measuredAtMs: START_MS, values: { KELI_1: 7 } })],
});

const WARNINGS = {
  smhiWarnings: 'SMHI: Yellow warning, Black ice.',
  situations: 'Accident in 1.5 kilometres.',
  cameras: 'Speed camera in 500 metres.',
  measurepoints: 'Freezing risk at Frostmyra in 1.5 kilometres.',
  roadConditions: 'Slippery road in 1.5 kilometres.',
  fintrafficMessages: 'Animals on the road in 1.5 kilometres.',
  fintrafficReadings: 'Freezing risk at Tornio Keksitty in 1.5 kilometres.',
};
const warningsBut = (...endpoints) =>
  Object.entries(WARNINGS).flatMap(([endpoint, text]) => (endpoints.includes(endpoint) ? [] : text));

/** The simulated clock waits for every source but the one named as hanging. */
async function setOff({ fromKm = -14, faults = {}, hanging = null } = {}) {
  const { providers, settings } = await overHttp(records());
  providers.faults = faults;
  const exchanges = [];
  const all = createSources({ ...settings, fetch: meteredFetch(fetch, exchanges) });
  const { sources, finished } = trackRefreshes(all.filter(({ name }) => name !== hanging));
  const scene = await openScene({
    platform: { sources: [...sources, ...all.filter(({ name }) => name === hanging)] },
  });
  await scene.start();
  let eastM = fromKm * 1000;
  async function driveTo(toKm) {
    for (; eastM < toKm * 1000; eastM += SPEED_MPS) {
      await scene.drive(SPEED_MPS * 3.6, 1, { position: km(eastM / 1000), courseDeg: 90 });
      await finished();
      await setImmediate();
    }
  }
  const errors = () =>
    Object.fromEntries(
      scene.watch.feeds.get().flatMap(({ id, lastError }) => (lastError ? [[id, lastError.kind]] : [])),
    );
  const warnings = () => scene.heard.filter((text) => warningsBut().includes(text));
  return { scene, providers, exchanges, driveTo, errors, warnings };
}

describe('a drive from Haparanda into Tornio', () => {
  it("hears both countries' hazards, each once, although all have the same id", async () => {
    const { scene, driveTo } = await setOff();
    await driveTo(8);
    expect([km(-14), km(8)].map(countryAt)).toEqual(['SE', 'FI']);
    expect(scene.heard).toEqual(warningsBut());
  });

  it('names a rounded box in each request to Trafikverket, and nothing finer to anyone', async () => {
    const { exchanges, driveTo } = await setOff();
    await driveTo(8);
    for (const { url, request } of exchanges) {
      const sent = `${new URL(url).search} ${request.body ?? ''}`.replace(/schemaversion=".*?"/, '');
      expect((sent.match(/\d+\.\d+/g) ?? []).filter((number) => number % 0.5 !== 0)).toEqual([]);
      expect(sent.includes('shape="box"')).toBe(request.method === 'POST');
      expect(request.credentials).toBe('omit');
    }
  });

  it('loses only the accident when its schema is retired, and asks for an update', async () => {
    const { scene, driveTo, errors, warnings } = await setOff({ faults: { situations: 'retired' } });
    await driveTo(8);
    expect(warnings()).toEqual(warningsBut('situations'));
    expect(errors()).toEqual({ 'trafikverket.situations': 'retired' });
    expect(scene.heard.filter((text) => text.includes('Update the app'))).toHaveLength(1);
  });

  it("loses only SMHI's warning when SMHI hangs in mid-reply", async () => {
    const { driveTo, errors, warnings } = await setOff({
      faults: { smhiWarnings: 'hangMidBody' },
      hanging: 'SMHI',
    });
    await driveTo(8);
    expect(warnings()).toEqual(warningsBut('smhiWarnings'));
    expect(errors()).toEqual({ 'smhi.warnings': 'slow' });
  });

  it('hears everything from the cache when every provider fails after the start', async () => {
    const { providers, driveTo, errors, warnings } = await setOff();
    await driveTo(-13.9);
    providers.faults = { all: 'wrongShape' };
    await driveTo(8);
    expect(warnings()).toEqual(warningsBut());
    // Cameras are not due again until tomorrow.
    expect(Object.values(errors())).toEqual(Array(6).fill('unreadable'));
  });

  it('is told that data is unavailable only in Finland, when Fintraffic has changed shape', async () => {
    const { scene, driveTo } = await setOff({ fromKm: -6, faults: { fintrafficMessages: 'wrongShape' } });
    await driveTo(-3);
    expect(scene.heard).not.toContain('Road data unavailable.');
    await driveTo(8);
    expect(scene.heard).toContain('Road data unavailable.');
  });
});
