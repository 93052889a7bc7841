import { createAtom } from '@xstate/store';
import { dequal } from 'dequal/lite';
import { noop } from 'es-toolkit';
import type { PermissionResponse } from 'expo';
import * as Location from 'expo-location';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import type { Device, Permissions, PermissionState } from '../watch/device.ts';
import { createTime, every } from '../watch/time.ts';
import { inFront } from './app-state.ts';
import { PERMISSION_CHECK_MS } from './thresholds.ts';

const REQUESTS = {
  whileUsing: () => Location.requestForegroundPermissionsAsync(),
  always: () => Location.requestBackgroundPermissionsAsync(),
  notifications: () => requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
};

/** Android reports "denied" also where it would show its dialog, as after "Only this time". */
const whyNotGranted = ({ canAskAgain }: PermissionResponse): 'undetermined' | 'denied' =>
  canAskAgain ? 'undetermined' : 'denied';

async function readState(): Promise<PermissionState> {
  const [foreground, background, locationServicesOn, notifications] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
    getPermissionsAsync(),
  ]);
  const scope = background.granted ? 'always' : 'whileUsing';
  return {
    location: foreground.granted ? scope : whyNotGranted(foreground),
    precise: foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
    locationServicesOn,
    notifications: notifications.granted ? 'granted' : whyNotGranted(notifications),
  };
}

/** Waits for the first reading: on a guess, a relaunched watch would close its trip and switch location off. */
export async function openPermissions(
  { clock, location }: Pick<Device, 'clock' | 'location'>,
  openSystemSettings: Permissions['openSystemSettings'],
): Promise<Permissions> {
  const state = createAtom(await readState(), { compare: dequal });
  let latestReading = 0;

  async function readAgain(): Promise<void> {
    const reading = (latestReading += 1);
    // If the system gives no answer, the last one stands until the next check.
    const found = await readState().catch(noop);
    if (found && reading === latestReading) state.set(found);
  }

  const checkIsDue = every(PERMISSION_CHECK_MS, createTime(clock));
  clock.onTick(() => void (checkIsDue() && readAgain()));
  inFront.subscribe((isInFront) => void (isInFront && readAgain()));
  location.onLost(() => void readAgain());

  return {
    state,
    openSystemSettings,
    async request(permission) {
      await REQUESTS[permission]();
      latestReading += 1;
      state.set(await readState());
    },
  };
}
