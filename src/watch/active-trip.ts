import type { Atom, Readable } from '@xstate/store';
import { partition } from 'es-toolkit';
import type { Lookout, Outlook, Sighting } from '../ahead/outlook.ts';
import { providerText } from '../hazards/hazard.ts';
import type { SpokenWarning, Trip } from '../storage/trip.ts';
import type { Device } from './device.ts';
import { byUrgency, dueSightings } from './due-warnings.ts';
import { Journey } from './journey.ts';
import type { Motion } from './motion.ts';
import { DATA_OUTAGE, Outage, POSITION_OUTAGE } from './outages.ts';
import { warningPhrase } from './phrases.ts';
import { Repeats } from './repeats.ts';
import type { RoadData } from './road-data.ts';
import { wantsType, type Settings } from './settings.ts';
import type { Candidate } from './speech-queue.ts';
import { FIX_LIFETIME_MS } from './thresholds.ts';
import { TripRecorder, type TripRecorderParts } from './trip-recorder.ts';
import type { RoadView, WatchStatus } from './watch.ts';

export interface ActiveTripParts extends TripRecorderParts {
  device: Device;
  settings: Readable<Settings>;
  lookout: Lookout;
  roadData: RoadData;
  lastWarning: Atom<SpokenWarning | null>;
  newUuid: () => string;
}

/** A trip, and what an earlier process had said on it. */
export interface TripSoFar {
  trip: Trip;
  warnings: SpokenWarning[];
  mergedHazardIds: string[];
}

/** The trip under way: what lies ahead of the car, and what of it is still to be said. */
export class ActiveTrip {
  readonly trip: Trip;
  readonly journey: Journey;
  readonly recorder: TripRecorder;
  private readonly repeats = new Repeats();
  private readonly positionOutage = new Outage(POSITION_OUTAGE);
  private readonly dataOutage = new Outage(DATA_OUTAGE);
  private readonly parts: ActiveTripParts;
  private latest: { car: Motion; outlook: Outlook; measuredAtMs: number } | null = null;

  constructor({ trip, warnings, mergedHazardIds }: TripSoFar, parts: ActiveTripParts) {
    const { time, roadData } = parts;
    this.trip = trip;
    this.parts = parts;
    this.journey = new Journey(time.steadyMs(), trip.distanceKm * 1000);
    this.recorder = new TripRecorder(trip, this.journey, parts);
    for (const { hazardId, type, spokenAtMs } of warnings) {
      const agoMs = Math.max(0, time.wallMs() - spokenAtMs);
      this.repeats.noteSpoken(
        roadData.hazardById(hazardId) ?? { id: hazardId, type },
        time.steadyMs() - agoMs,
      );
    }
    for (const hazardId of mergedHazardIds) this.repeats.noteMerged(hazardId);
    parts.lastWarning.set(warnings.at(-1) ?? null);
    parts.lookout.reset();
  }

  take(car: Motion, measuredAtMs: number, steadyMs: number): void {
    const { lookout, settings, roadData } = this.parts;
    this.journey.take(car, measuredAtMs, steadyMs);
    if (!car.usable || steadyMs - measuredAtMs > FIX_LIFETIME_MS) return;
    this.latest = { car, outlook: lookout.look(car), measuredAtMs };
    this.repeats.noteCarAt(car.position, steadyMs);
    this.recorder.noteNearestStation(car.position, settings.get().betaOn ? roadData.stations : null);
  }

  /** The voice and the Driving screen both work from this. */
  view(steadyMs: number): RoadView | null {
    if (!this.latest || steadyMs - this.latest.measuredAtMs > FIX_LIFETIME_MS) return null;
    const { car, outlook } = this.latest;
    const settings = this.parts.settings.get();
    const wallMs = this.parts.time.wallMs();
    const sightings = outlook.sightings.filter(
      ({ hazard }) => wantsType(settings, hazard.type) && this.parts.roadData.isActive(hazard, wallMs),
    );
    return { ...outlook, sightings, car };
  }

  /** Hazards that an earlier phrase stands for are settled here, and never offered. */
  takeDueWarnings(view: RoadView | null, steadyMs: number): Candidate[] {
    if (!view || !this.latest) return [];
    const news = view.sightings.filter(({ hazard }) => this.repeats.isNews(hazard, steadyMs));
    const due = dueSightings(news, view.car.speedMps, steadyMs - this.latest.measuredAtMs);
    const [merged, unsaid] = partition(due, (sighting) =>
      this.repeats.merge(sighting, this.journey.distanceM),
    );
    this.recorder.addMergedHazards(merged.map(({ hazard }) => hazard.id));
    return unsaid.sort(byUrgency).map((sighting) => this.candidate(sighting, steadyMs));
  }

  dueNotices({ problems, data }: WatchStatus, view: RoadView | null): Candidate[] {
    return [
      ...this.positionOutage.candidates(problems, view !== null),
      ...this.dataOutage.candidates(problems, data === 'fresh'),
    ];
  }

  private candidate(sighting: Sighting, steadyMs: number): Candidate {
    const { hazard, distanceM } = sighting;
    const { time, device, newUuid, lastWarning } = this.parts;
    const spokenAtMs = time.wallMs();
    const odometerM = this.journey.distanceM;
    return {
      key: hazard.id,
      phrase: (language) => warningPhrase(sighting, language),
      onOutcome: (outcome, { text }) => {
        if (outcome !== 'done') return;
        this.repeats.noteSpoken(hazard, steadyMs);
        this.repeats.startChain(hazard, odometerM);
        const warning: SpokenWarning = {
          id: newUuid(),
          tripId: this.trip.id,
          hazardId: hazard.id,
          stationId: hazard.stationId,
          type: hazard.type,
          text,
          providerText: providerText(hazard, device.language.get()),
          spokenAtMs,
          distanceM,
          feedback: 'none',
          sentAtMs: null,
        };
        this.recorder.addWarning(warning);
        lastWarning.set(warning);
      },
    };
  }
}
