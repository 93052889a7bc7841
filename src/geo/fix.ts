import type { LonLat } from './geometry.ts';

/** One reading of where the phone is. Unknown values are null, never 0 or -1. */
export interface Fix {
  /** When it was measured, which can be long before it is delivered. */
  atMs: number;
  position: LonLat;
  speedMps: number | null;
  /** Direction of travel, clockwise from north. */
  courseDeg: number | null;
  accuracyM: number | null;
}
