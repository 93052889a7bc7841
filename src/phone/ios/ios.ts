import { delay } from 'es-toolkit';
import * as Linking from 'expo-linking';
import * as Speech from 'expo-speech';
import { buildSettings } from '../build.ts';
import type { System } from '../system.ts';
import { IosLocation } from './location.ts';
import { createStartRequests } from './start-requests.ts';

export const ios: System = {
  // JS timers run for as long as location keeps the app awake.
  wait: delay,

  createLocation: () => new IosLocation(),

  speech: {
    async voices() {
      const voices = await Speech.getAvailableVoicesAsync();
      return voices.map(({ identifier, language }) => ({ id: identifier, languageTag: language }));
    },
    speak: (text, voice, volume) =>
      new Promise((resolve) => {
        Speech.speak(text, {
          // By language, iOS uses the voice that the user has chosen. The list also holds joke voices.
          language: voice.languageTag,
          volume,
          useApplicationAudioSession: true,
          onDone: () => resolve('done'),
          onStopped: () => resolve('interrupted'),
          onError: () => resolve('failed'),
        });
      }),
    reset: () => Speech.stop(),
  },

  createStartRequests,

  async openSettings(page) {
    // The app's own page is the only one in Settings that it may link to.
    await (page === 'store' ? Linking.openURL(buildSettings.APP_STORE_URL) : Linking.openSettings());
  },
};
