import { boxAround } from '../geo/geometry.ts';
import type { SourceErrorKind } from '../sources/road-data-source.ts';
import type { FeedKeeper } from './feed-keeper.ts';
import { BOX_EDGE_M, DAILY_OUT_OF_DATE_MS, OUT_OF_DATE_MS } from './thresholds.ts';
import type { DataCondition } from './watch.ts';
import type { Whereabouts } from './whereabouts.ts';

export interface DataHealth {
  condition: DataCondition;
  ageMs: number | null;
  /** No live feed of the road authority could be reached at its last attempt. */
  unreachable: boolean;
  /** A first attempt since Start, or since the network returned, is under way. */
  retrying: boolean;
  refused: boolean;
  retired: boolean;
  /** A feed that does not count towards the data's age is missing or old, or all of a feed's stations are. */
  incomplete: boolean;
}

const NO_FAULTS = {
  ageMs: null,
  unreachable: false,
  retrying: false,
  refused: false,
  retired: false,
  incomplete: false,
};

const failedAs =
  (kind: SourceErrorKind) =>
  ({ sync }: FeedKeeper): boolean =>
    sync.lastError?.kind === kind;

/** Without a position, all that can be told is the age of what was last fetched. */
export function healthWithoutPosition(
  serving: FeedKeeper[],
  locating: boolean,
  steadyMs: number,
): DataHealth {
  const agesMs = serving
    .filter(({ source, feed }) => source.authorityFor !== null && feed.cadence === 'live')
    .map((keeper) => keeper.ageMs(steadyMs))
    .filter(Number.isFinite);
  const ageMs = agesMs.length > 0 ? Math.max(...agesMs) : null;
  return { ...NO_FAULTS, ageMs, condition: locating ? 'loading' : 'notFetched' };
}

/** Judges the data by the oldest live feed of the road authority of the car's country. */
export function dataHealth(
  serving: FeedKeeper[],
  { position, country }: Whereabouts,
  steadyMs: number,
): DataHealth {
  const authority = serving.filter(
    ({ source, feed }) => country !== null && source.authorityFor === country && feed.cadence === 'live',
  );
  if (authority.length === 0) return { ...NO_FAULTS, condition: 'noSource' };

  const area = boxAround(position, BOX_EDGE_M);
  const ageHereMs = (keeper: FeedKeeper): number => (keeper.holds(area) ? keeper.ageMs(steadyMs) : Infinity);
  const lacking = serving.filter(
    (keeper) =>
      !keeper.hopeful &&
      ageHereMs(keeper) > (keeper.feed.cadence === 'live' ? OUT_OF_DATE_MS : DAILY_OUT_OF_DATE_MS),
  );
  const ageMs = Math.max(...authority.map(ageHereMs));
  let condition: DataCondition = ageMs > OUT_OF_DATE_MS ? 'loading' : 'fresh';
  if (lacking.some((keeper) => authority.includes(keeper))) {
    condition = Number.isFinite(ageMs) ? 'outOfDate' : 'unavailable';
  }
  return {
    condition,
    ageMs: Number.isFinite(ageMs) ? ageMs : null,
    unreachable: authority.every(failedAs('unreachable')),
    retrying: authority.some((keeper) => keeper.hopeful),
    refused: authority.some(failedAs('refused')),
    retired: serving.some(failedAs('retired')),
    incomplete: condition === 'fresh' && (lacking.length > 0 || serving.some(({ stalled }) => stalled)),
  };
}
