import { MINUTE_MS, SECOND_MS } from '../units.ts';

// Voice

/** No phone plays louder than its media volume, so the boost works by leaving room below it. */
export const NORMAL_VOLUME = 0.7;
export const BOOSTED_VOLUME = 1;
/** The length of the chime, which a sleeping Bluetooth link swallows in place of the first word. */
export const LEAD_IN_MS = 800;
/** Bluetooth is still playing the last word when the engine reports that it has finished. */
export const TAIL_MS = 500;
/** iOS refuses to end a session while sound is draining from it. */
export const RELEASE_ATTEMPTS = 10;
/** Twice the longest phrase. Both systems' engines can fall silent without saying so. */
export const SPEECH_DEADLINE_MS = 15 * SECOND_MS;

// Location

export const DRIVING_INTERVAL_S = 1;
/** At town speed, the first or second fix is then far enough away to prompt a look at the speed. */
export const ARMED_INTERVAL_S = 30;
/** iOS has no interval. A filter lets it suspend the app while the phone lies still. */
export const ARMED_FILTER_M = 100;
/** A launch takes seconds. This bounds what is held if it never finishes. */
export const MAX_EARLY_FIXES = 300;
/** Location can be switched off from the quick settings, which no event reports. */
export const PERMISSION_CHECK_MS = 10 * SECOND_MS;

// Starting and staying alive

/** Time enough to unlock the phone. An older request would start the watch unasked. */
export const START_REQUEST_LIFETIME_MS = MINUTE_MS;
export const ALERT_POSTPONE_MS = 30 * SECOND_MS;
/** Three postponements, so that a late one raises no false alarm. */
export const KILLED_ALERT_DELAY_S = 90;
/** Leaves the watch one attempt to get its location back. */
export const STRANDED_ALERT_DELAY_S = 15;
