import { describe, expect, test } from 'vitest';
import { redirectSystemPath } from '../../src/app/+native-intent.ts';
import { openApp, report, SYSTEMS } from './handset/handset.ts';

async function leave(phone, how) {
  if (how !== 'in front') phone.lock();
  await phone.pass(20);
  if (how === 'not running') phone.kill();
}

async function askAssistant(phone) {
  phone.hearStartPhrase();
  await phone.pass(2);
  await phone.open();
  await phone.drive(0, 8);
}

describe.each(SYSTEMS)('%s', (os) => {
  test.each(['not running', 'in the background', 'in front'])(
    'the phrase starts a watch that survives locking when the app is %s',
    async (how) => {
      const phone = await openApp(os, { situations: [report('accident', 2000)] });
      await leave(phone, how);
      await askAssistant(phone);
      phone.lock();
      await phone.driveTo(2000);
      expect(phone.audio.heard).toEqual(['Watch started.', 'Accident in 1.5 kilometres.']);
      expect(await phone.trips()).toMatchObject([{ startMode: 'voice' }]);
    },
  );

  test('the phrase is answered when Armed, Watching and Paused-offline, and makes one trip', async () => {
    const phone = await openApp(os, { access: { scope: 'always' }, settings: { startOnOpen: true } });
    const states = [];
    for (const faults of [{}, { all: 'unreachable' }, {}]) {
      states.push(phone.status.state);
      await askAssistant(phone);
      phone.providers.faults = faults;
      await phone.drive(50, 600);
    }
    expect(states).toEqual(['armed', 'watching', 'pausedOffline']);
    expect(phone.audio.heard.filter((text) => text === 'Watch started.')).toHaveLength(3);
    expect(await phone.trips()).toMatchObject([{ startMode: 'voice' }]);
  });

  test('without precise location, the phrase is answered with the reason', async () => {
    const phone = await openApp(os, { access: { precise: false } });
    await askAssistant(phone);
    expect(phone.audio.heard).toEqual(['The watch cannot start without your precise location.']);
    expect([phone.status.state, phone.status.problems]).toEqual(['off', ['locationApproximate']]);
  });

  test('a phrase is used once, and not at all if the phone stayed locked for long', async () => {
    const phone = await openApp(os);
    await askAssistant(phone);
    phone.watch.stop();
    await leave(phone, 'in the background');
    await phone.open();
    expect(phone.status.state).toBe('off');

    phone.lock();
    phone.hearStartPhrase();
    await phone.pass(61);
    await phone.open();
    expect(phone.status.state).toBe('off');
    expect(await phone.trips()).toHaveLength(1);
  });

  test.each(['not running', 'in the background'])(
    '"start when the app opens" ignores a link when the app is %s, and follows the next opening',
    async (how) => {
      const phone = await openApp(os, { settings: { startOnOpen: true } });
      await leave(phone, how);
      await phone.open('roadalert://start');
      expect(phone.status.state).toBe('off');
      await leave(phone, how);
      await phone.open();
      expect(phone.status.trip.startMode).toBe('voice');
    },
  );

  test('"start when the app opens" says nothing when the watch is already running', async () => {
    const phone = await openApp(os, { settings: { startOnOpen: true } });
    await phone.startAndLock();
    await phone.open();
    await phone.drive(0, 5);
    expect(phone.audio.heard).toEqual(['Watch started.']);
  });
});

test('on Android, unlocking or closing a system dialog is not an opening', async () => {
  const phone = await openApp('android', { settings: { startOnOpen: true } });
  phone.lock();
  await phone.unlock();
  expect(phone.status.state).toBe('off');
});

test('on iOS, neither a dialog nor a launch in the background is an opening', async () => {
  const phone = await openApp('ios', { access: { scope: 'always' }, settings: { startOnOpen: true } });
  phone.setAppState('inactive');
  await phone.unlock();
  phone.kill();
  await phone.drive(5, 400);
  expect([phone.status.state, await phone.trips()]).toEqual(['armed', []]);
  await phone.open();
  expect(phone.status.state).toBe('watching');
});

test.each([
  'roadalert://start',
  'roadalert:///driving?start=1',
  'org.example.roadalert://trips/1',
  'roadalert:%',
])('the link %s leads to Home', (path) => expect(redirectSystemPath({ path })).toBe('/'));
