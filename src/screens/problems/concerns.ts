import { dequal } from 'dequal/lite';
import type { PermissionState } from '../../watch/device.ts';
import type { Problem } from '../../watch/watch.ts';
import { useLive, useServices } from '../shell/services.ts';

/** The watch's problems, and the choices of the user's own that leave it weaker than it could be. */
export type Concern =
  | Problem
  | 'locationUnasked'
  | 'whileUsing'
  | 'notificationsUnasked'
  | 'notificationsDenied'
  | 'nothingChosen';

/** What stops or weakens spoken warnings, worst first. */
export function useProblems(): Concern[] {
  const { watch, device, settings } = useServices();
  const problems = useLive(watch.status, (status) => status.problems, dequal);
  const unasked = useLive(device.permissions.state, ({ location }) => location === 'undetermined');
  const nothingChosen = useLive(
    settings.current,
    (chosen) => chosen.enabledTypes.length === 0 && !chosen.camerasOn,
  );
  const concerns = problems
    // A refusal already says that data is unavailable, and why.
    .filter((problem) => problem !== 'dataUnavailable' || !problems.includes('dataRefused'))
    .map((problem): Concern => (problem === 'locationDenied' && unasked ? 'locationUnasked' : problem));
  return nothingChosen ? [...concerns, 'nothingChosen'] : concerns;
}

const BANNER_CONCERNS: Record<PermissionState['notifications'], Concern | null> = {
  undetermined: 'notificationsUnasked',
  denied: 'notificationsDenied',
  granted: null,
};

/** Why banners do not show although they are switched on. */
export function useBannerConcern(): Concern | null {
  const { device, settings } = useServices();
  const concern = useLive(device.permissions.state, ({ notifications }) => BANNER_CONCERNS[notifications]);
  return useLive(settings.current, ({ bannerOn }) => bannerOn) ? concern : null;
}

export const useLocationAccess = (): PermissionState['location'] =>
  useLive(useServices().device.permissions.state, ({ location }) => location);
