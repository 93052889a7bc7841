import type { Generated } from 'kysely';
import type { Hazard, Station } from '../hazards/hazard.ts';
import type { MissedReport, SpokenWarning, Trip } from './trip.ts';

type Json = string;

interface RecordKey {
  feedId: string;
  recordId: string;
  fetchedAtMs: number;
}

export type HazardRow = RecordKey &
  Omit<Hazard, 'geometry' | 'evidence'> & { lon: number; lat: number; geometry: Json; evidence: Json };

export type StationRow = RecordKey &
  Omit<Station, 'position' | 'iceReported' | 'precipitating'> & {
    lon: number;
    lat: number;
    iceReported: number;
    precipitating: number;
  };

export interface SkippedRecord {
  source: string;
  reason: string;
  atMs: number;
}

export interface SentFeedback {
  /** The very bytes that were sent. */
  body: string;
  sentAtMs: number;
}

export interface Tables {
  settings: { name: string; value: Json };
  hazards: HazardRow;
  stations: StationRow;
  syncStates: {
    feedId: string;
    lastFetchAtMs: number | null;
    lastError: Json;
    lastRequest: Json;
    heldBox: Json;
    memo: string | null;
  };
  trips: Trip;
  spokenWarnings: SpokenWarning;
  mergedHazards: { tripId: string; hazardId: string };
  missedReports: MissedReport;
  stationNotes: { tripId: string; stationId: string | null; atMs: number };
  sentFeedback: SentFeedback & { id: Generated<number> };
  skippedRecords: SkippedRecord & { id: Generated<number> };
}
