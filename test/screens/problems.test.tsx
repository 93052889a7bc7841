import { screen } from '@testing-library/react-native';
import { hazard } from '../support/scene.ts';
import { flip, meanwhile, openApp, press, startAndDriveTo } from './app.tsx';

it.each([
  [{ location: 'denied' }, 'Location is not allowed', 'Open phone settings', 'app'],
  [{ precise: false }, 'Location is only approximate', 'Open phone settings', 'app'],
  [{ locationServicesOn: false }, 'Location is switched off', 'Open location settings', 'location'],
])('disables Start with %o, says why, and leads to the cure', async (permissions, title, button, page) => {
  const { phone } = await openApp();
  await meanwhile(() => phone.permissions.change(permissions));
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  expect(screen.getByRole('alert', { name: title })).toBeOnTheScreen();
  await press(button);
  expect(phone.permissions.openedPages.get()).toEqual([page]);
});

it('greys auto-start out with "While using", and discloses what "Always" is for before asking', async () => {
  await openApp();
  await press('Settings');
  expect(screen.getByRole('switch', { name: 'Auto-start' })).toHaveProp('disabled', true);
  await press('Back');
  await press('Change');
  expect(screen.getByText(/even when the app is closed/)).toBeOnTheScreen();
  await press('Allow “Always”');
  expect(screen.getByRole('heading', { name: 'Armed' })).toBeOnTheScreen();
});

it('calls the road quiet only once it has been checked, and gives the count and age of the data', async () => {
  const scene = await openApp();
  expect([screen.queryByText('Road is quiet'), scene.source.requests]).toEqual([null, []]);
  await press('Check the road now');
  await meanwhile(() => scene.drive(0, 250));
  expect(screen.getByText('Road is quiet')).toBeOnTheScreen();
  expect(screen.getByText(/updated 4 min ago/)).toBeOnTheScreen();
  scene.source.hazards = [hazard('animal', 9000), hazard('accident', -40_000)];
  await press('Check the road now');
  await meanwhile(() => scene.drive(0, 2));
  expect(screen.getByText('2 hazards within 50 km')).toBeOnTheScreen();
});

it.each([
  ['refused', 'Road data unavailable', 'See each source'],
  ['unreachable', 'Road data unavailable', 'Try again'],
  ['retired', 'Update the app', 'Open the app store'],
])('never shows a clear road when the source is %s', async (fault, title, button) => {
  const scene = await openApp();
  scene.source.fault = fault;
  await startAndDriveTo(scene, 200);
  expect(screen.getByText('Road ahead unknown')).toBeOnTheScreen();
  await press('Home');
  expect(screen.getByRole('alert', { name: title })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: button })).toBeEnabled();
  expect(screen.queryByText('Road is quiet')).toBeNull();
});

it('lists hazards in words when the road pack is damaged', async () => {
  const hazards = [hazard('animal', 2000), hazard('accident', 2600, { description: 'Invented report' })];
  const scene = await openApp({ hazards, platform: { loadRoadPack: async () => new Uint8Array(40) } });
  await startAndDriveTo(scene, 200);
  expect(screen.getByRole('alert', { name: 'The road map is damaged' })).toBeOnTheScreen();
  expect(screen.getByText('2.4 km')).toBeOnTheScreen();
  expect(screen.getByText('Invented report')).toBeOnTheScreen();
});

it('says so when a setting cannot be saved', async () => {
  const scene = await openApp({ initialUrl: '/settings' });
  scene.disk.exec('pragma query_only = on');
  await flip('Banner');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

it.each([
  ['/driving', 'Press Start, lock the phone and drive.'],
  ['/trips/unknown', 'This trip is no longer on the phone.'],
  ['/start', 'There is no such page in the app.'],
])('starts nothing for a link to %s', async (initialUrl, text) => {
  const scene = await openApp({ initialUrl });
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(scene.status.state).toBe('off');
});
