import { expect, it } from 'vitest';
import { hazard, openScene, startedScene } from '../support/scene.ts';

const banners = (scene) => scene.phone.banner.showing.get().map(({ text }) => text);

async function lockedScene(options) {
  const scene = await startedScene({ hazards: [hazard('accident', 2000)], ...options });
  scene.phone.inFront.set(false);
  await scene.driveTo(200);
  return scene;
}

it('ducks other audio once for two warnings in a row, and gives it back', async () => {
  const scene = await lockedScene({ hazards: [hazard('accident', 2000), hazard('animal', 2010)] });
  const before = scene.phone.voice.timesDucked;
  await scene.driveTo(1000);
  expect(scene.heard).toHaveLength(2);
  expect(scene.phone.voice).toMatchObject({ timesDucked: before + 1, ducking: false });
});

it('falls silent, gives audio back and takes the banner down on Stop', async () => {
  const scene = await lockedScene();
  await scene.driveTo(510);
  expect([scene.phone.voice.ducking, banners(scene).length]).toEqual([true, 1]);
  await scene.stop();
  expect([scene.phone.voice.ducking, banners(scene).length]).toEqual([false, 0]);
  expect((await scene.trips())[0].warnings).toEqual([]);
});

it('shows the spoken text over other apps for 8 s', async () => {
  const scene = await lockedScene();
  await scene.driveTo(510);
  await scene.drive(80, 7);
  expect(banners(scene)).toEqual(['Accident in 1.5 kilometres.']);
  expect(banners(scene)).toEqual(scene.heard);
  await scene.drive(80, 1);
  expect(banners(scene)).toEqual([]);
});

it.each([
  ['banners are off', { bannerOn: false }, false],
  ['the app is in front', {}, true],
])('speaks without a banner when %s', async (_, settings, inFront) => {
  const scene = await lockedScene({ settings });
  scene.phone.inFront.set(inFront);
  await scene.driveTo(600);
  expect([scene.heard.length, banners(scene)]).toEqual([1, []]);
});

it('shows one banner during a call, saves nothing, and speaks afterwards with a fresh distance', async () => {
  const scene = await lockedScene();
  scene.phone.voice.setInCall(true);
  await scene.driveTo(650);
  expect(banners(scene)).toEqual(['Accident in 1.5 kilometres.']);
  await scene.driveTo(1380);
  expect((await scene.trips())[0].warnings).toEqual([]);
  expect(scene.status.problems).toEqual([]);
  scene.phone.voice.setInCall(false);
  await scene.driveTo(1800);
  expect(scene.heard).toEqual(['Accident in 600 metres.']);
});

it('drops what was passed during a call', async () => {
  const scene = await lockedScene({ hazards: [hazard('accident', 2000), hazard('animal', 3000)] });
  scene.phone.voice.setInCall(true);
  await scene.driveTo(2080);
  scene.phone.voice.setInCall(false);
  await scene.driveTo(3000);
  expect(scene.heard).toEqual(['Animals on the road in 900 metres.']);
});

it.each(['failed', 'timeout', 'noVoice', 'hang'])(
  'shows a voice that ends in "%s", and recovers',
  async (behaviour) => {
    const scene = await lockedScene({
      hazards: [hazard('accident', 2000), hazard('animal', 6000)],
      settings: { bannerOn: false },
    });
    scene.phone.voice.behaviour = behaviour;
    await scene.driveTo(3000);
    expect(scene.attempts.length).toBeLessThanOrEqual(5);
    expect(scene.status.problems).toEqual(['voiceFailed']);
    expect(scene.phone.banner.note.get()).toMatch(/voice is not working/);
    expect(scene.phone.voice.ducking).toBe(false);
    scene.phone.voice.behaviour = 'done';
    await scene.driveTo(6000);
    expect((await scene.trips())[0].warnings.map(({ type }) => type)).toEqual(['animal']);
    expect(scene.phone.banner.note.get()).toBeNull();
    expect(scene.status.problems).toEqual([]);
  },
);

it('speaks English text on a Swedish phone without a Swedish voice, and says so', async () => {
  const scene = await openScene({ hazards: [hazard('accident', 2000)] });
  scene.phone.language.set('sv');
  scene.phone.voice.state = { ...scene.phone.voice.state, languages: ['en'] };
  await scene.start();
  await scene.driveTo(1000);
  expect(scene.attempts.at(-1)).toMatchObject({
    text: 'Accident in 1.5 kilometres.',
    language: 'en',
    outcome: 'done',
  });
  expect(scene.status.problems).toEqual(['voiceFallback']);
});

it.each([
  [{ volume: 0.05 }, 'volumeLow'],
  [{ languages: [] }, 'noVoice'],
])('shows %o at Start', async (state, problem) => {
  const scene = await openScene();
  scene.phone.voice.state = { ...scene.phone.voice.state, ...state };
  await scene.start();
  expect(scene.status.problems).toEqual([problem]);
});

it('tests the voice with the boost setting, and reports the outcome', async () => {
  const scene = await openScene({ settings: { volumeBoost: true } });
  const outcome = scene.watch.testVoice();
  await scene.wait(5);
  expect(await outcome).toBe('done');
  expect(scene.attempts).toMatchObject([{ boost: true }]);
  scene.phone.voice.setInCall(true);
  expect(await scene.watch.testVoice()).toBe('busy');
});
