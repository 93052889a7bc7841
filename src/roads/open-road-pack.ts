import QuickLRU from 'quick-lru';
import type { Box, LonLat } from '../geo/geometry.ts';
import { blockKeyOf, slotOf } from './format.ts';
import { keyAt, latToY, lonToX, tileOf, xOf, yOf } from './grid.ts';
import { readTile } from './read-tile.ts';
import type { RoadEdge, RoadPack } from './road-pack.ts';
import { readDirectory, readHeader, type Header, type Section } from './sections.ts';

/** A square of 50 km. Each cache holds up to twice its size, which for tiles is some 5 MB. */
const CACHED_TILES = 500;
/** A square of 290 km, which takes in all the hazards around the car. */
const CACHED_DIRECTORIES = 64;

/** Reads only the header, and throws if that is damaged or of an unknown format. */
export const openRoadPack = (bytes: Uint8Array): RoadPack => new TiledRoadPack(bytes);

class TiledRoadPack implements RoadPack {
  readonly invented: boolean;
  private readonly bytes: Uint8Array;
  private readonly header: Header;
  private readonly tiles = new QuickLRU<number, RoadEdge[] | null>({ maxSize: CACHED_TILES });
  private readonly directories = new QuickLRU<number, (Section | null)[]>({ maxSize: CACHED_DIRECTORIES });

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.header = readHeader(bytes);
    this.invented = this.header.invented;
  }

  edgesIn([west, south, east, north]: Box): RoadEdge[] {
    return this.edgesOfTiles(
      [
        tileOf(lonToX(west) - 1),
        tileOf(latToY(south) - 1),
        tileOf(lonToX(east) + 1),
        tileOf(latToY(north) + 1),
      ],
      ({ box }) => box[0] <= east && box[2] >= west && box[1] <= north && box[3] >= south,
    );
  }

  edgesAt(node: number): RoadEdge[] {
    const x = xOf(node);
    const y = yOf(node);
    // A node on a tile's west or south side belongs to the neighbouring tile too.
    return this.edgesOfTiles(
      [tileOf(x - 1), tileOf(y - 1), tileOf(x), tileOf(y)],
      (edge) => edge.fromNode === node || edge.toNode === node,
    );
  }

  covers(position: LonLat): boolean {
    return this.tileAt(tileOf(lonToX(position[0])), tileOf(latToY(position[1]))) !== null;
  }

  private edgesOfTiles(tiles: Box, wanted: (edge: RoadEdge) => boolean): RoadEdge[] {
    const { west, south, east, north } = this.header.extent;
    const edges: RoadEdge[] = [];
    for (let row = Math.max(tiles[1], south); row <= tiles[3] && row <= north; row++) {
      for (let column = Math.max(tiles[0], west); column <= tiles[2] && column <= east; column++) {
        const tile = this.tileAt(column, row);
        if (tile) edges.push(...tile.filter(wanted));
      }
    }
    return edges;
  }

  /** Null if the tile is not covered or is damaged. */
  private tileAt(column: number, row: number): RoadEdge[] | null {
    return this.tiles.getOrInsertComputed(keyAt(column, row), (tileKey) => {
      try {
        const section = this.directoryOf(blockKeyOf(column, row))[slotOf(column, row)];
        return section ? readTile(this.bytes, section, tileKey) : null;
      } catch {
        // Once in 2³² times, damage leaves the checksum right.
        return null;
      }
    });
  }

  private directoryOf(blockKey: number): (Section | null)[] {
    const section = this.header.directories.get(blockKey);
    if (!section) return [];
    return this.directories.getOrInsertComputed(blockKey, () => readDirectory(this.bytes, section, blockKey));
  }
}
