// An invented straight road that runs north, a phone on it, and the app without its screens.
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { LocalSource } from '../../dev/stand-ins/local-source.ts';
import { nodeSqlite, openNodeDatabase } from '../../dev/stand-ins/node-sqlite.ts';
import { SimulatedPhone } from '../../dev/stand-ins/simulated-phone.ts';
import { rulerAt } from '../../src/geo/geometry.ts';
import { launchServices } from '../../src/services.ts';

export const START_MS = Date.parse('2027-01-12T06:00:00Z');
const ORIGIN = [16.2345, 60.1234];
// Taken before any test fakes the timers.
const settle = setImmediate;

export const at = (northM, eastM = 0) => rulerAt(ORIGIN[1]).offset(ORIGIN, eastM, northM);

export const hazard = (type, northM, more = {}) => ({
  id: `${type}-${northM}`,
  type,
  geometry: { type: 'Point', coordinates: at(northM) },
  roadNumber: null,
  bearingDeg: null,
  severity: 2,
  evidence: { kind: 'reported' },
  description: '',
  validFromMs: null,
  validToMs: null,
  source: 'roadAuthority',
  stationId: null,
  ...more,
});

export const stretch = (fromM, toM, more = {}) =>
  hazard('slippery', fromM, {
    geometry: { type: 'MultiLineString', coordinates: [[at(fromM), at(toM)]] },
    ...more,
  });

/** Freezing, unless told otherwise. */
export const station = (northM, more = {}) => ({
  id: `station-${northM}`,
  name: 'Frostmyra',
  position: at(northM),
  roadNumber: null,
  roadTempC: -2,
  airTempC: -1,
  dewPointC: -2,
  iceReported: false,
  precipitating: false,
  measuredAtMs: START_MS,
  source: 'roadAuthority',
  ...more,
});

class Scene {
  source = new LocalSource();
  northM = 0;
  earlierAttempts = [];

  constructor(disk, platform) {
    this.disk = disk;
    this.platform = platform;
  }

  async launch(atMs, permissions) {
    this.phone = new SimulatedPhone(atMs, () => settle());
    this.phone.permissions.change(permissions);
    this.services = await launchServices({
      device: this.phone,
      sources: [this.source],
      openSqlite: nodeSqlite(this.disk),
      loadRoadPack: async () => null,
      feedbackSender: null,
      newUuid: randomUUID,
      ...this.platform,
    });
    this.watch = this.services.watch;
    await settle();
  }

  /** Drops all memory, keeps the database, and launches again after a while. */
  async restart(afterSeconds = 0) {
    this.earlierAttempts = this.attempts;
    await this.launch(this.nowMs + afterSeconds * 1000, this.phone.permissions.state.get());
  }

  get nowMs() {
    return this.phone.clock.nowMs();
  }

  get status() {
    return this.watch.status.get();
  }

  get attempts() {
    return [...this.earlierAttempts, ...this.phone.voice.attempts];
  }

  /** Every phrase that has played to its end, apart from "Watch started". */
  get heard() {
    return this.attempts
      .filter(({ outcome, text }) => outcome === 'done' && text !== 'Watch started.')
      .map(({ text }) => text);
  }

  async start(mode = 'manual') {
    this.watch.start(mode);
    await settle();
  }

  async stop() {
    this.watch.stop();
    await settle();
  }

  setOnline(online) {
    this.source.fault = online ? null : 'unreachable';
    this.phone.online.set(online);
  }

  /** One fix a second. A negative speed drives south. `fix` overrides fields, or gives them for each second. */
  async drive(kmh, seconds, fix = {}) {
    for (let second = 0; second < seconds; second++) {
      this.northM += kmh / 3.6;
      await this.phone.travelTo({
        atMs: this.nowMs + 1000,
        position: at(this.northM),
        speedMps: Math.abs(kmh) / 3.6,
        courseDeg: kmh < 0 ? 180 : 0,
        accuracyM: 5,
        ...(typeof fix === 'function' ? fix(second) : fix),
      });
    }
  }

  driveTo(northM, kmh = 80, fix = {}) {
    const leftM = northM - this.northM;
    return this.drive(Math.sign(leftM) * kmh, Math.round(Math.abs(leftM) / (kmh / 3.6)), fix);
  }

  /** Time passes with no fixes at all. */
  wait(seconds) {
    return this.phone.clock.advanceTo(this.nowMs + seconds * 1000);
  }

  /** Newest first, each with its warnings. */
  async trips() {
    const { trips } = this.services;
    return Promise.all((await trips.list(1000)).map(({ id }) => trips.detail(id)));
  }
}

export async function openScene({
  hazards = [],
  stations = [],
  settings = {},
  location = 'whileUsing',
  disk = openNodeDatabase(),
  platform = {},
} = {}) {
  const scene = new Scene(disk, platform);
  Object.assign(scene.source, { hazards, stations });
  await scene.launch(START_MS, { location });
  if (Object.keys(settings).length > 0) await scene.services.settings.change(settings);
  return scene;
}

/** A scene in which Start has been pressed. */
export async function startedScene(options) {
  const scene = await openScene(options);
  await scene.start();
  return scene;
}
