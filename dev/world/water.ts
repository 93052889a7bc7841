// Scenery for the simulator's map. The app knows nothing of it.
import type { LonLat } from '../../src/geo/geometry.ts';
import { at, curveThrough } from './drawing.ts';

const lake = (first: LonLat, ...shore: LonLat[]): LonLat[] => curveThrough(first, ...shore, first);

// prettier-ignore
export const LAKES = [
  lake(
    at(9300, -2100), at(8500, -3000), at(7800, -4100), at(6500, -3600), at(5100, -4000), at(4200, -2700),
    at(3200, -1700), at(4500, -1200), at(6100, -1900), at(7600, -1400),
  ),
  lake(at(17_400, 4300), at(17_700, 5700), at(18_500, 6200), at(19_400, 5500), at(20_600, 5600), at(20_300, 4500), at(18_900, 4500)),
];

// prettier-ignore
export const RIVER = curveThrough(
  at(9200, -2120), at(9900, -2150), at(10_245, -2530), at(10_900, -3400), at(12_300, -3600), at(13_400, -4900),
  at(15_500, -5400), at(17_000, -7500),
);
