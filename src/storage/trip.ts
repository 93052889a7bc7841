import type { HazardType } from '../hazards/hazard.ts';

export type StartMode = 'manual' | 'auto' | 'voice';

/** A trip keeps its distance but no trail. */
export interface Trip {
  id: string;
  startedAtMs: number;
  endedAtMs: number | null;
  /** The last sign of life, at which the trip is closed if the process dies. */
  aliveAtMs: number;
  distanceKm: number;
  startMode: StartMode;
}

export type Answer = 'none' | 'correct' | 'wrong';

/** Carries its own type and texts, so that a trip reads well after its hazards have cleared. */
export interface SpokenWarning {
  id: string;
  tripId: string;
  hazardId: string;
  stationId: string | null;
  type: HazardType;
  text: string;
  /** The provider's own words, unedited. May be empty. */
  providerText: string;
  spokenAtMs: number;
  distanceM: number;
  feedback: Answer;
  sentAtMs: number | null;
}

export interface MissedReport {
  id: string;
  tripId: string;
  type: HazardType;
  occurredAtMs: number;
  nearestStationId: string | null;
  sentAtMs: number | null;
}

export interface TripSummary extends Trip {
  warningCount: number;
}

export interface TripDetail extends Trip {
  warnings: SpokenWarning[];
  missedReports: MissedReport[];
}
