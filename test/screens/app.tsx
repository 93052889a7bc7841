// The real routes over the real watch, on the scene's invented road.
import { act, userEvent } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';
import { Fragment } from 'react';
import { MemoryFeedbackSender } from '../../dev/stand-ins/memory-feedback-sender.ts';
import { Launch } from '../../src/screens/shell/launch.tsx';
import { packFromLines } from '../../tools/roads/pack-from-lines.ts';
import { at, openScene, START_MS } from '../support/scene.ts';

// The router's helper mocks Reanimated, which the swipeable rows need whole.
jest.dontMock('react-native-reanimated');

export const withRoadPack = {
  loadRoadPack: async () =>
    packFromLines([{ tags: { highway: 'primary', ref: '70' }, coordinates: [at(-5000), at(60_000)] }]),
};

export function addTrips({ disk }, count) {
  const insert = disk.prepare(
    `insert into trips (id, startedAtMs, endedAtMs, aliveAtMs, distanceKm, startMode) values (?, ?, ?, 0, ?, 'auto')`,
  );
  for (let index = 1; index <= count; index++) {
    const startedAtMs = START_MS - index * 43_200_000;
    insert.run(`trip-${index}`, startedAtMs, startedAtMs + 1_800_000, index);
  }
}

/** Lets animations, navigation and queries finish. */
async function settle() {
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(400));
}

/** For whatever happens outside the screens: driving, time passing, a change in the phone's settings. */
export async function meanwhile(happening) {
  await act(async () => void (await happening()));
  await settle();
}

export async function press(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await settle();
}

/** A tap anywhere on a row flips its switch. */
export async function flip(title) {
  await userEvent.press(screen.getByText(title));
  await settle();
}

export async function mount(scene, { initialUrl, Around = Fragment } = {}) {
  const services = Promise.resolve(scene.services);
  const wrapper = ({ children }) => (
    <Launch services={services}>
      <Around>{children}</Around>
    </Launch>
  );
  await renderRouter('./src/app', { wrapper, initialUrl });
  await settle();
}

export async function openApp({ settings, platform, initialUrl, ...options } = {}) {
  const sender = new MemoryFeedbackSender(() => scene.phone.online.get());
  const scene = await openScene({
    ...options,
    settings: { onboarded: true, ...settings },
    platform: { feedbackSender: sender, ...platform },
  });
  await mount(scene, { initialUrl });
  return Object.assign(scene, { sender });
}

export async function restartApp(scene) {
  await screen.unmount();
  await scene.restart();
  await mount(scene);
}

export async function startAndDriveTo(scene, northM) {
  await press('Start');
  await meanwhile(() => scene.driveTo(northM));
}

export async function driveAndOpenTrip(scene) {
  await startAndDriveTo(scene, 4000);
  await press('Stop');
  await press('Trips');
  await press(/3 min • 4 km/);
}
