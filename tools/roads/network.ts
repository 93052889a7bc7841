import { isEqual, uniqBy } from 'es-toolkit';
import { endsOf, firstNode, lastNode, splitRoad, type Road } from './road.ts';

/** Turns ways as mappers drew them into roads that run from junction to junction, each once. */
export function buildNetwork(ways: Road[]): Road[] {
  const shared = sharedNodes(ways);
  const pieces = ways.flatMap((way) => splitRoad(way, (node) => shared.has(node)));
  return joinEndToEnd(reachableFromNumberedRoads(uniqBy(pieces, identityOf)));
}

function sharedNodes(ways: Road[]): Set<number> {
  const seen = new Set<number>();
  const shared = new Set<number>();
  for (const { nodes } of ways) for (const node of nodes) (seen.has(node) ? shared : seen).add(node);
  return shared;
}

/** Where extracts overlap every node is shared, so only a piece of two nodes can have a double. */
function identityOf(piece: Road): Road | string {
  const { nodes, traits } = piece;
  if (nodes.length > 2) return piece;
  return JSON.stringify([traits.oneWay ? nodes : nodes.toSorted((a, b) => a - b), traits]);
}

function byEndNode(roads: Road[]): Map<number, Road[]> {
  const roadsAt = new Map<number, Road[]>();
  for (const road of roads) {
    for (const node of endsOf(road)) roadsAt.set(node, [...(roadsAt.get(node) ?? []), road]);
  }
  return roadsAt;
}

/** No pack road leads to a roundabout among side streets, so a hazard placed on one would be silent. */
function reachableFromNumberedRoads(roads: Road[]): Road[] {
  const roadsAt = byEndNode(roads);
  const reached = new Set(roads.filter((road) => road.traits.roadNumbers.length > 0));
  for (const road of reached) {
    for (const node of endsOf(road)) for (const next of roadsAt.get(node)!) reached.add(next);
  }
  return [...reached];
}

function joinEndToEnd(pieces: Road[]): Road[] {
  const piecesAt = byEndNode(pieces);
  const unused = new Set(pieces);

  /** The nodes past one end of a piece, outwards, up to a junction or a change of traits. */
  function nodesBeyond(piece: Road, side: 'start' | 'end'): number[] {
    const beyond: number[] = [];
    let node = side === 'end' ? lastNode(piece) : firstNode(piece);
    for (;;) {
      const meeting = piecesAt.get(node)!;
      const next = meeting.length === 2 && meeting.find((other) => unused.has(other));
      if (!next || !isEqual(next.traits, piece.traits)) return beyond;
      const drawnOutwards = firstNode(next) === node;
      if (piece.traits.oneWay && drawnOutwards !== (side === 'end')) return beyond;
      unused.delete(next);
      for (node of (drawnOutwards ? next.nodes : next.nodes.toReversed()).slice(1)) beyond.push(node);
    }
  }

  const roads: Road[] = [];
  for (const piece of unused) {
    unused.delete(piece);
    const after = nodesBeyond(piece, 'end');
    roads.push({
      traits: piece.traits,
      nodes: nodesBeyond(piece, 'start').reverse().concat(piece.nodes, after),
    });
  }
  return roads;
}
