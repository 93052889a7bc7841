import { chunk } from 'es-toolkit';
import { z } from 'zod';
import type { HazardGeometry } from '../../hazards/hazard.ts';
import { hazardRecord, type Batch } from '../records.ts';
import type { FeedRecord, FeedRequest } from '../road-data-source.ts';
import { peek } from '../values.ts';
import type { Answer, Ask } from './client.ts';
import { intersects, oneOf } from './query.ts';
import { ROAD_CONDITION, toProviderId, type SlipperyStretch } from './stretch.ts';
import { wktGeometry } from './wkt.ts';

/** About 270 kB, which a weak mobile link still delivers before a refresh is given up. */
const LINES_PER_REQUEST = 30;

/** The version of each held record's line, by record id. */
export type LineVersions = Record<string, string>;

const drawing = z.object({ Geometry: z.object({ WGS84: wktGeometry }) });

const versionedId = ({ id, lineVersion }: SlipperyStretch): string => `${id} ${lineVersion}`;

/** A stretch's line is twenty times the size of its condition and hardly ever changes, so it is fetched once. */
export class StretchLines {
  private readonly ask: Ask;
  /** Outlives a refresh that is given up, so that the next one goes on where it stopped. */
  private readonly downloaded = new Map<string, HazardGeometry>();

  constructor(ask: Ask) {
    this.ask = ask;
  }

  /** Gives each stretch its line. One whose line is not to be had is malformed. */
  async place(
    stretches: SlipperyStretch[],
    versions: LineVersions,
    request: FeedRequest,
  ): Promise<Batch<FeedRecord> & { cutOff: boolean }> {
    const heldLine = ({ id, lineVersion }: SlipperyStretch): HazardGeometry | undefined =>
      versions[id] === lineVersion ? request.held.get(id)?.hazards[0]?.geometry : undefined;
    const lineOf = (stretch: SlipperyStretch): HazardGeometry | undefined =>
      stretch.line ?? heldLine(stretch) ?? this.downloaded.get(versionedId(stretch));

    const lacking = stretches.filter((stretch) => !lineOf(stretch));
    const extents: Answer['extent'][] = [];
    for (const some of chunk(lacking, LINES_PER_REQUEST)) extents.push(await this.download(some, request));

    const placed: Batch<FeedRecord> = { items: [], malformed: [] };
    for (const stretch of stretches) {
      const geometry = lineOf(stretch);
      if (geometry) placed.items.push(hazardRecord({ ...stretch.hazard, geometry }));
      else placed.malformed.push({ id: stretch.id, reason: `${stretch.id} Geometry: No readable line` });
    }
    this.downloaded.clear();
    return { ...placed, cutOff: extents.includes('cutOff') };
  }

  /** Which ids are named follows from the boxes alone, never from where in them the car is. */
  private async download(
    stretches: SlipperyStretch[],
    { box, signal }: FeedRequest,
  ): Promise<Answer['extent']> {
    const query = {
      type: ROAD_CONDITION,
      area: intersects('Geometry.WGS84', box),
      filter: oneOf(
        'Id',
        stretches.map(({ id }) => toProviderId(id)),
      ),
      fields: { INCLUDE: ['Id', 'Geometry.WGS84'] },
    };
    const { raws, extent } = await this.ask(query, signal);
    for (const stretch of stretches) {
      const raw = raws.find((each) => peek(each, 'Id') === toProviderId(stretch.id));
      const line = drawing.safeParse(raw).data?.Geometry.WGS84;
      if (line) this.downloaded.set(versionedId(stretch), line);
    }
    return extent;
  }
}
