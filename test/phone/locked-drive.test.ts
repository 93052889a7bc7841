import { describe, expect, test } from 'vitest';
import { openApp, report, SYSTEMS } from './handset/handset.ts';
import { toLocation } from './handset/ios-gps.ts';

const STARTED = 'Watch started.';
const RESUMED = 'The watch was interrupted and is running again.';
const ACCIDENT = 'Accident in 1.5 kilometres.';
const ANIMALS = 'Animals on the road in 1.5 kilometres.';
const KILLED = { text: 'The watch was interrupted', rings: true, dropsDown: true };
const ALWAYS = { scope: 'always' };

describe.each(SYSTEMS)('%s', (os) => {
  test('a locked hour on "While using" warns, refreshes, and stops by itself when parked', async () => {
    const phone = await openApp(os, { situations: [report('accident', 5000)] });
    await phone.startAndLock();
    await phone.driveTo(60_000);
    phone.providers.records.situations.push(report('animal', 88_000));
    await phone.driveTo(90_000);
    expect(phone.audio.heard).toEqual([STARTED, ACCIDENT, ANIMALS]);
    expect(phone.status.problems).toEqual([]);

    await phone.drive(0, 60);
    await phone.pass(18 * 60);
    expect(phone.status.state).toBe('off');
    expect(await phone.trips()).toMatchObject([
      {
        startMode: 'manual',
        distanceKm: expect.closeTo(90, 0),
        endedAtMs: expect.any(Number),
        warnings: [{}, {}],
      },
    ]);
    expect(phone.gps.rate).toBe('off');
    expect(phone.nativeTimers).toEqual([]);
    expect(phone.audio.ducked).toBe(false);
    expect(phone.tray.history.filter(({ rings }) => rings)).toEqual([]);
  });

  test('Armed rests at low power, and starts by itself while locked', async () => {
    const phone = await openApp(os, { access: ALWAYS, situations: [report('accident', 5000)] });
    await phone.drive(0, 2);
    phone.lock();
    await phone.drive(0, 600);
    expect([phone.status.state, phone.gps.rate, phone.nativeTimers]).toEqual(['armed', 'low', []]);

    await phone.driveTo(5000);
    expect([phone.status.trip.startMode, phone.gps.rate]).toEqual(['auto', 'full']);
    expect(phone.audio.heard).toEqual([ACCIDENT]);

    await phone.drive(0, 16 * 60);
    expect([phone.status.state, phone.gps.rate]).toEqual(['armed', 'low']);
    expect([...phone.tray.showing.values()]).toEqual([
      { text: 'Watch stopped.', rings: false, dropsDown: false },
    ]);
  });

  test('a walk and a drifting position without a speed start nothing', async () => {
    const phone = await openApp(os, { access: ALWAYS });
    phone.lock();
    await phone.drive(5, 400);
    for (let swing = 0; swing < 300; swing++)
      await phone.drive(swing % 2 ? 40 : -40, 1, { speedMps: null, courseDeg: null });
    expect([phone.status.state, phone.gps.rate, await phone.trips()]).toEqual(['armed', 'low', []]);

    for (let block = 0; block < 3; block++) {
      await phone.drive(40, 45);
      await phone.drive(0, 20);
    }
    expect(phone.status.state).toBe('watching');
  });

  test('an unknown speed is not standing still, and an unknown course is not north', async () => {
    const phone = await openApp(os, { situations: [report('accident', -3000), report('animal', 1000)] });
    await phone.startAndLock();
    await phone.drive(-90, 120, { speedMps: null, courseDeg: null });
    expect(phone.audio.heard).toEqual([STARTED, ACCIDENT]);
  });

  test('a process killed mid-trip raises an alert, and the trip goes on without repeating a warning', async () => {
    const phone = await openApp(os, { situations: [report('accident', 3000), report('animal', 6000)] });
    await phone.startAndLock();
    await phone.driveTo(1650);
    phone.kill();
    await phone.drive(0, 95);
    expect(phone.tray.history.at(-1)).toEqual(KILLED);
    expect(phone.tray.texts).toEqual([ACCIDENT, KILLED.text]);

    await phone.open();
    expect(phone.tray.texts.filter((text) => text !== RESUMED)).toEqual([]);
    phone.lock();
    await phone.driveTo(6000);
    expect(phone.audio.heard).toEqual([STARTED, ACCIDENT, RESUMED, ANIMALS]);
    expect(await phone.trips()).toHaveLength(1);
  });

  test('a trip left open for long is closed and reported, and its location is switched off', async () => {
    const phone = await openApp(os);
    await phone.startAndLock();
    await phone.driveTo(500);
    phone.kill();
    await phone.pass(20 * 60);
    expect(phone.gps.rate).not.toBe('off');
    await phone.open();
    expect([phone.status.state, phone.status.problems, phone.gps.rate]).toEqual([
      'off',
      ['tripInterrupted'],
      'off',
    ]);
  });

  test('Stop withdraws the alert', async () => {
    const phone = await openApp(os);
    await phone.startAndLock();
    expect(phone.tray.scheduled.size).toBe(1);
    await phone.unlock();
    phone.watch.stop();
    await phone.pass(1);
    phone.kill();
    await phone.pass(300);
    expect(phone.tray.history).toEqual([]);
  });

  test('a request that hangs is given up while locked, and the next one succeeds', async () => {
    const phone = await openApp(os, { situations: [report('accident', 6000)] });
    phone.providers.faults = { all: 'hang' };
    await phone.startAndLock();
    await phone.drive(90, 10);
    expect(new Set(phone.requests.map(({ signal }) => signal.aborted))).toEqual(new Set([true]));
    phone.providers.faults = {};
    await phone.driveTo(6000);
    expect(phone.audio.heard).toEqual([STARTED, 'Road data unavailable.', 'Road data is back.', ACCIDENT]);
  });

  test('location switched off while locked is told at once, and warnings return with it', async () => {
    const phone = await openApp(os, { situations: [report('accident', 5000)] });
    await phone.startAndLock();
    await phone.driveTo(500);
    phone.access.switchedOn = false;
    if (os === 'ios') phone.gps.emit({ error: { code: 1, message: 'kCLErrorDenied' } });
    await phone.drive(90, 15);
    expect(phone.audio.heard.at(-1)).toMatch(/cannot use your location/);
    expect(phone.status.problems).toEqual(['locationOff']);

    phone.access.switchedOn = true;
    await phone.driveTo(5000);
    expect(phone.audio.heard.at(-1)).toBe(ACCIDENT);
    expect(phone.status.problems).toEqual([]);
  });

  test('a look at the area from Home needs no background location, and ends with the first fix', async () => {
    const phone = await openApp(os, { situations: [report('accident', 5000)] });
    phone.watch.refresh();
    await phone.pass(0.5);
    expect(phone.gps.service ?? phone.gps.task).toBeFalsy();
    await phone.drive(0, 3);
    expect([phone.status.nearby.hazards, phone.gps.rate]).toEqual([1, 'off']);
  });
});

describe('android only', () => {
  test('the standing notification says whether the watch is Armed or Watching', async () => {
    const phone = await openApp('android', { access: ALWAYS });
    await phone.drive(0, 2);
    phone.lock();
    const seen = new Set();
    for (let second = 0; second < 120; second++) {
      await phone.drive(90, 1);
      await phone.pass(0.2);
      seen.add(`${phone.status.state}, ${phone.gps.rate} rate: ${phone.gps.service.notificationTitle}`);
    }
    expect([...seen]).toEqual([
      'armed, low rate: Armed',
      'armed, full rate: Armed',
      'watching, full rate: Watching',
    ]);
  });

  test('locking before the service has started rings, and unlocking mends it', async () => {
    const phone = await openApp('android', { situations: [report('accident', 9000)] });
    phone.watch.start('manual');
    phone.lock();
    await phone.drive(90, 30);
    expect([phone.status.problems, phone.gps.rate]).toEqual([['locationFailed'], 'off']);
    expect(phone.tray.history).toContainEqual(KILLED);

    await phone.unlock();
    await phone.drive(90, 11);
    phone.lock();
    await phone.driveTo(9000);
    expect(phone.audio.heard.at(-1)).toBe(ACCIDENT);
    expect([phone.status.problems, phone.tray.texts]).toEqual([[], []]);
  });

  test('a service that a battery saver ends takes the voice with it, so the phone rings, once', async () => {
    const phone = await openApp('android');
    await phone.startAndLock();
    await phone.driveTo(500);
    phone.gps.service = null;
    await phone.drive(90, 30);
    expect(phone.status.problems).toEqual(['locationFailed']);
    expect(phone.tray.history).toContainEqual(KILLED);
    await phone.drive(90, 300);
    expect(phone.tray.history.filter(({ rings }) => rings)).toEqual([KILLED]);
  });

  test('updates that end under a running service are started again', async () => {
    const phone = await openApp('android', { situations: [report('accident', 3000)] });
    await phone.startAndLock();
    await phone.driveTo(500);
    phone.gps.watchers.clear();
    await phone.driveTo(3000);
    expect(phone.audio.heard.at(-1)).toBe(ACCIDENT);
    expect(phone.tray.history).not.toContainEqual(KILLED);
  });
});

describe('ios only', () => {
  const reading = (northM, ageS, more = {}) =>
    toLocation({ northM, atMs: Date.now() - ageS * 1000, speedMps: 25, courseDeg: 0, ...more });

  test('an Armed app that the system has killed is woken by a drive, and warns with no screen', async () => {
    const phone = await openApp('ios', { access: ALWAYS, situations: [report('accident', 5000)] });
    await phone.drive(0, 2);
    phone.kill();
    await phone.driveTo(5000);
    expect([phone.appState, phone.status.trip.startMode]).toEqual(['background', 'auto']);
    expect(phone.audio.heard).toEqual([ACCIDENT]);
  });

  test('the fix that woke the app is kept while the database opens, and prompts a look at the speed', async () => {
    const phone = await openApp('ios', { access: ALWAYS });
    phone.kill();
    await phone.gps.relaunchWith({
      data: { locations: [reading(600, 0, { speedMps: null, accuracyM: 900 })] },
    });
    await phone.pass(1);
    expect(phone.gps.rate).toBe('full');
  });

  test('with "Always", a trip resumes in the background before the alert is due', async () => {
    const situations = [report('accident', 3000), report('animal', 8000)];
    const phone = await openApp('ios', { access: ALWAYS, situations });
    await phone.startAndLock();
    await phone.driveTo(1650);
    phone.kill();
    await phone.driveTo(8000);
    expect(phone.audio.heard).toEqual([STARTED, ACCIDENT, RESUMED, ANIMALS]);
    expect(phone.tray.history).not.toContainEqual(KILLED);
    expect(await phone.trips()).toHaveLength(1);
  });

  test('a late batch adds its distance, in any order, and says nothing', async () => {
    const phone = await openApp('ios', { situations: [report('accident', 3000), report('animal', 7000)] });
    await phone.startAndLock();
    await phone.driveTo(500);
    await phone.pass(160);
    const locations = Array.from({ length: 80 }, (_, second) => reading(525 + second * 25, 159 - second));
    phone.gps.emit({ data: { locations: locations.reverse() } });
    phone.northM = 4500;
    await phone.driveTo(7000);
    phone.watch.stop();
    expect(phone.audio.heard).toEqual([STARTED, ANIMALS]);
    expect((await phone.trips())[0].distanceKm).toBeCloseTo(7, 1);
  });

  test('a passing error and an invalid position change nothing', async () => {
    const phone = await openApp('ios', { situations: [report('accident', 3000)] });
    await phone.startAndLock();
    await phone.driveTo(500);
    const { car } = phone.watch.road.get();
    await phone.pass(1);
    phone.gps.emit({ error: { code: 0, message: 'kCLErrorLocationUnknown' } });
    phone.gps.emit({ data: { locations: [reading(2000, 0, { accuracyM: -1 })] } });
    expect([phone.watch.road.get().car, phone.status.problems]).toEqual([car, []]);
    await phone.driveTo(3000);
    expect(phone.audio.heard).toEqual([STARTED, ACCIDENT]);
  });
});
