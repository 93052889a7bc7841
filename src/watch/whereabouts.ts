import { countryAt } from '../geo/country.ts';
import { distanceM, type LonLat } from '../geo/geometry.ts';
import { COUNTRY_CHECK_M } from './thresholds.ts';

/** Roughly where the phone is: enough to choose the box and the road authority. Held in memory only. */
export interface Whereabouts {
  position: LonLat;
  country: string | null;
}

/** Returns `last` itself until the phone has moved enough to matter. */
export function moveWhereabouts(last: Whereabouts | null, position: LonLat): Whereabouts {
  if (last && distanceM(last.position, position) < COUNTRY_CHECK_M) return last;
  // A ferry or a long bridge belongs to the country that it left.
  return { position, country: countryAt(position) ?? last?.country ?? null };
}
