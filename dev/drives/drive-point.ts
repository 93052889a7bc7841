import { DateTime } from 'luxon';
import type { Fix } from '../../src/geo/fix.ts';

export const POINT_FIELDS = ['time', 'lat', 'lon', 'speed', 'course', 'accuracy'] as const;
export type PointField = (typeof POINT_FIELDS)[number];

/** One point of a drive as its file spells it. */
export type PointText = Partial<Record<PointField, string>> & { line: number };

export const badValue = (point: PointText, field: PointField, expected: string): Error =>
  new Error(
    `line ${point.line}: ${field} ${JSON.stringify(point[field]?.slice(0, 40) ?? '')} is not ${expected}`,
  );

/** Takes a decimal comma and a typographic minus too, as Swedish spreadsheets write them. */
export const parseNumber = (text = ''): number =>
  text === '' ? NaN : Number(text.replace(',', '.').replace('−', '-'));

/** A time without an offset is read as UTC. NaN if it is not ISO 8601. */
export const parseIsoMs = (text: string): number =>
  DateTime.fromISO(text.toUpperCase().replace(' ', 'T'), { zone: 'utc' }).toMillis();

function numberWithin(point: PointText, field: PointField, min: number, max: number): number {
  const value = parseNumber(point[field]);
  if (value >= min && value <= max) return value;
  throw badValue(point, field, `a number from ${min} to ${max}`);
}

function measured(point: PointText, field: PointField, max: number): number | null {
  return !point[field] || parseNumber(point[field]) === -1 ? null : numberWithin(point, field, 0, max);
}

export const toFix = (point: PointText, atMs: number): Fix => ({
  atMs,
  position: [numberWithin(point, 'lon', -180, 180), numberWithin(point, 'lat', -90, 90)],
  speedMps: measured(point, 'speed', 1000),
  courseDeg: measured(point, 'course', 360),
  accuracyM: measured(point, 'accuracy', 10_000_000),
});
