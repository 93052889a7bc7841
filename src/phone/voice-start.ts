import type { Services } from '../services.ts';
import type { StartRequests } from './system.ts';
import { START_REQUEST_LIFETIME_MS } from './thresholds.ts';

/** Starts the watch for the assistant, the shortcut and "start when the app opens". */
export function startOnRequest({ watch, settings, device }: Services, requests: StartRequests): void {
  async function startIfWanted(): Promise<void> {
    // Neither system lets location begin from the background, so a request waits there.
    if (!device.inFront.get()) return;
    const opened = requests.takeOpening();
    const askedAtMs = await requests.takeAskedAtMs().catch(() => null);
    const asked = askedAtMs !== null && device.clock.nowMs() - askedAtMs <= START_REQUEST_LIFETIME_MS;
    if (asked || (opened && settings.current.get().startOnOpen && !watch.status.get().trip))
      watch.start('voice');
  }

  // One at a time, since a request and the opening that it causes arrive together.
  let latest = startIfWanted();
  const check = (): void => void (latest = latest.then(startIfWanted, startIfWanted));
  device.inFront.subscribe(check);
  requests.onAsked?.(check);
}
