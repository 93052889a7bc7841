import {
  addAppIntentListener,
  getPendingInvocationsAsync,
  removePendingInvocationAsync,
} from 'expo-app-intents';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { inFront } from '../app-state.ts';
import type { StartRequests } from '../system.ts';

/** As dispatched by app-intents/StartWatchIntent.swift. */
const START_INTENT = 'startWatch';

export function createStartRequests(): StartRequests {
  let openingTaken = false;
  inFront.subscribe((isInFront) => {
    if (isInFront) return;
    openingTaken = false;
    // The last link is otherwise remembered for good, and would seem to have opened the app each time.
    clearInitialURL();
  });

  return {
    async takeAskedAtMs() {
      const pending = await getPendingInvocationsAsync();
      await Promise.all(pending.map(({ id }) => removePendingInvocationAsync(id)));
      return pending.findLast(({ name }) => name === START_INTENT)?.createdAt ?? null;
    },
    takeOpening() {
      const opened = !openingTaken && !getLinkingURL();
      openingTaken = true;
      return opened;
    },
    onAsked: (listener) => void addAppIntentListener(listener),
  };
}
