import { at } from '../../support/scene.ts';

const Accuracy = { Balanced: 3, BestForNavigation: 6 };
const SIGNIFICANT_CHANGE_M = 500;

export function toLocation({ northM, atMs, speedMps, courseDeg, accuracyM = 5 }) {
  const [longitude, latitude] = at(northM);
  const coords = {
    latitude,
    longitude,
    accuracy: accuracyM,
    speed: speedMps ?? -1,
    heading: courseDeg ?? -1,
  };
  return { coords, timestamp: atMs - 0.25 };
}

const coarse = (reading) => toLocation({ ...reading, speedMps: null, courseDeg: null, accuracyM: 65 });

/** The classic `expo-location` task and `expo-task-manager` on iOS. */
export class IosGps {
  /** Stored by the system, so it outlives the process. */
  task = null;
  executors = new Map();
  watchers = new Set();
  queued = [];
  lastNorthM = -Infinity;

  constructor(phone) {
    this.phone = phone;
  }

  get rate() {
    if (!this.task) return this.watchers.size > 0 ? 'low' : 'off';
    return this.task.accuracy === Accuracy.BestForNavigation && !this.task.distanceInterval ? 'full' : 'low';
  }

  get keepsAppAwake() {
    return this.rate === 'full' && this.task.runsLocked && this.phone.mayLocate;
  }

  processDied() {
    this.executors.clear();
    this.watchers.clear();
  }

  bundleLoaded() {
    for (const body of this.queued.splice(0)) this.emit(body);
  }

  emit({ data = {}, error = null }) {
    this.phone.wake();
    const executor = this.executors.get(this.task.name);
    if (executor) executor({ data, error });
    else this.task = null;
  }

  async receive(reading) {
    const { phone, task } = this;
    const inFront = phone.appState !== 'background';
    if (inFront) for (const watcher of this.watchers) watcher(coarse(reading));
    if (!task || !(inFront || task.runsLocked)) return;
    const movedM = Math.abs(reading.northM - this.lastNorthM);
    const body = { data: { locations: [this.rate === 'full' ? toLocation(reading) : coarse(reading)] } };
    if (phone.running && movedM >= (task.distanceInterval ?? 0)) {
      this.lastNorthM = reading.northM;
      this.emit(body);
    } else if (!phone.running && phone.access.scope === 'always' && movedM >= SIGNIFICANT_CHANGE_M) {
      this.lastNorthM = reading.northM;
      await this.relaunchWith(body);
    }
  }

  relaunchWith(body) {
    this.queued.push(body);
    this.phone.wake();
    return this.phone.startProcess();
  }

  exports = {
    Accuracy,
    ActivityType: { AutomotiveNavigation: 2 },
    startLocationUpdatesAsync: async (name, options) => {
      const { mayLocate, appState, access } = this.phone;
      if (!mayLocate) throw new Error('Location services are disabled');
      const runsLocked = access.scope === 'always' || appState !== 'background' || this.task?.runsLocked;
      this.task = { name, ...options, runsLocked };
    },
    hasStartedLocationUpdatesAsync: async (name) => this.task?.name === name,
    stopLocationUpdatesAsync: async (name) => {
      if (this.task?.name !== name) throw new Error(`Task '${name}' not found`);
      this.task = null;
    },
    watchPositionAsync: async (_options, watcher) => {
      this.watchers.add(watcher);
      return { remove: () => this.watchers.delete(watcher) };
    },
  };
}
