import { describe, expect, it } from 'vitest';
import { LocalSource } from '../../dev/stand-ins/local-source.ts';
import { hazard, openScene, START_MS, startedScene, station } from '../support/scene.ts';

const requestMinutes = ({ requests }) => requests.map(({ atMs }) => Math.floor((atMs - START_MS) / 60_000));

function sourceWith(feed, fields = {}) {
  const source = Object.assign(new LocalSource(), fields);
  Object.assign(source.feeds[0], feed);
  return source;
}

describe('the schedule', () => {
  it('asks at Start, every 5 minutes while Watching, and never when Off', async () => {
    const scene = await startedScene();
    await scene.drive(30, 11 * 60);
    await scene.stop();
    await scene.drive(30, 3600);
    expect(requestMinutes(scene.source)).toEqual([0, 5, 10]);
  });

  it('asks every 30 minutes while Armed, and at once on starting', async () => {
    const scene = await openScene({ location: 'always' });
    await scene.drive(0, 62 * 60);
    await scene.start();
    expect(requestMinutes(scene.source)).toEqual([0, 30, 60, 62]);
  });

  it('asks once, with a glance at the position, when the user checks the road while Off', async () => {
    const scene = await openScene({
      hazards: [hazard('animal', 49_000), hazard('animal', 51_000), hazard('camera', 900)],
    });
    expect(scene.status).toMatchObject({ data: 'notFetched', nearby: null, quiet: false });
    scene.watch.refresh();
    await scene.drive(0, 250);
    expect(scene.status).toMatchObject({
      state: 'off',
      data: 'fresh',
      dataAgeMin: 4,
      nearby: { hazards: 1, cameras: 1 },
    });
    expect(scene.phone.location.modeHistory).toEqual(['off', 'glance', 'off']);
    expect(scene.source.requests).toHaveLength(1);
  });

  it.each([
    ['refused', [0, 15]],
    ['retired', [0, 15]],
    ['unreachable', [0, 1, 3, 7, 12, 17]],
    ['hang', [0, 1, 3, 7, 12, 17]],
  ])('backs off when a request ends in "%s"', async (fault, minutes) => {
    const scene = await startedScene();
    scene.source.fault = fault;
    await scene.drive(30, 20 * 60);
    expect(requestMinutes(scene.source)).toEqual(minutes);
    expect(scene.heard).toEqual(['Road data unavailable.']);
  });

  it('makes no request for crossing a cell edge, and fetches a daily feed again only for a new box', async () => {
    const [live, daily] = [new LocalSource(), sourceWith({ id: 'daily', cadence: 'daily' })];
    const scene = await startedScene({ platform: { sources: [live, daily] } });
    await scene.drive(120, 36 * 60);
    expect(requestMinutes(live)).toEqual([0, 5, 10, 15, 20, 25, 30, 35]);
    // The edge is crossed in minute 20, but the first box covers 100 km until minute 26.
    expect(requestMinutes(daily)).toEqual([0, 30]);
  });
});

describe('the cache', () => {
  const hazards = [hazard('accident', 10_000)];

  it.each([
    [null, 0],
    ...['unreachable', 'hang', 'refused', 'unreadable', 'tooLarge', 'cutOff'].map((fault) => [fault, 1]),
  ])('drops a hazard only after a complete refresh without it: %s', async (fault, count) => {
    const scene = await startedScene({ hazards });
    await scene.driveTo(1000);
    Object.assign(scene.source, { hazards: [], fault });
    await scene.driveTo(7500);
    scene.source.fault = 'hang';
    await scene.restart();
    await scene.driveTo(10_000);
    expect((await scene.trips())[0].warnings).toHaveLength(count);
  });

  it('speaks from one source while another hangs, and says that some data is missing', async () => {
    const hanging = sourceWith({ id: 'other' }, { fault: 'hang', authorityFor: null });
    const scene = await startedScene({
      platform: { sources: [hanging, sourceWith({}, { hazards: [hazard('accident', 1200)] })] },
    });
    await scene.drive(80, 4);
    expect(scene.heard).toEqual(['Accident in 1.2 kilometres.']);
    await scene.drive(80, 1200);
    expect(scene.heard.slice(1)).toEqual(['Some road data is missing.']);
    expect(scene.status).toMatchObject({ state: 'watching', data: 'fresh', problems: ['dataIncomplete'] });
    expect(scene.watch.feeds.get().map(({ lastError }) => lastError?.kind)).toEqual(['slow', undefined]);
  });
});

describe('trust in silence', () => {
  it('calls the road quiet only on fresh data', async () => {
    const scene = await startedScene();
    expect(scene.status).toMatchObject({ data: 'loading', quiet: false });
    await scene.drive(30, 5);
    expect(scene.status.quiet).toBe(true);
    scene.source.fault = 'unreadable';
    await scene.drive(30, 31 * 60);
    expect(scene.status).toMatchObject({ state: 'watching', data: 'outOfDate', quiet: false });
    expect(scene.heard).toEqual(['Road data is out of date.']);
  });

  it("waits for the first attempt before calling yesterday's data old", async () => {
    const scene = await startedScene();
    await scene.drive(30, 5);
    await scene.stop();
    await scene.restart(86_400);
    scene.source.fault = 'hang';
    await scene.start();
    await scene.drive(30, 10);
    expect(scene.heard).toEqual([]);
    await scene.drive(30, 5);
    expect(scene.heard).toEqual(['Road data is out of date.']);
  });

  it('pauses when the authority is unreachable, and can be stopped from there', async () => {
    const scene = await startedScene();
    await scene.drive(30, 5);
    scene.source.fault = 'unreachable';
    await scene.drive(30, 300);
    expect([scene.status.state, scene.heard]).toEqual(['pausedOffline', []]);
    await scene.stop();
    expect(scene.status.state).toBe('off');
  });

  it('tells each outage once, and recovers as soon as the network does', async () => {
    const scene = await startedScene();
    for (const online of [true, false, true, false, true]) {
      scene.setOnline(online);
      await scene.drive(20, online ? 5 : 40 * 60);
      expect(scene.status.state).toBe(online ? 'watching' : 'pausedOffline');
    }
    expect(scene.heard).toEqual(Array(2).fill(['Road data is out of date.', 'Road data is back.']).flat());
  });

  it('does not take data for another area as data for this one', async () => {
    const scene = await startedScene();
    await scene.drive(30, 5);
    scene.setOnline(false);
    scene.northM = 300_000;
    await scene.drive(30, 5);
    expect([scene.status.data, scene.heard]).toEqual(['unavailable', ['Road data unavailable.']]);
  });

  it('says that data is missing when a provider goes on serving only lapsed readings', async () => {
    const scene = await startedScene({
      stations: Array.from({ length: 20 }, (_, index) => station(-1000 - index)),
    });
    await scene.drive(30, 59 * 60);
    expect(scene.heard).toEqual([]);
    await scene.drive(30, 20 * 60);
    expect(scene.heard).toEqual(['Some road data is missing.']);
  });

  it('says once that a country has no source, and never calls its roads quiet', async () => {
    const scene = await startedScene();
    await scene.drive(50, 600, (second) => ({ position: [11.56, 60.88 + second / 8000] }));
    expect(scene.status).toMatchObject({ data: 'noSource', quiet: false });
    expect(scene.heard).toEqual(['Road data unavailable.']);
  });

  it.each([
    ['retired', 'updateApp', ['Update the app to get all road data.']],
    ['refused', 'dataRefused', []],
  ])('shows a %s request at once, while the cache still serves', async (fault, problem, heard) => {
    const scene = await startedScene();
    await scene.drive(30, 5);
    scene.source.fault = fault;
    await scene.drive(30, 310);
    expect([scene.status.problems, scene.status.quiet, scene.heard]).toEqual([[problem], false, heard]);
  });
});
