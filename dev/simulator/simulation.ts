import type { Atom, Readable } from '@xstate/store';
import { createContext, use } from 'react';
import type { Fix } from '../../src/geo/fix.ts';
import type { Services } from '../../src/services.ts';
import type { Drive } from '../world/drive.ts';
import type { StagedHazard } from '../world/staged-hazard.ts';
import type { Car } from './car.ts';
import type { Driver } from './driver.ts';
import type { Handset } from './handset.ts';
import type { OutsideWorld } from './outside-world.ts';
import type { Timeline } from './timeline.ts';

/** What changes all the time, sampled once a frame however fast time passes. */
export interface Moment {
  /** In whole seconds. */
  nowMs: number;
  place: Fix;
  arrived: boolean;
}

/** All that the panel and the phone frame show and steer. */
export interface Simulation {
  services: Services;
  handset: Handset;
  car: Car;
  driver: Driver;
  world: OutsideWorld;
  timeline: Timeline;
  moment: Readable<Moment>;
  /** Simulated seconds for each real one. */
  pace: Atom<number>;
  recording: Atom<Drive | null>;
  hazards: Readable<StagedHazard[]>;
  /** Null while the invented network is the map. */
  packName: string | null;
}

export const SimulationContext = createContext<Simulation | null>(null);

export function useSimulation(): Simulation {
  const simulation = use(SimulationContext);
  if (!simulation) throw new Error('This component belongs inside the simulator.');
  return simulation;
}
