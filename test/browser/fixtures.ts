import { test as base, expect, inject } from 'vitest';
import { launchChromium } from './chromium.ts';
import { SimulatorPage } from './simulator-page.ts';

/** Only a failing test waits this long. */
const PATIENCE_MS = 90_000;

/** Each test gets a fresh install, and fails on any console error or any request to another host. */
export const test = base.extend({
  browser: [
    // eslint-disable-next-line no-empty-pattern -- vitest reads a fixture's needs from this pattern.
    async ({}, provide) => {
      await using browser = await launchChromium();
      await provide(browser);
    },
    { scope: 'file' },
  ],

  async simulator({ browser }, provide) {
    const origin = inject('origin');
    await using context = await browser.newContext({
      viewport: { width: 1440, height: 900 },
      locale: 'en-GB',
    });
    context.setDefaultTimeout(PATIENCE_MS);
    // The same on every machine, and silent on a developer's.
    await context.addInitScript(() => (SpeechSynthesis.prototype.getVoices = () => []));

    const faults = [];
    const noteStranger = (url) => [new URL(origin).host, ''].includes(new URL(url).host) || faults.push(url);
    context.on('request', (request) => noteStranger(request.url()));
    context.on('page', (page) => page.on('websocket', (socket) => noteStranger(socket.url())));
    context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    context.on('weberror', (crash) => faults.push(crash.error().stack));

    const simulator = new SimulatorPage(await context.newPage());
    await simulator.page.goto(origin);
    await simulator.control('Continue').waitFor();
    await provide(simulator);
    expect(faults, 'console errors and requests to other hosts').toEqual([]);
  },
});
