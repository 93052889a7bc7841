import { describe, expect, it } from 'vitest';
import { at, hazard, START_MS, startedScene, station, stretch } from '../support/scene.ts';

async function heard(options, toM = 6000, kmh = 80, fix = {}) {
  const scene = await startedScene(options);
  await scene.driveTo(toM, kmh, fix);
  return scene.heard;
}

const area = (fromM, toM) =>
  hazard('slippery', fromM, {
    id: 'area',
    geometry: {
      type: 'MultiPolygon',
      coordinates: [[[at(fromM, -900), at(fromM, 900), at(toM, 900), at(toM, -900), at(fromM, -900)]]],
    },
    evidence: {
      kind: 'official',
      issuer: 'SMHI',
      label: { en: 'Yellow warning, Black ice', sv: 'Gul varning, Ishalka' },
      text: { en: 'Invented text', sv: 'Påhittad text' },
    },
  });

describe('timing', () => {
  it.each([30, 50, 70, 71, 90, 110, 130])(
    'leaves at least 12 s after each phrase at %i km/h',
    async (kmh) => {
      const scene = await startedScene({ hazards: [hazard('accident', 2000), hazard('camera', 4000)] });
      await scene.driveTo(4500, kmh);
      const [{ warnings }] = await scene.trips();
      expect(warnings.map(({ text }) => text)).toEqual([
        kmh > 70 ? 'Accident in 1.5 kilometres.' : 'Accident in 700 metres.',
        'Speed camera in 500 metres.',
      ]);
      for (const { distanceM, text } of warnings)
        expect(Math.round(distanceM / (kmh / 3.6) - text.length * 0.065)).toBeGreaterThanOrEqual(12);
    },
  );

  it('speaks the worst first, each with the distance that is true when it starts', async () => {
    const hazards = [
      hazard('camera', 480),
      hazard('animal', 900),
      hazard('slippery', 900),
      hazard('accident', 900),
    ];
    expect(await heard({ hazards, stations: [station(900)] }, 1000, 110)).toEqual([
      'Accident in 800 metres.',
      'Slippery road in 800 metres.',
      'Animals on the road in 700 metres.',
      'Freezing risk at Frostmyra in 700 metres.',
      'Speed camera in 150 metres.',
    ]);
  });

  it('derives speed and course when the phone reports neither', async () => {
    const hazards = [hazard('accident', 2000), hazard('animal', -300)];
    expect(await heard({ hazards }, 3000, 80, { speedMps: null, courseDeg: null })).toEqual([
      'Accident in 1.5 kilometres.',
    ]);
  });

  it.each([
    ['creeping', 9, () => ({})],
    ['a fix worse than 50 m', 50, () => ({ accuracyM: 51 })],
    ['fixes that arrive over 20 s late', 50, null],
  ])('gives no new warning on %s', async (_, kmh, fix) => {
    const scene = await startedScene({ hazards: [hazard('accident', 600)] });
    if (fix) await scene.drive(kmh, 10, fix);
    else {
      await scene.wait(30);
      scene.phone.location.deliver([
        { atMs: scene.nowMs - 21_000, position: at(0), speedMps: 14, courseDeg: 0, accuracyM: 5 },
      ]);
      await scene.wait(10);
    }
    expect(scene.heard).toEqual([]);
    await scene.drive(50, 5);
    expect(scene.heard).toHaveLength(1);
  });

  it('counts the distance of a late batch', async () => {
    const scene = await startedScene();
    await scene.wait(50);
    const batch = [0, 1, 2, 3, 4].map((index) => ({
      atMs: START_MS + index * 5000,
      position: at(index * 100),
      speedMps: 20,
      courseDeg: 0,
      accuracyM: 5,
    }));
    scene.phone.location.deliver(batch);
    await scene.stop();
    expect((await scene.trips())[0].distanceKm).toBeCloseTo(0.4, 2);
  });
});

describe('wording', () => {
  it('keeps a risk apart from a report, and says "here" on a stretch', async () => {
    const hazards = [stretch(-2000, 1000, { evidence: { kind: 'risk' } }), stretch(4000, 9000)];
    expect(await heard({ hazards })).toEqual([
      'Risk of slippery road here.',
      'Slippery road in 1.5 kilometres.',
    ]);
  });

  it('speaks Swedish on a Swedish phone', async () => {
    const scene = await startedScene({
      hazards: [hazard('animal', 1040), stretch(3000, 4000), hazard('camera', 3000)],
    });
    scene.phone.language.set('sv');
    await scene.driveTo(4000);
    expect(scene.heard).toEqual([
      'Djur på vägen om en kilometer.',
      'Halt väglag om 1,5 kilometer.',
      'Fartkamera om 500 meter.',
    ]);
  });

  it('reads a station name as plain text', async () => {
    const name = 'Å & Ö {{metres}} $t(onBridge)';
    expect(await heard({ stations: [station(2000, { name })] })).toEqual([
      `Freezing risk at ${name} in 1.5 kilometres.`,
    ]);
  });

  it("gives an area on entering it, in its issuer's words, and keeps the full text", async () => {
    const scene = await startedScene({ hazards: [area(2000, 9000)] });
    await scene.driveTo(1950);
    expect(scene.heard).toEqual([]);
    await scene.driveTo(9000);
    expect(scene.heard).toEqual(['SMHI: Yellow warning, Black ice.']);
    expect((await scene.trips())[0].warnings).toMatchObject([
      { distanceM: 0, providerText: 'Invented text' },
    ]);
  });
});

describe('lifetimes', () => {
  it.each([
    [{ validToMs: START_MS + 10_000 }, 0],
    [{ validFromMs: START_MS + 3_600_000 }, 0],
    [{ validFromMs: START_MS + 40_000, validToMs: START_MS + 3_600_000 }, 1],
  ])('follows the validity %o', async (validity, count) => {
    expect(await heard({ hazards: [hazard('accident', 2000, validity)] })).toHaveLength(count);
  });

  it.each([
    [11, ['Animals on the road in 1.5 kilometres.', 'Speed camera in 500 metres.']],
    [13, ['Speed camera in 500 metres.']],
  ])('lets a hazard, but not a camera, lapse 12 h after it was confirmed: %i h', async (hours, phrases) => {
    const scene = await startedScene({ hazards: [hazard('animal', 2000), hazard('camera', 2000)] });
    await scene.drive(0, 5);
    await scene.stop();
    await scene.restart(hours * 3600);
    scene.setOnline(false);
    await scene.start();
    await scene.driveTo(2500);
    expect(scene.heard).toEqual(['Road data is out of date.', ...phrases]);
  });
});

describe('repeats', () => {
  it('speaks a hazard once on a trip, and again on the next', async () => {
    const scene = await startedScene({ hazards: [hazard('accident', 2000)] });
    await scene.driveTo(20_000);
    await scene.driveTo(0);
    expect(scene.heard).toHaveLength(1);
    await scene.stop();
    await scene.start();
    await scene.driveTo(2000);
    expect(scene.heard).toHaveLength(2);
  });

  it.each([
    ['10 minutes and 1 km away', -1000, 600, 2],
    ['10 minutes in the queue before it', 400, 600, 1],
    ['1 km away but too soon', -1000, 60, 1],
  ])('repeats a camera only after both time and distance: %s', async (_, backToM, waitSeconds, count) => {
    const scene = await startedScene({ hazards: [hazard('camera', 1000, { bearingDeg: 0 })] });
    await scene.driveTo(700);
    await scene.driveTo(backToM);
    await scene.drive(0, waitSeconds);
    await scene.driveTo(1500);
    expect(scene.heard).toHaveLength(count);
  });

  it.each([
    ['two reports 400 m apart', [hazard('animal', 2000), hazard('animal', 2400, { roadNumber: '70' })], 1],
    ['a chain of them', [2000, 2400, 2800, 3200].map((northM) => hazard('animal', northM)), 1],
    ['two short stretches end to end', [stretch(2000, 3500), stretch(3500, 5000)], 1],
    ['two reports 600 m apart', [hazard('animal', 2000), hazard('animal', 2600)], 2],
    ['two types', [hazard('animal', 2000), hazard('accident', 2100)], 2],
    [
      'two roads',
      [hazard('animal', 2000, { roadNumber: 'E4' }), hazard('animal', 2100, { roadNumber: '70' })],
      2,
    ],
    ['a more severe second', [hazard('accident', 2000), hazard('accident', 2300, { severity: 3 })], 2],
    ['ice after a risk of it', [stretch(2000, 3000, { evidence: { kind: 'risk' } }), stretch(3000, 4000)], 2],
    ['a stretch that begins over 5 km after the phrase', [stretch(2000, 6000), stretch(6000, 9000)], 2],
    ['two cameras', [hazard('camera', 2000), hazard('camera', 2200)], 2],
    ['ice inside a warned area', [area(-500, 9000), stretch(2000, 3000)], 2],
  ])('counts %s as the driver would', async (_, hazards, count) => {
    expect(await heard({ hazards })).toHaveLength(count);
  });
});
