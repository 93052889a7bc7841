import { fileURLToPath } from 'node:url';
import { nodeSqlite } from '../../../dev/stand-ins/node-sqlite.ts';
import { packFromLines } from '../../../tools/roads/pack-from-lines.ts';
import { at } from '../../support/scene.ts';
import { AndroidGps } from './android-gps.ts';
import { IosGps } from './ios-gps.ts';

const ROAD_PACK = packFromLines([
  { tags: { highway: 'primary', ref: '56' }, coordinates: [at(-10_000), at(100_000)] },
]);
const NO_BACKUP = '/no-backup';

const inProject = (path) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

function permissions(phone) {
  const { access, os } = phone;
  // An answer takes a moment, so a launch cannot have it at once. Android says "denied" also before asking.
  const answer = (granted, asked, details = {}) =>
    new Promise((resolve) => {
      const status = granted ? 'granted' : asked || os === 'android' ? 'denied' : 'undetermined';
      phone.after(100, () => resolve({ status, granted, canAskAgain: granted || !asked, ...details }));
    });
  const accuracy = () =>
    os === 'ios'
      ? { ios: { accuracy: access.precise ? 'full' : 'reduced' } }
      : { android: { accuracy: access.precise ? 'fine' : 'coarse' } };
  const grant = (key, from, to) => async () => void (access[key] === from && (access[key] = to));
  return {
    location: {
      getForegroundPermissionsAsync: () =>
        answer(['whileUsing', 'always'].includes(access.scope), access.scope === 'denied', accuracy()),
      getBackgroundPermissionsAsync: () => answer(access.scope === 'always', false),
      hasServicesEnabledAsync: async () => access.switchedOn,
      requestForegroundPermissionsAsync: grant('scope', 'unasked', 'whileUsing'),
      requestBackgroundPermissionsAsync: grant('scope', 'whileUsing', 'always'),
    },
    notifications: {
      getPermissionsAsync: () =>
        answer(access.notifications === 'granted', access.notifications === 'denied'),
      requestPermissionsAsync: async () => {
        if (os === 'ios' || phone.tray.channels.size > 0)
          await grant('notifications', 'unasked', 'granted')();
      },
    },
  };
}

function network(phone) {
  let probes = () => true;
  return {
    '@react-native-community/netinfo': {
      default: {
        configure: ({ reachabilityShouldRun = () => true }) => (probes = reachabilityShouldRun),
        addEventListener(listener) {
          if (probes()) phone.requests.push({ url: 'https://probe.invalid/generate_204' });
          const tell = () => listener({ isConnected: phone.connected, isInternetReachable: false });
          phone.events.on('network', tell);
          tell();
        },
      },
    },
    'expo/fetch': {
      fetch(url, request) {
        phone.requests.push({ url, ...request });
        return phone.connected
          ? phone.providers.fetch(url, request)
          : Promise.reject(new Error('fetch failed'));
      },
    },
  };
}

const files = (phone) => ({
  [inProject('src/phone/asset-ids.ts')]: { ROAD_PACK: 'roads.pack', CHIME: 'chime.wav' },
  'expo-asset': {
    Asset: { fromModule: (id) => ({ downloadAsync: async () => ({ localUri: `file:///${id}` }) }) },
  },
  'expo-file-system': {
    File: class {
      constructor(uri) {
        this.bytes = async () => (uri === 'file:///roads.pack' ? ROAD_PACK : new Uint8Array());
      }
    },
  },
  'expo-sqlite': {
    openDatabaseAsync(name, _options, directory) {
      if (name !== ':memory:') phone.databaseIsBackedUp = directory !== NO_BACKUP;
      return nodeSqlite(phone.disk)(name === ':memory:' ? 'memory' : 'disk');
    },
  },
});

const links = (phone) => ({
  'expo-linking': {
    getLinkingURL: () => phone.link,
    clearInitialURL: () => (phone.link = null),
    openSettings: async () => phone.opened.push('app settings'),
    openURL: async (url) => phone.opened.push(url),
    async sendIntent(action) {
      // This maker has left out the page for speech.
      if (phone.os === 'ios' || action.includes('TTS')) throw new Error('No activity can handle it.');
      phone.opened.push(action);
    },
  },
  'expo-app-intents': {
    addAppIntentListener: (listener) => phone.events.on('siri', listener),
    getPendingInvocationsAsync: async () => [...phone.siriQueue],
    removePendingInvocationAsync: async (id) =>
      (phone.siriQueue = phone.siriQueue.filter((one) => one.id !== id)),
  },
});

function watchSupport(phone) {
  const take = (key, cleared) => () => [phone[key], (phone[key] = cleared)][0];
  const onAndroid = {
    ...phone.engine.androidExports,
    waitAwake: (durationMs) => new Promise((resolve) => phone.after(durationMs, resolve)),
    takeShortcutAtMs: take('shortcutAtMs', null),
    takeLauncherOpening: take('openedByLauncher', false),
  };
  return {
    noBackupDirectory: async () => NO_BACKUP,
    ...phone.audio.exports,
    ...(phone.os === 'android' && onAndroid),
  };
}

/** Everything that the entry imports and Node cannot load, by module name. */
export function nativePackages(phone) {
  const { location, notifications } = permissions(phone);
  // Both bundles import both location APIs. The other system's is connected to nothing.
  const [androidGps, iosGps] = [AndroidGps, IosGps].map((Gps) =>
    phone.gps instanceof Gps ? phone.gps : new Gps(null),
  );
  return {
    ...network(phone),
    ...files(phone),
    ...links(phone),
    [inProject('src/root.tsx')]: { App: () => null },
    expo: {
      requireNativeModule: () => watchSupport(phone),
      registerRootComponent(Root) {
        phone.Root = Root;
        iosGps.bundleLoaded();
      },
    },
    'react-native': {
      Platform: { OS: phone.os },
      AppState: {
        currentState: phone.appState,
        addEventListener: (_change, listener) => phone.events.on('appState', listener),
      },
    },
    'expo-constants': { default: { expoConfig: { extra: phone.buildSettings } } },
    'expo-crypto': { randomUUID: () => crypto.randomUUID() },
    'expo-localization': { getLocales: () => phone.languages.map((languageCode) => ({ languageCode })) },
    'expo-location': { ...iosGps.exports, ...location },
    'expo-location/next': androidGps.exports,
    'expo-task-manager': { defineTask: (name, executor) => iosGps.executors.set(name, executor) },
    'expo-notifications': { ...phone.tray.exports, ...notifications },
    'expo-speech': phone.os === 'ios' ? phone.engine.iosExports : {},
  };
}
