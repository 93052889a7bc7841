import type { HazardType } from '../../src/hazards/hazard.ts';
import type { StartMode } from '../../src/storage/trip.ts';
import type { Notice, WatchState } from '../../src/watch/watch.ts';

export type ReplayEvent =
  | { event: 'state'; state: WatchState; startMode?: StartMode }
  | { event: 'warning'; hazardId: string; type: HazardType; distanceM: number; text: string }
  | { event: 'notice'; notice: Notice; text: string }
  | { event: 'request'; url: string; body?: string }
  | { event: 'skipped'; source: string; reason: string };

export type TimedEvent = { at: string } & ReplayEvent;

function detail(event: ReplayEvent): string {
  switch (event.event) {
    case 'state':
      return event.startMode ? `${event.state} (${event.startMode})` : event.state;
    case 'warning':
      return `"${event.text}" (${event.hazardId}, ${event.distanceM} m)`;
    case 'notice':
      return `"${event.text}"`;
    case 'request': {
      const [, objectType, box] =
        /objecttype="(\w+)".*?shape="box" value="([^"]*)"/s.exec(event.body ?? '') ?? [];
      return objectType ? `${new URL(event.url).host}: ${objectType} in ${box}` : event.url;
    }
    case 'skipped':
      return `${event.source}: ${event.reason}`;
  }
}

/** Control characters are dropped, so that a provider's text cannot steer the terminal. */
export const timelineRow = (event: TimedEvent): string =>
  `  ${event.at.slice(11, 19)}  ${event.event.padEnd(8)}${detail(event).replace(/\p{Cc}/gu, ' ')}`;
