import { PbfReader } from 'pbf';
import {
  CHECKSUM_BYTES,
  checksumOf,
  FORMAT_VERSION,
  HEADER_KEY,
  MAGIC,
  PREAMBLE_BYTES,
  TILES_PER_BLOCK,
} from './format.ts';

/** A run of a pack's bytes with a checksum of its own: the header, a block's directory or a tile. */
export interface Section {
  start: number;
  end: number;
}

export interface Header {
  invented: boolean;
  /** The outermost tile columns and rows. */
  extent: { west: number; south: number; east: number; north: number };
  /** By block key. */
  directories: Map<number, Section>;
}

/** A reader of the section's content, or null if it is cut off or altered. */
export function openSection(pack: Uint8Array, { start, end }: Section, key: number): PbfReader | null {
  if (end > pack.length || end - start < CHECKSUM_BYTES) return null;
  const reader = new PbfReader(pack.subarray(start, end));
  return reader.readSFixed32() === checksumOf(pack.subarray(start + CHECKSUM_BYTES, end), key)
    ? reader
    : null;
}

export function readHeader(pack: Uint8Array): Header {
  const preamble = new PbfReader(pack);
  if (pack.length < PREAMBLE_BYTES || preamble.readFixed32() !== MAGIC) throw new Error('not a road pack');
  const version = preamble.readFixed32();
  if (version !== FORMAT_VERSION) {
    throw new Error(`the road pack has format ${version}, and this app reads format ${FORMAT_VERSION}`);
  }
  let start = PREAMBLE_BYTES + preamble.readFixed32();
  const reader = openSection(pack, { start: PREAMBLE_BYTES, end: start }, HEADER_KEY);
  if (!reader) throw new Error("the road pack's header is damaged");

  const invented = reader.readBoolean();
  const extent = {
    west: reader.readVarint(),
    south: reader.readVarint(),
    east: reader.readVarint(),
    north: reader.readVarint(),
  };
  const directories = new Map<number, Section>();
  while (reader.pos < reader.length) {
    const blockKey = reader.readVarint();
    const end = start + reader.readVarint();
    directories.set(blockKey, { start, end });
    start = end + reader.readVarint();
  }
  return { invented, extent, directories };
}

/** A block's tiles by slot, with null for those not covered. A damaged directory lists none. */
export function readDirectory(pack: Uint8Array, directory: Section, blockKey: number): (Section | null)[] {
  const reader = openSection(pack, directory, blockKey);
  const tiles: (Section | null)[] = [];
  let start = directory.end;
  while (reader && tiles.length < TILES_PER_BLOCK) {
    const lengthPlusOne = reader.readVarint();
    const tile = lengthPlusOne === 0 ? null : { start, end: start + lengthPlusOne - 1 };
    tiles.push(tile);
    if (tile) start = tile.end;
  }
  return tiles;
}
