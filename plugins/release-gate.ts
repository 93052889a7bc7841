import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readBuildSettings } from '../src/build-settings.ts';
import { openRoadPack } from '../src/roads/open-road-pack.ts';

const PACK = 'assets/roads.pack';

function findPackFault(path: string): string | null {
  if (!existsSync(path)) return 'is missing';
  try {
    return openRoadPack(readFileSync(path)).invented ? 'holds invented roads' : null;
  } catch {
    return 'is damaged or of another format';
  }
}

/** Throws for an app that would install and start, and then warn wrongly or not at all. */
export function assertFitForRelease(projectRoot: string, environment: NodeJS.ProcessEnv): void {
  const settings = readBuildSettings(environment);
  const faults: string[] = [];
  const packFault = findPackFault(join(projectRoot, PACK));
  if (packFault) faults.push(`${PACK} ${packFault}. Build it from a map with \`npm run roads\`.`);
  if (!settings.TRAFIKVERKET_KEY) faults.push('TRAFIKVERKET_KEY is not set. See .env.example.');
  for (const name of ['TRAFIKVERKET_URL', 'FEEDBACK_URL'] as const) {
    const address = settings[name];
    if (address && new URL(address).protocol !== 'https:') faults.push(`${name} must begin with https.`);
  }
  if (faults.length > 0) throw new Error(`This cannot be built as a release. ${faults.join(' ')}`);
}
