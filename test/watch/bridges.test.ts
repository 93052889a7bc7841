import { expect, it } from 'vitest';
import { packFromLines } from '../../tools/roads/pack-from-lines.ts';
import { at, startedScene, station, stretch } from '../support/scene.ts';

const BRIDGE = 'Freezing risk on a bridge in 1.5 kilometres.';
const SLIPPERY = 'Slippery road in 1.5 kilometres.';
const END_M = 60_000;

function roadWithBridges(bridgesM) {
  const cutsM = [-1000, ...bridgesM.flatMap((northM) => [northM, northM + 60]), END_M];
  return packFromLines(
    cutsM.slice(1).map((toM, index) => ({
      tags: { highway: 'primary', ref: '70', bridge: index % 2 === 1 ? 'yes' : 'no' },
      coordinates: [at(cutsM[index]), at(toM)],
    })),
  );
}

// At 80 km/h, 30 minutes are 40 km.
it.each([
  ['a second bridge within 30 minutes is left out', [3000, 41_000], [], [BRIDGE]],
  ['a second bridge after 30 minutes is spoken', [3000, 44_000], [], [BRIDGE, BRIDGE]],
  ['a bridge after reported ice is left out', [9000], [stretch(3000, 4000)], [SLIPPERY]],
  ['a bridge just before reported ice is left out', [3000], [stretch(3300, 4000)], [SLIPPERY]],
  ['a bridge never silences reported ice', [3000], [stretch(6000, 7000)], [BRIDGE, SLIPPERY]],
])('%s', async (_, bridgesM, hazards, heard) => {
  const nearlyFreezing = { roadTempC: 2.5, airTempC: 3, dewPointC: 1 };
  const scene = await startedScene({
    hazards,
    stations: [5000, 40_000].map((northM) => station(northM, nearlyFreezing)),
    platform: { loadRoadPack: async () => roadWithBridges(bridgesM) },
  });
  await scene.driveTo(45_000);
  expect(scene.heard).toEqual(heard);
});
