import { range, sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { bearingDeg, boxAround, distanceM, rulerAt } from '../../src/geo/geometry.ts';
import { latToY, lonToX, positionAt, TILE_STEPS, tileOf } from '../../src/roads/grid.ts';
import { openRoadPack } from '../../src/roads/open-road-pack.ts';
import { at, line, WORLD } from '../../test/roads/lines.ts';
import { packFromLines } from './pack-from-lines.ts';

const packOf = (...lines) => openRoadPack(packFromLines(lines));
const edgesOf = (...lines) => packOf(...lines).edgesIn(WORLD);
const eastwards = (tags, fromM = 0, toM = 300) => line({ ref: '55', ...tags }, [fromM, 0], [toM, 0]);

function connectedTo(pack, edge) {
  const reached = new Set([edge]);
  for (const { fromNode, toNode } of reached) {
    for (const next of [...pack.edgesAt(fromNode), ...pack.edgesAt(toNode)]) reached.add(next);
  }
  return [...reached];
}

/** A road through points given in grid steps from a corner where four tiles meet. */
function nearCorner(ref, ...points) {
  const [x, y] = [lonToX(17.6), latToY(59.8)].map((steps) => tileOf(steps) * TILE_STEPS);
  return {
    tags: { highway: 'primary', ref },
    coordinates: points.map(([dx, dy]) => positionAt(x + dx, y + dy)),
  };
}

describe('tags', () => {
  test.each([
    [{}, { roadNumbers: ['55'], kind: 'road', oneWay: false, bridge: false, tunnel: false }],
    [{ ref: 'E 4;E 20', int_ref: 'E 04;E 20' }, { roadNumbers: ['E4', 'E20'] }],
    [{ ref: 'C 654.01' }, { roadNumbers: ['654.01'] }],
    [{ ref: '4', int_ref: 'E 75' }, { roadNumbers: ['4', 'E75'] }],
    [{ oneway: 'yes' }, { oneWay: true }],
    [{ highway: 'motorway' }, { oneWay: true }],
    [{ highway: 'motorway', oneway: 'no' }, { oneWay: false }],
    [{ highway: 'motorway', oneway: 'reversible' }, { oneWay: false }],
    [{ highway: 'trunk_link' }, { kind: 'ramp', oneWay: false }],
    [{ junction: 'roundabout' }, { kind: 'roundabout', oneWay: true }],
    [
      { bridge: 'viaduct', tunnel: 'no' },
      { bridge: true, tunnel: false },
    ],
    [
      { bridge: 'no', tunnel: 'yes' },
      { bridge: false, tunnel: true },
    ],
  ])('%j give %j', (tags, traits) => {
    expect(edgesOf(eastwards(tags))).toMatchObject([traits]);
  });

  test('oneway=-1 turns the road round', () => {
    const [edge] = edgesOf(eastwards({ oneway: '-1' }));
    expect(edge.oneWay).toBe(true);
    expect(bearingDeg(edge.line[0], edge.line[1])).toBeCloseTo(270);
  });

  test.each([
    ...['footway', 'cycleway', 'construction', 'proposed', 'track', 'service'].map((highway) => ({
      highway,
    })),
    { highway: undefined, route: 'ferry' },
    { highway: undefined, railway: 'rail' },
    { highway: 'cycleway', junction: 'roundabout' },
    { area: 'yes' },
    { ref: undefined },
    { ref: 'Storgatan' },
  ])('%o is left out', (tags) => {
    expect(edgesOf(eastwards(tags))).toEqual([]);
  });

  test('ramps and roundabouts without a number are kept only where a numbered road leads to them', () => {
    const ramp = line({ highway: 'primary_link' }, [300, 0], [400, 100]);
    const ring = line({ junction: 'roundabout' }, [400, 100], [420, 120], [400, 140], [380, 120], [400, 100]);
    const kinds = edgesOf(eastwards(), ramp, ring).map((edge) => edge.kind);
    expect(kinds.sort()).toEqual(['ramp', 'road', 'roundabout', 'roundabout']);
    expect(edgesOf(ramp, ring)).toEqual([]);
  });
});

describe('connections', () => {
  test('roads meet at a node in the middle of both', () => {
    const pack = packOf(
      line({ ref: '55' }, [-99, 0], [0, 0], [99, 0]),
      line({ ref: '72' }, [0, -99], [0, 0], [0, 99]),
    );
    const [fromWest] = pack.edgesIn(boxAround(at(-50, 0), 5));
    expect(pack.edgesAt(fromWest.toNode)).toHaveLength(4);
  });

  test.each([
    [
      'on the side of a tile',
      nearCorner('55', [-50, 450], [50, 550]),
      nearCorner('72', [-50, 550], [50, 450]),
    ],
    [
      'on the corner of a tile',
      nearCorner('55', [-50, -50], [50, 50]),
      nearCorner('72', [-50, 50], [50, -50]),
    ],
    [
      'with nodes a few centimetres apart',
      nearCorner('55', [9, 9], [99, 99]),
      nearCorner('72', [99.1, 99], [9, 99]),
    ],
  ])('a flyover %s does not join the road below', (_, upper, lower) => {
    const pack = packOf(upper, lower);
    const numbers = connectedTo(pack, pack.edgesIn(WORLD)[0]).flatMap((edge) => edge.roadNumbers);
    expect(new Set(numbers).size).toBe(1);
  });

  test('a way shorter than the grid still joins its neighbours', () => {
    const pack = packOf(
      nearCorner('55', [9, 9], [99, 9]),
      nearCorner('72', [99.2, 9], [200, 9]),
      nearCorner('55', [99, 9], [99.2, 9]),
    );
    expect(connectedTo(pack, pack.edgesIn(WORLD)[0])).toHaveLength(2);
  });

  test('ways that are alike become one edge, however they were drawn', () => {
    const edges = edgesOf(eastwards({}, 100, 200), eastwards({}, 100, 0), eastwards({}, 300, 200));
    expect(edges).toMatchObject([{ lengthM: expect.closeTo(300, -0.5) }]);
  });

  test('a bridge, and one-way roads that meet head on, stay edges of their own', () => {
    expect(edgesOf(eastwards(), eastwards({ bridge: 'yes' }, 300, 330))).toHaveLength(2);
    expect(edgesOf(eastwards({ oneway: 'yes' }), eastwards({ oneway: 'yes' }, 600, 300))).toHaveLength(2);
  });
});

test('any road stays in one piece, and within 3 m of the map, wherever tiles cut it', async () => {
  const steps = fc.oneof(
    fc.integer({ min: -30, max: 30 }).map((tenths) => tenths / 10),
    fc.integer({ min: -50_000, max: 50_000 }).map((tenths) => tenths / 10),
    fc.constantFrom(0, TILE_STEPS),
  );
  await fc.assert(
    fc.property(fc.array(fc.tuple(steps, steps), { minLength: 1 }), (points) => {
      const road = nearCorner('55', [-6000, 0], ...points);
      const pack = packOf(road);
      const edges = pack.edgesIn(WORLD);
      expect(connectedTo(pack, edges[0])).toHaveLength(edges.length);
      for (const edge of edges) {
        expect(edge.fromNode).not.toBe(edge.toNode);
        expect(edge.line.slice(1).every((point, index) => distanceM(point, edge.line[index]) > 1)).toBe(true);
      }
      for (const point of road.coordinates) {
        const nearest = pack
          .edgesIn(boxAround(point, 3))
          .map((edge) => rulerAt(point[1]).pointOnLine(edge.line, point).point);
        expect(Math.min(...nearest.map((other) => distanceM(point, other)))).toBeLessThan(3);
        expect(pack.covers(point)).toBe(true);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a winding road takes less than 80 bytes for each km', () => {
  const bytes = packFromLines([
    line({ ref: '55' }, ...range(0, 50_000, 10).map((m) => [m, 40 * Math.sin(m / 120)])),
  ]);
  const lengthKm = sumBy(openRoadPack(bytes).edgesIn(WORLD), (edge) => edge.lengthM) / 1000;
  expect(bytes.length / lengthKm).toBeLessThan(80);
});

describe('coverage', () => {
  test('takes in the forest between roads, and ends soon after the last of them', () => {
    const pack = packOf(...[0, 10_000].map((east) => line({ ref: '55' }, [east, -20_000], [east, 20_000])));
    expect(range(-900, 11_000, 100).filter((east) => !pack.covers(at(east, 0)))).toEqual([]);
    expect(pack.covers(at(-3500, 0))).toBe(false);
    expect(pack.covers(at(13_500, 0))).toBe(false);
  });

  test('follows streets far from any numbered road, but not a ferry route', () => {
    const street = line({ highway: 'residential' }, [30_000, 0], [30_100, 0]);
    const ferry = line({ highway: undefined, route: 'ferry' }, [0, 0], [-30_000, 0]);
    const pack = packOf(eastwards(), street, ferry);
    expect(pack.covers(at(30_000, 500))).toBe(true);
    expect(pack.covers(at(-30_000, 0))).toBe(false);
  });

  test('is empty in a pack of no lines, which like the others is marked as invented', () => {
    expect(packOf().covers(at(0, 0))).toBe(false);
    expect(packOf().invented).toBe(true);
  });
});
