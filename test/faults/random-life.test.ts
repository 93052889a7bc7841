// Random orders of everything that can happen to the watch, judged from outside by what a driver would notice.
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { wantsType } from '../../src/watch/settings.ts';
import { at, hazard, openScene, START_MS } from '../support/scene.ts';

const MINUTE_MS = 60_000;
/** Time for the phrases ahead of a notice, and for one request. */
const SLACK_MS = 45_000;
/** Off the hazards' own line, so that the car's longitude can be searched for. */
const CAR_EAST_M = 7.77;
const TYPES = ['accident', 'camera', 'animal', 'slippery'];
const HAZARDS = Array.from({ length: 200 }, (_, index) =>
  hazard(TYPES[index % 4], 900 * (index + 1), {
    validToMs: index % 3 === 0 ? START_MS + index * MINUTE_MS : null,
  }),
);
const northOf = ({ id }) => Number(id.split('-')[1]);

const step = (kind, ...values) => fc.tuple(fc.constant(kind), ...values);
const oneOf = fc.constantFrom;
const anyStep = fc.oneof(
  {
    weight: 8,
    arbitrary: step(
      'drive',
      oneOf(0, 8, 50, 50, 90, 120),
      oneOf(1, 3, 40, 40, 200, 700),
      oneOf('good', 'good', 'good', 'bare', 'rough', 'none'),
    ),
  },
  { weight: 2, arbitrary: step('tap', oneOf('manual', 'manual', 'voice', 'stop', 'refresh')) },
  step('permit', oneOf('always', 'always', 'whileUsing', 'denied')),
  step('network', oneOf(null, null, 'offline', 'hang', 'refused', 'unreadable', 'cutOff')),
  step('voice', oneOf('done', 'done', 'done', 'busy', 'failed', 'hang', 'interrupted')),
  step('choose', fc.subarray(['accident', 'animal', 'slippery']), fc.boolean()),
  step('lock', fc.boolean()),
  step('jump', oneOf(-3_600_000, -15_000, 15_000, 3_600_000)),
  step('die', oneOf(1, 60, 3000)),
);

class Life {
  warningCount = 0;
  noticeCount = 0;
  /** True time, which no clock jump changes. */
  elapsedMs = 0;
  dataAtMs = -Infinity;
  setBackSinceDataMs = 0;
  requestsSeen = 0;

  constructor(scene) {
    this.scene = scene;
    this.listen();
  }

  listen() {
    const { scene } = this;
    this.tripId = null;
    const noteTrip = ({ trip }) => {
      if (trip?.id === this.tripId) return;
      this.tripId = trip?.id;
      this.told = new Set();
      this.graceFromMs = this.elapsedMs;
      this.gpsDueAtMs = this.elapsedMs + MINUTE_MS;
    };
    noteTrip(scene.status);
    scene.watch.status.subscribe(noteTrip);
    this.phrases = [];
    let last = scene.watch.speaking.get();
    scene.watch.speaking.subscribe((phrase) => {
      const played = scene.attempts.findLast(({ text }) => text === last?.text)?.outcome === 'done';
      if (played && last.kind === 'notice') this.told.add(last.notice);
      last = phrase;
      if (phrase)
        this.phrases.push({
          phrase,
          northM: scene.northM,
          atMs: scene.nowMs,
          settings: scene.services.settings.current.get(),
          blind: this.blind,
        });
    });
  }

  async drive(kmh, seconds, gps) {
    const { scene } = this;
    const quality = { good: {}, bare: { speedMps: null, courseDeg: null }, rough: { accuracyM: 400 } }[gps];
    for (let second = 0; second < seconds; second++) {
      this.elapsedMs += 1000;
      this.blind = gps === 'none' || gps === 'rough' || !scene.status.canStart;
      if (quality) await scene.drive(kmh, 1, () => ({ position: at(scene.northM, CAR_EAST_M), ...quality }));
      else await scene.wait(1).then(() => (scene.northM += kmh / 3.6));
      if (!this.blind)
        this.gpsDueAtMs = kmh > 30 && gps === 'good' ? this.elapsedMs + 5 * MINUTE_MS : Infinity;
      this.judge();
    }
  }

  tap(button) {
    if (button === 'refresh') return this.scene.watch.refresh();
    return button === 'stop' ? this.scene.stop() : this.scene.start(button);
  }

  permit(location) {
    this.scene.phone.permissions.change({ location });
  }

  network(fault) {
    this.scene.source.fault = fault === 'offline' ? 'unreachable' : fault;
    this.scene.phone.online.set(fault !== 'offline');
  }

  voice(behaviour) {
    this.scene.phone.voice.behaviour = behaviour;
  }

  choose(enabledTypes, camerasOn) {
    return this.scene.services.settings.change({ enabledTypes, camerasOn, betaOn: true });
  }

  lock(locked) {
    this.scene.phone.inFront.set(!locked);
  }

  jump(deltaMs) {
    this.scene.phone.clock.jumpBy(deltaMs);
    this.setBackSinceDataMs += Math.max(0, -deltaMs);
  }

  async die(forSeconds) {
    this.elapsedMs += forSeconds * 1000;
    // A new process has only the phone's clock to judge its cache by.
    this.dataAtMs += this.setBackSinceDataMs;
    this.setBackSinceDataMs = 0;
    await this.scene.restart(forSeconds);
    this.listen();
  }

  judge() {
    const { scene, elapsedMs } = this;
    for (const { phrase, northM, atMs, settings, blind } of this.phrases.splice(0)) {
      if (phrase.kind !== 'warning') continue;
      this.warningCount += 1;
      expect(wantsType(settings, phrase.hazard.type), 'a disabled type').toBe(true);
      expect(atMs, 'an expired hazard').toBeLessThan(phrase.hazard.validToMs ?? Infinity);
      // The scene moves the car a second ahead of each fix. Without fixes, nobody can know that it sped up.
      if (!blind) expect(northOf(phrase.hazard), 'a passed hazard').toBeGreaterThan(northM - 35);
    }
    if (scene.source.requests.length > this.requestsSeen && !scene.source.fault) {
      this.dataAtMs = elapsedMs;
      this.setBackSinceDataMs = 0;
    }
    this.requestsSeen = scene.source.requests.length;
    if (scene.phone.voice.behaviour !== 'done') this.graceFromMs = elapsedMs;
    if (!this.tripId || elapsedMs < this.graceFromMs + MINUTE_MS + SLACK_MS) return;

    const toldOf = (...notices) => notices.some((notice) => this.told.has(notice));
    const toldOfPosition = toldOf('gpsLost', 'locationLost');
    if (elapsedMs > this.gpsDueAtMs + SLACK_MS) this.expectTold(toldOfPosition, 'no GPS');
    if (elapsedMs > this.dataAtMs + 30 * MINUTE_MS + SLACK_MS) {
      this.expectTold(toldOfPosition || toldOf('outOfDate', 'dataUnavailable'), 'no data');
    }
  }

  expectTold(told, what) {
    this.noticeCount += 1;
    const { problems, data } = this.scene.status;
    const shown = problems.length > 0 || data === 'loading';
    if (!told || !shown) throw new Error(`Blind without saying so: ${what}`);
  }

  async expectRecovery() {
    const { scene } = this;
    this.permit('whileUsing');
    this.network(null);
    this.voice('done');
    await this.choose(['accident', 'animal', 'slippery'], true);
    await this.drive(90, 30, 'good');
    await this.tap('manual');
    await this.tap('refresh');
    const before = scene.heard.length;
    await this.drive(90, 150, 'good');
    expect(scene.heard.slice(before).join(), 'a jammed queue').toMatch(/metres/);
    expect(scene.status.problems).toEqual([]);

    await scene.wait(62 * 60);
    expect(scene.phone.voice.ducking).toBe(false);
    for (const trip of await scene.trips()) {
      expect(trip.endedAtMs, 'an open trip').toBeGreaterThanOrEqual(trip.startedAtMs);
      const ids = trip.warnings.map(({ hazardId }) => hazardId);
      expect(ids, 'a repeat').toEqual([...new Set(ids)]);
    }
  }

  expectNoPositionKept() {
    const { disk, source } = this.scene;
    const tables = disk.prepare("select name from sqlite_schema where type = 'table'").all();
    const kept = JSON.stringify([
      source.requests,
      tables.map(({ name }) => disk.prepare(`select * from ${name}`).all()),
    ]);
    expect(kept).toContain(String(at(0)[0]));
    expect(kept).not.toContain(String(at(0, CAR_EAST_M)[0]).slice(0, 7));
  }
}

it('keeps its promises whatever happens, in whatever order', async () => {
  const totals = { warnings: 0, notices: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 5, maxLength: 50, size: 'max' }), async (steps) => {
      const life = new Life(await openScene({ hazards: HAZARDS, location: 'always' }));
      for (const [kind, ...values] of steps) {
        await life[kind](...values);
        await life.scene.wait(0);
        life.judge();
      }
      totals.warnings += life.warningCount;
      totals.notices += life.noticeCount;
      await life.expectRecovery();
      life.expectNoPositionKept();
    }),
    { seed: Number(process.env.FAULT_SEED ?? 1), numRuns: Number(process.env.FAULT_RUNS ?? 80) },
  );
  // The runs must reach the cases that they judge.
  expect(Math.min(totals.warnings, totals.notices)).toBeGreaterThan(100);
});
