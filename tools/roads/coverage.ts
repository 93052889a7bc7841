import { range } from 'es-toolkit';
import { keyAt, tileOf, xOf, yOf } from '../../src/roads/grid.ts';

/** About 1 km around every road and street. More would claim to know the far side of a border. */
const MARGIN_STEPS = 900;

/** Forests and lakes up to twice this wide, about 9 km, count as mapped when roads surround them. */
const GAP_RADIUS_TILES = 2;

const OFFSETS = range(-GAP_RADIUS_TILES, GAP_RADIUS_TILES + 1);
const NEIGHBOURHOOD = OFFSETS.flatMap((row) => OFFSETS.map((column) => keyAt(column, row)));

/**
 * The keys of the tiles that the map covers, judged by where it has roads. An extract's bounding box
 * would not do: Sweden's takes in Oslo and Copenhagen, and its ferry routes reach Germany.
 */
export function coveredTiles(gridPoints: number[]): number[] {
  const mapped = new Set<number>();
  for (const point of gridPoints) {
    const [x, y] = [xOf(point), yOf(point)];
    for (let row = tileOf(y - MARGIN_STEPS); row <= tileOf(y + MARGIN_STEPS); row++) {
      for (let column = tileOf(x - MARGIN_STEPS); column <= tileOf(x + MARGIN_STEPS); column++) {
        mapped.add(keyAt(Math.max(column, 0), Math.max(row, 0)));
      }
    }
  }
  // Growing the area and shrinking it again fills its gaps and leaves its outline.
  const grown = new Set<number>();
  for (const key of mapped) for (const offset of NEIGHBOURHOOD) grown.add(key + offset);
  return [...grown].filter((key) => NEIGHBOURHOOD.every((offset) => grown.has(key + offset)));
}
