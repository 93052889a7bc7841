import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { Fix } from '../../src/geo/fix.ts';
import type { HazardType } from '../../src/hazards/hazard.ts';
import type { HttpFetch } from '../../src/http.ts';
import type { Language } from '../../src/i18n/language.ts';
import { launchServices, type Services } from '../../src/services.ts';
import { createSources } from '../../src/sources/create-sources.ts';
import { SWITCHABLE_TYPES } from '../../src/watch/settings.ts';
import type { WatchState } from '../../src/watch/watch.ts';
import { nodeSqlite } from '../stand-ins/node-sqlite.ts';
import { SimulatedPhone } from '../stand-ins/simulated-phone.ts';
import type { ReplayEvent, TimedEvent } from './replay-event.ts';
import { answerFromSaved, type SavedReplies } from './saved-replies.ts';

export interface ReplaySetup {
  replies: SavedReplies;
  roadPack: Uint8Array | null;
  start: 'manual' | 'auto';
  typesOff: HazardType[];
  offlineAfterMs: number | null;
  language: Language;
}

type Emit = (event: ReplayEvent) => void;

/** Replay has no real key, so the mask serves as one. */
const MASKED_KEY = '***';

function report({ watch, skippedLog }: Services, emit: Emit): void {
  let lastState: WatchState = 'off';
  watch.status.subscribe(({ state, trip }) => {
    if (state !== lastState)
      emit({ event: 'state', state, startMode: state === 'watching' ? trip?.startMode : undefined });
    lastState = state;
  });
  watch.speaking.subscribe((phrase) => {
    if (phrase?.kind === 'notice') emit({ event: 'notice', notice: phrase.notice, text: phrase.text });
    if (phrase?.kind !== 'warning') return;
    const { hazard, distanceM, text } = phrase;
    emit({ event: 'warning', hazardId: hazard.id, type: hazard.type, distanceM, text });
  });
  const reported = new Set<string>();
  watch.feeds.subscribe(() => {
    void skippedLog.list().then((entries) => {
      for (const { source, reason } of entries.reverse()) {
        if (!reported.has(source + reason)) emit({ event: 'skipped', source, reason });
        reported.add(source + reason);
      }
    });
  });
}

/** Plays one drive through a freshly installed app on a locked phone. */
export async function replayDrive(
  fixes: [Fix, ...Fix[]],
  setup: ReplaySetup,
  onEvent: (event: TimedEvent) => void,
): Promise<void> {
  const phone = new SimulatedPhone(fixes[0].atMs, setImmediate);
  const emit: Emit = (event) => onEvent({ at: new Date(phone.clock.nowMs()).toISOString(), ...event });
  const fetch: HttpFetch = (url, request) => {
    if (!phone.online.get()) return Promise.reject(new Error('The network is off.'));
    emit({ event: 'request', url, body: request.body });
    return Promise.resolve(answerFromSaved(setup.replies, url, request));
  };
  phone.language.set(setup.language);
  phone.inFront.set(false);
  if (setup.offlineAfterMs === 0) phone.online.set(false);
  else if (setup.offlineAfterMs) phone.clock.after(setup.offlineAfterMs, () => phone.online.set(false));

  const services = await launchServices({
    device: phone,
    sources: createSources({ fetch, trafikverketKey: MASKED_KEY }),
    openSqlite: nodeSqlite(),
    loadRoadPack: () => Promise.resolve(setup.roadPack),
    feedbackSender: null,
    newUuid: randomUUID,
  });
  await services.settings.change({
    enabledTypes: SWITCHABLE_TYPES.filter((type) => !setup.typesOff.includes(type)),
    camerasOn: !setup.typesOff.includes('camera'),
  });
  report(services, emit);
  phone.permissions.change({ location: setup.start === 'auto' ? 'always' : 'whileUsing' });
  if (setup.start === 'manual') services.watch.start('manual');
  await phone.clock.settle();
  for (const fix of fixes) await phone.travelTo(fix);
}
