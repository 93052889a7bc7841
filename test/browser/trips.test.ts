import { Client } from 'pg';
import { expect, inject } from 'vitest';
import { test } from './fixtures.ts';

async function swipeLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 3, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

async function storedAnswers() {
  const client = new Client(inject('databaseUrl'));
  await client.connect();
  const { rows } = await client.query('select * from warning_answers').finally(() => client.end());
  return rows;
}

test('check 11, delete trip: a trip that is swiped away is gone after a reload', async ({ simulator }) => {
  const { page } = simulator;
  await simulator.onboard();
  await simulator.recordTrip();
  await simulator.tap('Trips');
  await simulator.sees(/under 1 min/);
  await page.reload();
  expect(await simulator.trips.textContent()).toContain('1 warning');

  await swipeLeft(page, simulator.trips);
  await simulator.tap(/^Delete trip: /);
  await simulator.sees('No trips yet. Start the watch to record one.');
  await page.reload();
  await simulator.sees('No trips yet. Start the watch to record one.');
});

test('check 10, beta on: an answer reaches PostgreSQL as previewed, and only on a tap', async ({
  simulator,
}) => {
  const posted = [];
  simulator.page.on(
    'request',
    (request) => request.url().endsWith('/feedback') && posted.push(request.postData()),
  );
  await simulator.onboard();
  await simulator.turnOnBeta();
  await simulator.recordTrip();
  await simulator.tap('Trips');
  await simulator.trips.click();
  await simulator.tap('Wrong', 'radio');

  await simulator.set('Network off', true);
  await simulator.tap('Send');
  await simulator.tap('Send now');
  await simulator.sees(/Will not send until you tap again/);
  await simulator.set('Network off', false);

  await simulator.tap('Send');
  const preview = await simulator.app
    .getByRole('dialog')
    .getByText(/^\{.*\}$/)
    .textContent();
  const payload = JSON.parse(preview);
  expect(payload).toEqual({
    kind: 'warning',
    hazardId: expect.stringContaining('invented-ice'),
    spokenAt: expect.any(String),
    answer: 'wrong',
  });
  expect(await storedAnswers()).toEqual([]);

  await simulator.tap('Send now');
  await simulator.sees(/^Sent: /);
  expect(posted).toEqual([preview]);
  expect(await storedAnswers()).toMatchObject([
    { subject_id: payload.hazardId, spoken_at: new Date(payload.spokenAt), answer: 'wrong' },
  ]);
  await simulator.page.reload();
  await simulator.sees(/^Sent: /);
});
