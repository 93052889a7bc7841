import { createAtom, shallowEqual } from '@xstate/store';
import { SECOND_MS } from '../../src/units.ts';
import { DRIVES } from '../world/drives.ts';
import { Car } from './car.ts';
import { Driver } from './driver.ts';
import { saveState, type SavedState } from './saved-state.ts';
import type { Moment, Simulation } from './simulation.ts';
import { keepTime } from './timekeeper.ts';
import { Timeline } from './timeline.ts';

type Stage = Pick<Simulation, 'services' | 'handset' | 'world' | 'recording' | 'hazards' | 'packName'>;

/** Puts the launched app in a car, where it was before any reload, and sets time going. */
export function runSimulation(stage: Stage, saved: SavedState | null): Simulation {
  const { services, handset, world, recording } = stage;
  const { clock } = handset.phone;
  const car = new Car(handset.phone, DRIVES[0]);
  const savedDrive = [...DRIVES, recording.get()].find((drive) => drive?.name === saved?.car.driveName);
  if (saved && savedDrive) {
    car.park(savedDrive, saved.car.elapsedMs);
    car.motion.set(saved.car.motion);
  }
  const timeline = new Timeline(handset.phone, services.watch);
  const driver = new Driver(car, services, timeline);
  const pace = createAtom(1);

  const readMoment = (): Moment => ({
    nowMs: clock.nowMs() - (clock.nowMs() % SECOND_MS),
    place: car.place,
    arrived: car.arrived,
  });
  const moment = createAtom(readMoment(), { compare: shallowEqual });
  const save = (): void =>
    saveState({
      ...handset.stateToSave,
      car: { driveName: car.drive.get().name, elapsedMs: car.elapsedMs, motion: car.motion.get() },
    });
  moment.subscribe(save);
  addEventListener('pagehide', save);

  void keepTime({
    pace() {
      // Phrases and replies take real time, and the watch would give them up if the clock raced on.
      if (services.watch.speaking.get() || world.network.busy) return 1;
      return car.motion.get() === 'paused' ? 0 : pace.get();
    },
    step: (durationMs) => driver.travel(durationMs),
    afterFrame: () => moment.set(readMoment()),
  });
  return { ...stage, car, driver, timeline, moment, pace };
}
