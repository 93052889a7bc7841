import { groupBy, sortBy, sumBy } from 'es-toolkit';
import { PbfWriter } from 'pbf';
import {
  blockKeyOf,
  checksumOf,
  FORMAT_VERSION,
  HEADER_KEY,
  MAGIC,
  slotOf,
  TILES_PER_BLOCK,
} from '../../src/roads/format.ts';
import { columnOf, rowOf } from '../../src/roads/grid.ts';
import type { Road } from './road.ts';
import { writeEdges } from './write-edges.ts';

interface Tile {
  column: number;
  row: number;
  bytes: Uint8Array;
}

/** Lays out a pack from the edges of every covered tile, by tile key. */
export function writePack(edgesByTile: Map<number, Road[]>, invented: boolean): Uint8Array {
  const tiles = [...edgesByTile]
    .sort(([a], [b]) => a - b)
    .map(([key, edges]) => ({ column: columnOf(key), row: rowOf(key), bytes: writeTile(key, edges) }));
  const blocks = Object.entries(groupBy(tiles, (tile) => blockKeyOf(tile.column, tile.row))).map(
    ([key, members]) => ({
      key: Number(key),
      directory: writeDirectory(Number(key), members),
      body: concat(members.map((tile) => tile.bytes)),
    }),
  );
  const header = writeSection(HEADER_KEY, (writer) => {
    writer.writeBoolean(invented);
    for (const side of extentOf(tiles)) writer.writeVarint(side);
    for (const { key, directory, body } of blocks) {
      for (const value of [key, directory.length, body.length]) writer.writeVarint(value);
    }
  });
  const preamble = written((writer) => {
    for (const value of [MAGIC, FORMAT_VERSION, header.length]) writer.writeFixed32(value);
  });
  return concat([preamble, header, ...blocks.flatMap((block) => [block.directory, block.body])]);
}

function extentOf(tilesByRow: Tile[]): number[] {
  const byColumn = sortBy(tilesByRow, ['column']);
  const sides = [byColumn[0]?.column, tilesByRow[0]?.row, byColumn.at(-1)?.column, tilesByRow.at(-1)?.row];
  return sides.map((side) => side ?? 0);
}

function writeDirectory(blockKey: number, tiles: Tile[]): Uint8Array {
  const entries = new Uint32Array(TILES_PER_BLOCK);
  for (const { column, row, bytes } of tiles) entries[slotOf(column, row)] = bytes.length + 1;
  return writeSection(blockKey, (writer) => entries.forEach((entry) => writer.writeVarint(entry)));
}

function writeTile(tileKey: number, edges: Road[]): Uint8Array {
  if (edges.length === 0) return new Uint8Array();
  return writeSection(tileKey, (writer) => writeEdges(writer, edges, tileKey));
}

function writeSection(key: number, writeContent: (writer: PbfWriter) => void): Uint8Array {
  const content = written(writeContent);
  return concat([written((writer) => writer.writeSFixed32(checksumOf(content, key))), content]);
}

function written(write: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  write(writer);
  return writer.finish();
}

/** `Buffer.concat`, but for the browser too. */
function concat(parts: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(sumBy(parts, (part) => part.length));
  let filled = 0;
  for (const part of parts) {
    whole.set(part, filled);
    filled += part.length;
  }
  return whole;
}
