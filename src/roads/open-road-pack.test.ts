import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { packFromLines } from '../../tools/roads/pack-from-lines.ts';
import { at, line, WORLD } from '../../test/roads/lines.ts';
import { boxAround } from '../geo/geometry.ts';
import { openRoadPack } from './open-road-pack.ts';

const OFFSETS_M = range(0, 48_001, 8000);
const lattice = packFromLines(
  OFFSETS_M.flatMap((offset, index) => [
    line({ ref: `${50 + index}` }, ...OFFSETS_M.map((along) => [offset, along])),
    line({ ref: `E ${10 + index}`, oneway: 'yes' }, ...OFFSETS_M.map((along) => [along, offset])),
  ]),
);
const middleOf = ({ box }) => [(box[0] + box[2]) / 2, (box[1] + box[3]) / 2];

describe('a sound pack', () => {
  test('gives every edge that touches a box, once, and none from elsewhere', async () => {
    const pack = openRoadPack(lattice);
    const all = pack.edgesIn(WORLD);
    const metres = fc.integer({ min: -2000, max: 50_000 });
    await fc.assert(
      fc.property(metres, metres, fc.integer({ min: 0, max: 6000 }), (east, north, radiusM) => {
        const [w, s, e, n] = boxAround(at(east, north), radiusM);
        const touching = all.filter(({ box }) => box[0] <= e && box[2] >= w && box[1] <= n && box[3] >= s);
        expect(pack.edgesIn([w, s, e, n])).toEqual(touching);
      }),
      { seed: 1 },
    );
    expect(new Set(all.map((edge) => edge.id)).size).toBe(all.length);
  });

  test('can be walked from node to node across tiles and blocks', () => {
    const pack = openRoadPack(lattice);
    const onE10 = (edge) => edge.roadNumbers.includes('E10');
    let edge = pack.edgesIn(boxAround(at(0, 0), 5)).find(onE10);
    let drivenM = 0;
    while (edge) {
      const { toNode, lengthM } = edge;
      drivenM += lengthM;
      edge = pack.edgesAt(toNode).find((next) => onE10(next) && next.fromNode === toNode);
    }
    expect(drivenM).toBeCloseTo(48_000, -1);
  });

  test('hands out the same edge objects until their tile is dropped, and equal ones after', () => {
    const pack = openRoadPack(packFromLines([line({ ref: '55' }, [0, 0], [150_000, 150_000])]));
    const edgeAtStart = () => pack.edgesIn(boxAround(at(0, 0), 5))[0];
    const first = edgeAtStart();
    expect(pack.edgesAt(first.fromNode)[0]).toBe(first);

    pack.edgesIn(WORLD);
    expect(edgeAtStart()).not.toBe(first);
    expect(edgeAtStart()).toEqual(first);
  });

  test('can lie in the middle of a larger buffer', () => {
    const inside = Uint8Array.from([1, 2, 3, ...lattice, 4]).subarray(3, -1);
    expect(openRoadPack(inside).edgesIn(WORLD)).toEqual(openRoadPack(lattice).edgesIn(WORLD));
  });

  test.each([NaN, Infinity, -Infinity, -1000, 1e300])('has nothing at %d', (value) => {
    const pack = openRoadPack(lattice);
    expect(pack.covers([value, value])).toBe(false);
    expect(pack.edgesIn([value, value, value, value])).toEqual([]);
    expect(pack.edgesAt(value)).toEqual([]);
  });

  test('of format 1 stays readable', () => {
    const pack = openRoadPack(
      Buffer.from(
        'Uk9BRAEAAAAVAAAADRTtdgHYJZI52CWTOa2spYYihAIaQGyTjgAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAbAAAAAAAAAAAAAAAAAAAAAQAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAADgtmJ1YwZFNDtFMjCcEIAQAgC0ASgAAlq0AQ==',
        'base64',
      ),
    );
    const [bridge] = pack.edgesIn(boxAround(at(0, 0), 5));
    expect(bridge).toMatchObject({ roadNumbers: ['E4', 'E20'], oneWay: true, bridge: true });
    expect(bridge.lengthM).toBeCloseTo(100, 0);
    expect(
      pack
        .edgesAt(bridge.toNode)
        .map((edge) => edge.kind)
        .sort(),
    ).toEqual(['ramp', 'road']);
  });
});

describe('a damaged pack', () => {
  const sound = new Map(
    openRoadPack(lattice)
      .edgesIn(WORLD)
      .map((edge) => [edge.id, edge]),
  );
  const headerBytes = 12 + Buffer.from(lattice).readUInt32LE(8);
  const pastHeader = fc.integer({ min: headerBytes, max: lattice.length - 1 });
  const flipped = (index, bit) => lattice.with(index, lattice[index] ^ (1 << bit));

  test('is refused when the damage is in its header', () => {
    for (const index of range(headerBytes)) {
      expect(() => openRoadPack(lattice.subarray(0, index))).toThrow(/road pack/);
      for (const bit of range(8)) expect(() => openRoadPack(flipped(index, bit))).toThrow(/road pack/);
    }
  });

  test('is told apart from one of a newer format', () => {
    expect(() => openRoadPack(lattice.with(4, 2))).toThrow('has format 2, and this app reads format 1');
  });

  test('gives only true roads, and does not cover the places that it lost', async () => {
    const damage = fc.oneof(
      pastHeader.map((length) => lattice.subarray(0, length)),
      fc.tuple(pastHeader, fc.nat(7)).map(([index, bit]) => flipped(index, bit)),
      fc
        .tuple(pastHeader, fc.nat(600), fc.constantFrom(0, 255))
        .map(([start, count, value]) => lattice.slice().fill(value, start, start + count)),
      fc
        .tuple(pastHeader, fc.nat(40), fc.array(fc.nat(255)))
        .map(([start, count, noise]) => Uint8Array.from([...lattice].toSpliced(start, count, ...noise))),
    );
    await fc.assert(
      fc.property(damage, (bytes) => {
        const pack = openRoadPack(bytes);
        const edges = pack.edgesIn(WORLD);
        const kept = new Set(edges.map((edge) => edge.id));
        expect(JSON.stringify(edges)).toBe(JSON.stringify(edges.map((edge) => sound.get(edge.id))));
        expect(
          [...sound.values()].filter((edge) => pack.covers(middleOf(edge)) !== kept.has(edge.id)),
        ).toEqual([]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('loses only the tile in which a bit flipped', () => {
    const lost = sound.size - openRoadPack(flipped(lattice.length - 1, 0)).edgesIn(WORLD).length;
    expect(lost).toBeGreaterThan(0);
    expect(lost).toBeLessThanOrEqual(4);
  });
});
