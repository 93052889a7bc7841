import { join, relative } from 'node:path';
import { getSystemErrorMessage, parseArgs } from 'node:util';
import { buildPack } from './build-pack.ts';
import type { Extract } from './extract.ts';
import { checkOsmFile } from './osm-file.ts';
import { readExtract } from './read-extract.ts';
import { replaceFile } from './replace-file.ts';

const USAGE = 'Usage: npm run roads -- EXTRACT.osm.pbf... [--out FILE]';
const BUNDLED_PACK = relative('.', join(import.meta.dirname, '../../assets/roads.pack'));
const PROGRESS_EVERY_MS = 2000;

async function main(): Promise<void> {
  const { values, positionals: paths } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string', default: BUNDLED_PACK }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(USAGE);
  if (paths.length === 0) throw new Error(USAGE);
  if (/\.pbf$/i.test(values.out))
    throw new Error(`${values.out}: --out names the pack to write, not an extract`);

  for (const path of paths) await checkOsmFile(path).catch(blame(path));
  const extracts: Extract[] = [];
  for (const path of paths) extracts.push(await readExtract(path, progressOf(path)).catch(blame(path)));
  console.error('Joining the roads and cutting them into tiles');
  const { bytes, numberedRoadKm } = buildPack(extracts, { invented: false });
  await replaceFile(values.out, bytes).catch(blame(values.out));

  const [km, size, perKm] = [numberedRoadKm, bytes.length, bytes.length / numberedRoadKm].map((figure) =>
    Math.round(figure).toLocaleString('en-GB'),
  );
  console.log(`Wrote ${values.out}: ${km} km of numbered road in ${size} bytes (${perKm} for each km)`);
}

function progressOf(path: string): (share: number) => void {
  let shownAtMs = performance.now();
  return (share) => {
    if (performance.now() - shownAtMs < PROGRESS_EVERY_MS) return;
    shownAtMs = performance.now();
    console.error(`Reading ${path}: ${Math.floor(share * 100)} %`);
  };
}

function blame(path: string): (cause: NodeJS.ErrnoException) => never {
  return (cause) => {
    throw new Error(`${path}: ${cause.errno ? getSystemErrorMessage(cause.errno) : cause.message}`, {
      cause,
    });
  };
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
