import { expect } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../../src/units.ts';
import { test } from './fixtures.ts';

const ICE = /^Slippery road in 1\.\d kilometres\.$/;

test('a first launch leads through onboarding and Start to a spoken warning, and sends only a box', async ({
  simulator,
}) => {
  await simulator.onboard();
  await simulator.sees('Off');
  await simulator.tap('Start');
  await simulator.hears(ICE);
  await simulator.sees(ICE);

  const waitMs = (await simulator.timeMs(ICE)) - (await simulator.timeMs('The watch was started by hand.'));
  expect(waitMs).toBeLessThanOrEqual(10 * SECOND_MS);
  expect(await simulator.panel.textContent()).toContain('No sound: this browser has no voices.');

  const queries = (await simulator.sent()).filter((request) => request.includes('trafikverket.se'));
  expect(queries.length).toBeGreaterThanOrEqual(4);
  for (const query of queries) {
    expect(query).toContain('authenticationkey="••••••"');
    expect(query).toContain('value="13.5 60.0, 18.0 62.5"');
    expect(query).not.toMatch(/\d\d\.\d\d/);
  }
});

test('warnings go on over a map app and on a locked phone, each with its banner', async ({ simulator }) => {
  const banners = simulator.control('Banners', 'status');
  await simulator.choose('In front', 'A map app');
  await simulator.choose('Fast-forward', '20×');
  await simulator.pauseAt('Slippery road');
  await simulator.press('Play');
  await banners.getByText(ICE).waitFor();

  await simulator.choose('In front', 'Lock screen');
  await simulator.sees('Watching');
  expect(await simulator.control('Stop').count()).toBe(0);
  await simulator.pauseAt('Speed camera');
  await simulator.press('Play');
  await simulator.hears('Speed camera in 500 metres.');
  expect(await banners.innerText()).toBe('Road Alert\nSpeed camera in 500 metres.');
  await simulator.tap('Unlock');
  await simulator.control('Stop').waitFor();
});

test('with "Always", the watch starts by itself and stops after 15 minutes of standing', async ({
  simulator,
}) => {
  await simulator.onboard({ always: true });
  await simulator.sees('Armed');
  await simulator.choose('Audio to', 'Car');
  await simulator.choose('Fast-forward', '20×');
  await simulator.press('Play');
  await simulator.hears('The watch started by itself.');
  await simulator.hears('Watch started.');

  await simulator.press('Pause');
  await simulator.choose('Fast-forward', '300×');
  const haltedAtMs = await simulator.timeMs();
  await simulator.press('Stand still');
  await simulator.hears('Watch stopped.');
  await simulator.sees('Armed');
  expect(((await simulator.timeMs('The trip ended.')) - haltedAtMs) / MINUTE_MS).toBeCloseTo(15, 0);
});

test('without a network, known hazards are spoken and the outage is told once', async ({ simulator }) => {
  await simulator.press('Play');
  await simulator.hears(ICE);
  await simulator.set('Network off', true);
  await simulator.choose('In front', 'Lock screen');
  await simulator.pauseAt('out of date');
  await simulator.choose('Fast-forward', '300×');
  await simulator.hears(/^Accident in .*\.$/);
  await simulator.hears('Road data is out of date.');
  await simulator.tap('Unlock');
  await simulator.sees('Paused-offline');

  await simulator.set('Network off', false);
  await simulator.hears('Road data is back.');
  expect(await simulator.line('Road data is out of date.').count()).toBe(1);
});

test('a refused key is told aloud', async ({ simulator }) => {
  await simulator.set('Trafikverket refuses the key', true);
  await simulator.press('Play');
  await simulator.hears('Road data unavailable.');
  await simulator.sees('Road data unavailable');
  expect(await simulator.requests.getByText('401').count()).toBeGreaterThan(0);
});

test('the voice phrase starts the watch in Swedish, and a warning waits for a call to end', async ({
  simulator,
}) => {
  await simulator.choose('Language', 'Swedish');
  await simulator.set('In a phone call', true);
  await simulator.press('Say the voice phrase');
  await simulator.panel.getByText('90 km/h').waitFor();
  expect(await simulator.lines()).toEqual(['The watch was started by voice.']);

  await simulator.set('In a phone call', false);
  await simulator.hears(/^Hal.* om .*meter\.$/);
});

test('denied location disables Start, until the app’s own button leads to allowing it', async ({
  simulator,
}) => {
  await simulator.onboard();
  await simulator.choose('Location', 'Denied');
  await expect.poll(() => simulator.control('Start').isDisabled()).toBe(true);

  await simulator.tap(/^Open.* settings/);
  await simulator.tap('While using', 'radio');
  await simulator.tap('Return to the app');
  await simulator.tap('Start');
  await simulator.hears('Watch started.');
});
