import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { MINUTE_MS } from '../../src/units.ts';
import { packFromLines } from '../../tools/roads/pack-from-lines.ts';
import { at, START_MS } from '../support/scene.ts';
import { test } from './fixtures.ts';

/** An invented minute at 90 km/h. */
const GPX = `<gpx><trk><trkseg>${range(60)
  .map((second) => {
    const [lon, lat] = at(second * 25);
    const time = new Date(START_MS + second * 1000).toISOString();
    return `<trkpt lat="${lat}" lon="${lon}"><time>${time}</time></trkpt>`;
  })
  .join('')}</trkseg></trk></gpx>`;

test('changing to the road next door ends the trip, and the panel explains each silence', async ({
  simulator,
}) => {
  await simulator.press('Play');
  await simulator.control('Stop').waitFor();
  await simulator.panel.getByLabel('Route').selectOption({ index: 1 });
  await simulator.hears('The trip ended.');

  await simulator.tap('Start');
  await simulator.choose('Fast-forward', '300×');
  await simulator.hears(/crosses overhead/);
  const lines = await simulator.lines();
  const first = lines.findIndex((line) => line.startsWith('Animals on the road in'));
  expect(lines.slice(first + 1, first + 5)).toEqual([
    'Rightly silent. The accident is on road 583, which runs beside the motorway.',
    'Rightly silent. The camera watches the oncoming carriageway.',
    'Speed camera in 500 metres.',
    'Rightly silent. The accident is on the road that crosses overhead.',
  ]);
});

test('a browser that has voices says each phrase in the phone’s language', async ({ simulator }) => {
  const { page } = simulator;
  await page.evaluate(() => {
    window.said = [];
    window.SpeechSynthesisUtterance = function (text) {
      this.text = text;
    };
    speechSynthesis.getVoices = () => ['sv-SE', 'en-GB'].map((lang) => ({ lang, localService: true }));
    speechSynthesis.speak = (utterance) => {
      window.said.push(`${utterance.voice.lang} ${utterance.text}`);
      utterance.onend();
    };
    speechSynthesis.dispatchEvent(new Event('voiceschanged'));
  });
  await simulator.press('Play');
  await simulator.hears('Watch started.');
  expect(await page.evaluate(() => window.said[0])).toBe('en-GB Watch started.');
  expect(await simulator.panel.textContent()).not.toContain('No sound');
});

test('a reload keeps the clock, the permissions and the trip, and a reset keeps nothing', async ({
  simulator,
}) => {
  await simulator.choose('Fast-forward', '300×');
  await expect.poll(() => simulator.timeMs()).toBeGreaterThan(Date.now() + 10 * MINUTE_MS);
  await simulator.choose('Fast-forward', 'Real time');
  await simulator.press('Play');
  await simulator.hears('Watch started.');
  const beforeMs = await simulator.timeMs();

  await simulator.page.reload();
  await simulator.hears('The watch was interrupted and is running again.');
  expect(await simulator.timeMs()).toBeGreaterThan(beforeMs);
  expect(await simulator.option('Location', 'While using').isChecked()).toBe(true);

  await simulator.press('Reset the app');
  await simulator.onboard();
  await simulator.tap('Trips');
  await simulator.sees(/^No trips yet/);
  expect(await simulator.timeMs()).toBeLessThan(beforeMs);
});

test('a second tab says why it waits, and takes over when the first closes', async ({
  simulator: { page },
}) => {
  const second = await page.context().newPage();
  await second.goto(page.url());
  expect(await second.getByRole('heading').textContent()).toBe('The simulator is open in another tab');
  await page.close();
  await second.getByRole('button', { name: 'Continue' }).waitFor();
});

test('a loaded drive plays on a loaded pack, and Play after its end begins it again', async ({
  simulator,
}) => {
  const pack = packFromLines([
    { tags: { highway: 'primary', ref: '999' }, coordinates: [at(-500), at(5000)] },
  ]);
  await simulator.load('Load a drive', 'north.gpx', GPX);
  await simulator.panel.getByRole('img', { name: 'north.gpx' }).waitFor();
  await simulator.load('Load a pack', 'north.pack', pack);
  await simulator.panel.getByText('The app’s map is north.pack.').waitFor();

  await simulator.press('Play');
  await simulator.sees('999');
  await simulator.choose('Fast-forward', '20×');
  await simulator.hears('The car arrived and parked.');
  await simulator.press('Play');
  await expect.poll(() => simulator.line(/^Animals on the road in .*\.$/).count()).toBe(2);
});

test('a bad file is named in one line', async ({ simulator }) => {
  const fault = () => simulator.panel.getByRole('alert').textContent();
  await simulator.load('Load a drive', 'planned.gpx', GPX.replaceAll(/<time>.*?<\/time>/g, ''));
  await expect.poll(fault).toMatch(/^planned\.gpx: .*time.*$/);
  await simulator.load('Load a pack', 'north.gpx', GPX);
  await expect.poll(fault).toMatch(/^north\.gpx: .*road pack.*$/);
});

test('the app keeps clear of the cut-out either way up, and fills a narrow window', async ({ simulator }) => {
  const { page, app, panel } = simulator;
  const gapTo = async (locator, axis) =>
    (await locator.boundingBox())[axis] - (await app.locator('> div').boundingBox())[axis];
  const state = app.getByText('Watching', { exact: true }).filter({ visible: true });
  await simulator.press('Play');
  await simulator.sees('Last warning');
  await expect.poll(() => gapTo(state, 'y')).toBeGreaterThanOrEqual(44);
  await simulator.press('Rotate');
  await expect.poll(() => gapTo(state, 'y')).toBeLessThan(44);
  await expect.poll(() => gapTo(state, 'x')).toBeGreaterThanOrEqual(44);

  await page.setViewportSize({ width: 320, height: 640 });
  await expect.poll(() => app.boundingBox()).toEqual({ x: 0, y: 0, width: 320, height: 640 });
  expect(await panel.boundingBox()).toMatchObject({ x: 0, y: 640, width: 320 });
  await expect.poll(() => page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});
