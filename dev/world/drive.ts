import type { Fix } from '../../src/geo/fix.ts';
import type { LonLat } from '../../src/geo/geometry.ts';

/** A hazard that the car passes closely, and that the app is right not to speak. */
export interface Silence {
  hazardId: string;
  /** Into the drive. */
  passedAtMs: number;
  reason: string;
}

export interface Drive {
  name: string;
  summary: string;
  /** Timed from 0. */
  fixes: [Fix, ...Fix[]];
  silences: Silence[];
}

export const durationMsOf = ({ fixes }: Drive): number => fixes.at(-1)?.atMs ?? 0;

export const lineOf = ({ fixes }: { fixes: Fix[] }): LonLat[] => fixes.map(({ position }) => position);
