import * as Linking from 'expo-linking';
import { androidSupport } from '../../../modules/watch-support/index.ts';
import { buildSettings } from '../build.ts';
import type { System } from '../system.ts';
import { AndroidLocation } from './location.ts';

const SETTINGS_ACTIONS = {
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  voice: 'com.android.settings.TTS_SETTINGS',
  battery: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
};

export const android: System = {
  // JS timers stop as soon as the app leaves the screen.
  wait: (durationMs) => androidSupport.waitAwake(durationMs),

  createLocation: (clock) => new AndroidLocation(clock),

  speech: {
    async voices() {
      // An engine that has died since the last phrase is found here, and the second call starts a new one.
      const voices = await androidSupport.voices().catch(() => androidSupport.voices());
      return voices.filter(({ installed, needsNetwork }) => installed && !needsNetwork);
    },
    speak: (text, voice, volume) => androidSupport.speak(text, voice.id, volume),
    reset: () => androidSupport.shutDownSpeech(),
  },

  createStartRequests: () => ({
    takeAskedAtMs: () => Promise.resolve(androidSupport.takeShortcutAtMs()),
    takeOpening: () => androidSupport.takeLauncherOpening(),
  }),

  async openSettings(page) {
    if (page === 'app') await Linking.openSettings();
    else if (page === 'store')
      await Linking.openURL(`https://play.google.com/store/apps/details?id=${buildSettings.APP_ID}`);
    // Some makers leave a page out.
    else await Linking.sendIntent(SETTINGS_ACTIONS[page]).catch(() => Linking.openSettings());
  },
};
