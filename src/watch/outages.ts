import { noticeCandidate, type Candidate } from './speech-queue.ts';
import type { Notice, Problem } from './watch.ts';

interface OutageKind {
  /** What to say of each problem. Only the first one that applies is said. */
  notices: [Problem, Notice][];
  over: Notice;
}

export const POSITION_OUTAGE: OutageKind = {
  notices: [
    ['locationDenied', 'locationLost'],
    ['locationOff', 'locationLost'],
    ['locationApproximate', 'locationLost'],
    ['locationFailed', 'locationLost'],
    ['gpsLost', 'gpsLost'],
  ],
  over: 'gpsBack',
};

export const DATA_OUTAGE: OutageKind = {
  notices: [
    ['noSource', 'dataUnavailable'],
    ['dataUnavailable', 'dataUnavailable'],
    ['dataOutOfDate', 'outOfDate'],
    ['updateApp', 'updateApp'],
    ['dataIncomplete', 'dataIncomplete'],
  ],
  over: 'dataBack',
};

const candidate = (notice: Notice, onPlayed: () => void): Candidate =>
  noticeCandidate(notice, (outcome) => outcome === 'done' && onPlayed());

/** Tells the driver once that warnings have stopped, and once that silence can be trusted again. */
export class Outage {
  private readonly told = new Set<Notice>();
  private readonly kind: OutageKind;

  constructor(kind: OutageKind) {
    this.kind = kind;
  }

  /** `recovered` is more than the absence of problems, which also holds while a new attempt is awaited. */
  candidates(problems: Problem[], recovered: boolean): Candidate[] {
    const notice = this.kind.notices.find(([problem]) => problems.includes(problem))?.[1];
    if (notice) return this.told.has(notice) ? [] : [candidate(notice, () => this.told.add(notice))];
    return recovered && this.told.size > 0 ? [candidate(this.kind.over, () => this.told.clear())] : [];
  }
}
