import { noop } from 'es-toolkit';
import type { Device } from '../watch/device.ts';
import { inFront, language, online } from './app-state.ts';
import { createClock } from './clock.ts';
import { Notifier } from './notifications.ts';
import { openPermissions } from './permissions.ts';
import type { System } from './system.ts';
import { PhoneVoice } from './voice.ts';

export async function openDevice(system: System): Promise<Device & { banner: Notifier }> {
  const clock = createClock(system.wait);
  // Before the first await, because a background launch delivers its fix as soon as the bundle has loaded.
  const location = system.createLocation(clock);
  const voice = new PhoneVoice(system.speech, system.wait);
  const banner = new Notifier();
  // The watch works without notifications.
  banner.prepare().catch(noop);
  const permissions = await openPermissions({ clock, location }, system.openSettings);
  return { clock, location, voice, banner, permissions, online, inFront, language };
}
