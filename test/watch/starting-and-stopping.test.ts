import { describe, expect, it } from 'vitest';
import { at, hazard, openScene, startedScene } from '../support/scene.ts';

const UNKNOWN_MOTION = { speedMps: null, courseDeg: null };
const armedScene = (options) => openScene({ location: 'always', ...options });
const jumping = (scene) => (second) => ({
  ...UNKNOWN_MOTION,
  position: at(scene.northM + (second % 7 < 3 ? 0 : 800), (second * 37) % 11),
});

function statesOf(scene) {
  const states = [scene.status.state];
  scene.watch.status.subscribe(({ state }) => state !== states.at(-1) && states.push(state));
  return states;
}

describe('starting', () => {
  it.each([
    [{ location: 'denied' }, 'locationDenied'],
    [{ precise: false }, 'locationApproximate'],
    [{ locationServicesOn: false }, 'locationOff'],
  ])('is refused with %o, aloud when asked by voice', async (permissions, problem) => {
    const scene = await openScene();
    scene.phone.permissions.change(permissions);
    await scene.start('voice');
    await scene.wait(5);
    expect(scene.status).toMatchObject({ state: 'off', canStart: false, problems: [problem] });
    expect(scene.heard).toEqual(['The watch cannot start without your precise location.']);
  });

  it('by voice works from Armed, is confirmed, and is safe to repeat', async () => {
    const scene = await armedScene();
    await scene.start('voice');
    await scene.drive(50, 5);
    await scene.start('voice');
    await scene.start('manual');
    await scene.drive(50, 5);
    expect(await scene.trips()).toMatchObject([{ startMode: 'voice', endedAtMs: null }]);
    expect(scene.attempts.map(({ text }) => text)).toEqual(['Watch started.', 'Watch started.']);
  });

  it('arms only while both "Always" and the setting hold', async () => {
    const scene = await openScene();
    const states = statesOf(scene);
    scene.phone.permissions.change({ location: 'always' });
    await scene.services.settings.change({ autoStart: false });
    await scene.services.settings.change({ autoStart: true });
    scene.phone.permissions.change({ location: 'whileUsing' });
    expect(states).toEqual(['off', 'armed', 'off', 'armed', 'off']);
  });

  it.each([
    [59, 'watching'],
    [61, 'armed'],
  ])('by itself across a gap of %i s between fast fixes: %s', async (gapSeconds, state) => {
    const scene = await armedScene();
    await scene.drive(40, 1);
    await scene.wait(gapSeconds);
    scene.northM += 600;
    await scene.drive(40, 1);
    expect(scene.status.state).toBe(state);
  });

  it('by itself ignores a jumping position, but not stop-and-go driving', async () => {
    const scene = await armedScene();
    await scene.drive(0, 600, jumping(scene));
    for (const kmh of [30, 0, 30, 0]) await scene.drive(kmh, 20, UNKNOWN_MOTION);
    expect(scene.status.state).toBe('armed');
    await scene.drive(30, 40, UNKNOWN_MOTION);
    expect(scene.status.state).toBe('watching');
  });

  it('looks at the speed for two minutes after moving, then rests again', async () => {
    const scene = await armedScene();
    const coarse = { ...UNKNOWN_MOTION, accuracyM: 100 };
    for (const northM of [0, 350]) await scene.drive(0, 1, { ...coarse, position: at(northM) });
    scene.phone.inFront.set(false);
    expect([scene.phone.location.mode, scene.phone.clock.ticking]).toEqual(['armed', false]);
    await scene.drive(0, 1, { ...coarse, position: at(450) });
    expect([scene.phone.location.mode, scene.phone.clock.ticking]).toEqual(['checkingSpeed', true]);
    await scene.wait(120);
    expect([scene.phone.location.mode, scene.phone.clock.ticking]).toEqual(['armed', false]);
  });

  it.each([
    ['car', ['Watch started.', 'Watch stopped.'], null],
    ['speaker', [], 'Watch stopped.'],
    ['headphones', [], 'Watch stopped.'],
  ])('and stopping by itself, with audio going to the %s', async (route, spoken, note) => {
    const scene = await armedScene();
    scene.phone.inFront.set(false);
    scene.phone.voice.state = { ...scene.phone.voice.state, route };
    const states = statesOf(scene);
    await scene.drive(50, 60);
    await scene.drive(0, 910);
    expect(states).toEqual(['armed', 'watching', 'off', 'armed']);
    expect(scene.attempts.map(({ text }) => text)).toEqual(spoken);
    expect(scene.phone.banner.note.get()).toBe(note);
    // Android could not start location again from the background.
    expect(scene.phone.location.modeHistory).not.toContain('off');
    await scene.start();
    expect(scene.phone.banner.note.get()).toBeNull();
  });
});

describe('stopping', () => {
  it('by hand holds until the car has stood for 5 minutes', async () => {
    const scene = await armedScene();
    await scene.drive(50, 60);
    await scene.stop();
    for (const [kmh, seconds] of [
      [50, 900],
      [0, 280],
      [50, 120],
    ])
      await scene.drive(kmh, seconds);
    expect(scene.status.state).toBe('armed');
    scene.phone.inFront.set(false);
    await scene.wait(301);
    await scene.drive(50, 35);
    expect(scene.status.state).toBe('watching');
  });

  it.each([
    ['no fixes', (scene, seconds) => scene.wait(seconds)],
    ['jumping fixes', (scene, seconds) => scene.drive(0, seconds, jumping(scene))],
  ])('happens after 15 minutes parked with %s', async (_, park) => {
    const scene = await startedScene();
    await scene.drive(20, 60);
    await park(scene, 880);
    expect(scene.status.state).toBe('watching');
    await park(scene, 25);
    expect(scene.status.state).toBe('off');
    expect(scene.heard).toEqual([]);
  });

  it('does not happen in a queue that creeps forward', async () => {
    const scene = await startedScene();
    for (let round = 0; round < 12; round++) {
      await scene.drive(5, 10);
      await scene.drive(0, 170);
    }
    expect(scene.status.state).toBe('watching');
  });

  it('waits an hour when GPS is lost at speed, and says so after 5 minutes', async () => {
    const scene = await startedScene();
    await scene.drive(70, 60);
    await scene.wait(295);
    expect(scene.heard).toEqual([]);
    await scene.drive(0, 3290, { accuracyM: 900 });
    expect(scene.heard).toEqual(['No GPS signal. No warnings until it returns.']);
    expect(scene.status).toMatchObject({ state: 'watching', problems: ['gpsLost'], quiet: false });
    await scene.wait(20);
    expect(scene.status.state).toBe('off');
  });

  it('keeps location running until "Watch stopped" has been said', async () => {
    const scene = await startedScene();
    scene.phone.voice.state = { ...scene.phone.voice.state, route: 'car' };
    await scene.drive(0, 900);
    expect([scene.status.state, scene.phone.location.mode]).toEqual(['off', 'watching']);
    await scene.wait(2);
    expect([scene.heard, scene.phone.location.mode]).toEqual([['Watch stopped.'], 'off']);
  });

  it.each([7_200_000, -7_200_000])(
    'does not happen when the clock jumps by %i ms mid-drive',
    async (jumpMs) => {
      const scene = await startedScene({ hazards: [hazard('accident', 4000)] });
      await scene.driveTo(1000);
      scene.phone.clock.jumpBy(jumpMs);
      await scene.wait(2);
      await scene.driveTo(4000);
      expect([scene.status.state, scene.heard]).toEqual(['watching', ['Accident in 1.5 kilometres.']]);
    },
  );
});

describe('a missing position', () => {
  it('is told a minute after Start, once, and so is its return', async () => {
    const scene = await startedScene();
    await scene.wait(58);
    expect(scene.heard).toEqual([]);
    await scene.wait(300);
    await scene.drive(50, 5);
    expect(scene.heard).toEqual(['No GPS signal. No warnings until it returns.', 'GPS is back.']);
  });

  it('is told when only rough fixes show that the car has driven off', async () => {
    const scene = await startedScene();
    await scene.drive(0, 10);
    await scene.drive(80, 1200, { ...UNKNOWN_MOTION, accuracyM: 300 });
    expect([scene.status.state, scene.heard]).toEqual([
      'watching',
      ['No GPS signal. No warnings until it returns.'],
    ]);
  });

  it('is told at once when location is switched off mid-trip', async () => {
    const scene = await startedScene();
    await scene.drive(50, 10);
    scene.phone.permissions.change({ locationServicesOn: false });
    await scene.drive(50, 600);
    expect(scene.heard).toEqual(['The app cannot use your location. No warnings until that is fixed.']);
  });

  it('is mended without a word when updates end and can be started again', async () => {
    const scene = await startedScene({ hazards: [hazard('accident', 3000)] });
    await scene.driveTo(1000);
    scene.phone.location.lose();
    await scene.wait(0);
    await scene.driveTo(3000);
    expect(scene.heard).toEqual(['Accident in 1.5 kilometres.']);
  });

  it('is told when the system refuses location, which is then tried again', async () => {
    const scene = await openScene();
    scene.phone.location.refusing = true;
    await scene.start();
    await scene.drive(50, 8);
    expect([scene.status.problems, scene.heard.length]).toEqual([['locationFailed'], 1]);
    scene.phone.location.refusing = false;
    await scene.drive(50, 12);
    expect([scene.status.problems, scene.heard.at(-1)]).toEqual([[], 'GPS is back.']);
  });
});

describe('after the process has died', () => {
  const hazards = [
    hazard('animal', 1000),
    hazard('animal', 1300),
    hazard('camera', 700),
    hazard('accident', 4000),
  ];

  it('a recent trip goes on, and repeats nothing', async () => {
    const scene = await startedScene({ hazards });
    await scene.driveTo(400);
    await scene.restart(5);
    await scene.driveTo(4000);
    expect(scene.heard).toEqual([
      'Animals on the road in 1 kilometre.',
      'Speed camera in 500 metres.',
      'The watch was interrupted and is running again.',
      'Accident in 1.5 kilometres.',
    ]);
    expect(await scene.trips()).toHaveLength(1);
  });

  it('an old trip is closed at its last sign of life, and the user is told', async () => {
    const scene = await startedScene();
    await scene.drive(90, 250);
    await scene.restart(3600);
    const [trip] = await scene.trips();
    expect([trip.endedAtMs - trip.startedAtMs, Math.round(trip.distanceKm)]).toEqual([240_000, 6]);
    expect(scene.status).toMatchObject({ state: 'off', problems: ['tripInterrupted'] });
  });
});
