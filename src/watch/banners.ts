import type { Device } from './device.ts';
import { BANNER_MS } from './thresholds.ts';
import type { Time } from './time.ts';

/** A banner is an extra. The user may have refused notifications, and speech never waits for one. */
const optional = (call: Promise<void>): void => void call.catch(() => undefined);

/** Puts text over other apps, and takes it down again by the tick. */
export class Banners {
  private shown: { id: string; untilMs: number }[] = [];
  private count = 0;
  private readonly device: Device;
  private readonly time: Time;

  constructor(device: Device, time: Time) {
    this.device = device;
    this.time = time;
  }

  get showing(): boolean {
    return this.shown.length > 0;
  }

  show(text: string): void {
    // The app's own screens already show it.
    if (this.device.inFront.get()) return;
    const id = `banner-${this.time.wallMs()}-${(this.count += 1)}`;
    this.shown.push({ id, untilMs: this.time.steadyMs() + BANNER_MS });
    optional(this.device.banner.show(id, text));
  }

  leaveNote(text: string): void {
    optional(this.device.banner.leaveNote(text));
  }

  clearNote(): void {
    optional(this.device.banner.clearNote());
  }

  dismissDueBy(steadyMs: number): void {
    for (const { id, untilMs } of this.shown)
      if (untilMs <= steadyMs) optional(this.device.banner.dismiss(id));
    this.shown = this.shown.filter(({ untilMs }) => untilMs > steadyMs);
  }
}
