import { fireEvent, screen } from '@testing-library/react-native';
import { LocalProviders } from '../../dev/providers/local-providers.ts';
import { createSources } from '../../src/sources/create-sources.ts';
import { hazard } from '../support/scene.ts';
import { driveAndOpenTrip, flip, meanwhile, openApp, press, restartApp, startAndDriveTo } from './app.tsx';

const expectState = (name) => expect(screen.getByRole('heading', { name })).toBeOnTheScreen();

async function flipInSettings(title) {
  await press('Settings');
  await flip(title);
  await press('Back');
}

it('check 1, fresh install: onboarding leads to Home, which is Off and has no trips', async () => {
  await openApp({ settings: { onboarded: false }, location: 'undetermined' });
  expect(screen.getByText('Hear what lies ahead')).toBeOnTheScreen();
  for (const button of [
    'Continue',
    'Allow location',
    'Not now',
    'Allow notifications',
    'Continue',
    'Get started',
  ])
    await press(button);
  expectState('Off');
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  await press('Trips');
  expect(screen.getByText('No trips yet. Start the watch to record one.')).toBeOnTheScreen();
});

it('check 2, manual start: a slippery road 1.2 km ahead is spoken once and saved', async () => {
  const scene = await openApp({ hazards: [hazard('slippery', 1200)] });
  await driveAndOpenTrip(scene);
  expect(scene.heard).toEqual(['Slippery road in 1.2 kilometres.']);
  expect(screen.getByText('Slippery road in 1.2 kilometres.')).toBeOnTheScreen();
});

it('check 3, type filter: animals are silent when switched off', async () => {
  const scene = await openApp({ hazards: [hazard('animal', 2000), hazard('animal', 6000)] });
  await flipInSettings('Animals on the road');
  await startAndDriveTo(scene, 3000);
  expect(scene.heard).toEqual([]);
  await flipInSettings('Animals on the road');
  await meanwhile(() => scene.driveTo(5000));
  expect(scene.heard).toEqual(['Animals on the road in 1.5 kilometres.']);
});

it('check 4, speed cameras: their switch silences and hides them, and nothing else', async () => {
  const scene = await openApp({
    hazards: [hazard('camera', 1000), hazard('slippery', 3000), hazard('camera', 5000)],
  });
  await flipInSettings('Speed cameras');
  await startAndDriveTo(scene, 4000);
  expect(scene.heard).toEqual(['Slippery road in 1.5 kilometres.']);
  expect(screen.queryByText('Speed camera')).toBeNull();
  await flipInSettings('Speed cameras');
  await meanwhile(() => scene.driveTo(4700));
  expect(scene.heard.at(-1)).toBe('Speed camera in 500 metres.');
  expect(screen.getAllByText('Speed camera')).not.toHaveLength(0);
});

it('check 5, heading: a hazard 1 km behind the car is silent', async () => {
  const scene = await openApp({ hazards: [hazard('accident', -1000)] });
  await startAndDriveTo(scene, 1000);
  expect(screen.getByText('Nothing reported ahead')).toBeOnTheScreen();
  expect(scene.heard).toEqual([]);
  await meanwhile(() => scene.driveTo(0));
  expect(screen.getByText('Accident in 1.5 kilometres.')).toBeOnTheScreen();
});

it('check 6, auto-stop: 15 minutes at a standstill end the trip', async () => {
  const scene = await openApp();
  await startAndDriveTo(scene, 4000);
  await meanwhile(() => scene.drive(0, 14 * 60));
  expectState('Watching');
  await meanwhile(() => scene.drive(0, 60));
  expectState('Off');
  await press('Trips');
  expect(screen.getByText('3 min • 4 km • No warnings')).toBeOnTheScreen();
});

it('check 7, auto-start: 40 km/h for 30 s starts an Armed watch', async () => {
  const scene = await openApp({ location: 'always' });
  expectState('Armed');
  await meanwhile(() => scene.drive(40, 31));
  expectState('Watching');
  for (const button of ['Home', 'Trips', /Under way/]) await press(button);
  expect(screen.getByText(/Started by itself/)).toBeOnTheScreen();
});

it('check 8, offline: old data is announced once, and cached hazards are still spoken', async () => {
  const scene = await openApp({ hazards: [hazard('accident', 45_000)] });
  await startAndDriveTo(scene, 100);
  await meanwhile(() => scene.setOnline(false));
  await meanwhile(() => scene.drive(60, 31 * 60));
  expectState('Paused-offline');
  expect(screen.getByRole('alert', { name: 'Road data is out of date' })).toBeOnTheScreen();
  await meanwhile(() => scene.driveTo(44_000));
  expect(scene.heard).toEqual(['Road data is out of date.', 'Accident in 1.5 kilometres.']);
});

it('check 9, beta off: a trip has no feedback controls, and nothing is sent', async () => {
  const scene = await openApp({ hazards: [hazard('accident', 2000)] });
  await driveAndOpenTrip(scene);
  const controls = () => screen.queryAllByText(/^(Correct|Wrong|Something was missed|Send)$/);
  expect(screen.getByText('Accident in 1.5 kilometres.')).toBeOnTheScreen();
  expect(controls()).toHaveLength(0);

  await meanwhile(() => scene.services.settings.change({ betaOn: true }));
  await press('Wrong', 'radio');
  expect(controls()).toHaveLength(4);
  await meanwhile(() => scene.services.settings.change({ betaOn: false }));
  expect([controls(), scene.sender.attempts]).toEqual([[], []]);
});

it('check 10, beta on: the preview shows only id, time and answer, and Send sets sentAt', async () => {
  const scene = await openApp({ hazards: [hazard('accident', 2000)] });
  await press('Settings');
  await flip('Beta-test');
  expect(scene.services.settings.current.get().betaOn).toBe(false);
  await press('Confirm');
  await press('Back');
  await driveAndOpenTrip(scene);
  await press('Wrong', 'radio');
  await press('Send');
  const body =
    '{"kind":"warning","hazardId":"accident-2000","spokenAt":"2027-01-12T06:00:23.000Z","answer":"wrong"}';
  expect(screen.getByText(body)).toBeOnTheScreen();
  expect(scene.sender.attempts).toEqual([]);
  await press('Send now');
  expect(scene.sender.attempts).toEqual([body]);
  expect(screen.getByText(/^Sent: Today/)).toBeOnTheScreen();
  expect((await scene.trips())[0].warnings[0].sentAtMs).toBe(scene.nowMs);
});

it('check 11, delete trip: the trip and its warnings are gone after a restart', async () => {
  const scene = await openApp({ hazards: [hazard('accident', 2000)] });
  await startAndDriveTo(scene, 1000);
  await press('Stop');
  await restartApp(scene);
  await press('Trips');
  expect(screen.getByText(/1 warning$/)).toBeOnTheScreen();
  // The screen reader's form of the swipe. The gesture itself is made in the browser tests.
  await fireEvent(screen.getByRole('button', { name: /1 warning/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await restartApp(scene);
  await press('Trips');
  expect(screen.getByText(/^No trips yet/)).toBeOnTheScreen();
  expect(await scene.services.countStored()).toMatchObject({ trips: 0, spokenWarnings: 0 });
});

it('check 12, privacy: requests hold only the rounded box that the Privacy page shows', async () => {
  const sent = [];
  const fetch = (url, request) => {
    sent.push(url, request.body);
    return new LocalProviders().fetch(url, request);
  };
  const scene = await openApp({ platform: { sources: createSources({ fetch, trafikverketKey: 'key' }) } });
  await startAndDriveTo(scene, 8000);
  const decimals = sent
    .join()
    .replace(/schemaversion="[\d.]+/g, '')
    .match(/\d+\.\d+/g);
  expect([...new Set(decimals)]).toEqual(['14.0', '59.0', '18.5', '61.5']);
  expect(scene.status.data).toBe('fresh');
  await press('Settings');
  await press(/^Privacy/);
  expect(screen.getAllByText(/Box sent: 59° to 61.5° N, 14° to 18.5° E/)).toHaveLength(4);
});
