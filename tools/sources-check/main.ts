// Asks each provider through the app's own sources, and prints what came of it.
import { stripVTControlCharacters } from 'node:util';
import type { Box } from '../../src/geo/geometry.ts';
import { createSources } from '../../src/sources/create-sources.ts';
import { SourceError, type Feed } from '../../src/sources/road-data-source.ts';
import { MINUTE_MS } from '../../src/units.ts';
import { RecordCache } from '../../src/watch/record-cache.ts';
import { meteredFetch, type Exchange } from './metered-fetch.ts';
import { describeCache, describeSkipped, describeTraffic } from './report.ts';

const USAGE = `Usage: npm run sources:check [-- --twice]
  --twice  Refreshes each feed a second time, which tries its ETag or change id.
Settings: TRAFIKVERKET_KEY, and optionally TRAFIKVERKET_URL, SMHI_URL and FINTRAFFIC_URL.`;

/** Wide enough that rare kinds of record are likely to turn up. */
const SWEDEN_AND_FINLAND: Box = [10, 55, 32, 71];
const DEADLINE_MS = 2 * MINUTE_MS;

const exchanges: Exchange[] = [];

function print(lines: string[]): void {
  for (const line of lines) console.log(`  ${stripVTControlCharacters(line)}`);
}

/** Resolves with whether the feed works. */
async function check(feed: Feed, refreshes: number): Promise<boolean> {
  const cache = new RecordCache([]);
  let memo: string | null = null;
  for (let refresh = 0; refresh < refreshes; refresh++) {
    const nowMs = Date.now();
    const traffic = (): string[] => describeTraffic(exchanges.splice(0), Date.now() - nowMs);
    try {
      const signal = AbortSignal.timeout(DEADLINE_MS);
      const update = await feed.fetch({ box: SWEDEN_AND_FINLAND, nowMs, signal, memo, held: cache.held });
      memo = update.memo;
      cache.apply(update, nowMs);
      print([...traffic(), ...describeCache(cache)]);
      if (update.extent === 'cutOff')
        throw new SourceError('cutOff', 'The reply was cut short.', update.skipped);
      print(describeSkipped(update.skipped));
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      print([...traffic(), ...describeSkipped(error.skipped), `FAILED (${error.kind}): ${error.message}`]);
      return false;
    }
  }
  return true;
}

const options = process.argv.slice(2);
if (options.some((option) => option !== '--twice')) {
  console.error(USAGE);
  process.exit(2);
}

const {
  TRAFIKVERKET_KEY = '',
  TRAFIKVERKET_URL,
  SMHI_URL,
  FINTRAFFIC_URL,
} = process.env as Record<string, string | undefined>;
const sources = createSources({
  fetch: meteredFetch(fetch, exchanges),
  trafikverketKey: TRAFIKVERKET_KEY,
  trafikverketUrl: TRAFIKVERKET_URL,
  smhiUrl: SMHI_URL,
  fintrafficUrl: FINTRAFFIC_URL,
});

for (const { name, host, feeds } of sources) {
  for (const feed of feeds) {
    console.log(`${name} ${feed.subject} (${host})`);
    if (!(await check(feed, options.includes('--twice') ? 2 : 1))) process.exitCode = 1;
  }
}
