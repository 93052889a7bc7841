import { createAtom } from '@xstate/store';
import type { HazardType } from '../../src/hazards/hazard.ts';
import type { SpeechOutcome } from '../../src/watch/device.ts';
import type { Phrase, Watch, WatchStatus } from '../../src/watch/watch.ts';
import type { SimulatedPhone } from '../stand-ins/simulated-phone.ts';
import type { Silence } from '../world/drive.ts';

const KEPT_ENTRIES = 200;

const START_TEXTS = {
  manual: 'The watch was started by hand.',
  auto: 'The watch started by itself.',
  voice: 'The watch was started by voice.',
};

type Happening =
  | { kind: 'phrase'; text: string; hazardType: HazardType | null; outcome: SpeechOutcome | null }
  | { kind: 'silence' | 'wrongWarning' | 'event'; text: string };

export type TimelineEntry = Happening & { number: number; atMs: number };

/** What was said, what was rightly left unsaid, and when trips began and ended. */
export class Timeline {
  /** Newest first. */
  readonly entries = createAtom<TimelineEntry[]>([]);
  private trip: WatchStatus['trip'];
  private spokenHazardIds: string[] = [];
  private endPhrase: (() => void) | null = null;
  private readonly phone: SimulatedPhone;

  constructor(phone: SimulatedPhone, watch: Watch) {
    this.phone = phone;
    this.trip = watch.status.get().trip;
    watch.status.subscribe(({ trip }) => this.noteTrip(trip));
    watch.speaking.subscribe((phrase) => this.notePhrase(phrase));
    this.notePhrase(watch.speaking.get());
  }

  add(happening: Happening): number {
    const number = (this.entries.get()[0]?.number ?? 0) + 1;
    const entry = { ...happening, number, atMs: this.phone.clock.nowMs() };
    this.entries.set((earlier) => [entry, ...earlier].slice(0, KEPT_ENTRIES));
    return number;
  }

  /** Gives credit only if the watch was running and really did stay silent. */
  notePassing({ hazardId, reason }: Silence): void {
    if (!this.trip) return;
    const spoken = this.spokenHazardIds.some((id) => id.includes(hazardId));
    this.add({ kind: spoken ? 'wrongWarning' : 'silence', text: reason });
  }

  private noteTrip(trip: WatchStatus['trip']): void {
    if (trip?.id === this.trip?.id) return;
    this.trip = trip;
    this.spokenHazardIds = [];
    this.add({ kind: 'event', text: trip ? START_TEXTS[trip.startMode] : 'The trip ended.' });
  }

  private notePhrase(phrase: Phrase | null): void {
    this.endPhrase?.();
    this.endPhrase = null;
    const utterance = this.phone.voice.attempts.at(-1);
    // An attempt with an outcome already was refused, as during a call.
    if (!phrase || !utterance || utterance.outcome) return;
    const hazard = phrase.kind === 'warning' ? phrase.hazard : null;
    if (hazard) this.spokenHazardIds.push(hazard.id);
    const number = this.add({
      kind: 'phrase',
      text: phrase.text,
      hazardType: hazard?.type ?? null,
      outcome: null,
    });
    this.endPhrase = () =>
      this.entries.set((entries) =>
        entries.map((entry) => (entry.number === number ? { ...entry, outcome: utterance.outcome } : entry)),
      );
  }
}
