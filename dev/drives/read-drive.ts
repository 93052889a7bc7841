import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { Fix } from '../../src/geo/fix.ts';
import { readCsv } from './read-csv.ts';
import { readGpx } from './read-gpx.ts';

/** Days of driving at a fix a second, even as GPX. */
const MAX_FILE_MB = 100;

export function refuseIfTooLarge(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_MB * 1e6) throw new Error(`larger than the limit of ${MAX_FILE_MB} MB`);
}

/** The fixes of a GPX or CSV file, in time order. Throws one line that names the cause. */
export function readDrive(bytes: Uint8Array): [Fix, ...Fix[]] {
  refuseIfTooLarge(bytes.length);
  const text = legacyHookDecode(bytes, 'utf-8');
  const fixes = text.trimStart().startsWith('<') ? readGpx(text) : readCsv(text);
  const [first, ...rest] = fixes.sort((a, b) => a.atMs - b.atMs);
  if (!first) throw new Error('no points with a time');
  return [first, ...rest];
}
