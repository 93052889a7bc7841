import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { boxAround, boxContains } from '../geo/geometry.ts';
import { boxToAskAbout } from './privacy-box.ts';

const inCell = fc.double({ min: 0, max: 0.4999, noNaN: true });

it('gives everyone in a cell the same rounded box, and it covers 100 km', async () => {
  await fc.assert(
    fc.property(
      fc.integer({ min: -40, max: 64 }),
      fc.integer({ min: 70, max: 142 }),
      inCell,
      inCell,
      (column, row, eastDeg, northDeg) => {
        const position = [column / 2 + eastDeg, row / 2 + northDeg];
        const box = boxToAskAbout(position, null);
        expect(box).toEqual(boxToAskAbout([column / 2, row / 2], null));
        expect(box.every((deg) => Number.isInteger(deg * 2))).toBe(true);
        expect(boxContains(box, boxAround(position, 100_000))).toBe(true);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

it('keeps the last box for as long as it covers 100 km', () => {
  const stockholm = boxToAskAbout([18.06, 59.33], null);
  expect(stockholm).toEqual([16, 58, 20.5, 60.5]);
  expect(boxToAskAbout([18.06, 59.58], stockholm)).toBe(stockholm);
  expect(boxToAskAbout([18.06, 59.62], stockholm)).toEqual([16, 58.5, 20.5, 61]);
});
