// A phone in a car on the scene's invented road. It runs the real entry over stand-ins for the native packages.
import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { onTestFinished, vi } from 'vitest';
import { inventedSituation } from '../../../dev/providers/invented-trafikverket.ts';
import { LocalProviders } from '../../../dev/providers/local-providers.ts';
import { openNodeDatabase } from '../../../dev/stand-ins/node-sqlite.ts';
import { at, START_MS } from '../../support/scene.ts';
import { AndroidGps } from './android-gps.ts';
import { Audio } from './audio.ts';
import { IosGps } from './ios-gps.ts';
import { nativePackages } from './packages.ts';
import { SpeechEngine } from './speech-engine.ts';
import { Tray } from './tray.ts';

export const SYSTEMS = ['android', 'ios'];

const STEP_MS = 100;
/** How long iOS lets an app run after it has left the screen or been woken. */
const IOS_GRACE_MS = 10_000;

export const report = (kind, northM) =>
  inventedSituation({ id: `${kind}-${northM}`, kind, at: at(northM), road: 'Väg 56' });

class Handset {
  appState = 'background';
  access = { scope: 'whileUsing', precise: true, switchedOn: true, notifications: 'granted' };
  languages = ['en'];
  connected = true;
  buildSettings = { TRAFIKVERKET_KEY: 'invented' };
  disk = openNodeDatabase();
  /** What native code tells JavaScript. */
  events = new EventEmitter();
  requests = [];
  opened = [];
  siriQueue = [];
  link = null;
  shortcutAtMs = null;
  openedByLauncher = false;
  running = false;
  northM = 0;
  awakeUntilMs = 0;
  nativeTimers = [];

  constructor(os, situations) {
    this.os = os;
    this.providers = new LocalProviders({ situations });
    this.gps = os === 'ios' ? new IosGps(this) : new AndroidGps(this);
    this.audio = new Audio(this);
    this.engine = new SpeechEngine(this);
    this.tray = new Tray(this);
  }

  get watch() {
    return this.services.watch;
  }

  get status() {
    return this.watch.status.get();
  }

  get mayLocate() {
    return this.access.switchedOn && ['whileUsing', 'always'].includes(this.access.scope);
  }

  get jsTimersRun() {
    if (this.appState !== 'background') return true;
    return this.os === 'ios' && (this.gps.keepsAppAwake || Date.now() < this.awakeUntilMs);
  }

  after(durationMs, work) {
    this.nativeTimers.push({ dueAtMs: Date.now() + durationMs, work });
  }

  wake() {
    this.awakeUntilMs = Date.now() + IOS_GRACE_MS;
  }

  async pass(seconds) {
    await setImmediate();
    for (let step = 0; step < Math.round((seconds * 1000) / STEP_MS); step++) {
      if (this.jsTimersRun) vi.advanceTimersByTime(STEP_MS);
      else vi.setSystemTime(Date.now() + STEP_MS);
      const due = this.nativeTimers.filter(({ dueAtMs }) => dueAtMs <= Date.now());
      this.nativeTimers = this.nativeTimers.filter((timer) => !due.includes(timer));
      for (const { work } of due) work();
      this.tray.showWhatIsDue();
      await setImmediate();
    }
  }

  /** Loads the bundle afresh. No screen is mounted. */
  async startProcess() {
    this.running = true;
    vi.resetModules();
    for (const [name, exports] of Object.entries(nativePackages(this))) vi.doMock(name, () => exports);
    await import('../../../index.tsx');
    await this.pass(0.2);
    this.services = await this.Root().props.services;
  }

  kill() {
    const nowMs = Date.now();
    vi.clearAllTimers();
    vi.setSystemTime(nowMs);
    this.events.removeAllListeners();
    Object.assign(this, {
      running: false,
      services: null,
      nativeTimers: [],
      appState: 'background',
      link: null,
    });
    for (const part of [this.gps, this.audio, this.engine]) part.processDied();
  }

  setAppState(state) {
    this.appState = state;
    this.wake();
    this.events.emit('appState', state);
  }

  async unlock() {
    if (!this.running) {
      this.appState = this.os === 'ios' ? 'inactive' : 'active';
      await this.startProcess();
    }
    this.setAppState('active');
    await this.pass(0.5);
  }

  open(link = null) {
    this.link = link ?? this.link;
    this.openedByLauncher = !link;
    return this.unlock();
  }

  lock() {
    if (this.os === 'ios') this.setAppState('inactive');
    this.setAppState('background');
  }

  /** The assistant has heard the phrase, and has yet to bring the app to the front. */
  hearStartPhrase() {
    this.shortcutAtMs = Date.now();
    this.siriQueue.push({ id: crypto.randomUUID(), name: 'startWatch', params: {}, createdAt: Date.now() });
    if (this.appState === 'active') this.setAppState(this.os === 'ios' ? 'inactive' : 'background');
    this.events.emit('siri');
  }

  async startAndLock() {
    this.watch.start('manual');
    await this.drive(0, 5);
    this.lock();
  }

  /** The receiver has a position each second. Whether the app gets it is up to the system. */
  async drive(kmh, seconds, unknown = {}) {
    for (let second = 0; second < seconds; second++) {
      await this.pass(1);
      this.northM += kmh / 3.6;
      const courseDeg = kmh === 0 ? null : kmh > 0 ? 0 : 180;
      const reading = { northM: this.northM, atMs: Date.now(), speedMps: Math.abs(kmh) / 3.6, courseDeg };
      if (this.mayLocate) await this.gps.receive({ ...reading, ...unknown });
    }
    await setImmediate();
  }

  driveTo(northM) {
    return this.drive(90, Math.round((northM - this.northM) / 25));
  }

  async driveUntilSpeaking() {
    for (let second = 0; second < 600 && !this.audio.phrase; second++) await this.drive(90, 1);
  }

  async trips() {
    const { trips } = this.services;
    return Promise.all((await trips.list(100)).map(({ id }) => trips.detail(id)));
  }
}

export async function openApp(os, { situations = [], access = {}, settings = {}, prepare = () => {} } = {}) {
  vi.useFakeTimers({
    now: START_MS,
    toFake: ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  });
  // Hermes has no more of Intl than this.
  const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;
  vi.stubGlobal('Intl', { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales });
  onTestFinished(() => vi.useRealTimers().unstubAllGlobals());
  const phone = new Handset(os, situations);
  Object.assign(phone.access, access);
  prepare(phone);
  await phone.open();
  await phone.services.settings.change({ onboarded: true, ...settings });
  return phone;
}
