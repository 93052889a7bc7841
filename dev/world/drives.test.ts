import { describe, expect, test } from 'vitest';
import { createSources } from '../../src/sources/create-sources.ts';
import { MINUTE_MS } from '../../src/units.ts';
import { AUTO_STOP_MS, OUT_OF_DATE_MS } from '../../src/watch/thresholds.ts';
import { openScene, START_MS } from '../../test/support/scene.ts';
import { packFromLines } from '../../tools/roads/pack-from-lines.ts';
import { LocalProviders } from '../providers/local-providers.ts';
import { durationMsOf } from './drive.ts';
import { DRIVES } from './drives.ts';
import { HAZARDS } from './hazards.ts';
import { NETWORK } from './network.ts';
import { hazardsAlong } from './recorded-drive.ts';
import { recordsOf } from './staged-hazard.ts';

const [commute, nextDoor, lake] = DRIVES;

async function warningsOn(drive, { pack = packFromLines(NETWORK), hazards = Object.values(HAZARDS) } = {}) {
  const { fetch } = new LocalProviders(recordsOf(hazards, START_MS));
  const sources = createSources({ fetch, trafikverketKey: 'invented-key' });
  const scene = await openScene({ platform: { sources, loadRoadPack: async () => pack } });
  await scene.start();
  for (const fix of drive.fixes) await scene.phone.travelTo({ ...fix, atMs: START_MS + fix.atMs });
  const [{ warnings }] = await scene.trips();
  return warnings;
}

const naming = (...hazards) => hazards.map(({ id }) => ({ hazardId: expect.stringContaining(id) }));

describe.each(DRIVES)('$name', (drive) => {
  test('has a warning in its first ten seconds', async () => {
    const [first] = await warningsOn(drive);
    expect(first.spokenAtMs - START_MS).toBeLessThanOrEqual(10_000);
  });

  test('keeps the watch running for long enough to show data going out of date', () => {
    expect(durationMsOf(drive) + AUTO_STOP_MS).toBeGreaterThan(OUT_OF_DATE_MS + MINUTE_MS);
  });
});

test('the commute meets every type of hazard', async () => {
  const { ice, mainRoadCamera, reindeer, lorry, forestStation, deer } = HAZARDS;
  expect(await warningsOn(commute)).toMatchObject(
    naming(ice, mainRoadCamera, reindeer, lorry, forestStation, deer),
  );
});

test('the accidents next door are spoken only on the way back, and the oncoming camera never', async () => {
  const { boar, ownCamera, flyoverAccident, parallelAccident } = HAZARDS;
  const warnings = (await warningsOn(nextDoor)).filter(({ type }) => type !== 'freezeRisk');
  expect(warnings).toMatchObject(naming(boar, ownCamera, flyoverAccident, parallelAccident));
});

test('without the road pack, the accidents next door are spoken on the motorway', async () => {
  const lastPassingMs = START_MS + nextDoor.silences.at(-1).passedAtMs;
  const early = (await warningsOn(nextDoor, { pack: null })).filter(
    ({ spokenAtMs }) => spokenAtMs < lastPassingMs,
  );
  expect(early.filter(({ type }) => type === 'accident')).toHaveLength(2);
});

test('the lake drive meets a bridge before the station that would silence it', async () => {
  expect(await warningsOn(lake)).toMatchObject(naming(HAZARDS.elk, { id: 'bridge' }, HAZARDS.lakeStation));
});

test('every hazard that is invented along a recording is spoken', async () => {
  const hazards = hazardsAlong(commute);
  expect(hazards.length).toBeGreaterThan(2);
  expect(await warningsOn(commute, { hazards, pack: null })).toMatchObject(naming(...hazards));
});
