import { sumBy } from 'es-toolkit';
import { rulerAt } from '../../src/geo/geometry.ts';
import { positionAt, xOf, yOf } from '../../src/roads/grid.ts';
import { coveredTiles } from './coverage.ts';
import type { Extract } from './extract.ts';
import { buildNetwork } from './network.ts';
import type { Road } from './road.ts';
import { cutIntoTiles } from './tiling.ts';
import { writePack } from './write-pack.ts';

interface BuiltPack {
  bytes: Uint8Array;
  numberedRoadKm: number;
}

export function buildPack(extracts: Extract[], { invented }: { invented: boolean }): BuiltPack {
  const tiles = cutIntoTiles(buildNetwork(extracts.flatMap((extract) => extract.roads)));
  const edges = [...tiles.values()].flat();
  const mappedPoints = [
    ...edges.map((edge) => edge.nodes),
    ...extracts.map((extract) => extract.streetPoints),
  ];
  for (const key of coveredTiles(mappedPoints.flat())) if (!tiles.has(key)) tiles.set(key, []);

  const numbered = edges.filter((edge) => edge.traits.roadNumbers.length > 0);
  return { bytes: writePack(tiles, invented), numberedRoadKm: sumBy(numbered, lengthM) / 1000 };
}

function lengthM(edge: Road): number {
  const line = edge.nodes.map((node) => positionAt(xOf(node), yOf(node)));
  return rulerAt(line[0]![1]).lineDistance(line);
}
