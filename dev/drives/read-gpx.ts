import { parser as xmlParser } from 'sax';
import type { Fix } from '../../src/geo/fix.ts';
import { badValue, parseIsoMs, toFix, type PointField, type PointText } from './drive-point.ts';

/** Loggers put these in their own extensions, at any depth and under any prefix. */
const FIELD_BY_ELEMENT = new Map<string, PointField>([
  ['time', 'time'],
  ['speed', 'speed'],
  ['course', 'course'],
  ['hacc', 'accuracy'],
]);

const localName = (name: string): string => name.slice(name.indexOf(':') + 1).toLowerCase();

/** The timed points of the recorded track; failing that, of the route. Waypoints are places, not a drive. */
function readPoints(text: string): PointText[] {
  const pointsByElement = new Map<string, PointText[]>(['trkpt', 'rtept'].map((name) => [name, []]));
  let point: PointText | null = null;
  let field: PointField | undefined;
  const parser = xmlParser(true, { trim: true });
  parser.onerror = ({ message }) => {
    throw new Error(`line ${parser.line + 1}: broken XML: ${message.split('\n')[0]}`);
  };
  parser.onopentag = ({ name, attributes }) => {
    pointsByElement
      .get(localName(name))
      ?.push((point = { line: parser.line + 1, lat: attributes.lat, lon: attributes.lon }));
    field = FIELD_BY_ELEMENT.get(localName(name));
  };
  parser.ontext = parser.oncdata = (value) => {
    if (point && field) point[field] ??= value;
  };
  parser.onclosetag = (name) => {
    field = undefined;
    if (pointsByElement.has(localName(name))) point = null;
  };
  parser.write(text).close();
  const timed = [...pointsByElement.values()].map((points) => points.filter(({ time }) => time));
  return timed.find((points) => points.length > 0) ?? [];
}

export function readGpx(text: string): Fix[] {
  return readPoints(text).map((point) => {
    const atMs = parseIsoMs(point.time ?? '');
    if (Number.isNaN(atMs)) throw badValue(point, 'time', 'an ISO 8601 time');
    return toFix(point, atMs);
  });
}
