import { rulerAt } from '../../src/geo/geometry.ts';

export const WORLD = [-180, -90, 180, 90];

/** Near the middle of a tile, so that roads within 900 m are not cut. */
const ORIGIN = [17.6118, 59.80096];

export const at = (eastM, northM) => rulerAt(ORIGIN[1]).offset(ORIGIN, eastM, northM);

/** An invented road through points given in metres east and north. */
export const line = (tags, ...points) => ({
  tags: { highway: 'primary', ...tags },
  coordinates: points.map(([eastM, northM]) => at(eastM, northM)),
});
