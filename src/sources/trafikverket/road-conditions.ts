import { pick } from 'es-toolkit';
import { z } from 'zod';
import { rememberingReader, toUpdate, unreadable, type Batch } from '../records.ts';
import {
  SourceError,
  type Feed,
  type FeedRecord,
  type FeedRequest,
  type FeedUpdate,
} from '../road-data-source.ts';
import { LISTING_LIFETIME_MS } from '../thresholds.ts';
import { parseJson } from '../values.ts';
import type { Answer, Ask } from './client.ts';
import { either, FIRST_CHANGE_ID, intersects, oneOf } from './query.ts';
import { StretchLines, type LineVersions } from './stretch-lines.ts';
import { ROAD_CONDITION, stretchFormat, toProviderId } from './stretch.ts';

/**
 * All but the lines. Leaving fields out brings the line's own time of change without naming it, which
 * would fail the query should this schema version lack it.
 */
const WITHOUT_LINES = { EXCLUDE: ['Geometry.WGS84', 'Geometry.SWEREF99TM', 'RoadNumberNumeric', 'Measure'] };

const memoShape = z.object({
  /** Where to go on from, for which box, and when that box was last listed whole. */
  resume: z.object({ changeId: z.string(), box: z.string(), listedAtMs: z.number() }).nullable(),
  lineVersions: z.record(z.string(), z.string()),
});
type Memo = z.infer<typeof memoShape>;

interface Listing extends Batch<FeedRecord>, Omit<Answer, 'raws'> {
  lineVersions: LineVersions;
  /** How many slippery stretches are malformed for want of a line. */
  unplaced: number;
}

function resumable({ resume }: Memo, { box, nowMs }: FeedRequest): Memo['resume'] {
  if (resume?.box !== box.join()) return null;
  const ageMs = nowMs - resume.listedAtMs;
  return ageMs >= 0 && ageMs < LISTING_LIFETIME_MS ? resume : null;
}

function finish(
  request: FeedRequest,
  listing: Listing,
  extent: FeedUpdate['extent'],
  listedAtMs: number,
): FeedUpdate {
  const { changeId, unplaced, lineVersions } = listing;
  // Going on from here would never bring a stretch without a line up again.
  const resume = changeId && unplaced === 0 ? { changeId, box: request.box.join(), listedAtMs } : null;
  return toUpdate(request, listing, {
    extent,
    memo: JSON.stringify({ resume, lineVersions } satisfies Memo),
  });
}

/** Slippery stretches. After one listing of a box, only what has changed in it is asked for. */
class RoadConditions {
  private readonly ask: Ask;
  private readonly lines: StretchLines;
  private readonly read = rememberingReader(stretchFormat);

  constructor(ask: Ask) {
    this.ask = ask;
    this.lines = new StretchLines(ask);
  }

  async fetch(request: FeedRequest): Promise<FeedUpdate> {
    const memo = parseJson(request.memo, memoShape) ?? { resume: null, lineVersions: {} };
    return (await this.changes(request, memo)) ?? this.everything(request, memo);
  }

  /** Null where only a whole listing can be trusted: a few changes cannot tell one bad record from a bad feed. */
  private async changes(request: FeedRequest, memo: Memo): Promise<FeedUpdate | null> {
    const resume = resumable(memo, request);
    if (!resume) return null;
    try {
      const listing = await this.list(request, memo, resume.changeId);
      const sound =
        listing.extent !== 'cutOff' && listing.changeId !== null && listing.malformed.length === 0;
      return sound ? finish(request, listing, 'changes', resume.listedAtMs) : null;
    } catch (error) {
      if (error instanceof SourceError && ['unreadable', 'retired', 'cutOff'].includes(error.kind))
        return null;
      throw error;
    }
  }

  private async everything(request: FeedRequest, memo: Memo): Promise<FeedUpdate> {
    const listing = await this.list(request, memo, FIRST_CHANGE_ID);
    if (listing.unplaced > 0 && listing.items.every(({ hazards }) => hazards.length === 0)) {
      throw unreadable('No slippery stretch has a readable line.', listing.malformed);
    }
    return finish(request, listing, listing.extent, request.nowMs);
  }

  private async list(request: FeedRequest, memo: Memo, changeId: string): Promise<Listing> {
    const heldIds = [...request.held.keys()];
    const inBox = intersects('Geometry.WGS84', request.box);
    // A record that stops matching the filter is never reported as changed, so held ones always match.
    const followHeld = changeId !== FIRST_CHANGE_ID && heldIds.length > 0;
    const area = followHeld ? either(inBox, oneOf('Id', heldIds.map(toProviderId).sort())) : inBox;
    const query = { type: ROAD_CONDITION, area, fields: WITHOUT_LINES, changeId };
    const { raws, ...answer } = await this.ask(query, request.signal);

    const stretches = this.read(raws);
    const slippery = stretches.items.filter((stretch) => stretch.hazard !== null);
    const clear = stretches.items
      .filter(({ hazard }) => !hazard)
      .map(({ id }) => ({ id, hazards: [], station: null }));
    const placed = await this.lines.place(slippery, memo.lineVersions, request);
    const unplacedIds = new Set(placed.malformed.map(({ id }) => id));

    const lineVersions = pick(memo.lineVersions, heldIds);
    for (const { id, lineVersion } of slippery) if (!unplacedIds.has(id)) lineVersions[id] = lineVersion;
    return {
      changeId: answer.changeId,
      extent: placed.cutOff ? 'cutOff' : answer.extent,
      items: [...clear, ...placed.items],
      malformed: [...stretches.malformed, ...placed.malformed],
      unplaced: unplacedIds.size,
      lineVersions,
    };
  }
}

export function roadConditionFetcher(ask: Ask): Feed['fetch'] {
  const conditions = new RoadConditions(ask);
  return (request) => conditions.fetch(request);
}
