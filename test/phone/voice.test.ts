import { describe, expect, test } from 'vitest';
import { openApp, report, SYSTEMS } from './handset/handset.ts';
import { voice } from './handset/speech-engine.ts';

const ACCIDENT = expect.stringMatching(/^Accident in .*metres?\.$/);

/** Locked and watching, with "Watch started" out of the way. */
async function onTheRoad(os, { situations = [report('accident', 3000)], ...more } = {}) {
  const phone = await openApp(os, { situations, ...more });
  await phone.startAndLock();
  Object.assign(phone.audio, { played: [], dips: 0 });
  return phone;
}

const loggedWarnings = async (phone) => (await phone.trips())[0].warnings;

describe.each(SYSTEMS)('%s', (os) => {
  test('music dips for a warning and comes back, with no chime on the speaker', async () => {
    const phone = await onTheRoad(os);
    expect(phone.audio.ducked).toBe(false);
    await phone.driveUntilSpeaking();
    expect(phone.audio.ducked).toBe(true);
    await phone.drive(90, 4);
    expect(phone.audio).toMatchObject({ heard: [ACCIDENT], ducked: false, chimes: 0 });
  });

  test('Bluetooth clips neither end, and two warnings in a row share one dip and one chime', async () => {
    const situations = [report('accident', 3000), report('animal', 3010), report('slippery', 9000)];
    const phone = await onTheRoad(os, { situations });
    phone.audio.route = 'car';
    await phone.driveTo(3000);
    expect(phone.audio).toMatchObject({ dips: 1, chimes: 1, heard: { length: 2 } });
    await phone.driveTo(9000);
    expect(phone.audio).toMatchObject({ dips: 2, chimes: 2, heard: { length: 3 } });
    expect(phone.audio.heard.join()).not.toContain('…');
  });

  test('a chime that cannot be played does not cost the warning', async () => {
    const phone = await onTheRoad(os);
    Object.assign(phone.audio, { route: 'car', chimeBroken: true });
    await phone.driveTo(3000);
    expect(phone.audio.heard).toEqual(['…Accident in 1.5 kilometres.']);
  });

  test('a call during a warning leaves it unlogged, and it is said afterwards with a fresh distance', async () => {
    const phone = await onTheRoad(os);
    await phone.driveUntilSpeaking();
    phone.audio.beginCall();
    await phone.driveTo(2200);
    expect(phone.audio).toMatchObject({ heard: [], ducked: false });
    expect([await loggedWarnings(phone), phone.status.problems]).toEqual([[], []]);

    phone.audio.inCall = false;
    await phone.driveTo(3000);
    expect(phone.audio.heard).toEqual([expect.stringMatching(/^Accident in [78]\d0 metres\.$/)]);
    expect(await loggedWarnings(phone)).toHaveLength(1);
  });

  test('a hazard that is passed during a call gets a banner and is never spoken', async () => {
    const phone = await onTheRoad(os, { situations: [report('animal', 3000), report('accident', 6000)] });
    phone.audio.beginCall();
    await phone.driveTo(3200);
    expect(phone.tray.history).toMatchObject([{ text: 'Animals on the road in 1.5 kilometres.' }]);
    phone.audio.inCall = false;
    await phone.driveTo(6000);
    expect(phone.audio.heard).toEqual([ACCIDENT]);
  });

  test.each([
    ['before the voice is chosen', null],
    ['during the chime', 0.4],
    ['in mid-sentence', 2],
  ])('Stop %s ends in silence and gives the audio back', async (_when, afterS) => {
    const phone = await openApp(os);
    phone.audio.route = 'car';
    phone.watch.start('manual');
    if (afterS) await phone.pass(afterS);
    phone.watch.stop();
    await phone.pass(1);
    expect(phone.audio).toMatchObject({ phrase: null, heard: [], ducked: false });
    phone.watch.start('manual');
    await phone.pass(5);
    expect(phone.audio.heard).toEqual(['Watch started.']);
  });

  test('a phrase that begins while the audio is being given back is heard whole', async () => {
    const phone = await openApp(os);
    phone.audio.route = 'car';
    phone.watch.start('manual');
    await phone.pass(3.5);
    void phone.watch.testVoice();
    await phone.pass(5);
    expect(phone.audio).toMatchObject({
      heard: ['Watch started.', 'This is how warnings will sound.'],
      dips: 1,
      ducked: false,
    });
  });

  test('an engine that never reports jams nothing', async () => {
    const phone = await onTheRoad(os);
    phone.engine.fault = 'neverReports';
    await phone.driveTo(3000);
    expect(phone.audio).toMatchObject({ heard: [ACCIDENT], dips: 2, ducked: false });
    expect(await loggedWarnings(phone)).toHaveLength(1);
  });

  test('a session that is still busy is ended a little later', async () => {
    const phone = await onTheRoad(os);
    phone.audio.busyReleases = 3;
    await phone.driveTo(2000);
    expect(phone.audio).toMatchObject({ heard: [ACCIDENT], ducked: false });
  });

  test('the boost makes the voice louder', async () => {
    const phone = await onTheRoad(os, { situations: [report('accident', 3000), report('animal', 5000)] });
    await phone.driveTo(3000);
    await phone.services.settings.change({ volumeBoost: true });
    await phone.driveTo(5000);
    expect(phone.audio.played.map(({ volume }) => volume)).toEqual([0.7, 1]);
  });

  test.each([
    [['sv'], ['en-GB', 'sv-FI', 'sv-SE'], 'Bevakningen har startat.', 'sv-SE', []],
    [['fi', 'sv', 'en'], ['eng-GBR', 'swe-SWE'], 'Bevakningen har startat.', 'swe-SWE', []],
    [['de'], ['de-DE', 'en-IN', 'en-GB'], 'Watch started.', 'en-GB', []],
    [['sv'], ['sw-KE', 'en-AU'], 'Watch started.', 'en-AU', ['voiceFallback']],
  ])(
    'a phone set to %j with the voices %j says "%s" in %s',
    async (languages, tags, text, languageTag, problems) => {
      const phone = await openApp(os, { prepare: (phone) => (phone.languages = languages) });
      phone.engine.voices = tags.map((tag) => voice(tag));
      await phone.pass(31);
      await phone.startAndLock();
      expect(phone.audio.played).toMatchObject([{ text, voice: { languageTag } }]);
      expect(phone.status.problems).toEqual(problems);
    },
  );

  test.each([
    ['noVoice', (phone) => (phone.engine.voices = [voice('de-DE')])],
    ['volumeLow', (phone) => (phone.audio.volume = 0.05)],
  ])('%s shows at Start', async (problem, cause) => {
    const phone = await openApp(os);
    expect(phone.status.problems).toEqual([]);
    cause(phone);
    phone.watch.start('manual');
    await phone.pass(0.5);
    expect(phone.status.problems).toEqual([problem]);
  });

  test('the banner has the words of the speech, drops down without a sound, and goes after 8 s', async () => {
    const phone = await onTheRoad(os);
    await phone.driveUntilSpeaking();
    await phone.drive(90, 7);
    expect([...phone.tray.showing.values()]).toEqual([
      { text: phone.audio.heard[0], rings: false, dropsDown: true },
    ]);
    await phone.drive(90, 1);
    expect(phone.tray.texts).toEqual([]);
  });

  test('refused notifications do not stop the voice', async () => {
    const phone = await onTheRoad(os, { access: { notifications: 'denied' } });
    await phone.driveTo(3000);
    expect([phone.audio.heard, phone.tray.history]).toEqual([[ACCIDENT], []]);
  });
});

describe('android only', () => {
  test('a voice that needs the network or a download is never used', async () => {
    const phone = await onTheRoad('android');
    const unusable = [
      voice('en-GB', { id: 'cloud', needsNetwork: true }),
      voice('en-US', { installed: false }),
    ];
    phone.engine.voices = [...unusable, voice('en-AU')];
    await phone.driveTo(3000);
    expect(phone.audio.played).toMatchObject([{ voice: { id: 'en-AU-local' } }]);
    phone.engine.voices = unusable;
    await phone.drive(90, 31);
    expect(phone.status.problems).toEqual(['noVoice']);
  });

  test('an engine that has disconnected is replaced without delay or alarm', async () => {
    const phone = await onTheRoad('android');
    await phone.driveTo(1475);
    phone.engine.fault = 'disconnected';
    await phone.driveTo(1625);
    expect(phone.audio.heard).toEqual(['Accident in 1.5 kilometres.']);
    expect(phone.tray.history).toHaveLength(1);
  });

  test('an engine that fails a phrase is replaced, and the warning is logged once', async () => {
    const phone = await onTheRoad('android');
    phone.engine.fault = 'fails';
    await phone.driveTo(3000);
    expect(phone.audio).toMatchObject({ heard: [ACCIDENT], dips: 2, ducked: false });
    expect(await loggedWarnings(phone)).toHaveLength(1);
  });
});
