import type { Readable } from '@xstate/store';
import type { Outlook } from '../ahead/outlook.ts';
import type { Fix } from '../geo/fix.ts';
import type { Hazard } from '../hazards/hazard.ts';
import type { FeedSubject } from '../sources/road-data-source.ts';
import type { SyncState } from '../storage/feed-store.ts';
import type { SpokenWarning, StartMode } from '../storage/trip.ts';
import type { SpeechOutcome } from './device.ts';

/** The watch as screens and entries see it. It works the same with no subscriber. */
export interface Watch {
  /** Changes a few times a minute at most. */
  status: Readable<WatchStatus>;
  /** Changes with each fix. Null unless watching with a recent position. */
  road: Readable<RoadView | null>;
  /** The phrase that the voice is saying now. */
  speaking: Readable<Phrase | null>;
  /** The latest warning of the current trip. */
  lastWarning: Readable<SpokenWarning | null>;
  feeds: Readable<FeedStatus[]>;
  /** Safe to repeat from any state. If location is not allowed, a problem says why nothing started. */
  start: (mode: 'manual' | 'voice') => void;
  stop: () => void;
  /** Fetches road data now, also when the watch is off. */
  refresh: () => void;
  testVoice: () => Promise<SpeechOutcome>;
}

export type WatchState = 'off' | 'armed' | 'watching' | 'pausedOffline';

export interface WatchStatus {
  state: WatchState;
  trip: { id: string; startMode: StartMode } | null;
  /** Location is allowed, precise and switched on. */
  canStart: boolean;
  data: DataCondition;
  /** Whole minutes since the oldest live feed of the country's road authority was fetched. */
  dataAgeMin: number | null;
  /** Active hazards of the chosen types within 50 km. Null until the position is known. */
  nearby: { hazards: number; cameras: number } | null;
  /** Fresh data, and no hazards nearby. Only then may a screen say that the road is quiet. */
  quiet: boolean;
  /** Worst first. */
  problems: Problem[];
}

export type DataCondition =
  /** The watch is off and has nothing to show. */
  | 'notFetched'
  /** Waiting for a position or for the first replies. */
  | 'loading'
  | 'fresh'
  | 'outOfDate'
  /** None at all for this area. */
  | 'unavailable'
  /** The car is in a country that no source covers. */
  | 'noSource';

/** Whatever stops or weakens warnings. Each is shown until it clears. */
export type Problem =
  | 'locationDenied'
  | 'locationOff'
  | 'locationApproximate'
  /** The system refused to start location updates. */
  | 'locationFailed'
  | 'gpsLost'
  | 'noVoice'
  | 'voiceFailed'
  | 'volumeLow'
  | 'updateApp'
  | 'noSource'
  /** A bad key or a spent quota. The next try is in 15 minutes. */
  | 'dataRefused'
  | 'dataUnavailable'
  | 'dataOutOfDate'
  /** The road authority is current, but cameras or another provider's data are not. */
  | 'dataIncomplete'
  /** The phone has no voice for its own language, so the other one speaks. */
  | 'voiceFallback'
  /** The road pack is damaged, so hazards on nearby roads are spoken too. */
  | 'roadMapDamaged'
  /** The database is from a newer version of the app. It is left alone, and nothing is saved. */
  | 'storageTooNew'
  | 'storageFailed'
  /** The system ended the app during the last trip. Clears at the next start. */
  | 'tripInterrupted';

export interface RoadView extends Outlook {
  car: Fix;
}

export type Notice =
  | 'started'
  | 'resumed'
  | 'stopped'
  | 'cannotStart'
  | 'outOfDate'
  | 'dataUnavailable'
  | 'dataIncomplete'
  | 'updateApp'
  | 'dataBack'
  | 'gpsLost'
  | 'gpsBack'
  | 'locationLost'
  | 'voiceTest';

export type Phrase =
  | { kind: 'warning'; text: string; hazard: Hazard; distanceM: number }
  | { kind: 'notice'; text: string; notice: Notice };

export interface FeedStatus extends Pick<SyncState, 'lastFetchAtMs' | 'lastError' | 'lastRequest'> {
  id: string;
  sourceName: string;
  host: string;
  subject: FeedSubject;
}
