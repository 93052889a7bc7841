import { createAtom } from '@xstate/store';
import { launchServices } from '../../src/services.ts';
import { packFromLines } from '../../tools/roads/pack-from-lines.ts';
import { browserSqlite } from '../stand-ins/browser-sqlite.ts';
import type { Drive } from '../world/drive.ts';
import { HAZARDS } from '../world/hazards.ts';
import { NETWORK } from '../world/network.ts';
import { hazardsAlong } from '../world/recorded-drive.ts';
import type { StagedHazard } from '../world/staged-hazard.ts';
import { devSettings, INSTALLATION } from './dev-settings.ts';
import { Handset } from './handset.ts';
import { driveFile, packFile } from './loaded-files.ts';
import { OutsideWorld } from './outside-world.ts';
import { runSimulation } from './run-simulation.ts';
import { eraseSavedState, readSavedState } from './saved-state.ts';
import type { Simulation } from './simulation.ts';

function inventedHazards(recording: Drive | null): StagedHazard[] {
  if (devSettings.trafikverketKey) return [];
  return [...Object.values(HAZARDS), ...(recording ? hazardsAlong(recording) : [])];
}

/** Launches the real app on a platform of stand-ins. */
export async function launchSimulation(): Promise<Simulation> {
  const saved = readSavedState();
  const [recorded, pack] = await Promise.all([driveFile.recall(), packFile.recall()]);
  const recording = createAtom(recorded);
  const hazards = createAtom(() => inventedHazards(recording.get()));
  const handset = new Handset(saved);
  const world = new OutsideWorld(handset.phone, () => hazards.get());
  const services = await launchServices({
    device: handset.device,
    sources: world.sources,
    openSqlite: browserSqlite(`${INSTALLATION}.db`, { erase: !saved }),
    loadRoadPack: () => Promise.resolve(pack?.bytes ?? packFromLines(NETWORK)),
    feedbackSender: world.feedbackSender,
    newUuid: () => crypto.randomUUID(),
  });
  return runSimulation({ services, handset, world, recording, hazards, packName: pack?.name ?? null }, saved);
}

export async function reinstall(): Promise<void> {
  await Promise.all([driveFile.forget(), packFile.forget()]);
  eraseSavedState();
  location.replace('/');
}
