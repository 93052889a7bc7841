import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { LANGUAGES } from '../../src/i18n/language.ts';
import { MOTIONS } from './car.ts';
import { INSTALLATION } from './dev-settings.ts';

/** What outlives a restart of the app on a real phone, in a real car. */
const savedStateSchema = z.object({
  nowMs: z.number(),
  language: z.enum(LANGUAGES),
  online: z.boolean(),
  permissions: z.object({
    location: z.enum(['undetermined', 'denied', 'whileUsing', 'always']),
    precise: z.boolean(),
    locationServicesOn: z.boolean(),
    notifications: z.enum(['undetermined', 'denied', 'granted']),
  }),
  car: z.object({ driveName: z.string(), elapsedMs: z.number(), motion: z.enum(MOTIONS) }),
});

export type SavedState = z.infer<typeof savedStateSchema>;

let erased = false;

/** Null on a fresh install. */
export function readSavedState(): SavedState | null {
  const text = localStorage.getItem(INSTALLATION) ?? '';
  const [, state] = attempt(() => savedStateSchema.parse(JSON.parse(text)));
  return state;
}

export function saveState(state: SavedState): void {
  if (!erased) localStorage.setItem(INSTALLATION, JSON.stringify(state));
}

/** The next page load is a fresh install. */
export function eraseSavedState(): void {
  erased = true;
  localStorage.removeItem(INSTALLATION);
}
