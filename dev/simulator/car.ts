import { createAtom } from '@xstate/store';
import type { Fix } from '../../src/geo/fix.ts';
import { SECOND_MS } from '../../src/units.ts';
import type { SimulatedPhone } from '../stand-ins/simulated-phone.ts';
import type { Drive } from '../world/drive.ts';

/** Time passes for a standing car, but not for a paused one. */
export const MOTIONS = ['driving', 'standing', 'paused'] as const;
export type Motion = (typeof MOTIONS)[number];

/** Carries the phone along a drive. */
export class Car {
  readonly drive;
  readonly motion = createAtom<Motion>('standing');
  /** How much of the drive's own time lies behind. */
  elapsedMs = 0;
  /** The last of the drive's fixes that the car has reached. */
  place: Fix;
  private nextIndex = 1;
  private lastFixAtMs = -Infinity;
  private readonly phone: SimulatedPhone;

  constructor(phone: SimulatedPhone, drive: Drive) {
    this.phone = phone;
    this.drive = createAtom(drive);
    this.place = drive.fixes[0];
  }

  get arrived(): boolean {
    return this.nextIndex >= this.drive.get().fixes.length;
  }

  park(drive: Drive, elapsedMs = 0): void {
    this.place = drive.fixes[0];
    this.nextIndex = 1;
    this.drive.set(drive);
    this.moveTo(elapsedMs);
    this.motion.set('standing');
  }

  /** Lets time pass on the phone, with the fixes that belong to it. */
  async travel(durationMs: number): Promise<void> {
    const untilMs = this.phone.clock.nowMs() + durationMs;
    const fixes =
      this.motion.get() === 'driving' ? this.driveUntil(untilMs, durationMs) : this.standUntil(untilMs);
    for (const fix of fixes) {
      this.lastFixAtMs = fix.atMs;
      await this.phone.travelTo(fix);
    }
    if (this.lastFixAtMs < untilMs) await this.phone.clock.advanceTo(untilMs);
  }

  private driveUntil(untilMs: number, durationMs: number): Fix[] {
    const passed = this.moveTo(this.elapsedMs + durationMs);
    if (this.arrived) this.motion.set('standing');
    return passed.map((fix) => ({ ...fix, atMs: untilMs - (this.elapsedMs - fix.atMs) }));
  }

  private standUntil(atMs: number): Fix[] {
    if (this.motion.get() === 'paused' || atMs - this.lastFixAtMs < SECOND_MS) return [];
    return [{ ...this.place, atMs, speedMps: 0, courseDeg: null }];
  }

  private moveTo(elapsedMs: number): Fix[] {
    const { fixes } = this.drive.get();
    const firstIndex = this.nextIndex;
    while ((fixes[this.nextIndex]?.atMs ?? Infinity) <= elapsedMs) this.nextIndex += 1;
    const passed = fixes.slice(firstIndex, this.nextIndex);
    this.elapsedMs = elapsedMs;
    this.place = passed.at(-1) ?? this.place;
    return passed;
  }
}
