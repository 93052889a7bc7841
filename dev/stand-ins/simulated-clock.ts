import { SECOND_MS } from '../../src/units.ts';
import type { Clock } from '../../src/watch/device.ts';

/** Resolves once every promise that is ready has run. */
export type Settle = () => Promise<void>;

/** A clock that moves only when told to, and ticks as a phone's does: each second, while asked to. */
export class SimulatedClock implements Clock {
  ticking = false;
  readonly settle: Settle;
  private wallMs: number;
  private nextTickAtMs: number;
  private alarms: { atMs: number; ring: () => void }[] = [];
  private readonly listeners: (() => void)[] = [];

  constructor(startMs: number, settle: Settle) {
    this.wallMs = startMs;
    this.nextTickAtMs = startMs + SECOND_MS;
    this.settle = settle;
  }

  nowMs(): number {
    return this.wallMs;
  }

  setTicking(on: boolean): void {
    this.ticking = on;
  }

  onTick(listener: () => void): void {
    this.listeners.push(listener);
  }

  /** For stand-ins whose work takes time. */
  after(delayMs: number, ring: () => void): void {
    this.alarms.push({ atMs: this.wallMs + delayMs, ring });
    this.alarms.sort((a, b) => a.atMs - b.atMs);
  }

  /** Lets time pass. `arrive` runs at the end, before that moment's own tick, as a fix would. */
  async advanceTo(targetMs: number, arrive?: () => void): Promise<void> {
    while (this.nextEventAtMs() < targetMs) {
      this.moveTo(this.nextEventAtMs());
      await this.fire();
    }
    this.moveTo(targetMs);
    arrive?.();
    await this.fire();
  }

  /** Sets the clock, as a user or the network might, without any time passing. */
  jumpBy(deltaMs: number): void {
    this.wallMs += deltaMs;
    this.nextTickAtMs += deltaMs;
    for (const alarm of this.alarms) alarm.atMs += deltaMs;
  }

  private nextEventAtMs(): number {
    return Math.min(this.ticking ? this.nextTickAtMs : Infinity, this.alarms[0]?.atMs ?? Infinity);
  }

  private moveTo(atMs: number): void {
    this.wallMs = Math.max(this.wallMs, atMs);
  }

  private fire(): Promise<void> {
    while (this.alarms[0] && this.alarms[0].atMs <= this.wallMs) this.alarms.shift()?.ring();
    if (this.nextTickAtMs <= this.wallMs) {
      this.nextTickAtMs = this.wallMs + SECOND_MS;
      if (this.ticking) for (const listener of this.listeners) listener();
    }
    return this.settle();
  }
}
