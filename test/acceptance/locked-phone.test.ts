// The checks that concern driving, with no screen mounted and JS timers frozen, as on a locked Android phone.
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { answerFromSaved } from '../../dev/replay/saved-replies.ts';
import { createSources } from '../../src/sources/create-sources.ts';
import { hazard, openScene, START_MS, startedScene } from '../support/scene.ts';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'setInterval', 'Date'] }));
afterEach(() => {
  expect(vi.getTimerCount()).toBe(0);
  vi.useRealTimers();
});

async function startAndLock(options) {
  const scene = await startedScene(options);
  scene.phone.inFront.set(false);
  return scene;
}

async function heardOnDrive(options, toM = 4000) {
  const scene = await startAndLock(options);
  await scene.driveTo(toM);
  return scene.heard;
}

it('check 2, manual start: a slippery road 1.2 km ahead is spoken once and saved', async () => {
  const scene = await startAndLock({ hazards: [hazard('slippery', 1200)], location: 'whileUsing' });
  await scene.driveTo(2500, 80);
  expect(scene.heard).toEqual(['Slippery road in 1.2 kilometres.']);
  expect(await scene.trips()).toMatchObject([
    {
      startMode: 'manual',
      warnings: [
        {
          hazardId: 'slippery-1200',
          type: 'slippery',
          distanceM: 1156,
          spokenAtMs: START_MS + 2000,
          feedback: 'none',
          sentAtMs: null,
        },
      ],
    },
  ]);
});

it('check 3, type filter: animals are silent when switched off', async () => {
  const hazards = [hazard('animal', 2000)];
  expect(
    await heardOnDrive({ hazards, settings: { enabledTypes: ['slippery', 'accident', 'freezeRisk'] } }),
  ).toEqual([]);
  expect(await heardOnDrive({ hazards })).toEqual(['Animals on the road in 1.5 kilometres.']);
});

it('check 4, speed cameras: their switch silences them and nothing else', async () => {
  const hazards = [hazard('camera', 1000), hazard('slippery', 3000)];
  const [camera, slippery] = ['Speed camera in 500 metres.', 'Slippery road in 1.5 kilometres.'];
  expect(await heardOnDrive({ hazards, settings: { camerasOn: false } })).toEqual([slippery]);
  expect(await heardOnDrive({ hazards, settings: { enabledTypes: [] } })).toEqual([camera]);
  expect(await heardOnDrive({ hazards })).toEqual([camera, slippery]);
});

it('check 5, heading: a hazard 1 km behind the car is silent', async () => {
  const hazards = [hazard('accident', -1000)];
  expect(await heardOnDrive({ hazards }, 2000)).toEqual([]);
  expect(await heardOnDrive({ hazards }, -2000)).toEqual(['Accident in 1 kilometre.']);
});

it('check 6, auto-stop: 15 minutes at a standstill end the trip', async () => {
  const scene = await startAndLock();
  await scene.drive(72, 100);
  await scene.drive(0, 15 * 60 - 5);
  expect(scene.status.state).toBe('watching');
  await scene.drive(0, 5);
  expect(scene.status.state).toBe('off');
  const [trip] = await scene.trips();
  expect((trip.endedAtMs - trip.startedAtMs) / 1000).toBeCloseTo(100, -1);
  expect(trip.distanceKm).toBeCloseTo(2, 1);
  expect(scene.phone.location.mode).toBe('off');
  expect(scene.phone.clock.ticking).toBe(false);
});

it('check 7, auto-start: 40 km/h for 30 s starts an Armed watch', async () => {
  const scene = await openScene({ location: 'always', settings: { autoStart: true } });
  scene.phone.inFront.set(false);
  await scene.drive(40, 30);
  expect(scene.status.state).toBe('armed');
  await scene.drive(40, 1);
  expect(scene.status.state).toBe('watching');
  expect(await scene.trips()).toMatchObject([{ startMode: 'auto' }]);
});

it('check 8, offline: old data is announced once, and cached hazards are still spoken', async () => {
  const scene = await startAndLock({ hazards: [hazard('accident', 45_000)] });
  await scene.drive(60, 5);
  scene.setOnline(false);
  await scene.drive(60, 29 * 60);
  expect([scene.status.state, scene.heard]).toEqual(['watching', []]);
  await scene.drive(60, 2 * 60);
  expect([scene.status.state, scene.heard]).toEqual(['pausedOffline', ['Road data is out of date.']]);
  await scene.driveTo(46_000, 60);
  expect(scene.heard).toEqual(['Road data is out of date.', 'Accident in 700 metres.']);
});

it('check 12, privacy: requests hold a rounded box and no other number with decimals', async () => {
  const requests = [];
  const fetch = async (url, request) => {
    requests.push({ url, ...request });
    return answerFromSaved({ trafikverket: [] }, url, request);
  };
  const scene = await startAndLock({
    platform: { sources: createSources({ fetch, trafikverketKey: 'key' }) },
  });
  await scene.drive(110, 45 * 60);
  expect(scene.status.data).toBe('fresh');
  const sent = JSON.stringify(requests).replace(/schemaversion=\\"[\d.]+/g, '');
  const boxes = sent
    .match(/\d[\d.]* [\d.]+, [\d.]+ [\d.]+/g)
    .map((box) => box.split(/,? /).map(Number).join(' '));
  expect([...new Set(boxes)]).toEqual(['14 59 18.5 61.5', '14 59.5 18.5 62']);
  expect(sent.match(/\d+\.\d+/g).filter((number) => number % 0.5 !== 0)).toEqual([]);
  expect(requests.every(({ credentials }) => credentials === 'omit')).toBe(true);
});
