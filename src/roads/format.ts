// What the reader and the builder agree on. docs/road-pack.md describes the layout.
import CRC32 from 'crc-32';
import { keyAt } from './grid.ts';

/** "ROAD" as a little-endian number. */
export const MAGIC = 0x44414f52;
export const FORMAT_VERSION = 1;
/** The magic number, the version and the header's length. */
export const PREAMBLE_BYTES = 12;
export const CHECKSUM_BYTES = 4;
export const HEADER_KEY = 0;

/** Tiles along a block's side. Opening a pack reads only the list of blocks, some hundreds for Sweden. */
const BLOCK_SIDE = 16;
export const TILES_PER_BLOCK = BLOCK_SIDE * BLOCK_SIDE;

export const blockKeyOf = (tileColumn: number, tileRow: number): number =>
  keyAt(Math.floor(tileColumn / BLOCK_SIDE), Math.floor(tileRow / BLOCK_SIDE));

/** A tile's place in its block's directory. */
export const slotOf = (tileColumn: number, tileRow: number): number =>
  (tileRow % BLOCK_SIDE) * BLOCK_SIDE + (tileColumn % BLOCK_SIDE);

export const EDGE_FLAG = {
  oneWay: 1,
  bridge: 2,
  tunnel: 4,
  ramp: 8,
  roundabout: 16,
  /** Road numbers follow. Otherwise they are those of the edge before. */
  numbers: 32,
  /** The step from the end of the edge before to this one's start follows. Otherwise there is none. */
  jump: 64,
  /** The levels of the two end nodes follow. Otherwise both are 0. */
  levels: 128,
} as const;

export const NUMBER_SEPARATOR = ';';

/** Seeded with the section's key, so that sound bytes in the wrong place fail too. */
export const checksumOf = (content: Uint8Array, key: number): number => CRC32.buf(content, key | 0);
