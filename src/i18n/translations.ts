import { createInstance } from 'i18next';
import { screensEn } from './screens.en.ts';
import { screensSv } from './screens.sv.ts';
import { speechEn } from './speech.en.ts';
import { speechSv } from './speech.sv.ts';

const resources = {
  en: { screens: screensEn, speech: speechEn },
  sv: { screens: screensSv, speech: speechSv },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'screens';
    resources: typeof resources.en;
  }
}

export const translations = createInstance();

void translations.init({
  resources,
  lng: 'en',
  defaultNS: 'screens',
  // The default waits for a timer, which never fires on a locked Android phone.
  initAsync: false,
  // Nothing here becomes HTML, and escaped text would be read aloud as entities.
  interpolation: { escapeValue: false },
});
