import { z } from 'zod';
import type { Hazard } from '../../hazards/hazard.ts';
import { DAY_MS } from '../../units.ts';
import { fromSwedishClock, swedishTimeMs } from './swedish-time.ts';

const timeOfDayMs = z.iso.time().transform((text) => Date.parse(`1970-01-01T${text}Z`));

const period = z.object({
  StartOfPeriod: swedishTimeMs.optional(),
  EndOfPeriod: swedishTimeMs.optional(),
  RecurringTimePeriodOfDay: z.array(z.object({ Start: timeOfDayMs, End: timeOfDayMs })).default([]),
});

export const schedule = z.array(period).min(1);
export type Schedule = z.infer<typeof schedule>;

type Span = [fromMs: number, toMs: number];

const overlap = (a: Span, b: Span): Span => [Math.max(a[0], b[0]), Math.min(a[1], b[1])];

function spansAround(nowMs: number, each: Schedule[number]): Span[] {
  const whole: Span = [each.StartOfPeriod ?? -Infinity, each.EndOfPeriod ?? Infinity];
  if (each.RecurringTimePeriodOfDay.length === 0) return [whole];
  const midnightsMs = [-1, 0, 1, 2].map((days) => (Math.floor(nowMs / DAY_MS) + days) * DAY_MS);
  return each.RecurringTimePeriodOfDay.flatMap(({ Start, End }) => {
    const endMs = End > Start ? End : End + DAY_MS;
    return midnightsMs.map((dayMs) =>
      overlap(whole, [fromSwedishClock(dayMs + Start), fromSwedishClock(dayMs + endMs)]),
    );
  });
}

/** Narrows a hazard to the scheduled span that is running or comes next. Null if there is none. */
export function onSchedule(hazard: Hazard, periods: Schedule, nowMs: number): Hazard | null {
  const validity: Span = [hazard.validFromMs ?? -Infinity, hazard.validToMs ?? Infinity];
  const [next] = periods
    .flatMap((each) => spansAround(nowMs, each))
    .map((span) => overlap(span, validity))
    .filter(([fromMs, toMs]) => toMs > Math.max(fromMs, nowMs))
    .sort((a, b) => a[0] - b[0]);
  if (!next) return null;
  const [validFromMs = null, validToMs = null] = next.map((atMs) => (Number.isFinite(atMs) ? atMs : null));
  return { ...hazard, validFromMs, validToMs };
}
