import { groupBy, sortBy, sumBy } from 'es-toolkit';
import { PbfWriter } from 'pbf';
import {
  blockKeyOf,
  checksumOf,
  EDGE_FLAG,
  FORMAT_VERSION,
  HEADER_KEY,
  MAGIC,
  NUMBER_SEPARATOR,
  slotOf,
  TILES_PER_BLOCK,
} from '../../src/roads/format.ts';
import { columnOf, levelOf, rowOf, TILE_STEPS, xOf, yOf } from '../../src/roads/grid.ts';
import { endsOf, firstNode, type Road } from './road.ts';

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

const numbersOf = (edge: Road): string => edge.traits.roadNumbers.join(NUMBER_SEPARATOR);

function writeTile(tileKey: number, edges: Road[]): Uint8Array {
  if (edges.length === 0) return new Uint8Array();
  return writeSection(tileKey, (writer) => {
    let previousNumbers = '';
    for (const edge of sortBy(edges, [numbersOf])) {
      const { kind, oneWay, bridge, tunnel } = edge.traits;
      const numbers = numbersOf(edge);
      const levels = endsOf(edge).map(levelOf);
      const flags =
        (kind === 'road' ? 0 : EDGE_FLAG[kind]) |
        (oneWay ? EDGE_FLAG.oneWay : 0) |
        (bridge ? EDGE_FLAG.bridge : 0) |
        (tunnel ? EDGE_FLAG.tunnel : 0) |
        (numbers === previousNumbers ? 0 : EDGE_FLAG.numbers) |
        (levels.some(Boolean) ? EDGE_FLAG.levels : 0);
      writer.writeVarint(flags);
      if (flags & EDGE_FLAG.numbers) writer.writeString(numbers);
      if (flags & EDGE_FLAG.levels) for (const level of levels) writer.writeVarint(level);
      writeShape(writer, edge, tileKey);
      previousNumbers = numbers;
    }
  });
}

function writeShape(writer: PbfWriter, edge: Road, tileKey: number): void {
  let previous = firstNode(edge);
  writer.writeVarint(edge.nodes.length);
  writer.writeVarint(xOf(previous) - columnOf(tileKey) * TILE_STEPS);
  writer.writeVarint(yOf(previous) - rowOf(tileKey) * TILE_STEPS);
  for (const node of edge.nodes.slice(1)) {
    writer.writeSVarint(xOf(node) - xOf(previous));
    writer.writeSVarint(yOf(node) - yOf(previous));
    previous = node;
  }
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
