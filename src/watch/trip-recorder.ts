import { minBy } from 'es-toolkit';
import { distanceM, type LonLat } from '../geo/geometry.ts';
import type { Station } from '../hazards/hazard.ts';
import { inBackground } from '../storage/database.ts';
import type { FeedbackStore } from '../storage/feedback-store.ts';
import type { TripStore } from '../storage/trip-store.ts';
import type { SpokenWarning, Trip } from '../storage/trip.ts';
import type { Journey } from './journey.ts';
import { FETCH_RADIUS_M, HEARTBEAT_MS, STATION_NOTE_INTERVAL_MS } from './thresholds.ts';
import { every, type Time } from './time.ts';

export interface TripRecorderParts extends Pick<FeedbackStore, 'noteNearestStation'> {
  trips: TripStore;
  time: Time;
}

/** Writes one trip to the database, seldom, and without ever making the watch wait. */
export class TripRecorder {
  private readonly trip: Trip;
  private readonly journey: Journey;
  private readonly parts: TripRecorderParts;
  private readonly heartbeatIsDue: () => boolean;
  private readonly stationNoteIsDue: () => boolean;
  private notedStationId: string | null = null;
  private lastWarningAtMs = 0;

  constructor(trip: Trip, journey: Journey, parts: TripRecorderParts) {
    this.trip = trip;
    this.journey = journey;
    this.parts = parts;
    this.heartbeatIsDue = every(HEARTBEAT_MS, parts.time);
    this.stationNoteIsDue = every(STATION_NOTE_INTERVAL_MS, parts.time);
  }

  showSignOfLife(): void {
    if (this.heartbeatIsDue()) inBackground(this.parts.trips.save(this.tripSoFar()));
  }

  /** Pass no stations while Beta-test is off: nothing is noted then. */
  noteNearestStation(position: LonLat, stations: Station[] | null): void {
    if (!stations) this.notedStationId = null;
    if (!stations?.length || !this.stationNoteIsDue()) return;
    const nearest = minBy(stations, (station) => distanceM(position, station.position));
    const stationId = nearest && distanceM(position, nearest.position) <= FETCH_RADIUS_M ? nearest.id : null;
    if (stationId === this.notedStationId) return;
    this.notedStationId = stationId;
    inBackground(this.parts.noteNearestStation(this.trip.id, stationId, this.parts.time.wallMs()));
  }

  addWarning(warning: SpokenWarning): void {
    this.lastWarningAtMs = warning.spokenAtMs;
    inBackground(this.parts.trips.addWarning(this.tripSoFar(), warning));
  }

  addMergedHazards(hazardIds: string[]): void {
    if (hazardIds.length > 0) inBackground(this.parts.trips.addMergedHazards(this.trip.id, hazardIds));
  }

  /** The wait for an automatic stop is not part of the trip. */
  end(parkedForMs: number): void {
    const endedAtMs = Math.max(
      this.parts.time.wallMs() - parkedForMs,
      this.trip.aliveAtMs,
      this.lastWarningAtMs,
    );
    inBackground(this.parts.trips.save({ ...this.tripSoFar(), endedAtMs }));
  }

  private tripSoFar(): Trip {
    const aliveAtMs = Math.max(this.trip.aliveAtMs, this.parts.time.wallMs());
    return { ...this.trip, aliveAtMs, distanceKm: this.journey.distanceM / 1000 };
  }
}
