import type { Services } from '../../src/services.ts';
import type { Drive } from '../world/drive.ts';
import type { Car } from './car.ts';
import type { Timeline } from './timeline.ts';

/** Does what a person at the wheel would: drives off after Start, and pulls over after Stop. */
export class Driver {
  private readonly car: Car;
  private readonly services: Services;
  private readonly timeline: Timeline;

  constructor(car: Car, services: Services, timeline: Timeline) {
    this.car = car;
    this.services = services;
    this.timeline = timeline;
    let wasOnTrip = this.onTrip;
    services.watch.status.subscribe(() => {
      if (this.onTrip === wasOnTrip) return;
      wasOnTrip = this.onTrip;
      car.motion.set(wasOnTrip ? 'driving' : 'standing');
    });
  }

  private get onTrip(): boolean {
    return this.services.watch.status.get().trip !== null;
  }

  /** Drives with the watch on. An armed watch is left to start by itself. */
  async play(): Promise<void> {
    const { car, services } = this;
    if (car.arrived) this.changeDrive(car.drive.get());
    const { state } = services.watch.status.get();
    if (state === 'off') await this.startWatch('manual');
    if (state === 'armed')
      this.timeline.add({ kind: 'event', text: 'The armed watch waits for half a minute of driving.' });
    car.motion.set('driving');
  }

  /** On a fresh install, first answers what onboarding would ask. A refusal stands. */
  async startWatch(mode: 'manual' | 'voice'): Promise<void> {
    const { device, settings, watch } = this.services;
    await device.permissions.request('whileUsing');
    await device.permissions.request('notifications');
    if (!settings.current.get().onboarded) await settings.change({ onboarded: true });
    watch.start(mode);
  }

  /** Ends the trip first, or the leap to the new start would count as distance driven. */
  changeDrive(drive: Drive): void {
    if (this.onTrip) this.services.watch.stop();
    this.car.park(drive);
  }

  async travel(durationMs: number): Promise<void> {
    const { car, timeline } = this;
    const drive = car.drive.get();
    if (car.arrived && !this.onTrip) car.park(drive);
    const { elapsedMs: fromMs, arrived: hadArrived } = car;
    await car.travel(durationMs);
    for (const silence of drive.silences) {
      if (fromMs < silence.passedAtMs && silence.passedAtMs <= car.elapsedMs) timeline.notePassing(silence);
    }
    if (car.arrived && !hadArrived) timeline.add({ kind: 'event', text: 'The car arrived and parked.' });
  }
}
