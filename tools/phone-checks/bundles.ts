import assert from 'node:assert/strict';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { packFromLines } from '../roads/pack-from-lines.ts';
import { ROAD_PACK, type ProjectCopy } from './project-copy.ts';

const HERMES_MAGIC = 0x1f1903c103bc1fc6n;
/** The app's own folders, and what Metro makes up. */
const APP_SOURCE = /^(\/(index\.tsx$|src\/|modules\/|assets\/)|\0(polyfill|shim):)/;
const TEST_FILE = /\.test\.tsx?$/;

const INVENTED_PACK = packFromLines([
  {
    tags: { highway: 'primary', ref: '56' },
    coordinates: [
      [16, 60],
      [16, 60.1],
    ],
  },
]);

interface ExportedApp {
  bundle: string;
  assets: { ext: string }[];
}

/** Runs the command that Gradle and Xcode run for a release. */
export function checkReleaseGate(project: ProjectCopy): string {
  function assertRefused(system: string, reason: RegExp): void {
    const { succeeded, output } = project.attempt(
      `expo export:embed --platform ${system} --dev false --bundle-output release.js`,
    );
    assert(!succeeded && reason.test(output), `a release was not refused with ${reason}:\n${output}`);
  }
  rmSync(project.path(ROAD_PACK), { force: true });
  assertRefused('android', /is missing.*npm run roads/);
  writeFileSync(project.path(ROAD_PACK), INVENTED_PACK);
  assertRefused('ios', /invented roads.*npm run roads/);
  return 'a missing or invented road pack stops a release';
}

function checkBundle(project: ProjectCopy, system: string, { bundle, assets }: ExportedApp): string {
  const bytes = readFileSync(project.path('dist', bundle));
  assert(bytes.readBigUInt64LE() === HERMES_MAGIC, `the ${system} bundle is not Hermes bytecode`);
  const { sources } = JSON.parse(project.read(`dist/${bundle}.map`)) as { sources: string[] };
  const own = sources.filter((source) => !source.includes('/node_modules/'));
  for (const file of [
    '/index.tsx',
    '/src/watch/watch-loop.ts',
    '/src/app/index.tsx',
    '/src/app/+native-intent.ts',
  ])
    assert(own.includes(file), `the ${system} bundle lacks ${file}`);
  const strays = own.filter((source) => !APP_SOURCE.test(source) || TEST_FILE.test(source));
  assert(strays.length === 0, `the ${system} bundle holds ${JSON.stringify(strays)}`);
  for (const kind of ['pack', 'wav'])
    assert(
      assets.some(({ ext }) => ext === kind),
      `the ${system} app lacks its .${kind} file`,
    );
  return `${system} ${(bytes.length / 1e6).toFixed(1)} MB`;
}

export function checkBundles(project: ProjectCopy): string {
  writeFileSync(project.path(ROAD_PACK), INVENTED_PACK);
  project.run('expo export --platform android --platform ios --source-maps');
  const { fileMetadata } = JSON.parse(project.read('dist/metadata.json')) as {
    fileMetadata: Record<'android' | 'ios', ExportedApp>;
  };
  const sizes = (['android', 'ios'] as const).map((system) =>
    checkBundle(project, system, fileMetadata[system]),
  );
  return `Hermes bytecode with nothing from dev/, test/, tools/ or bench/ (${sizes.join(', ')})`;
}
