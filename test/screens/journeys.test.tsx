import { screen } from '@testing-library/react-native';
import { hazard, station } from '../support/scene.ts';
import {
  addTrips,
  driveAndOpenTrip,
  meanwhile,
  openApp,
  press,
  startAndDriveTo,
  withRoadPack,
} from './app.tsx';

it('shows the road number and the map while driving, and the list when the map is hidden', async () => {
  const scene = await openApp({
    hazards: [hazard('animal', 2000), hazard('accident', 2600)],
    platform: withRoadPack,
  });
  await startAndDriveTo(scene, 200);
  expect(screen.getByRole('img', { name: 'Road 70' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Map of the road ahead' })).toBeOnTheScreen();
  expect(screen.getByText('1.8 km')).toBeOnTheScreen();
  await press('Hide the map');
  expect(screen.queryByRole('img', { name: 'Map of the road ahead' })).toBeNull();
  expect(screen.getByText('Accident')).toBeOnTheScreen();
});

it('is Swedish on a Swedish phone, with its numbers and plurals', async () => {
  const scene = await openApp({ hazards: [hazard('slippery', 2000), hazard('camera', 2000)] });
  await meanwhile(() => scene.phone.language.set('sv'));
  await press('Starta');
  await meanwhile(() => scene.driveTo(800));
  expect(screen.getByText('Halt väglag om 1,5 kilometer.')).toBeOnTheScreen();
  await meanwhile(() => scene.driveTo(2520));
  await press('Stoppa');
  await press('Resor');
  expect(screen.getByText('2 min • 2,5 km • 2 varningar')).toBeOnTheScreen();
});

it('tests the voice and tells how it went', async () => {
  const scene = await openApp({ initialUrl: '/settings' });
  await press(/^Test voice/);
  await meanwhile(() => scene.wait(5));
  expect(scene.heard).toHaveLength(1);
  expect(screen.getByText(/^The voice works/)).toBeOnTheScreen();
});

it('keeps a missed report within its trip, and sends a failed one only at a new tap', async () => {
  const scene = await openApp({ stations: [station(-1000), station(6000)], settings: { betaOn: true } });
  await driveAndOpenTrip(scene);
  await press(/^Something was missed/);
  await press('Animals on the road', 'radio');
  for (let tap = 0; tap < 5; tap++) await press('One minute later');
  await press('Add');
  await meanwhile(() => scene.setOnline(false));
  await press('Send');
  await press('Send now');
  expect(screen.getByText('Will not send until you tap again')).toBeOnTheScreen();
  await meanwhile(() => scene.setOnline(true));
  await meanwhile(() => scene.wait(600));
  expect(scene.sender.attempts).toHaveLength(1);
  await press('Send');
  await press('Send now');
  expect(scene.sender.received.get()).toEqual([
    '{"kind":"missed","type":"animal","occurredAt":"2027-01-12T06:03:00.000Z","nearestStationId":"station-6000"}',
  ]);
});

it('mounts only the newest of 5,000 trips, and deletes one without a swipe', async () => {
  const scene = await openApp();
  addTrips(scene, 5000);
  await press('Trips');
  const rows = screen.getAllByText(/^30 min/);
  expect(rows.length).toBeLessThan(30);
  expect(rows[0]).toHaveTextContent(/ 1 km/);
  for (const button of [/• 2 km/, /^Delete trip/, 'Delete']) await press(button);
  expect(screen.getAllByText(/^30 min/)[1]).toHaveTextContent(/ 3 km/);
});

it('asks before deleting all trips', async () => {
  const scene = await openApp({ initialUrl: '/settings' });
  addTrips(scene, 3);
  for (const [answer, left] of [
    ['Cancel', 3],
    ['Delete', 0],
  ]) {
    await press(/^Delete all trips/);
    await press(answer);
    expect(await scene.trips()).toHaveLength(left);
  }
});
