import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../storage/trip.ts';
import { MINUTE_MS } from '../../units.ts';
import type { Clock } from '../../watch/device.ts';
import { useServices } from '../shell/services.ts';

const HOUR_MIN = 60;
const DAY_MIN = 24 * HOUR_MIN;

/** Times in our own words: Hermes lacks the parts of Intl behind luxon's names and relative times. */
class Format {
  private readonly t: TFunction;
  private readonly clock: Clock;

  constructor(t: TFunction, clock: Clock) {
    this.t = t;
    this.clock = clock;
  }

  time(atMs: number): string {
    return DateTime.fromMillis(atMs).toFormat('HH:mm');
  }

  day(atMs: number): string {
    const { t } = this;
    const date = DateTime.fromMillis(atMs);
    const today = DateTime.fromMillis(this.clock.nowMs());
    if (date.toISODate() === today.toISODate()) return t('time.today');
    if (date.toISODate() === today.minus({ days: 1 }).toISODate()) return t('time.yesterday');
    return t(date.year === today.year ? 'time.day' : 'time.dayWithYear', {
      weekday: t('time.weekdays', { returnObjects: true })[date.weekday - 1],
      day: date.day,
      month: t('time.months', { returnObjects: true })[date.month - 1],
      year: date.year,
    });
  }

  dayAndTime(atMs: number): string {
    return `${this.day(atMs)}, ${this.time(atMs)}`;
  }

  duration(durationMs: number): string {
    const totalMin = Math.round(durationMs / MINUTE_MS);
    const [hours, minutes] = [Math.floor(totalMin / HOUR_MIN), totalMin % HOUR_MIN];
    if (totalMin < 1) return this.t('time.underAMinute');
    return this.t(hours > 0 ? 'time.hoursAndMinutes' : 'time.minutes', { hours, minutes });
  }

  updated(ageMin: number): string {
    if (ageMin < 1) return this.t('time.updatedNow');
    const age =
      ageMin < DAY_MIN
        ? this.duration(ageMin * MINUTE_MS)
        : this.t('time.days', { count: Math.floor(ageMin / DAY_MIN) });
    return this.t('time.updatedAgo', { age });
  }

  tripDuration({ startedAtMs, endedAtMs }: Trip): string {
    return endedAtMs === null ? this.t('trips.underWay') : this.duration(endedAtMs - startedAtMs);
  }

  tripLength(distanceKm: number): string {
    return this.t('trips.length', { distanceKm, maximumFractionDigits: distanceKm < 100 ? 1 : 0 });
  }
}

export function useFormat(): Format {
  const { t } = useTranslation();
  const { clock } = useServices().device;
  return useMemo(() => new Format(t, clock), [t, clock]);
}
