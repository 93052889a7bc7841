import type { LonLat } from '../geo/geometry.ts';

// Positions are whole steps east (x) and north (y) of 180° W, 90° S. A step is about 1.1 m in Sweden.
const X_STEPS_PER_DEG = 50_000;
const Y_STEPS_PER_DEG = 100_000;
const GREENWICH_X = 180 * X_STEPS_PER_DEG;
const EQUATOR_Y = 90 * Y_STEPS_PER_DEG;

/** About 2.3 km: a city's tile decodes within one fix, and a country's tiles need little index. */
export const TILE_STEPS = 2048;

/** How many unconnected nodes can share a grid point, as on the decks of a flyover. */
export const NODE_LEVELS = 16;

/** More than any x, and small enough that a node id stays a safe integer. */
const KEYS_PER_ROW = 20_000_000;

export const lonToX = (lon: number): number => lon * X_STEPS_PER_DEG + GREENWICH_X;
export const latToY = (lat: number): number => lat * Y_STEPS_PER_DEG + EQUATOR_Y;

export const positionAt = (x: number, y: number): LonLat => [
  (x - GREENWICH_X) / X_STEPS_PER_DEG,
  (y - EQUATOR_Y) / Y_STEPS_PER_DEG,
];

/** One number for a column and a row, be they of steps, tiles or blocks. Keys add like vectors. */
export const keyAt = (column: number, row: number): number => row * KEYS_PER_ROW + column;
export const columnOf = (key: number): number => key - rowOf(key) * KEYS_PER_ROW;
export const rowOf = (key: number): number => Math.floor(key / KEYS_PER_ROW);

/** A node's id is its grid point and its level there, so the id alone tells which tiles hold it. */
export const nodeAt = (x: number, y: number, level = 0): number => keyAt(x, y) * NODE_LEVELS + level;
export const xOf = (node: number): number => columnOf(Math.floor(node / NODE_LEVELS));
export const yOf = (node: number): number => rowOf(Math.floor(node / NODE_LEVELS));
export const levelOf = (node: number): number => node % NODE_LEVELS;

/** The tile column of an x, or the tile row of a y. */
export const tileOf = (steps: number): number => Math.floor(steps / TILE_STEPS);
