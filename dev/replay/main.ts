import { readFileSync, statSync } from 'node:fs';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { SECOND_MS } from '../../src/units.ts';
import { readDrive, refuseIfTooLarge } from '../drives/read-drive.ts';
import { readCommandLine, USAGE, type CommandLine } from './command-line.ts';
import { replayDrive, type ReplaySetup } from './replay-drive.ts';
import { timelineRow } from './replay-event.ts';
import type { SavedReply } from './saved-replies.ts';

function readFile<Content>(file: string, parse: (bytes: Uint8Array) => Content): Content {
  try {
    refuseIfTooLarge(statSync(file).size);
    return parse(readFileSync(file));
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Error(`${file}: ${code === 'ENOENT' ? 'no such file' : message}`);
  }
}

function readReply(file: string): SavedReply {
  return readFile(file, (bytes) => {
    const text = legacyHookDecode(bytes, 'utf-8');
    return { text, json: JSON.parse(text) as unknown };
  });
}

function readSetup(options: CommandLine): ReplaySetup {
  const optionalReply = (file?: string): SavedReply | undefined =>
    file === undefined ? undefined : readReply(file);
  const offlineAfterS = options['offline-after'];
  return {
    replies: {
      trafikverket: options.trafikverket.map(readReply),
      smhi: optionalReply(options.smhi),
      fintrafficMessages: optionalReply(options['fintraffic-messages']),
      fintrafficStations: optionalReply(options['fintraffic-stations']),
      fintrafficReadings: optionalReply(options['fintraffic-readings']),
    },
    roadPack: options.roads === undefined ? null : readFile(options.roads, (bytes) => bytes),
    start: options.start,
    typesOff: options.off,
    offlineAfterMs: offlineAfterS === undefined ? null : offlineAfterS * SECOND_MS,
    language: options.lang,
  };
}

async function run(options: CommandLine): Promise<void> {
  if (options.help) return console.log(USAGE);
  // Every file is read first, so that a bad one is found before anything is printed.
  const setup = readSetup(options);
  const drives = options.drives.map((drive) => ({ drive, fixes: readFile(drive, readDrive) }));
  for (const { drive, fixes } of drives) {
    if (!options.json) console.log(`${drive} (times in UTC)`);
    await replayDrive(fixes, setup, (event) =>
      console.log(options.json ? JSON.stringify({ drive, ...event }) : timelineRow(event)),
    );
  }
}

// A reader such as `head` has seen enough.
process.stdout.on('error', ({ code }: NodeJS.ErrnoException) => process.exit(code === 'EPIPE' ? 0 : 1));

try {
  await run(readCommandLine());
} catch (error) {
  console.error((error as Error).message.replace(/\p{Cc}+/gu, ' '));
  process.exitCode = 1;
}
