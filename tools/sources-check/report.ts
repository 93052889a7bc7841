import { countBy, sumBy, uniq } from 'es-toolkit';
import type { Station } from '../../src/hazards/hazard.ts';
import type { RecordCache } from '../../src/watch/record-cache.ts';
import type { Exchange } from './metered-fetch.ts';

const MAX_REASONS_SHOWN = 10;
const RETIREMENT_HEADERS = ['Deprecation', 'Sunset'];

export function describeTraffic(exchanges: Exchange[], elapsedMs: number): string[] {
  if (exchanges.length === 0) return [];
  const kilobytes =
    sumBy(
      exchanges.flatMap(({ chunks }) => chunks),
      (chunk) => chunk.byteLength,
    ) / 1000;
  const statuses = uniq(exchanges.map(({ status }) => status)).join(' and ');
  const retirements = exchanges.flatMap(({ headers }) =>
    RETIREMENT_HEADERS.filter((name) => headers.has(name)).map((name) => `${name}: ${headers.get(name)}`),
  );
  return [
    `requests: ${exchanges.length} (HTTP ${statuses}, ${kilobytes.toFixed(1)} kB, ${Math.round(elapsedMs)} ms)`,
    ...uniq(retirements),
  ];
}

function describeStations(stations: Station[]): string {
  const having = (field: 'roadTempC' | 'dewPointC'): number =>
    stations.filter((station) => station[field] !== null).length;
  return `stations: ${stations.length} (${having('roadTempC')} with road temperature, ${having('dewPointC')} with dew point)`;
}

export function describeCache(cache: RecordCache): string[] {
  const entries = [...cache.entries.values()];
  const counts = countBy(
    entries.flatMap(({ hazards }) => hazards),
    ({ type }) => type,
  );
  const hazards = Object.entries(counts).map(([type, count]) => `${count} ${type}`);
  const stations = entries.flatMap(({ record }) => record.station ?? []);
  return [
    `hazards: ${hazards.join(', ') || 'none'}`,
    ...(stations.length > 0 ? [describeStations(stations)] : []),
  ];
}

export const describeSkipped = (reasons: string[]): string[] => [
  `skipped: ${reasons.length}`,
  ...reasons.slice(0, MAX_REASONS_SHOWN).map((reason) => `  ${reason}`),
];
