import { createAtom } from '@xstate/store';
import { noop } from 'es-toolkit';
import type { Services } from '../services.ts';
import { createTime, every } from '../watch/time.ts';
import type { Notifier } from './notifications.ts';
import { ALERT_POSTPONE_MS, KILLED_ALERT_DELAY_S, STRANDED_ALERT_DELAY_S } from './thresholds.ts';

const ALERT_DELAYS_S = { noTrip: null, alive: KILLED_ALERT_DELAY_S, stranded: STRANDED_ALERT_DELAY_S };

/**
 * A killed app cannot speak, and its silence sounds like a clear road. So during a trip the system holds
 * a notification that rings and says so, which the app postpones for as long as it works.
 */
export function alertIfInterrupted({ watch, device }: Services, notifier: Notifier): void {
  const health = createAtom(() => {
    const { trip, problems } = watch.status.get();
    if (!trip) return 'noTrip';
    // Without its location service, a locked Android phone also mutes the app.
    return problems.includes('locationFailed') && !device.inFront.get() ? 'stranded' : 'alive';
  });
  // The user may have refused notifications.
  const setAlert = (): void => void notifier.setInterruptionAlert(ALERT_DELAYS_S[health.get()]).catch(noop);
  const postponingIsDue = every(ALERT_POSTPONE_MS, createTime(device.clock));

  setAlert();
  health.subscribe(setAlert);
  device.clock.onTick(() => {
    if (health.get() === 'alive' && postponingIsDue()) setAlert();
  });
}
