import { z } from 'zod';
import { DAY_MS, HOUR_MS } from '../../units.ts';

const MARCH = 2;
const OCTOBER = 9;

/** The EU changes its clocks at 01:00 UTC on the month's last Sunday. */
function clockChangeMs(year: number, month: number): number {
  const lastDay = new Date(Date.UTC(year, month + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

/** Worked out by rule, since Hermes on iOS cannot be trusted with named time zones. */
function swedishOffsetMs(atMs: number): number {
  const year = new Date(atMs).getUTCFullYear();
  return atMs >= clockChangeMs(year, MARCH) && atMs < clockChangeMs(year, OCTOBER) ? 2 * HOUR_MS : HOUR_MS;
}

/** The instant at which Swedish clocks show what a UTC clock shows at `clockMs`. */
export const fromSwedishClock = (clockMs: number): number => clockMs - swedishOffsetMs(clockMs - HOUR_MS);

/** A time without an offset is Swedish, wherever the phone is. */
export const swedishTimeMs = z.iso
  .datetime({ offset: true, local: true })
  .transform((text) =>
    /(Z|[+-]\d\d:\d\d)$/.test(text) ? Date.parse(text) : fromSwedishClock(Date.parse(`${text}Z`)),
  );
