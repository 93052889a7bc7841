import Papa from 'papaparse';
import type { Fix } from '../../src/geo/fix.ts';
import { SECOND_MS } from '../../src/units.ts';
import { badValue, parseIsoMs, parseNumber, POINT_FIELDS, toFix, type PointText } from './drive-point.ts';

const MAX_LINES_ABOVE_HEADER = 50;
/** Nine or ten digits, so that milliseconds and a spreadsheet's day numbers are not mistaken for seconds. */
const UNIX_SECONDS = /^\d{9,10}([.,]\d+)?$/;
const HAS_ZONE = /[T ]\d.*(Z|[+-]\d\d(:?\d\d)?)$/i;

function timeMs(point: PointText): number {
  const text = point.time ?? '';
  if (UNIX_SECONDS.test(text)) return Math.round(parseNumber(text) * SECOND_MS);
  const atMs = parseIsoMs(text);
  if (Number.isNaN(atMs)) throw badValue(point, 'time', 'Unix seconds or an ISO 8601 time');
  if (!HAS_ZONE.test(text)) throw badValue(point, 'time', 'clear without a time zone: add Z or an offset');
  return atMs;
}

/** The separator is taken from the header alone, since titles and decimal commas would mislead a guess. */
function findHeader(lines: string[]): { index: number; names: string[]; delimiter: string } {
  for (const [index, line] of lines.slice(0, MAX_LINES_ABOVE_HEADER).entries()) {
    const { data, meta } = Papa.parse<string[]>(line);
    const names = (data[0] ?? []).map((name) => name.trim().toLowerCase());
    if (!['time', 'lat', 'lon'].every((name) => names.includes(name))) continue;
    const doubled = POINT_FIELDS.find((field) => names.indexOf(field) !== names.lastIndexOf(field));
    if (doubled) throw new Error(`line ${index + 1}: two columns are named ${doubled}`);
    return { index, names, delimiter: meta.delimiter };
  }
  throw new Error('neither GPX nor CSV with the columns time, lat and lon');
}

export function readCsv(text: string): Fix[] {
  const lines = text.split(/\r\n?|\n/);
  const { index, names, delimiter } = findHeader(lines);
  const lineOf = (row = 0): number => index + row + 2;
  const { data, errors } = Papa.parse<string[]>(lines.slice(index + 1).join('\n'), {
    delimiter,
    transform: (cell) => cell.trim(),
  });
  if (errors[0]) throw new Error(`line ${lineOf(errors[0].row)}: ${errors[0].message}`);
  return data.flatMap((cells, row) => {
    if (cells.every((cell) => cell === '')) return [];
    const point: PointText = { line: lineOf(row) };
    if (cells.slice(names.length).some(Boolean))
      throw new Error(`line ${point.line}: more cells than the header has columns`);
    for (const field of POINT_FIELDS) point[field] = cells[names.indexOf(field)];
    return [toFix(point, timeMs(point))];
  });
}
