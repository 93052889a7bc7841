import { minBy, sumBy } from 'es-toolkit';
import { boxAround, distanceM, type LonLat } from '../geo/geometry.ts';
import { isFreezing, readingEndsAtMs, usableRoadTempC } from '../hazards/freeze-rule.ts';
import type { Hazard, Station } from '../hazards/hazard.ts';
import type { RoadEdge, RoadPack } from '../roads/road-pack.ts';
import type { RefreshedIndex } from './box-index.ts';
import * as limits from './thresholds.ts';

export function nearestUsableStation(
  stations: RefreshedIndex<Station>,
  position: LonLat,
  nowMs: number,
): Station | undefined {
  const awayM = (station: Station): number => distanceM(position, station.position);
  const usable = stations
    .search(boxAround(position, limits.BRIDGE_STATION_M))
    .filter(
      (station) =>
        (station.iceReported || usableRoadTempC(station) !== null) &&
        nowMs < readingEndsAtMs(station) &&
        awayM(station) <= limits.BRIDGE_STATION_M,
    );
  return minBy(usable, awayM);
}

interface Bridge {
  id: string;
  position: LonLat;
  deck: RoadEdge[];
}

const decks = new WeakMap<RoadEdge, RoadEdge[]>();

function deckOf(pack: RoadPack, edge: RoadEdge): RoadEdge[] {
  const edges = new Map([[edge.id, edge]]);
  for (const { fromNode, toNode } of edges.values()) {
    for (const next of [...pack.edgesAt(fromNode), ...pack.edgesAt(toNode)])
      if (next.bridge && !edges.has(next.id)) edges.set(next.id, next);
  }
  const deck = [...edges.values()];
  for (const part of deck) decks.set(part, deck);
  return deck;
}

/** The whole bridge that an edge is part of, the same from each of its edges, if it is long enough to count. */
export function bridgeOf(pack: RoadPack, edge: RoadEdge): Bridge | null {
  if (!edge.bridge) return null;
  const deck = decks.get(edge) ?? deckOf(pack, edge);
  if (Math.round(sumBy(deck, ({ lengthM }) => lengthM)) < limits.SHORTEST_BRIDGE_M) return null;
  // Node ids outlive a rebuilt pack, and edge ids do not.
  const first = minBy(deck, ({ fromNode }) => fromNode)!;
  return { id: `bridge:${first.fromNode.toString(36)}`, position: first.line[0]!, deck };
}

export function freezeHazardOn({ id, deck }: Bridge, station: Station): Hazard | null {
  if (!isFreezing(station, limits.BRIDGE_COLDER_C)) return null;
  return {
    id,
    type: 'freezeRisk',
    geometry: { type: 'MultiLineString', coordinates: deck.map(({ line }) => [...line]) },
    roadNumber: deck[0]?.roadNumbers[0] ?? null,
    bearingDeg: null,
    severity: 1,
    evidence: { kind: 'bridge' },
    description: '',
    validFromMs: null,
    validToMs: readingEndsAtMs(station),
    source: station.source,
    stationId: station.id,
  };
}
