import type { StorageFault } from '../storage/database.ts';
import type { DataHealth } from './data-health.ts';
import type { PermissionState } from './device.ts';
import type { Inaudible } from './phrases.ts';
import type { Problem } from './watch.ts';

/** What keeps the watch from starting, if anything. */
export function permissionProblem({
  location,
  precise,
  locationServicesOn,
}: PermissionState): Problem | null {
  if (!locationServicesOn) return 'locationOff';
  if (location === 'denied' || location === 'undetermined') return 'locationDenied';
  return precise ? null : 'locationApproximate';
}

interface Findings {
  permissions: PermissionState;
  locationFailed: boolean;
  gpsLost: boolean;
  inaudible: Inaudible | null;
  voiceFallback: boolean;
  data: DataHealth;
  roadMapDamaged: boolean;
  storageFault: StorageFault | null;
  tripInterrupted: boolean;
}

/** Worst first. A position that is missing for a known reason is one problem, not three. */
export function listProblems(found: Findings): Problem[] {
  const { data } = found;
  const problems: (Problem | false | null)[] = [
    permissionProblem(found.permissions) ??
      (found.locationFailed ? 'locationFailed' : found.gpsLost && 'gpsLost'),
    found.inaudible,
    data.retired && 'updateApp',
    data.condition === 'noSource' && 'noSource',
    data.refused && 'dataRefused',
    data.condition === 'unavailable' && 'dataUnavailable',
    data.condition === 'outOfDate' && 'dataOutOfDate',
    data.incomplete && 'dataIncomplete',
    found.voiceFallback && 'voiceFallback',
    found.roadMapDamaged && 'roadMapDamaged',
    found.storageFault,
    found.tripInterrupted && 'tripInterrupted',
  ];
  return problems.filter((problem) => typeof problem === 'string');
}
