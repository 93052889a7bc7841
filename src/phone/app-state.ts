import NetInfo from '@react-native-community/netinfo';
import { createAtom } from '@xstate/store';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { LANGUAGES, type Language } from '../i18n/language.ts';

function readLanguage(): Language {
  const known = getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((code) => code === languageCode));
  return known[0] ?? 'en';
}

export const inFront = createAtom(AppState.currentState === 'active');
export const language = createAtom(readLanguage());
export const online = createAtom(true);

// On iOS, `inactive` is Siri or a dialog over the app, and changes nothing.
AppState.addEventListener('change', (state) => {
  if (state === 'active') language.set(readLanguage());
  if (state === 'active' || state === 'background') inFront.set(state === 'active');
});

// NetInfo would otherwise ask a Google server every minute on iOS. With that off, only `isConnected` holds.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) => online.set(isConnected !== false));
