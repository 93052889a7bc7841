import { z } from 'zod';
import { HAZARD_TYPES, type HazardType } from '../hazards/hazard.ts';

const switchableType = z.enum(HAZARD_TYPES).exclude(['camera']);

/** The types that share `enabledTypes`. Cameras have a switch of their own. */
export const SWITCHABLE_TYPES = switchableType.options;

/** A missing or damaged value falls back on its default, and leaves the others alone. */
export const settingsSchema = z.object({
  enabledTypes: z.array(switchableType).catch(SWITCHABLE_TYPES),
  camerasOn: z.boolean().catch(true),
  /** Takes effect only with "Always" location access, which the user grants for this purpose. */
  autoStart: z.boolean().catch(true),
  bannerOn: z.boolean().catch(true),
  betaOn: z.boolean().catch(false),
  volumeBoost: z.boolean().catch(false),
  mapOn: z.boolean().catch(true),
  /** Lets "open the app" serve as the voice phrase where the assistant knows no other. */
  startOnOpen: z.boolean().catch(false),
  onboarded: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const wantsType = (settings: Settings, type: HazardType): boolean =>
  type === 'camera' ? settings.camerasOn : settings.enabledTypes.includes(type);
