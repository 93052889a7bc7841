import type { PbfReader } from 'pbf';
import { rulerAt, type Box, type LonLat } from '../geo/geometry.ts';
import { EDGE_FLAG, NUMBER_SEPARATOR } from './format.ts';
import { columnOf, nodeAt, positionAt, rowOf, TILE_STEPS } from './grid.ts';
import type { RoadEdge } from './road-pack.ts';
import { openSection, type Section } from './sections.ts';

/** The edges of a tile, or null if it is damaged. */
export function readTile(pack: Uint8Array, section: Section, tileKey: number): RoadEdge[] | null {
  if (section.start === section.end) return [];
  const reader = openSection(pack, section, tileKey);
  if (!reader) return null;

  const pen = { x: columnOf(tileKey) * TILE_STEPS, y: rowOf(tileKey) * TILE_STEPS };
  const edges: RoadEdge[] = [];
  let roadNumbers: string[] = [];
  while (reader.pos < reader.length) {
    const id = section.start + reader.pos;
    const flags = reader.readVarint();
    if (flags & EDGE_FLAG.numbers) roadNumbers = reader.readString().split(NUMBER_SEPARATOR).filter(Boolean);
    if (flags & EDGE_FLAG.jump) {
      pen.x += reader.readSVarint();
      pen.y += reader.readSVarint();
    }
    const fromLevel = flags & EDGE_FLAG.levels ? reader.readVarint() : 0;
    const toLevel = flags & EDGE_FLAG.levels ? reader.readVarint() : 0;
    const { line, box, fromNode, toNode } = readShape(reader, pen);
    edges.push({
      id,
      fromNode: fromNode + fromLevel,
      toNode: toNode + toLevel,
      line,
      box,
      lengthM: rulerAt(box[1]).lineDistance(line),
      roadNumbers,
      kind: flags & EDGE_FLAG.ramp ? 'ramp' : flags & EDGE_FLAG.roundabout ? 'roundabout' : 'road',
      oneWay: (flags & EDGE_FLAG.oneWay) !== 0,
      bridge: (flags & EDGE_FLAG.bridge) !== 0,
      tunnel: (flags & EDGE_FLAG.tunnel) !== 0,
    });
  }
  return edges;
}

interface Shape {
  line: LonLat[];
  box: Box;
  fromNode: number;
  toNode: number;
}

/** Draws a line from where the pen is, and leaves the pen at its end. */
function readShape(reader: PbfReader, pen: { x: number; y: number }): Shape {
  const pointCount = reader.readVarint();
  let { x, y } = pen;
  const fromNode = nodeAt(x, y);
  const first = positionAt(x, y);
  const line = [first];
  const box: Box = [first[0], first[1], first[0], first[1]];
  while (line.length < pointCount && reader.pos < reader.length) {
    x += reader.readSVarint();
    y += reader.readSVarint();
    const point = positionAt(x, y);
    line.push(point);
    if (point[0] < box[0]) box[0] = point[0];
    else if (point[0] > box[2]) box[2] = point[0];
    if (point[1] < box[1]) box[1] = point[1];
    else if (point[1] > box[3]) box[3] = point[1];
  }
  pen.x = x;
  pen.y = y;
  return { line, box, fromNode, toNode: nodeAt(x, y) };
}
