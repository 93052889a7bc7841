import axe from 'axe-core';
import { expect } from 'vitest';
import { test } from './fixtures.ts';

const violationsOn = (page) =>
  page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
  });

test.for(['light', 'dark'])(
  'axe finds no fault on any screen in the %s theme',
  async (colorScheme, { simulator }) => {
    const { page } = simulator;
    await page.emulateMedia({ colorScheme });
    await page.addScriptTag({ content: axe.source });
    // Polled, because contrast is low while something fades in.
    const scan = (screen) => expect.poll(() => violationsOn(page), { message: screen }).toEqual([]);
    const open = async (button, text, role = 'button') => {
      await simulator.tap(button, role);
      await simulator.sees(text);
      await scan(String(button));
    };

    await simulator.onboard({ atEachStep: scan });
    await scan('Home');
    await open('Trips', /^No trips yet/);
    await simulator.tap('Back');
    await open('About', /ODbL|Open Database/);
    await simulator.tap('Back');

    await open('Start', /^Slippery road in/);
    await simulator.press('Pause');
    for (const cover of ['Lock screen', 'A map app', 'This app']) {
      await simulator.choose('In front', cover);
      await scan(cover);
    }
    await simulator.hears(/^Slippery road in .*\.$/);
    await simulator.tap('Stop');

    await open('Settings', 'Warn me about');
    await open(/^Beta-test/, 'Turn on Beta-test?', 'switch');
    await simulator.tap('Confirm');
    await open(/^Privacy/, 'Stored on this phone');
    await simulator.tap('Back');
    await simulator.sees('Warn me about');
    await simulator.tap('Back');

    await open('Trips', /1 warning/);
    await open(/^(Today|Yesterday)/, 'Spoken warnings');
    await open('Something was missed', 'What was it?');
    await simulator.tap('Cancel');
    await simulator.tap('Wrong', 'radio');
    await open('Send', 'Send this?');
  },
);
